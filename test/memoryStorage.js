/** AsyncStorage's interface in memory. While `shouldFail(method, keys)` is true, that call rejects. */
export function createMemoryStorage() {
  const entries = new Map();
  const storage = { entries, shouldFail: () => false };
  const defineMethod = (name, getKeys, run) => {
    storage[name] = async (...args) => {
      if (storage.shouldFail(name, getKeys(...args))) throw new Error(`Simulated failure of ${name}`);
      return run(...args);
    };
  };

  defineMethod(
    'getItem',
    (key) => [key],
    (key) => entries.get(key) ?? null,
  );
  defineMethod(
    'setItem',
    (key) => [key],
    (key, value) => void entries.set(key, value),
  );
  defineMethod(
    'removeItem',
    (key) => [key],
    (key) => void entries.delete(key),
  );
  defineMethod(
    'getAllKeys',
    () => [],
    () => [...entries.keys()],
  );
  defineMethod(
    'multiGet',
    (keys) => keys,
    (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
  );
  defineMethod(
    'multiSet',
    (pairs) => pairs.map(([key]) => key),
    (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
  );
  defineMethod(
    'multiRemove',
    (keys) => keys,
    (keys) => keys.forEach((key) => entries.delete(key)),
  );
  return storage;
}
