import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startApi } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { rowOf } from '../../../test/support/live-builder-board.js';
import {
  cancellation,
  liveFeed,
  seconds,
  tripUpdate,
} from '../../../test/support/live-builder.js';
import { TimetableService } from '../timetable/timetable.service.js';
import { RealtimeService } from './realtime.service.js';

const UPDATES = [
  tripUpdate('T1', 'A +10'),
  cancellation('T2'),
  tripUpdate('T8', 'A +1'),
  tripUpdate('T9', 'A +1'),
];
const GOOD = liveFeed('07:59:30', UPDATES);
const LIVE_BOARD = ['T1 08:15 live', 'T2 08:30 cancelled'];

const timetable = () =>
  new FeedBuilder().trip('A 08:05, B 08:20').trip('A 08:30, B 08:45');

const sending =
  (body: Uint8Array | string): RequestListener =>
  (_, response) =>
    response.end(body);

/** The real server, polling a publisher on loopback. */
const start = async (first: RequestListener, pollSeconds = 3600) => {
  let answer = first;
  const publisher = createServer((...exchange) => answer(...exchange)).listen(
    0,
    '127.0.0.1',
  );
  await once(publisher, 'listening');
  const api = await startApi({
    feed: timetable(),
    now: seconds('08:00') * 1000,
    env: {
      TRIP_UPDATES_SOURCE: `http://127.0.0.1:${publisher.address().port}/?key=secret`,
      REALTIME_POLL_SECONDS: String(pollSeconds),
    },
  });
  onTestFinished(async () => {
    await api.close();
    publisher.close().closeAllConnections();
  });
  return {
    api,
    publish: (next: RequestListener) => (answer = next),
    pollAt: (moment: string) => {
      api.clock.set(seconds(moment) * 1000);
      return api.app.get(RealtimeService).poller.poll();
    },
    board: async () =>
      (await api.agent.get('/stops/A/departures?by=id').expect(200)).body.map(
        rowOf,
      ),
    health: async () =>
      (await api.agent.get('/health').expect(200)).body.realtime,
  };
};

describe('polling trip updates', () => {
  it('has them at start, and reports their age and the share matched', async () => {
    const { board, health } = await start(sending(GOOD));
    expect(await board()).toEqual(LIVE_BOARD);
    expect(await health()).toEqual({
      ok: true,
      configured: true,
      ageSeconds: 30,
      updates: 4,
      matched: 2,
      matchedShare: 0.5,
    });
  });

  it('polls by itself', async () => {
    const { board, publish } = await start(sending(liveFeed('07:59')), 1);
    publish(sending(GOOD));
    await vi.waitFor(async () => expect(await board()).toEqual(LIVE_BOARD), {
      timeout: 30_000,
      interval: 200,
    });
  });

  it.each([
    ['down', (_, response) => response.writeHead(503).end(), /HTTP 503/],
    ['cut off', (request) => request.socket.destroy(), /cannot be read/],
    ['without a byte', sending(''), /no header/],
    ['a web page', sending('<html>Maintenance</html>'), /not GTFS-Realtime/],
    ['truncated', sending(GOOD.subarray(0, -3)), /not GTFS-Realtime/],
  ])(
    'keeps what it knows while the feed is %s, and recovers',
    async (_, fault, problem) => {
      const { api, board, health, publish, pollAt } = await start(
        sending(GOOD),
      );
      publish(fault);
      await pollAt('08:01');
      expect(await board()).toEqual(LIVE_BOARD);
      await pollAt('08:10');
      expect(await board()).toEqual(['T1 08:15', 'T2 08:30 cancelled']);
      expect(await health()).toMatchObject({
        ok: false,
        ageSeconds: 630,
        problem: expect.stringMatching(problem),
      });
      expect(JSON.stringify([await health(), api.logs])).not.toContain(
        'secret',
      );

      publish(sending(liveFeed('08:11', UPDATES)));
      await pollAt('08:11');
      expect(await board()).toEqual(LIVE_BOARD);
      expect((await health()).ok).toBe(true);
    },
  );

  it('starts and answers while the feed hangs, and takes its late answer', async () => {
    let hanging;
    const { board, health, pollAt } = await start(
      (_, response) => (hanging = response),
    );
    expect(await board()).toEqual(['T1 08:05', 'T2 08:30']);
    expect(await health()).toMatchObject({ ok: false, ageSeconds: null });
    hanging.end(GOOD);
    await pollAt('08:00');
    expect(await board()).toEqual(LIVE_BOARD);
  });

  it('sees that a feed with no timestamp is frozen', async () => {
    const { board, health, pollAt } = await start(
      sending(liveFeed(undefined, UPDATES)),
    );
    expect(await board()).toEqual(LIVE_BOARD);
    await pollAt('08:06');
    expect(await board()).toEqual(['T1 08:15', 'T2 08:30 cancelled']);
    expect(await health()).toMatchObject({
      ok: false,
      problem: 'The feed is stale',
    });
  });

  it('has them on a new timetable from its first request', async () => {
    const { api, board } = await start(sending(GOOD));
    const next = timetable().trip('A 08:10, C 08:20');
    await api.app.get(TimetableService).replace(await next.load());
    expect(await board()).toEqual(['T3 08:10', ...LIVE_BOARD]);
  });
});
