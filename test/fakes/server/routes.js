import { listMediaIds } from '../../../src/domain/mediaRefs';
import { RECORD_TYPES } from '../../../src/domain/recordTypes';

const createError = (status, code) => ({ status, data: { code, detail: code } });

function isForbiddenForStudent(store, type, record) {
  if (type !== 'assignments') return ['activities', 'sessions'].includes(type);
  return (
    Boolean(record.deletedAt) ||
    !store.getRecord(type, record.studentId, record.id)
  );
}

function getPushStatus({ store, isValidRecord }, account, type, record) {
  if (!isValidRecord(type, record)) return 'invalid';
  const isForbidden =
    !account.studentIds.includes(record.studentId) ||
    (account.profile.role === 'student'
      ? isForbiddenForStudent(store, type, record)
      : type === 'consentEvents');
  return isForbidden ? 'forbidden' : 'accepted';
}

function pushRecords(server, account, { body }) {
  const serverTime = new Date().toISOString();
  const results = RECORD_TYPES.flatMap(type =>
    (body[type] ?? []).map(record => {
      const status = getPushStatus(server, account, type, record);
      if (status === 'accepted') {
        const updatedAt = [record.updatedAt, serverTime].sort()[0];
        const { role } = account.profile;
        server.store.mergeRecord(type, { ...record, updatedAt }, role);
      }
      return { type, id: record.id, studentId: record.studentId, status };
    }),
  );
  account.studentIds.forEach(server.store.detachUnconsentedMedia);
  if (results.some(result => result.status === 'accepted')) {
    server.notifyChange();
  }
  return { status: 200, data: { results, serverTime } };
}

function pullChanges(server, account, { query }) {
  const { scope = 'current', since, studentId } = query;
  const studentIds = studentId ? [studentId] : account.studentIds;
  const page = server.store.readPage({
    scope,
    since,
    pageSize: server.pageSize,
    isVisible: ({ type, record }) =>
      studentIds.includes(record.studentId) &&
      (type !== 'sessions' || account.profile.role === 'teacher'),
  });
  const renewedToken = account.isTokenExpiring
    ? server.issueToken(account)
    : null;
  return {
    status: 200,
    data: {
      ...page,
      students: account.studentIds.map(id => server.getAccount(id).profile),
      serverTime: new Date().toISOString(),
      renewedToken,
    },
  };
}

const getMediaKey = ({ path, query }) => `${query.studentId}${path}`;

function putMedia(server, account, request) {
  const settings = server.store.getSettings(request.query.studentId);
  if (
    !settings.mediaConsent ||
    settings.consentEpoch !== Number(request.query.consentEpoch)
  ) {
    return createError(403, 'forbidden');
  }
  server.mediaFiles.set(getMediaKey(request), request.bytes);
  server.notifyChange();
  return { status: 204 };
}

function deleteMedia(server, account, request) {
  const isReferenced = RECORD_TYPES.flatMap(server.listRecords)
    .flatMap(listMediaIds)
    .some(mediaId => request.path.endsWith(mediaId));
  if (isReferenced) return createError(409, 'conflict');
  server.mediaFiles.delete(getMediaKey(request));
  return { status: 204 };
}

const ROUTES = {
  'GET /auth/profile': (server, { profile }) => ({
    status: 200,
    data: { role: profile.role, profile },
  }),
  'POST /auth/sign-out': (server, account, { token }) => {
    account.tokens.delete(token);
    return { status: 204 };
  },
  'GET /sync': pullChanges,
  'POST /sync': pushRecords,
  'PUT /media': putMedia,
  'GET /media': (server, account, request) => {
    const bytes = server.mediaFiles.get(getMediaKey(request));
    return bytes ? { status: 200, bytes } : createError(404, 'not_found');
  },
  'DELETE /media': deleteMedia,
};

function signInWithCode(server, { body }) {
  const account = server.accounts.find(({ code }) => code === body.code);
  if (!account) return createError(404, 'not_found');
  const { profile } = account;
  const token = server.issueToken(account);
  return { status: 200, data: { role: profile.role, token, profile } };
}

/** Returns `{status, data?, bytes?}`. */
export function routeRequest(server, request) {
  const { method, path, query, token } = request;
  const route = `${method} ${path.replace(/^\/media\/.*/, '/media')}`;
  if (route === 'POST /auth/code') return signInWithCode(server, request);

  const account = server.findAccountByToken(token);
  if (!account) return createError(401, 'unauthorized');
  if (query.studentId && !account.studentIds.includes(query.studentId)) {
    return createError(403, 'forbidden');
  }
  return ROUTES[route](server, account, request);
}
