import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;

/** A `forEach` for long work: every few milliseconds it lets requests through. */
export const forEachPaced = async <T>(
  items: Iterable<T>,
  visit: (item: T, index: number) => unknown,
): Promise<void> => {
  let index = 0;
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    const result = visit(item, index++);
    if (result instanceof Promise) await result;
    if (performance.now() > sliceEnd) {
      await setImmediate();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
};

export const mapPaced = async <T, R>(
  items: Iterable<T>,
  convert: (item: T, index: number) => R,
): Promise<R[]> => {
  const results: R[] = [];
  await forEachPaced(items, (item, index) => {
    results.push(convert(item, index));
  });
  return results;
};
