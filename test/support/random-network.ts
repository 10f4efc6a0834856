import fc from 'fast-check';

import { FeedBuilder } from './feed-builder.js';
import { TEST_DATE } from './planner.js';

export const FIRST_SECOND = 8 * 3600;
/** All buses run within this, so no wait is a long one. */
export const SERVICE_SECONDS = 88 * 60;

// Five clusters along a road. No distance is a whole number of seconds on foot.
const STOPS = [0, 1, 2, 3, 4].flatMap((cluster) =>
  [0, 250, 710].map((x) => cluster * 4001 + x),
);

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const listOf = (item, minLength, maxLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
const stop = between(0, STOPS.length - 1);
const usually = between(0, 9).map((roll) => roll > 0);

const line = fc.record({
  calls: listOf(fc.record({ stop, pickup: usually, dropOff: usually }), 2, 5),
  runs: listOf(
    fc.record({
      start: between(0, SERVICE_SECONDS - 1800),
      hops: listOf(between(0, 330), 5, 5),
      dwell: between(0, 30),
    }),
    1,
    6,
  ),
});

const rule = fc.record({
  from: stop,
  sideways: between(-1, 1),
  type: between(1, 3),
  seconds: between(0, 600),
  fromLine: fc.option(fc.nat(), { freq: 2 }),
  toTrip: fc.option(fc.nat(), { freq: 2 }),
});

const tripsOf = ({ calls, runs }, index) =>
  runs.map(({ start, hops, dwell }, run) => {
    let time = FIRST_SECOND + start;
    return {
      id: `L${index}-${run}`,
      line: `L${index}`,
      calls: calls.map((call, position) => ({
        ...call,
        arrival: (time += hops[position]),
        departure: (time += dwell),
      })),
    };
  });

/** Overtaking, loops, limits on boarding, transfer rules and through buses, in brute-force.ts's form. */
export const randomNetwork = fc
  .record({
    lines: listOf(line, 3, 10),
    rules: listOf(rule, 0, 8),
    links: listOf(fc.tuple(fc.nat(), fc.nat()), 0, 10),
  })
  .map(({ lines, rules, links }) => {
    const trips = lines.flatMap(tripsOf);
    const tripAt = (roll) =>
      roll === null ? undefined : trips[roll % trips.length];
    for (const [from, to] of links.map((pair) => pair.map(tripAt))) {
      if (from.calls.at(-1).departure < to.calls[0].arrival) from.next = to;
    }
    const distinctRules = new Map(
      rules
        .map((entry) => ({
          ...entry,
          to: Math.min(Math.abs(entry.from + entry.sideways), STOPS.length - 1),
          fromLine: tripAt(entry.fromLine)?.line,
          toTrip: tripAt(entry.toTrip)?.id,
        }))
        .map((entry) => [
          [entry.from, entry.to, entry.fromLine, entry.toTrip].join(),
          entry,
        ]),
    );
    return { stops: STOPS, trips, rules: [...distinctRules.values()] };
  });

export const clockOf = (seconds) =>
  new Date(seconds * 1000).toISOString().slice(11, 19);

export const feedOf = ({ stops, trips, rules }) => {
  const feed = new FeedBuilder({ from: TEST_DATE, to: TEST_DATE });
  stops.forEach((x, index) => feed.stop(String(index), x));
  for (const { id, line, calls, next } of trips) {
    feed.trip(
      calls
        .map(
          (call) =>
            `${call.stop} ${clockOf(call.arrival)}-${clockOf(call.departure)}`,
        )
        .join(),
      {
        id,
        line,
        calls: calls.map((call) => ({
          pickup_type: Number(!call.pickup),
          drop_off_type: Number(!call.dropOff),
        })),
      },
    );
    if (next)
      feed.transfer('', '', 4, { from_trip_id: id, to_trip_id: next.id });
  }
  for (const { from, to, type, seconds, fromLine, toTrip } of rules) {
    feed.transfer(String(from), String(to), type, {
      min_transfer_time: type === 2 ? seconds : undefined,
      from_route_id: fromLine,
      to_trip_id: toTrip,
    });
  }
  return feed;
};
