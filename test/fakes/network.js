import { createFakeServer } from './server';

/**
 * Connects a device to `server`, which is a fake server or any other object
 * with `httpAdapter`, `createWebSocket`, `upload` and `download`.
 */
export function createFakeNetwork({ server = createFakeServer() } = {}) {
  const connectionListeners = new Set();
  const foregroundListeners = new Set();
  let isConnected = true;

  const requireConnection =
    send =>
    async (...parameters) => {
      if (!isConnected) throw new Error('Network Error');
      return send(...parameters);
    };

  return {
    server,
    httpAdapter: requireConnection(config => server.httpAdapter(config)),
    upload: requireConnection(request => server.upload(request)),
    download: requireConnection(request => server.download(request)),
    createWebSocket: url => server.createWebSocket(url),

    subscribeToConnection(listener) {
      connectionListeners.add(listener);
      listener(isConnected);
      return () => connectionListeners.delete(listener);
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },

    setConnected(value) {
      isConnected = value;
      connectionListeners.forEach(listener => listener(value));
    },
    emitForeground: () => foregroundListeners.forEach(listener => listener()),
  };
}
