import { MAX_PLACE_QUERY_LENGTH } from '@badator/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startApi, type Api } from '../../../test/support/api-server.js';
import { FeedBuilder, at } from '../../../test/support/feed-builder.js';

let api: Api;

beforeAll(async () => {
  const feed = new FeedBuilder()
    .stop('7', 0, 0, { stop_name: 'IORGI (7)' })
    .trip('7 08:00, Port 08:10')
    .town('Güeñes', { point: [0, 0] });
  api = await startApi({ feed });
});
afterAll(() => api.close());

it('answers with the town, then its stops', async () => {
  const { body } = await api.agent
    .get('/places')
    .query({ q: 'güeñes' })
    .expect(200);
  expect(body).toEqual([
    { id: 'town:guenes', kind: 'town', label: 'Güeñes', ...at(0) },
    {
      id: '7',
      kind: 'stop',
      label: 'IORGI',
      code: '7',
      town: 'Güeñes',
      directions: ['Port'],
      ...at(0),
    },
  ]);
});

it('suggests nothing for no text', async () => {
  await api.agent.get('/places').expect(200, []);
});

it.each(['q=a&q=b', `q=${'a'.repeat(MAX_PLACE_QUERY_LENGTH + 1)}`])(
  'refuses bad query %#',
  async (query) => {
    const { body } = await api.agent.get(`/places?${query}`).expect(400);
    expect(body.code).toBe('invalid_request');
  },
);
