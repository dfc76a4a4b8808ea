/** Caches one result per object, for as long as that object is alive. */
export const memoizeWeakly = <Key extends object, Result>(compute: (key: Key) => Result) => {
  const results = new WeakMap<Key, Result>()
  return (key: Key) => {
    const result = results.get(key) ?? compute(key)
    results.set(key, result)
    return result
  }
}
