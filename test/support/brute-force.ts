/**
 * A second, plain statement of what can be ridden and which journeys are offered,
 * for checking the router. It tries everything, and shares no code with it.
 *
 * A network is `{ stops: [x], trips: [{ id, line, next, calls }], rules }`, with
 * every stop on one straight road, x metres along it. Times are seconds of one day.
 */

export const walkTime = (a, b) => Math.ceil((Math.abs(a - b) * 1.3) / 1.2);

export const stopsInReach = ({ stops }, x) =>
  [1000, 3000]
    .map((metres) =>
      [...stops.keys()].filter((stop) => Math.abs(stops[stop] - x) <= metres),
    )
    .find((found) => found.length > 0) ?? [];

/** The seconds that a change needs; Infinity if it cannot be made. */
export const changeTime = ({ stops, rules }, from, fromTrip, to, toTrip) => {
  const weight = (rule) => (rule.toTrip ? 2 : 0) + (rule.fromLine ? 1 : 0);
  const [rule] = rules
    .filter(
      (candidate) =>
        candidate.from === from &&
        candidate.to === to &&
        (candidate.fromLine ?? fromTrip.line) === fromTrip.line &&
        (candidate.toTrip ?? toTrip.id) === toTrip.id,
    )
    .sort((a, b) => weight(b) - weight(a));
  if (rule) return { 1: 0, 2: rule.seconds, 3: Infinity }[rule.type];
  return Math.abs(stops[from] - stops[to]) <= 600
    ? walkTime(stops[from], stops[to]) + 120
    : Infinity;
};

const exitsAfter = (trip, position) => [
  ...trip.calls
    .slice(position + 1)
    .filter((call) => call.dropOff)
    .map((call) => ({ trip, call })),
  ...(trip.next ? exitsAfter(trip.next, 0) : []),
];

/** Every journey between two points, but only the least walking for each first and last boarding. */
export const allJourneys = (network, from, to) => {
  const { stops, trips } = network;
  const boardings = trips.flatMap((trip) =>
    trip.calls
      .slice(0, -1)
      .flatMap((call, position) =>
        call.pickup ? [{ trip, call, exits: exitsAfter(trip, position) }] : [],
      ),
  );
  const lastStops = stopsInReach(network, to);
  const journeys = [];

  for (const first of boardings.filter(({ call }) =>
    stopsInReach(network, from).includes(call.stop),
  )) {
    const firstWalk = walkTime(from, stops[first.call.stop]);
    const leaves = first.call.departure - firstWalk;
    let aboard = new Map([
      [first, { walked: firstWalk, buses: first.trip.id }],
    ]);
    for (let transfers = 0; transfers <= 4; transfers++) {
      const next = new Map();
      for (const [{ exits }, { walked, buses }] of aboard) {
        for (const { trip, call } of exits) {
          if (lastStops.includes(call.stop)) {
            const lastWalk = walkTime(stops[call.stop], to);
            journeys.push({
              leaves,
              arrives: call.arrival + lastWalk,
              transfers,
              walk: walked + lastWalk,
              buses: `${buses} ${trip.id}`,
            });
          }
          for (const onward of boardings) {
            const needed = changeTime(
              network,
              call.stop,
              trip,
              onward.call.stop,
              onward.trip,
            );
            if (call.arrival + needed > onward.call.departure) continue;
            const walk =
              walked + walkTime(stops[call.stop], stops[onward.call.stop]);
            if (walk >= next.get(onward)?.walked) continue;
            next.set(onward, {
              walked: walk,
              buses: `${buses} ${trip.id} ${onward.trip.id}`,
            });
          }
        }
      }
      aboard = next;
    }
  }
  return journeys;
};

/**
 * The five to show, in minutes, where no walk is short enough and no wait is long.
 * Null if the same buses make two of the best journeys, since either may then go.
 */
export const bestJourneys = (journeys, time, arriveBy) => {
  const distinct = new Map();
  for (const journey of journeys.toSorted((a, b) => b.walk - a.walk)) {
    if (arriveBy ? journey.arrives > time : journey.leaves < time) continue;
    const [leaves, arrives] = [journey.leaves, journey.arrives].map((seconds) =>
      Math.floor(seconds / 60),
    );
    const key = `${leaves} ${arrives} ${journey.transfers}`;
    const buses = [...(distinct.get(key)?.buses ?? []), journey.buses];
    distinct.set(key, { ...journey, leaves, arrives, buses });
  }
  const inside = (a, b) => a.leaves >= b.leaves && a.arrives <= b.arrives;
  const reasonsToDrop = [
    (other, own) =>
      other !== own && inside(other, own) && other.transfers <= own.transfers,
    (other, own) =>
      Math.max(0, own.leaves - other.leaves) +
        Math.max(0, other.arrives - own.arrives) <
      10 * (own.transfers - other.transfers),
    (other, own) =>
      own.transfers > 0 &&
      inside(other, own) &&
      own.arrives - own.leaves - (other.arrives - other.leaves) >= 30,
  ];
  const drop = (list, beats) =>
    list.filter((own) => !list.some((other) => beats(other, own)));
  const best = drop([...distinct.values()], reasonsToDrop[0]);
  const sequences = best.flatMap(({ buses }) => [...new Set(buses)]);
  if (new Set(sequences).size < sequences.length) return null;

  const kept = reasonsToDrop
    .reduce(drop, best)
    .map(({ buses, ...shown }) => shown)
    .sort((a, b) => a.transfers - b.transfers);
  return arriveBy
    ? kept.sort((a, b) => b.leaves - a.leaves).slice(0, 5)
    : kept
        .sort((a, b) => a.arrives - b.arrives)
        .slice(0, 5)
        .sort((a, b) => a.leaves - b.leaves);
};
