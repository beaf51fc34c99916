import { getRetryDelayMs } from '../backgroundTask';

/**
 * Keeps a WebSocket open and calls `onChange` when the server has changes.
 * A lost connection calls it too, so the app polls where a proxy blocks WebSockets.
 */
export function createLiveUpdates(session, { canConnect, onChange }) {
  let socket = null;
  let retryTimer = null;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(retryTimer);
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
  }

  function connect() {
    disconnect();
    if (!canConnect()) return;

    const newSocket = session.network.createWebSocket(
      session.api.liveUpdatesUrl,
    );
    socket = newSocket;
    newSocket.onopen = () =>
      newSocket.send(JSON.stringify({ token: session.getToken() }));
    newSocket.onmessage = () => {
      if (socket !== newSocket) return;
      failureCount = 0;
      onChange();
    };
    newSocket.onclose = () => {
      if (socket !== newSocket) return;
      socket = null;
      failureCount += 1;
      retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      onChange();
    };
  }

  return { connect, disconnect };
}
