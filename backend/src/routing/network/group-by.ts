import { addTo } from '../../timetable/collections.js';

/** `Map.groupBy`, which Node 20 lacks. */
export const groupBy = <T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, T[]> => {
  const groups = new Map<K, T[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
};
