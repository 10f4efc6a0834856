import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { tempFile } from '../../../test/support/temp-file.js';
import { checkCommand } from './check.command.js';

const NOTICE = `- id: works
  category: incident
  title: Obras
  body: Desvío
  lineIds: [Z9]
  validFrom: 2027-01-01
`;

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  process.exitCode = undefined;
});

const check = async (
  feed: FeedBuilder,
  notices: string,
  ...options: string[]
) => {
  const { folder, env, remove } = await feed.write();
  onTestFinished(remove);
  env.NOTICES_FILE = join(folder, 'notices.yaml');
  await writeFile(env.NOTICES_FILE, notices);
  for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await checkCommand().parseAsync(options, { from: 'user' });
  return log.mock.lastCall![0];
};

const village = () =>
  new FeedBuilder({ from: '2027-01-01', to: '2027-06-30' })
    .stop('a', 0, 0, { stop_code: '1' })
    .stop('b', 9000, 0, { stop_name: 'Farm' })
    .trip('a 08:00, x 08:05, b 08:10')
    .edit('stops.txt', (text) => text.replace(/^x.*/m, ''))
    .town('Ea', { point: [0, 0] })
    .address('Nagusia', '1', 'Ea', 0);

it('prints counts, dates, what was skipped, and what lacks a town, a code or a line', async () => {
  const report = await check(village(), NOTICE);

  expect(report).toMatch(/Timetable: +2027-01-01 to 2027-06-30/);
  expect(report).toMatch(/Stops: +2\n.*Trips: +1\n.*Addresses: +1\n/s);
  expect(report).toContain('stop_id is no stop in stops.txt (line 3: "x")');
  expect(report).toContain('Stops with no town: 1\n  b Farm');
  expect(report).toContain('Stops with no code of their own: 1\n  b Farm');
  expect(report).toMatch(/in notices: 1\n.*Z9/);
  expect(process.exitCode).toBeUndefined();
});

it('fails on a notice that the server would refuse', async () => {
  const report = await check(village(), NOTICE.replace('incident', 'gossip'));
  expect(report).toMatch(/cannot be read: 1\n.*line 2/);
  expect(process.exitCode).toBe(1);
});

it('cuts a long list short unless asked for all', async () => {
  const feed = village();
  for (let n = 1; n <= 40; n++) feed.stop(`s${n}`, 0);
  expect(await check(feed, NOTICE)).toContain('… and 11 more');
  expect(await check(feed, NOTICE, '--all')).toContain('s40');
});

it('fails on an owner file that the server would refuse', async () => {
  vi.stubEnv('OWNER_FILE', tempFile('owner.yaml', 'network: Buses'));
  await expect(check(village(), NOTICE)).rejects.toThrow('retentionDays');
});
