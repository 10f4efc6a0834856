import { afterEach, expect, it, vi } from 'vitest';

import { forEachPaced } from './pacer.js';

afterEach(() => vi.restoreAllMocks());

it('lets other work run in the middle of a long loop', async () => {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  const order: unknown[] = [];
  setImmediate(() => order.push('request'));

  await forEachPaced([1, 2, 3], (item) => {
    order.push(item);
    now += 5;
  });

  expect(order).toEqual([1, 2, 'request', 3]);
});
