/** The web view intercepts this redirect. The scheme is not registered with the OS. */
const AUTH_REDIRECT_URL = 'learnapp://auth';

/** Returns App's `config`. Throws unless `serverUrl` is HTTPS, or HTTP with `allowsHttp`. */
export function createServerConfig({ serverUrl = '', allowsHttp = false }) {
  const address = serverUrl.trim().replace(/\/+$/, '');
  const pattern = allowsHttp ? /^https?:\/\/[^\s/]+/ : /^https:\/\/[^\s/]+/;
  if (!pattern.test(address)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// address, but it is "${serverUrl}"`,
    );
  }
  return { serverUrl: address, authRedirectUrl: AUTH_REDIRECT_URL };
}
