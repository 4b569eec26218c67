/** Caches `compute` per object, for as long as that object lives. The object must not be mutated. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}

/** Returns `map.get(key)`, after storing `create()` there if the key is missing. */
export function getOrCreate(map, key, create) {
  if (!map.has(key)) {
    map.set(key, create());
  }
  return map.get(key);
}
