import * as Keychain from 'react-native-keychain';

const WRITE_OPTIONS = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

function getEntryOptions(name) {
  return { service: `harukong.${name}` };
}

export function createKeychainDevice() {
  return {
    /** Resolves null for an absent entry, and rejects if the keychain fails. */
    async getSecret(name) {
      const entry = await Keychain.getGenericPassword(getEntryOptions(name));
      return entry === false ? null : entry.password;
    },

    async setSecret(name, value) {
      const result = await Keychain.setGenericPassword(name, value, {
        ...getEntryOptions(name),
        ...WRITE_OPTIONS,
      });
      if (!result) throw new Error(`The keychain did not store ${name}.`);
    },

    async deleteSecret(name) {
      await Keychain.resetGenericPassword(getEntryOptions(name));
    },
  };
}
