/** A value that lives outside React, for `useSyncExternalStore(subscribe, getValue)`. */
export const createExternalStore = <Value>(initialValue: Value) => {
  const listeners = new Set<() => void>()
  let value = initialValue

  return {
    getValue: () => value,
    setValue: (nextValue: Value) => {
      value = nextValue
      for (const listener of listeners) listener()
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
