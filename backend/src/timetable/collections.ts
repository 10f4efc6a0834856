/** The map's value for `key`, made and kept if it has none yet. */
export const entryOf = <K, V>(
  map: { get(key: K): V | undefined; set(key: K, value: V): unknown },
  key: K,
  make: () => V,
): V => {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
};

export const addTo = <K, V>(lists: Map<K, V[]>, key: K, value: V): void => {
  entryOf(lists, key, (): V[] => []).push(value);
};

/** The first item with the lowest cost. */
export const leastBy = <T>(
  items: Iterable<T>,
  costOf: (item: T) => number,
): T | undefined => {
  let best: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (best === undefined || cost < lowest) [best, lowest] = [item, cost];
  }
  return best;
};

/** Adds up a weight for each key. */
export class Tally<K> {
  private readonly totals = new Map<K, number>();

  add(key: K, weight: number): void {
    this.totals.set(key, (this.totals.get(key) ?? 0) + weight);
  }

  heaviestFirst(): K[] {
    return [...this.totals].sort((a, b) => b[1] - a[1]).map(([key]) => key);
  }
}

export const positionsOf = <K>(keys: Iterable<K>): Map<K, number> =>
  new Map(Array.from(keys, (key, position) => [key, position]));

/** `Map.groupBy`, which Node 20 lacks. */
export const groupBy = <T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, T[]> => {
  const groups = new Map<K, T[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
};
