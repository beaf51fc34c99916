import { randomUUID } from 'node:crypto';
import { URL } from 'node:url';
import axios, { AxiosError } from 'axios';
import { createDefaultSettingsRecord } from '../../../src/domain/settings';
import { createRecordStore } from './recordStore';
import { routeRequest } from './routes';

const AVATARS = [
  ['파란 고래', 'whale', 'blue'],
  ['노란 별', 'star', 'yellow'],
  ['초록 나무', 'tree', 'green'],
  ['빨간 기차', 'train', 'red'],
  ['보라 토끼', 'rabbit', 'purple'],
  ['주황 펭귄', 'penguin', 'orange'],
];

const cloneJson = value => value && JSON.parse(JSON.stringify(value));

function parseRequest(method, url, headers) {
  const { pathname, searchParams } = new URL(url);
  return {
    method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    token: headers.Authorization?.replace('Bearer ', ''),
  };
}

/**
 * An in-memory server for auth, sync, media and live updates.
 *
 * `interceptRequest(request, respond)` injects faults: it can return a response
 * of its own, or throw before or after calling `respond()`.
 */
export function createFakeServer() {
  const sockets = new Set();

  function createAccount(role, studentIds) {
    const index = server.accounts.length;
    const [displayLabel, pictureId, color] = AVATARS[index % AVATARS.length];
    const id = randomUUID();
    const account = {
      id,
      code: String(10_000_001 + index),
      profile: {
        id,
        role,
        displayLabel,
        avatar: { pictureId, color },
        createdAt: new Date().toISOString(),
      },
      studentIds: studentIds ?? [id],
      tokens: new Set(),
      isTokenExpiring: false,
    };
    server.accounts.push(account);
    return account;
  }

  async function handleRequest(request) {
    const respond = () => routeRequest(server, request);
    const response = await server.interceptRequest(request, respond);
    server.exchanges.push({ request, response });
    return response;
  }

  const server = {
    accounts: [],
    exchanges: [],
    mediaFiles: new Map(),
    pageSize: 500,
    interceptRequest: (request, respond) => respond(),
    isValidRecord: () => true,

    store: createRecordStore({
      onWithdrawal: studentId =>
        [...server.mediaFiles.keys()]
          .filter(key => key.startsWith(studentId))
          .forEach(key => server.mediaFiles.delete(key)),
    }),

    /** Returns an account: `{id, code, profile, studentIds}`. */
    addStudent(settings = {}) {
      const account = createAccount('student');
      server.addRecord('settings', {
        ...createDefaultSettingsRecord(account.id),
        ...settings,
      });
      return account;
    },

    addTeacher: (students = []) =>
      createAccount(
        'teacher',
        students.map(student => student.id),
      ),

    /** Stores `record` as given, without the merge rules. */
    addRecord(type, record) {
      const updatedAt = new Date().toISOString();
      server.store.writeRecord({
        type,
        record: { updatedAt, deletedAt: null, ...record },
      });
    },

    listRecords: type => server.store.listRecords(type),
    getAccount: id => server.accounts.find(account => account.id === id),
    findAccountByToken: token =>
      server.accounts.find(account => account.tokens.has(token)),

    issueToken(account) {
      const token = randomUUID();
      account.tokens.add(token);
      account.isTokenExpiring = false;
      return token;
    },

    /** Revokes the account's tokens, and returns its new code. */
    reissueCode(account) {
      account.tokens.clear();
      account.code = String(Number(account.code) + 10_000_000);
      return account.code;
    },

    notifyChange: () =>
      sockets.forEach(socket =>
        socket.onmessage({ data: '{"type":"changed"}' }),
      ),

    closeWebSockets: () => sockets.forEach(socket => socket.close()),

    createWebSocket() {
      let isClosed = false;
      const socket = {
        send(message) {
          if (!server.findAccountByToken(JSON.parse(message).token)) {
            socket.close();
            return;
          }
          sockets.add(socket);
          socket.onmessage({ data: '{"type":"changed"}' });
        },
        close() {
          isClosed = true;
          sockets.delete(socket);
          socket.onclose();
        },
      };
      Promise.resolve().then(() => isClosed || socket.onopen());
      return socket;
    },

    async httpAdapter(config) {
      const url = axios.getUri(config);
      const { data, ...response } = await handleRequest({
        ...parseRequest(config.method.toUpperCase(), url, config.headers),
        body: config.data && JSON.parse(config.data),
      });
      const result = { headers: {}, ...response, data: cloneJson(data) };
      if (config.validateStatus(result.status)) return result;
      throw new AxiosError('Request failed', null, config, null, result);
    },

    async upload({ url, headers, bytes }) {
      const request = { ...parseRequest('PUT', url, headers), bytes };
      return (await handleRequest(request)).status;
    },

    download: ({ url, headers }) =>
      handleRequest(parseRequest('GET', url, headers)),
  };
  return server;
}
