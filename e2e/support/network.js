const OFFLINE_STORAGE_KEY = 'e2e:isOffline';

function overrideOnlineState(storageKey) {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem(storageKey) !== 'true',
  });
}

function announceOnlineState({ storageKey, isOffline }) {
  sessionStorage.setItem(storageKey, String(isOffline));
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

/**
 * Returns `setOffline(isOffline)`, which cuts `page` off from the API. Unlike
 * Playwright's own offline mode, it still lets the app load, as an installed app would.
 */
export async function createOfflineSwitch(page, apiUrl) {
  const apiHost = new URL(apiUrl).host;
  const requestPattern = `${apiUrl}/**`;
  const abortRequest = route => route.abort('internetdisconnected');
  const connections = [];
  let isApiReachable = true;

  await page.addInitScript(overrideOnlineState, OFFLINE_STORAGE_KEY);
  await page.routeWebSocket(
    url => url.host === apiHost,
    socket => {
      if (isApiReachable) connections.push(socket, socket.connectToServer());
      else socket.close();
    },
  );

  return async function setOffline(isOffline) {
    isApiReachable = !isOffline;
    if (isOffline) {
      await page.route(requestPattern, abortRequest);
      await Promise.all(connections.splice(0).map(socket => socket.close()));
    } else {
      await page.unroute(requestPattern, abortRequest);
    }
    await page.evaluate(announceOnlineState, {
      storageKey: OFFLINE_STORAGE_KEY,
      isOffline,
    });
  };
}

/** Leaves Metro's sockets unanswered, so that an edit never reloads a running test. */
export async function blockHotReload(page, previewUrl) {
  const previewHost = new URL(previewUrl).host;
  await page.routeWebSocket(
    url => url.host === previewHost,
    () => {},
  );
}

/** Calls `onRequest` with each address that `page` requests outside `allowedUrls`' hosts. */
export function watchForeignRequests(page, allowedUrls, onRequest) {
  const allowedHosts = allowedUrls.map(url => new URL(url).host);

  function checkAddress(connection) {
    const { protocol, host, href } = new URL(connection.url());
    if (/^(http|ws)s?:$/.test(protocol) && !allowedHosts.includes(host)) {
      onRequest(href);
    }
  }

  page.context().on('request', checkAddress);
  page.on('websocket', checkAddress);
}
