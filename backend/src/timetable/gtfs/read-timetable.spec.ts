import { DAY_MS, isoDate } from '@badator/contract';
import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../../test/support/feed-builder.js';
import { DROP_OFF, NONE, PICKUP } from '../timetable.types.js';

const day = (date: string) => Date.parse(date) / DAY_MS;
const oneTrip = () => new FeedBuilder().trip('A 08:00, B 08:10');

describe('calendars', () => {
  it('applies weekdays, added dates and removed dates', async () => {
    const { timetable } = await new FeedBuilder({
      from: '2027-01-01',
      to: '2027-01-31',
    })
      .trip('A 08:00, B 08:10', { days: 'mon 2027-02-06 -2027-01-04' })
      .load();
    const days = Array.from({ length: 60 }, (_, n) => day('2026-12-25') + n);

    expect(
      days.filter((each) => timetable.servicesOn(each)[0]).map(isoDate),
    ).toEqual(['2027-01-11', '2027-01-18', '2027-01-25', '2027-02-06']);
    expect([timetable.firstDay, timetable.lastDay].map(isoDate)).toEqual([
      '2027-01-11',
      '2027-02-06',
    ]);
  });

  it('needs no calendar.txt, and takes its dates only from services with trips', async () => {
    const { timetable } = await new FeedBuilder()
      .trip('A 08:00, B 08:10', { days: '2027-05-01' })
      .row('calendar_dates.txt', {
        service_id: 'idle',
        date: '20300101',
        exception_type: 1,
      })
      .edit('calendar.txt', () => null)
      .load();
    expect(isoDate(timetable.lastDay)).toBe('2027-05-01');
  });

  it('answers for a calendar that runs for thousands of years', async () => {
    const { timetable } = await new FeedBuilder({ to: '9999-12-31' })
      .trip('A 08:00, B 08:10')
      .load();
    expect(isoDate(timetable.lastDay)).toBe('9999-12-31');
    expect([...timetable.servicesOn(day('2099-06-01'))]).toEqual([1]);
  });

  it.each([
    ['2027-03-27', '26:30', '2027-03-28T03:30:00+02:00'],
    ['2027-03-28', '08:00', '2027-03-28T08:00:00+02:00'],
    ['2027-10-30', '27:30', '2027-10-31T02:30:00+01:00'],
    ['2027-10-31', '08:00', '2027-10-31T08:00:00+01:00'],
  ])('puts %s %s at %s', async (date, time, expected) => {
    const { timetable } = await new FeedBuilder()
      .trip(`A ${time}, B 28:00`)
      .load();
    const { zone, patterns } = timetable;
    expect(
      zone.format(zone.originOf(day(date)) + patterns[0].trips[0].start),
    ).toBe(expected);
  });
});

describe('patterns', () => {
  it('holds like trips in order of start, with their times kept once', async () => {
    const { timetable } = await new FeedBuilder()
      .trip('A 25:00, B 25:10')
      .trip('A 08:00, B 08:10')
      .trip('A 09:00, B 09:10', { line: 'L2' })
      .load();
    const [early, late] = timetable.patterns[0].trips;

    expect(timetable.patterns).toHaveLength(2);
    expect([early.id, late.id]).toEqual(['T2', 'T1']);
    expect(early.arrivals).toBe(late.arrivals);
    expect(timetable.latestTime).toBe(25 * 3600 + 600);
  });

  it('keeps pickup and drop-off limits, and allows a stop on request', async () => {
    const { timetable } = await new FeedBuilder()
      .trip('A 08:00, B 08:10, C 08:20, D 08:30, E 08:40', {
        noPickup: ['B'],
        noDropOff: ['C'],
        calls: [{}, {}, {}, { pickup_type: 3, drop_off_type: 2 }],
      })
      .load();
    expect([...timetable.patterns[0].access]).toEqual([
      PICKUP,
      DROP_OFF,
      PICKUP,
      PICKUP | DROP_OFF,
      DROP_OFF,
    ]);
  });
});

describe('stops and lines', () => {
  it('links platforms to their station, and takes no entrance or node for a stop', async () => {
    const { timetable, report } = await new FeedBuilder()
      .stop('P1', 0, 0, { parent_station: 'S' })
      .stop('door', 5, 0, { parent_station: 'S', location_type: 2 })
      .stop('S', 10, 0, { location_type: 1 })
      .row('stops.txt', {
        stop_id: 'stairs',
        parent_station: 'S',
        location_type: 3,
      })
      .trip('P1 08:00, B 08:10')
      .load();
    expect(timetable.stops).toMatchObject([
      { id: 'P1', parent: 1, platforms: [0] },
      { id: 'S', parent: NONE, platforms: [0] },
      { id: 'B', parent: NONE, platforms: [2] },
    ]);
    expect(report.describe()).toEqual([]);
  });

  it('reads transfers, and skips one that names an unknown trip', async () => {
    const { timetable, report } = await oneTrip()
      .transfer('A', 'B', 2, { min_transfer_time: 300, to_route_id: 'L1' })
      .transfer('A', 'B', 3, { from_trip_id: 'gone' })
      .load();
    expect(timetable.transferRules).toEqual([
      {
        fromStop: 0,
        toStop: 1,
        fromLine: NONE,
        toLine: 0,
        fromTripId: '',
        toTripId: '',
        type: 2,
        minSeconds: 300,
      },
    ]);
    expect(report.describe()).toEqual([
      'transfers.txt: 1 × row skipped: from_trip_id is unknown (line 3: "gone")',
    ]);
  });

  it('reports a dangling trip once, not for each of its rows', async () => {
    const { timetable, report } = await oneTrip()
      .trip('A 09:00, B 09:10', { line: 'L2' })
      .edit('routes.txt', (text) => text.replace(/L2.*/, ''))
      .load();
    expect([...timetable.tripsById.keys()]).toEqual(['T1']);
    expect(report.describe()).toEqual([
      'trips.txt: 1 × row skipped: route_id is not in routes.txt (line 3: "L2")',
    ]);
  });
});

describe('a feed that cannot be used', () => {
  it.each([
    ['stops.txt', () => null, 'The timetable has no stops.txt'],
    ['stop_times.txt', () => '', 'no trip that runs on any day'],
    ['calendar.txt', () => null, 'service_id is in no calendar'],
    [
      'calendar.txt',
      (text: string) => text.replace('20991231', '20990231'),
      'end_date is not a date like 20270328 (line 2: "20990231")',
    ],
    [
      'agency.txt',
      (text: string) => text.replace('Madrid', 'Bilbo'),
      'agency.txt line 2: "Europe/Bilbo" is not a time zone',
    ],
  ])('is refused for its %s (%#)', async (file, change, message) => {
    await expect(oneTrip().edit(file, change).load()).rejects.toThrow(message);
  });
});
