import { afterAll, beforeAll, expect, it } from 'vitest';

import { startApi, type Api } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';

let api: Api;

beforeAll(async () => {
  const feed = new FeedBuilder()
    .line('A10', { route_color: '9ccd64', route_text_color: '0' })
    .line('A9')
    .line('idle')
    .line('ring/1', { route_sort_order: 0 });
  ['P', 'Q', 'R'].forEach((id, n) =>
    feed.stop(id, n * 1000).stop(`${id}2`, n * 1000, 20),
  );
  const run = (line: string, stops: string, direction?: 0 | 1) =>
    feed.trip(
      stops
        .split(' ')
        .map((stop, n) => `${stop} 08:0${n}`)
        .join(),
      { line, direction },
    );

  run('A10', 'D C B A', 1);
  run('A10', 'A B X Y D E', 0);
  run('A10', 'A B C D', 0);
  run('A10', 'A B C D', 0);
  run('A10', 'W B C', 0);
  run('A9', 'P Q R');
  run('A9', 'R2 Q2 P2');
  run('A9', 'Q R');
  run('ring/1', 'A B C A', 0);
  run('ring/1', 'A C B A', 1);
  api = await startApi({ feed });
});
afterAll(() => api.close());

/** Stops of a branch are in brackets. */
const directionsOf = async (id: string) => {
  const { body } = await api.agent
    .get(`/lines/${encodeURIComponent(id)}`)
    .expect(200);
  return body.directions.map(
    ({ direction, stops }) =>
      `${direction}: ${stops.map(({ id, branch }) => (branch ? `[${id}]` : id)).join(' ')}`,
  );
};

it("lists lines in the feed's order, then by number", async () => {
  const { body } = await api.agent.get('/lines').expect(200);
  expect(body.map(({ id }) => id)).toEqual(['ring/1', 'A9', 'A10', 'idle']);
  expect(body[2]).toEqual({
    id: 'A10',
    code: 'A10',
    name: 'Line A10',
    colour: '#9CCD64',
    textColour: '#000000',
  });
});

it('puts the stops of every branch in order', async () => {
  expect(await directionsOf('A10')).toEqual([
    'D: A [W] B C [X] [Y] D [E]',
    'A: D C B A',
  ]);
});

it('finds the two directions when the feed marks none', async () => {
  expect(await directionsOf('A9')).toEqual(['R: P Q R', 'P2: R2 Q2 P2']);
});

it('shows both ends of a loop, and names each way round', async () => {
  expect(await directionsOf('ring/1')).toEqual([
    'A (B): A B C A',
    'A (C): A C B A',
  ]);
});

it('gives no direction for a line with no trip', async () => {
  expect(await directionsOf('idle')).toEqual([]);
});

it('answers 404 for an unknown line', async () => {
  const { body } = await api.agent.get('/lines/nope').expect(404);
  expect(body.code).toBe('line_not_found');
});
