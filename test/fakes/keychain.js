/** Set `failureCount` to make that many calls reject. */
export function createFakeKeychain() {
  const secrets = new Map();

  function throwPendingFailure() {
    if (keychain.failureCount === 0) return;
    keychain.failureCount -= 1;
    throw new Error('The keychain is unavailable.');
  }

  const keychain = {
    secrets,
    failureCount: 0,
    async getSecret(name) {
      throwPendingFailure();
      return secrets.get(name) ?? null;
    },
    async setSecret(name, value) {
      throwPendingFailure();
      secrets.set(name, value);
    },
    async deleteSecret(name) {
      throwPendingFailure();
      secrets.delete(name);
    },
  };
  return keychain;
}
