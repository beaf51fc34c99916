import { appendLogEntry } from '../storage/logTable';
import { createLruCache } from '../storage/lruCache';

/** A class's records of today, which are read again after every sync. Past days come from history blocks. */
const MAX_DECODED_RECORD_COUNT = 500;

/**
 * Binds storage, the token and events to one profile. Once it is closed, work
 * that is still in flight can no longer write, send or reach the store.
 */
export function createSession({ profile, token, storage, secrets, ...shared }) {
  const { clock, events } = shared;
  const decodedRecords = createLruCache(MAX_DECODED_RECORD_COUNT);
  let currentToken = token;
  let needsSignIn = !token;
  let phase = 'opening';

  function assertNotClosed() {
    if (phase === 'closed') throw new Error('The session is closed.');
  }

  function emit(name, payload) {
    if (phase === 'open') events.emit(name, payload);
  }

  function bindOperation(operation) {
    return context => {
      assertNotClosed();
      return operation({
        ...context,
        profileId: profile.id,
        decodedRecords,
        onCorruptRow: row => session.onCorruptRow(row),
      });
    };
  }

  function setNeedsSignIn(value) {
    needsSignIn = value;
    emit('authorizationChanged', { needsSignIn });
  }

  const session = {
    ...shared,
    profile,
    cipher: storage.cipher,
    emit,

    /** Assigned by the records service. */
    onCorruptRow: null,

    open() {
      phase = 'open';
    },
    close() {
      phase = 'closed';
    },

    read: operation => storage.read(bindOperation(operation)),

    transact: operation =>
      storage.transact(bindOperation(operation)).catch(error => {
        emit('syncStatusChanged', { hasStorageError: true });
        throw error;
      }),

    /** Never rejects: the log cannot be written while storage is failing. */
    logEvent(name, details) {
      const entry = { name, ...details, at: clock.now() };
      return storage
        .transact(context => appendLogEntry(context, entry))
        .catch(() => {});
    },

    getToken: () => currentToken,
    needsSignIn: () => needsSignIn,

    setToken(newToken) {
      currentToken = newToken;
      setNeedsSignIn(false);
    },

    async renewToken(newToken) {
      assertNotClosed();
      await secrets.writeToken(profile.id, newToken);
      session.setToken(newToken);
    },

    /** Calls `sendRequest(token)`. A 401 sets `needsSignIn` and changes no data. */
    async authorize(sendRequest) {
      assertNotClosed();
      const sentToken = currentToken;
      try {
        return await sendRequest(sentToken);
      } catch (error) {
        if (error.kind === 'unauthorized' && sentToken === currentToken) {
          setNeedsSignIn(true);
        }
        throw error;
      }
    },
  };
  return session;
}
