import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { getAdapter } from 'axios';
import { Client } from 'pg';
import WebSocket from 'ws';
import {
  checkApiPrerequisites,
  getDatabaseUrl,
  startApiProcess,
} from '../../../dev/apiProcess';
import { probePort, stopProcess, waitUntilReady } from '../../../dev/processes';

const START_TIMEOUT_MS = 180_000;

/** The transports of `createFakeNetwork`, over loopback. */
const TRANSPORTS = {
  httpAdapter: getAdapter('http'),

  // As on a phone, an error is followed by `close` and is not thrown.
  createWebSocket: url => new WebSocket(url).on('error', () => {}),

  async upload({ url, headers, bytes, mimeType }) {
    const body = new FormData();
    body.append('file', new Blob([bytes], { type: mimeType }), 'media');
    return (await fetch(url, { method: 'PUT', headers, body })).status;
  },

  async download({ url, headers }) {
    const response = await fetch(url, { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, bytes: response.ok ? bytes : null };
  },
};

/** Runs the real API, with a database of its own, for the tests of one file. */
export function setUpRealServer() {
  const databaseUrl = getDatabaseUrl(
    `harukong_integration_${randomUUID().replaceAll('-', '')}`,
  );
  let port;
  let apiProcess;

  const server = {
    ...TRANSPORTS,
    serverUrl: null,
    database: null,

    async start() {
      apiProcess = startApiProcess({
        port,
        databaseUrl,
        args: ['--drop-database'],
        stdio: 'ignore',
      });
      await waitUntilReady(apiProcess, `${server.serverUrl}/health`);
    },

    async kill() {
      apiProcess.kill('SIGKILL');
      await once(apiProcess, 'exit');
    },

    async connectToDatabase() {
      const client = new Client({ connectionString: databaseUrl });
      await client.connect();
      return client;
    },

    /** Resolves `{student, students, teacher}`; an account is `{id, code, token}`. */
    async createCenter(options = {}) {
      const response = await fetch(`${server.serverUrl}/dev/centers`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(options),
      });
      const center = await response.json();
      const addId = login => ({ ...login, id: login.profile.id });
      const students = center.students.map(addId);
      return {
        student: students[0],
        students,
        teacher: addId(center.teachers[0]),
      };
    },

    /** Resolves the sorted ids of a student's rows, without tombstones. */
    async listIds(table, studentId) {
      const { rows } = await server.database.query(
        `SELECT id FROM ${table} WHERE student_id = $1 AND deleted_at IS NULL`,
        [studentId],
      );
      return rows.map(row => row.id).sort();
    },
  };

  beforeAll(async () => {
    await checkApiPrerequisites();
    port = await probePort(0);
    server.serverUrl = `http://127.0.0.1:${port}`;
    await server.start();
    server.database = await server.connectToDatabase();
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    await server.database?.end();
    if (apiProcess) await stopProcess(apiProcess);
  });

  return server;
}
