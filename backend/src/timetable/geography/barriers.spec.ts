import { expect, it } from 'vitest';

import { FeedBuilder, at } from '../../../../test/support/feed-builder.js';

it.each([
  ['across the river', at(-100, 200), at(100, 200), true],
  ['through one of its bends', at(-100, 0), at(100, 0), true],
  ['over the bridge', at(-100, 550), at(100, 550), false],
  ['along a bank', at(-100, -400), at(-100, 400), false],
])('judges a walk %s', async (_, from, to, separated) => {
  const { barriers } = await new FeedBuilder()
    .trip('A 08:00, B 08:10')
    .barrier([0, -500], [0, 0], [0, 500])
    .barrier([0, 600], [0, 900])
    .load();
  expect([barriers.separate(from, to), barriers.separate(to, from)]).toEqual([
    separated,
    separated,
  ]);
});
