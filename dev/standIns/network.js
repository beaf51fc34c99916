function subscribeToEvents(target, eventNames, listener) {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

export function createNetworkStandIn() {
  return {
    httpAdapter: 'xhr',

    createWebSocket: url => new WebSocket(url),

    subscribeToConnection(listener) {
      const reportConnection = () => listener(navigator.onLine);
      reportConnection();
      return subscribeToEvents(window, ['online', 'offline'], reportConnection);
    },

    subscribeToForeground: listener =>
      subscribeToEvents(document, ['visibilitychange'], () => {
        if (document.visibilityState === 'visible') listener();
      }),
  };
}
