import * as keyval from 'idb-keyval';

/** AsyncStorage's interface on IndexedDB. Its own web version holds only about 5 MB. */
export function createIndexedDbStorage(name) {
  const store = keyval.createStore(name, 'entries');
  return {
    getItem: async (key) => (await keyval.get(key, store)) ?? null,
    setItem: (key, value) => keyval.set(key, value, store),
    removeItem: (key) => keyval.del(key, store),
    getAllKeys: () => keyval.keys(store),
    multiGet: async (keys) =>
      (await keyval.getMany(keys, store)).map((value, index) => [keys[index], value ?? null]),
    multiSet: (entries) => keyval.setMany(entries, store),
    multiRemove: (keys) => keyval.delMany(keys, store),
  };
}
