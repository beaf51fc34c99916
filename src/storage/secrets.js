import { generateDataKey } from './cipher';

const DATA_KEY_NAME = 'dataKey';
const TOKEN_NAME = 'token';

/** Repeats a failed keychain call once, since keystore failures are often transient. */
function retryOnce(operation) {
  return operation().catch(operation);
}

export function createSecretStore({ keychain, crypto }) {
  const getSecret = name => retryOnce(() => keychain.getSecret(name));
  const setSecret = (name, value) =>
    retryOnce(() => keychain.setSecret(name, value));

  return {
    /** Resolves null only if there is no key. A keychain failure rejects. */
    readDataKey: () => getSecret(DATA_KEY_NAME),

    async replaceDataKey() {
      const dataKey = generateDataKey(crypto);
      await setSecret(DATA_KEY_NAME, dataKey);
      return dataKey;
    },

    /** Resolves null unless the stored token belongs to `profileId`. */
    async readToken(profileId) {
      const entry = JSON.parse(await getSecret(TOKEN_NAME));
      return entry?.profileId === profileId ? entry.token : null;
    },

    writeToken: (profileId, token) =>
      setSecret(TOKEN_NAME, JSON.stringify({ profileId, token })),

    deleteToken: () => retryOnce(() => keychain.deleteSecret(TOKEN_NAME)),
  };
}
