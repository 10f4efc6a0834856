import {
  NONE,
  type Timetable,
  type TransferRule,
  type Trip,
} from '../../timetable/timetable.types.js';

/** The buses at one stop that a transfer rule singles out; all of them if it names none. */
export interface Node {
  stop: number;
  line: number;
  tripId: string;
}

export const fromSide = (rule: TransferRule): Node => ({
  stop: rule.fromStop,
  line: rule.fromLine,
  tripId: rule.fromTripId,
});

export const toSide = (rule: TransferRule): Node => ({
  stop: rule.toStop,
  line: rule.toLine,
  tripId: rule.toTripId,
});

/**
 * The points that a search labels. Node n is stop n; after those come one for
 * each line or trip that transfers.txt treats apart at a stop. All buses at a
 * node follow the same rules, so the scan never has to look one up.
 */
export class Nodes {
  readonly all: Node[];
  /** By stop. */
  readonly at: number[][];
  private readonly namedTrips = new Set<string>();

  constructor(timetable: Timetable, rules: readonly TransferRule[]) {
    const { stops, tripsById } = timetable;
    this.all = stops.map((_, stop) => ({ stop, line: NONE, tripId: '' }));
    this.at = stops.map((_, stop) => [stop]);

    for (const side of rules.flatMap((rule) => [
      fromSide(rule),
      toSide(rule),
    ])) {
      const { tripId } = side;
      const line = tripsById.get(tripId)?.[0].pattern.line ?? side.line;
      this.namedTrips.add(tripId);
      for (const stop of stops[side.stop].platforms) {
        if (this.find(stop, line, tripId) !== undefined) continue;
        this.at[stop].push(this.all.length);
        this.all.push({ stop, line, tripId });
      }
    }
  }

  /** Whether its nodes may differ from those of its pattern's other trips. */
  singlesOut(trip: Trip): boolean {
    return this.namedTrips.has(trip.id);
  }

  /** By call. */
  along({ id, pattern }: Trip): Int32Array {
    return pattern.stops.map(
      (stop) =>
        this.find(stop, pattern.line, id) ??
        this.find(stop, pattern.line, '') ??
        stop,
    );
  }

  private find(stop: number, line: number, tripId: string): number | undefined {
    return this.at[stop].find(
      (node) =>
        this.all[node].line === line && this.all[node].tripId === tripId,
    );
  }
}
