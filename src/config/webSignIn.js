/** Returns the address of the center's sign-in page, which ends at `redirectUrl`. */
export function getWebSignInUrl({ serverUrl, redirectUrl }) {
  return `${serverUrl}/center/sign-in?redirect_uri=${encodeURIComponent(redirectUrl)}`;
}

/** Returns the token in `url`, or null if `url` is not the final redirect. */
export function parseSignInToken(url, redirectUrl) {
  const [address, query] = url.split('#')[0].split('?');
  if (address.replace(/\/$/, '') !== redirectUrl) return null;
  return new URLSearchParams(query).get('token') || null;
}
