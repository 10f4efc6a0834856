import { describe, expect, it } from 'vitest';

import { planningHorizon } from './journeys.js';
import { zoneOffsetsOf } from './network.js';
import { dayAt, instantAt, isoDate, wallTimeAt } from './wall-clock.js';

const madrid = zoneOffsetsOf({
  offsetMinutes: 60,
  clockChanges: [
    { at: '2027-03-28T03:00:00+02:00', offsetMinutes: 120 },
    { at: '2027-10-31T02:00:00+01:00', offsetMinutes: 60 },
  ],
});

describe('the wall clock', () => {
  it.each([
    ['2027-03-28T01:59', '2027-03-28T01:59+01:00'],
    ['2027-03-28T08:00', '2027-03-28T08:00+02:00'],
    ['2027-10-31T02:30', '2027-10-31T02:30+02:00'],
    ['2027-10-31T03:00', '2027-10-31T03:00+01:00'],
  ])('reads %s as %s, and back', (wall, instant) => {
    expect(instantAt(madrid, Date.parse(`${wall}Z`))).toBe(Date.parse(instant));
    expect(wallTimeAt(madrid, Date.parse(instant))).toBe(
      Date.parse(`${wall}Z`),
    );
  });

  it('moves a time in the skipped hour forward', () => {
    expect(instantAt(madrid, Date.parse('2027-03-28T02:30Z'))).toBe(
      Date.parse('2027-03-28T03:30+02:00'),
    );
  });

  it('changes date at local midnight', () => {
    expect(isoDate(dayAt(madrid, Date.parse('2027-06-01T22:00Z')))).toBe(
      '2027-06-02',
    );
  });

  it('ends planning with the 30th local day, across a clock change', () => {
    expect(planningHorizon(madrid, Date.parse('2027-03-01T00:30+01:00'))).toBe(
      Date.parse('2027-04-01T00:00+02:00'),
    );
  });
});
