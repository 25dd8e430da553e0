export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function isDefined<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

/** For values whose absence is a programming error, not bad input. */
export function requireDefined<Value>(value: Value | null | undefined, name: string): Value {
  if (!isDefined(value)) throw new Error(`Expected ${name} to be defined`);
  return value;
}

/** Lexicographic comparison of equal-length numeric keys, largest first. */
function compareKeysDescending(left: readonly number[], right: readonly number[]): number {
  for (const [index, value] of left.entries()) {
    const difference = (right[index] ?? 0) - value;
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Sorts by key, largest first, and returns the runs of items that have equal keys. */
export function partitionByRank<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number[],
): Item[][] {
  const entries = items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => compareKeysDescending(left.key, right.key));
  const partitions: Item[][] = [];
  entries.forEach(({ item, key }, index) => {
    const previous = entries[index - 1];
    if (previous && compareKeysDescending(previous.key, key) === 0) partitions.at(-1)?.push(item);
    else partitions.push([item]);
  });
  return partitions;
}
