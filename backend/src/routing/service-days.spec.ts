import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { plannerFor } from '../../../test/support/planner.js';

describe('service days', () => {
  it("puts Tuesday's 02:35 before Monday's 27:35", async () => {
    const { departAt } = await plannerFor(
      new FeedBuilder()
        .trip('A 27:35, B 27:55', { id: 'Mon', days: 'mon' })
        .trip('A 02:35, B 02:55', { id: 'Tue', days: 'tue' }),
    );
    expect(departAt('A', 'B', '02:00')).toEqual([
      '02:35 A>B (Tue) 02:55',
      '03:35 A>B (Mon) 03:55',
    ]);
  });

  it.each([
    ['2027-03-28', '08:00', '2027-03-28T08:00:00+02:00'],
    ['2027-10-31', '08:00', '2027-10-31T08:00:00+01:00'],
    ['2027-03-27', '26:30', '2027-03-28T03:30:00+02:00'],
    ['2027-10-30', '27:30', '2027-10-31T02:30:00+01:00'],
  ])('on %s runs the %s bus at %s', async (days, time, departure) => {
    const { journeys } = await plannerFor(
      new FeedBuilder().trip(`A ${time}, B 28:00`, { days }),
    );
    expect(journeys('A', 'B', `${days}T00:00`)).toMatchObject([{ departure }]);
  });

  it('arrives by 00:30 and no later, latest departure first', async () => {
    const { arriveBy } = await plannerFor(
      new FeedBuilder()
        .trip('A 23:00, B 23:40', { days: 'mon' })
        .trip('A 23:50, B 24:30', { days: 'mon' })
        .trip('A 23:55, B 24:30:01', { days: 'mon' }),
    );
    expect(arriveBy('A', 'B', '00:30')).toEqual([
      '03-01T23:50 A>B (T2) 00:30',
      '03-01T23:00 A>B (T1) 03-01T23:40',
    ]);
  });

  it('never offers an arrive-by journey that has left', async () => {
    const { arriveBy } = await plannerFor(
      new FeedBuilder().trip('A 08:00, B 08:30').trip('A 09:00, B 09:30'),
    );
    expect(arriveBy('A', 'B', '10:00', { now: '08:00:01' })).toEqual([
      '09:00 A>B (T2) 09:30',
    ]);
  });

  it("gives a village its evening bus and tomorrow's", async () => {
    const { departAt } = await plannerFor(
      new FeedBuilder().trip('A 07:10, B 07:40').trip('A 19:45, B 20:15'),
    );
    expect(departAt('A', 'B', '15:00')).toEqual([
      '19:45 A>B (T2) 20:15',
      '03-03T07:10 A>B (T1) 03-03T07:40',
    ]);
  });

  it('looks 48 hours on, or back, when 24 find nothing, and no further', async () => {
    const { departAt, arriveBy } = await plannerFor(
      new FeedBuilder().trip('A 07:10, B 07:40', { days: 'thu' }),
    );
    const thursday = ['03-04T07:10 A>B (T1) 03-04T07:40'];
    expect(departAt('A', 'B', '15:00')).toEqual(thursday);
    expect(arriveBy('A', 'B', '2027-03-05T20:00')).toEqual(thursday);
    expect(departAt('A', 'B', '07:00')).toEqual([]);
  });

  it('finds the same buses on every day of a month', async () => {
    const { journeys } = await plannerFor(
      new FeedBuilder().trip('A 25:10, B 25:40'),
    );
    for (let day = 1; day <= 31; day++) {
      const date = `2027-05-${String(day).padStart(2, '0')}`;
      const expected = [{ departure: `${date}T01:10:00+02:00` }];
      expect(journeys('A', 'B', `${date}T00:30`)).toMatchObject(expected);
      expect(
        journeys('A', 'B', `${date}T03:00`, { arriveBy: true }),
      ).toMatchObject(expected);
    }
  });
});
