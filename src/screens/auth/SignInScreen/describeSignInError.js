function describeWait(seconds, t) {
  const minuteCount = Math.max(1, Math.ceil(seconds / 60));
  return minuteCount < 60
    ? t('signIn.waitMinutes', { count: minuteCount })
    : t('signIn.waitHours', { count: Math.ceil(minuteCount / 60) });
}

/** An error without a `kind` comes from the device's storage, not from the server. */
export function describeSignInError({ kind, retryAfterSeconds }, t) {
  switch (kind) {
    case undefined:
      return t('signIn.errors.storage');
    case 'notFound':
      return t('signIn.errors.notFound');
    case 'rateLimited':
      return t('signIn.errors.rateLimited', {
        wait: describeWait(retryAfterSeconds ?? 0, t),
      });
    default:
      return t('signIn.errors.network');
  }
}
