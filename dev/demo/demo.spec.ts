import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CATEGORIES, isActive, linesWithIncident } from '@badator/contract';
import { describe, expect, it, onTestFinished } from 'vitest';

import { overlayFrom } from '../../test/support/live-overlay.js';
import { DepartureBoards } from '../../backend/src/stops/departure-boards.js';
import { loadRegion } from '../../backend/src/timetable/load-region.js';
import { startApi } from '../../test/support/api-server.js';
import { DEMO } from './facts.js';
import { NETWORK } from './network.js';
import { encodeFeed, tripUpdatesAt } from './trip-updates.js';
import { writeDemo } from './write.js';

const demoAt = async (seconds) => {
  const folder = await mkdtemp(join(tmpdir(), 'badator-demo-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return writeDemo(folder, seconds);
};

const kindOf = ({ cancelled, realtime, time, scheduledTime }) => {
  if (cancelled) return 'cancelled';
  if (!realtime) return 'scheduled';
  return time === scheduledTime ? 'on time' : 'late';
};

describe('the demo network', () => {
  it.each([
    ['a Sunday and a Monday', '2027-01-10'],
    ['the spring clock change', '2027-03-27'],
    ['the autumn clock change', '2027-10-30'],
  ])('keeps its boards alive through %s', async (_, date) => {
    const start = Date.parse(date) / 1000;
    const region = await loadRegion(await demoAt(start));
    const { timetable } = region;

    for (let now = start; now < start + 48 * 3600; now += 5 * 60) {
      const feed = encodeFeed(tripUpdatesAt(NETWORK.trips, now), now);
      const boards = new DepartureBoards(
        region,
        await overlayFrom(timetable, feed, now),
      );
      const kindsAt = ({ id }) =>
        boards.departures(timetable.stopById.get(id), 90, now).map(kindOf);
      const when = timetable.zone.format(now);

      expect(kindsAt(DEMO.busyStop), when).toEqual(
        expect.arrayContaining(['late', 'cancelled', 'scheduled']),
      );
      expect(kindsAt(DEMO.scheduledStop).join(), when).toMatch(
        /^scheduled(,scheduled)+$/,
      );
    }
  });

  it('loads whole, with each stop in its own town', async () => {
    const region = await loadRegion(await demoAt());

    expect(region.stopPlaces.map(({ code, town }) => [code, town])).toEqual(
      NETWORK.stops.map(({ code, town }) => [code, town]),
    );
    expect(region.timetable.tripsById.size).toBe(NETWORK.trips.length);
  });

  it('has an active notice of each category, and an incident on one line', async () => {
    const now = Date.parse('2027-06-01T00:00:30+02:00');
    const env = await demoAt(now / 1000);
    const api = await startApi({ env, now });
    onTestFinished(api.close);

    const { body: notices } = await api.agent.get('/notices').expect(200);

    const active = notices.filter((notice) => isActive(notice, now));
    expect(new Set(active.map(({ category }) => category))).toEqual(
      new Set(CATEGORIES),
    );
    expect([...linesWithIncident(notices, now)]).toEqual([
      DEMO.incidentLine.id,
    ]);
  });
});
