// The keychain and the storage on localStorage.
const createKeyValueStore = prefix => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});

export const keychain = createKeyValueStore('app.keychain.');
export const storage = createKeyValueStore('app.storage.');

export const clearBrowserStores = () =>
  Object.keys(localStorage)
    .filter(key => key.startsWith('app.'))
    .forEach(key => localStorage.removeItem(key));
