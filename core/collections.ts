export function indexById<Item extends {id: string}>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Like `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns a copy of `items` in ascending order of the first key that differs. The sort is stable. */
export function sortBy<Item>(
  items: readonly Item[],
  ...keyGetters: ((item: Item) => string | number | boolean)[]
): Item[] {
  return [...items].sort((first, second) => {
    for (const getKey of keyGetters) {
      const firstKey = getKey(first);
      const secondKey = getKey(second);
      if (firstKey !== secondKey) {
        return firstKey < secondKey ? -1 : 1;
      }
    }
    return 0;
  });
}

export function pick<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> {
  return Object.fromEntries(keys.map(key => [key, source[key]])) as Pick<
    Source,
    Key
  >;
}
