import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startApi } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { alert, liveFeed } from '../../../test/support/live-builder.js';
import { NoticesService } from './notices.service.js';

const FARES = `- id: fares
  category: fare
  title: Tarifas
  body: { es: Suben, en: Going up }
  lineIds: [a35]
  validFrom: 2027-01-10
  validTo: 2027-01-12
`;

const start = async (text: string) => {
  const folder = await mkdtemp(join(tmpdir(), 'badator-notices-'));
  const env = {
    NOTICES_FILE: join(folder, 'notices.yaml'),
    ALERTS_SOURCE: join(folder, 'alerts.pb'),
  };
  await writeFile(env.NOTICES_FILE, text);
  await writeFile(env.ALERTS_SOURCE, liveFeed('08:00', [alert('Huelga')]));
  const feed = new FeedBuilder()
    .line('L1', { route_short_name: 'A35' })
    .trip('A 08:00, B 08:10');
  const api = await startApi({ feed, env, now: '2027-01-12T23:59:59+01:00' });
  onTestFinished(async () => {
    await api.close();
    await rm(folder, { recursive: true });
  });
  const poll = () =>
    Promise.all(
      api.app.get(NoticesService).pollers.map((poller) => poller.poll()),
    );
  const notices = async () =>
    (await api.agent.get('/notices').expect(200)).body;
  return {
    api,
    notices,
    titles: async () => (await notices()).map(({ title }) => title.es),
    health: async () => (await api.agent.get('/health')).body.notices,
    async save(setting: keyof typeof env, content: string | Uint8Array) {
      await writeFile(env[setting], content);
      // The first may join a read that began before the file was saved.
      await poll();
      await poll();
    },
  };
};

describe('GET /notices', () => {
  it("merges alerts with the owner's notices, which last through their last day", async () => {
    const { api, notices, titles } = await start(FARES);
    expect(await notices()).toEqual([
      expect.objectContaining({ source: 'disruption' }),
      {
        id: 'fares',
        category: 'fare',
        title: { es: 'Tarifas', eu: 'Tarifas', en: 'Tarifas' },
        body: { es: 'Suben', eu: 'Suben', en: 'Going up' },
        lineIds: ['L1'],
        stopIds: [],
        validFrom: '2027-01-10T00:00:00+01:00',
        validTo: '2027-01-13T00:00:00+01:00',
        source: 'operator',
      },
    ]);
    api.clock.set('2027-01-13T00:00:00+01:00');
    expect(await titles()).toEqual(['Huelga']);
  });

  it('takes a last day of 9999-12-31 for none', async () => {
    const { notices } = await start(FARES.replace('2027-01-12', '9999-12-31'));
    expect((await notices())[1]).not.toHaveProperty('validTo');
  });

  it.each([
    [
      'bad YAML',
      FARES.replace('Tarifas', 'Nuevo: tarifas'),
      'notices.yaml line 3',
    ],
    [
      'a bad date',
      FARES.replace('Tarifas', 'Nuevo').replace('01-12', '01-32'),
      'notices.yaml line 7',
    ],
  ])(
    'keeps the last good notices after an edit with %s, until it is mended',
    async (_, text, place) => {
      const { api, save, titles, health } = await start(FARES);
      await save('NOTICES_FILE', text);
      expect(await titles()).toEqual(['Huelga', 'Tarifas']);
      expect(await health()).toEqual({
        ok: false,
        count: 2,
        problems: [expect.stringContaining(place)],
      });
      expect(api.logs.filter((line) => line.includes(place))).toHaveLength(1);

      await save('NOTICES_FILE', FARES.replace('Tarifas', 'Precios'));
      expect(await titles()).toEqual(['Huelga', 'Precios']);
      expect((await health()).ok).toBe(true);
    },
  );

  it('starts with the sound entries of a bad file', async () => {
    const { titles, health } = await start(`${FARES}- title: Sin categoría`);
    expect(await titles()).toEqual(['Huelga', 'Tarifas']);
    expect((await health()).ok).toBe(false);
  });

  it('keeps alerts through a garbled feed, and drops those that are withdrawn', async () => {
    const { save, titles } = await start(FARES);
    await save('ALERTS_SOURCE', 'garbled');
    expect(await titles()).toEqual(['Huelga', 'Tarifas']);
    await save('ALERTS_SOURCE', liveFeed('23:59'));
    expect(await titles()).toEqual(['Tarifas']);
  });
});
