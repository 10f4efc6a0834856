import type { Journey, Place, Section, SectionType } from '@badator/contract';

import { metresBetween } from '../common/geo.js';
import type { Region } from '../timetable/timetable.types.js';
import { changeBetween } from './changes.js';
import type { End } from './ends.js';
import {
  arrivesAt,
  leavesAt,
  transfersOf,
  type Itinerary,
  type Leg,
} from './itinerary.js';
import { arrivalOf, departureOf, stopOf } from './network/runs.js';
import { DETOUR } from './walking.js';

const wholeMinute = (seconds: number): number => Math.floor(seconds / 60) * 60;

/** Writes a journey's sections, each from where and when the last one ended. */
class JourneyWriter {
  private readonly sections: Section[] = [];
  private walkSec = 0;
  private time: number;

  constructor(
    private readonly region: Region,
    private readonly epoch: number,
    private place: Place,
    private readonly start: number,
  ) {
    this.time = wholeMinute(start);
  }

  walk(to: Place, until: number): void {
    const metres =
      Math.ceil((metresBetween(this.place, to) * DETOUR) / 10) * 10;
    this.walkSec += wholeMinute(until) - this.time;
    this.add('walk', to, until).metres = metres;
  }

  wait(at: Place, until: number): void {
    if (at !== this.place || wholeMinute(until) > this.time)
      this.add('wait', at, until);
  }

  ride({ run, board, alight, staysOnBoard }: Leg): void {
    const { stopPlaces, timetable } = this.region;
    const { id, pattern, directions } = run.trip;
    const line = timetable.lines[pattern.line];
    const section = this.add(
      'bus',
      stopPlaces[stopOf(run, alight)],
      arrivalOf(run, alight),
    );
    for (let call = board + 1; call < alight; call++) {
      section.stops.push(stopPlaces[stopOf(run, call)]);
    }
    Object.assign(section, {
      lineId: line.id,
      lineCode: line.code,
      colour: line.colour,
      textColour: line.textColour,
      direction: directions[board],
      tripId: id,
      realtime: run.live?.realtime[board] === 1,
      staysOnBoard,
    });
  }

  finish(transfers: number, longWait: boolean): Journey {
    const { sections, walkSec } = this;
    return {
      departure: sections[0].departure,
      arrival: sections[sections.length - 1].arrival,
      durationSec: this.time - wholeMinute(this.start),
      transfers,
      walkSec,
      longWait,
      sections,
    };
  }

  private add(type: SectionType, toStop: Place, until: number): Section {
    const section: Section = {
      type,
      fromStop: this.place,
      toStop,
      departure: this.sections.at(-1)?.arrival ?? this.format(this.time),
      arrival: this.format(until),
      stops: [],
    };
    this.sections.push(section);
    this.place = toStop;
    this.time = wholeMinute(until);
    return section;
  }

  private format(time: number): string {
    return this.region.timetable.zone.format(this.epoch + wholeMinute(time));
  }
}

/** What the journeys of one search have in common. Their times count from `epoch`. */
export interface Setting {
  region: Region;
  epoch: number;
  origin: End;
  destination: End;
}

export const writeWalk = (
  { region, epoch, origin, destination }: Setting,
  start: number,
  end: number,
): Journey => {
  const writer = new JourneyWriter(region, epoch, origin.place, start);
  writer.walk(destination.place, end);
  return writer.finish(0, false);
};

export const writeItinerary = (
  { region, epoch, origin, destination }: Setting,
  itinerary: Itinerary,
  longWait: boolean,
): Journey => {
  const { stopPlaces, timetable } = region;
  const [first, ...later] = itinerary.legs;
  const firstStop = stopOf(first.run, first.board);
  const walksFirst = itinerary.firstWalk > 0;
  const from = walksFirst ? origin.place : stopPlaces[firstStop];
  const writer = new JourneyWriter(region, epoch, from, leavesAt(itinerary));
  if (walksFirst)
    writer.walk(stopPlaces[firstStop], departureOf(first.run, first.board));
  writer.ride(first);

  later.forEach((leg, index) => {
    const before = itinerary.legs[index];
    const stop = stopOf(leg.run, leg.board);
    const { waitFrom, waitTo } = changeBetween(timetable.stops, before, leg);
    if (!leg.staysOnBoard && stop !== stopOf(before.run, before.alight)) {
      writer.walk(stopPlaces[stop], waitFrom);
    }
    writer.wait(stopPlaces[stop], waitTo);
    writer.ride(leg);
  });

  if (itinerary.lastWalk > 0) {
    writer.walk(destination.place, arrivesAt(itinerary));
  }
  return writer.finish(transfersOf(itinerary), longWait);
};
