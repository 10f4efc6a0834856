/**
 * The network's local time, worked out from a table of offsets so that neither
 * the device's zone nor its Intl support matters.
 *
 * An *instant* is epoch milliseconds. A *wall time* is the number whose UTC
 * fields read what the network's clocks show. A *day* counts local dates from
 * 1970-01-01.
 */

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Tables are in order of time, and the first entry also holds before its start. */
export interface ZoneOffset {
  fromMs: number;
  offsetMinutes: number;
}

export const offsetAt = (
  offsets: readonly ZoneOffset[],
  instant: number,
): number => {
  let index = offsets.length - 1;
  while (index > 0 && offsets[index].fromMs > instant) index--;
  return offsets[index].offsetMinutes;
};

export const wallTimeAt = (
  offsets: readonly ZoneOffset[],
  instant: number,
): number => instant + offsetAt(offsets, instant) * MINUTE_MS;

/** A repeated hour means its first pass; a skipped one moves forward by the gap. */
export const instantAt = (
  offsets: readonly ZoneOffset[],
  wallTime: number,
): number => {
  const [before, after] = [-DAY_MS, DAY_MS].map(
    (side) => wallTime - offsetAt(offsets, wallTime + side) * MINUTE_MS,
  );
  return (
    [before, after].find(
      (instant) => wallTimeAt(offsets, instant) === wallTime,
    ) ?? before
  );
};

export const dayAt = (
  offsets: readonly ZoneOffset[],
  instant: number,
): number => Math.floor(wallTimeAt(offsets, instant) / DAY_MS);

/** `2027-03-28` */
export const isoDate = (day: number): string =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);
