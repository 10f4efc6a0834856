import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { SchedulerRegistry } from '@nestjs/schedule';
import { zipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import { startApi } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { TimetableReloader } from './timetable-reloader.js';
import { TimetableService } from './timetable.service.js';

/** Its line, and its first stop, carry its name. */
const network = (name: string, dates = {}) => {
  const feed = new FeedBuilder({
    from: '2027-01-01',
    to: '2027-01-31',
    ...dates,
  });
  for (const hour of [10, 11, 12, 13])
    feed.trip(`${name} ${hour}:00, B ${hour}:10`, { line: name });
  return feed;
};

/** A server whose polls the test makes itself. */
const serve = async (feed: FeedBuilder, env = {}) => {
  const written = await feed.write();
  const api = await startApi({
    env: { ...written.env, ...env },
    now: '2027-01-11T12:00:00+01:00',
  });
  onTestFinished(() => api.close().then(written.remove));
  api.app.get(SchedulerRegistry).deleteInterval('timetable');
  const poll = async (times = 3) => {
    while (times-- > 0) await api.app.get(TimetableReloader).poll();
  };
  return {
    ...api,
    poll,
    path: (name: string) => join(written.folder, name),
    publish: (next: FeedBuilder, polls?: number) =>
      next.write(written.folder).then(() => poll(polls)),
    serving: async () => (await api.agent.get('/lines')).body[0].id,
    health: async () => (await api.agent.get('/health')).body.timetable,
  };
};

it('shows the days of timetable left, and when there are none', async () => {
  const server = await serve(network('Old'));
  expect(await server.health()).toMatchObject({
    ok: true,
    lastDate: '2027-01-31',
    daysLeft: 20,
  });
  server.clock.set('2027-02-01T00:30:00+01:00');
  expect(await server.health()).toMatchObject({ ok: false, daysLeft: -1 });
});

it('puts a new timetable in under load, with no failed or mixed answer', async () => {
  const named = (name: string) =>
    network(name).stop(name, 0, 0, { stop_name: `Plaza ${name}` });
  const server = await serve(named('Old'));
  const next = named('New');
  for (let n = 0; n < 3000; n++)
    next.trip(`S${n % 50} 08:00, B 08:10`, { line: 'New' });

  const answers = new Set<string>();
  const ask = async () => {
    const { status, body } = await server.agent.get('/places?q=plaza');
    answers.add(`${status} ${body.map(({ label }) => label)}`);
  };
  await ask();
  let isDone = false;
  const riders = Array.from({ length: 4 }, async () => {
    while (!isDone) await ask();
    await ask();
  });
  await server.publish(next);
  isDone = true;
  await Promise.all(riders);

  expect([...answers]).toEqual(['200 Plaza Old', '200 Plaza New']);
});

it.each([
  [
    'empty',
    network('New').edit('stop_times.txt', () => ''),
    'no trip that runs',
  ],
  [
    'broken',
    network('New').edit('stops.txt', (text) => `${text}"`),
    'stops.txt line 4',
  ],
  ['over', network('New', { to: '2027-01-10' }), 'ended on 2027-01-10'],
  [
    'half copied',
    network('New').edit('stop_times.txt', (text) =>
      text.slice(0, text.indexOf('T3')),
    ),
    'disagree on 2 trips',
  ],
  [
    'cut in a row',
    network('New').edit('calendar.txt', (text) => `${text}sun,0,0`),
    'calendar.txt is cut off',
  ],
])(
  'keeps the old timetable while the new one is %s',
  async (_, next, cause) => {
    const server = await serve(network('Old'));
    await server.publish(next, 40);
    expect(await server.serving()).toBe('Old');
    expect(await server.health()).toMatchObject({
      ok: false,
      reloadError: expect.stringContaining(cause),
    });

    await server.publish(network('Mended'));
    expect(await server.serving()).toBe('Mended');
    expect((await server.health()).ok).toBe(true);
  },
);

it('waits for as long as files keep changing', async () => {
  const server = await serve(network('Old'));
  for (const name of ['C', 'Co', 'Cop', 'Copy'])
    await server.publish(network(name), 2);
  expect(await server.serving()).toBe('Old');
  await server.poll(1);
  expect(await server.serving()).toBe('Copy');
});

it('waits longer for a file that the old timetable had', async () => {
  const server = await serve(
    network('Old').trip('B 08:00, C 08:10', {
      line: 'Old',
      days: '2027-01-20',
    }),
  );
  await rm(server.path('calendar_dates.txt'));
  await server.publish(
    network('New').row('stops.txt', { stop_id: 'broken' }),
    5,
  );
  expect(await server.serving()).toBe('Old');
  await server.poll(10);
  expect(await server.serving()).toBe('New');
});

it('is not held up by live data kept in the same folder', async () => {
  const server = await serve(network('Old'));
  await server.publish(network('New'), 2);
  await writeFile(server.path('updates.pb'), 'x');
  await server.poll(1);
  expect(await server.serving()).toBe('New');
});

it('holds a timetable published ahead until its first day', async () => {
  const server = await serve(network('Old'));
  await server.publish(network('New', { from: '2027-01-15' }));
  expect(await server.serving()).toBe('Old');
  expect(await server.health()).toMatchObject({
    ok: true,
    nextStarts: '2027-01-15',
  });

  server.clock.set('2027-01-15T00:00:00+01:00');
  await server.poll(1);
  expect(await server.serving()).toBe('New');
});

it("lets the old timetable's last night buses run first", async () => {
  const server = await serve(
    network('Old').trip('A 25:30, B 26:00', { line: 'Old' }),
  );
  await server.publish(network('New', { from: '2027-01-15' }));
  for (const [time, serving] of [
    ['01:00', 'Old'],
    ['02:00', 'New'],
  ]) {
    server.clock.set(`2027-01-15T${time}:00+01:00`);
    await server.poll(1);
    expect(await server.serving()).toBe(serving);
  }
});

it('takes a small timetable with one dangling row', async () => {
  const server = await serve(network('Old'));
  await server.publish(
    network('New').edit(
      'stop_times.txt',
      (text) => `${text}ghost,10:00:00,10:00:00,A,1,0,0\n`,
    ),
  );
  expect(await server.serving()).toBe('New');
});

it('keeps the column of stop codes, and reports a code that moved', async () => {
  const coded = (b: string, c: string, d: string) =>
    network('L')
      .stop('B', 0, 0, { stop_code: b })
      .stop('C', 0, 0, { stop_code: c })
      .stop('D', 0, 0, { stop_code: d });
  const server = await serve(coded('1', '2', '3'));
  await server.publish(coded('48000001', '1', '48000003'));

  expect((await server.agent.get('/places?q=1')).body[0].id).toBe('C');
  expect((await server.health()).movedCodes).toEqual([
    { code: '1', fromStopId: 'B', toStopId: 'C' },
  ]);
  expect(server.logs.join()).toContain(
    'Stop code 1 has moved from stop B to stop C',
  );
});

it('switches nothing when a derived value cannot be built', async () => {
  const server = await serve(network('Old'));
  const lineId = server.app.get(TimetableService).derive(({ timetable }) => {
    if (timetable.lineById.has('New')) throw new Error('no room');
    return timetable.lines[0].id;
  });
  await server.publish(network('New'));
  expect([lineId(), await server.serving()]).toEqual(['Old', 'Old']);
  expect((await server.agent.get('/places?q=old')).body[0].id).toBe('Old');
});

it('follows a timetable at a URL, through an outage and an oversized download', async () => {
  const zipOf = (name: string) => (response) =>
    response.end(zipSync(network(name).files()));
  let answer = zipOf('Old');
  const publisher = createServer((_, response) => answer(response)).listen(
    0,
    '127.0.0.1',
  );
  await once(publisher, 'listening');
  onTestFinished(() => void publisher.close());
  const server = await serve(network('Unused'), {
    GTFS_SOURCE: `http://127.0.0.1:${publisher.address().port}/gtfs.zip`,
  });

  answer = (response) => response.writeHead(503).end();
  await server.poll(60);
  expect((await server.health()).reloadError).toContain('HTTP 503');

  answer = (response) =>
    response.writeHead(200, { 'content-length': 1024 ** 3 }).write('PK');
  await server.poll(60);
  expect((await server.health()).reloadError).toContain('limit of 512 MB');
  expect(await server.serving()).toBe('Old');

  answer = zipOf('New');
  await server.poll(60);
  expect(await server.serving()).toBe('New');
});
