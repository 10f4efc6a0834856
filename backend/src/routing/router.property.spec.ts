import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  allJourneys,
  bestJourneys,
  changeTime,
  walkTime,
} from '../../../test/support/brute-force.js';
import { plannerFor, point } from '../../../test/support/planner.js';
import {
  FIRST_SECOND,
  SERVICE_SECONDS,
  clockOf,
  feedOf,
  randomNetwork,
} from '../../../test/support/random-network.js';

const minuteOf = (iso) =>
  Number(iso.slice(11, 13)) * 60 + Number(iso.slice(14, 16));

/** The calls of the timetable that a bus section claims to ride between. */
const rideOf = (network, section) => {
  const trip = network.trips.find(({ id }) => id === section.tripId);
  const path = [section.fromStop, ...section.stops, section.toStop]
    .map(({ id }) => id)
    .join();
  const ridden = trip.calls
    .map((_, first) =>
      trip.calls.slice(first, first + section.stops.length + 2),
    )
    .find(
      (calls) =>
        calls.map(({ stop }) => stop).join() === path &&
        Math.floor(calls[0].departure / 60) === minuteOf(section.departure) &&
        Math.floor(calls.at(-1).arrival / 60) === minuteOf(section.arrival),
    );
  expect(ridden).toBeDefined();
  return {
    trip,
    on: ridden[0],
    off: ridden.at(-1),
    stays: section.staysOnBoard,
  };
};

const expectJoined = ({ sections, departure, arrival, durationSec }) => {
  expect(sections[0].type).not.toBe('wait');
  expect(durationSec).toBe((minuteOf(arrival) - minuteOf(departure)) * 60);
  sections.slice(1).forEach((section, index) => {
    const before = sections[index];
    expect([section.departure, section.fromStop]).toEqual([
      before.arrival,
      before.toStop,
    ]);
    expect([before.type, section.type]).not.toEqual(['walk', 'walk']);
  });
};

/** Rides the journey to the second, and returns its seconds on foot. */
const ride = (network, journey, from, to) => {
  const rides = journey.sections
    .filter(({ type }) => type === 'bus')
    .map((section) => rideOf(network, section));
  const x = (call) => network.stops[call.stop];
  expect([rides[0].on.pickup, rides.at(-1).off.dropOff]).toEqual([true, true]);
  let walk = walkTime(from, x(rides[0].on)) + walkTime(x(rides.at(-1).off), to);
  rides.slice(1).forEach(({ trip, on, stays }, index) => {
    const { off, trip: before } = rides[index];
    if (stays) return expect(before.next).toBe(trip);
    expect([off.dropOff, on.pickup]).toEqual([true, true]);
    expect(on.departure - off.arrival).toBeGreaterThanOrEqual(
      changeTime(network, off.stop, before, on.stop, trip),
    );
    walk += walkTime(x(off), x(on));
  });
  return walk;
};

/** A point in each cluster of stops that has a bus. */
const pointsOf = ({ trips }) => [
  ...new Set(
    trips.flatMap(({ calls }) =>
      calls.map(({ stop }) => Math.floor(stop / 3) * 4001 + 305),
    ),
  ),
];

describe('the router against brute force', () => {
  it('offers journeys that can be ridden, and misses none that is better', async () => {
    const seenTransfers = new Set();
    await fc.assert(
      fc.asyncProperty(randomNetwork, fc.nat(1800), async (network, offset) => {
        const { journeys } = await plannerFor(feedOf(network));
        const [from, ...others] = pointsOf(network);
        for (const to of others) {
          const possible = allJourneys(network, from, to);
          for (const arriveBy of [false, true]) {
            const time =
              FIRST_SECOND +
              (arriveBy ? SERVICE_SECONDS - offset : offset - 600);
            const offered = journeys(point(from), point(to), clockOf(time), {
              arriveBy,
            }).map((journey) => {
              expectJoined(journey);
              seenTransfers.add(journey.transfers);
              return {
                leaves: minuteOf(journey.departure),
                arrives: minuteOf(journey.arrival),
                transfers: journey.transfers,
                walk: ride(network, journey, from, to),
              };
            });
            const expected = bestJourneys(possible, time, arriveBy);
            if (expected) expect(offered).toEqual(expected);
          }
        }
      }),
      { seed: 20270302, numRuns: 200, endOnFailure: true },
    );
    expect([...seenTransfers]).toEqual(expect.arrayContaining([0, 1, 2]));
  });
});
