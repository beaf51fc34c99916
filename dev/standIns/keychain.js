/** Keeps secrets in localStorage, apart for each named device. */
export function createKeychainStandIn({ deviceName }) {
  const getKey = name => `harukong.${deviceName}.${name}`;
  return {
    getSecret: async name => localStorage.getItem(getKey(name)),
    setSecret: async (name, value) => localStorage.setItem(getKey(name), value),
    deleteSecret: async name => localStorage.removeItem(getKey(name)),
  };
}
