/** Returns the address of the center's sign-in page, which ends at `redirectUrl` if one is given. */
export function getWebSignInUrl({ serverUrl, redirectUrl }) {
  const query = redirectUrl
    ? `?redirect_uri=${encodeURIComponent(redirectUrl)}`
    : '';
  return `${serverUrl}/center/sign-in${query}`;
}

/** Returns the token in `url`, or null if `url` is not the final redirect. */
export function parseSignInToken(url, redirectUrl) {
  const [address, query] = url.split('#')[0].split('?');
  if (address.replace(/\/$/, '') !== redirectUrl) return null;
  return new URLSearchParams(query).get('token') || null;
}
