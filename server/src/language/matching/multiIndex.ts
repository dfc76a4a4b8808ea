/** Indexes each item under all of its keys, and returns the function that looks a key up. */
export const createMultiIndex = <Item>(
  items: Iterable<Item>,
  getKeys: (item: Item) => readonly string[],
) => {
  const itemsByKey = new Map<string, Item[]>()
  for (const item of items) {
    for (const key of getKeys(item)) {
      const keyItems = itemsByKey.get(key)
      if (keyItems) keyItems.push(item)
      else itemsByKey.set(key, [item])
    }
  }
  return (key: string) => itemsByKey.get(key) ?? []
}
