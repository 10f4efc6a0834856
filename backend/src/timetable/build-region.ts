import type { Place } from '@badator/contract';

import type { DataFile } from '../common/csv.js';
import { readBarriers } from './geography/barriers.js';
import { boxOf } from './geography/box.js';
import { readStreets } from './geography/read-streets.js';
import { readTownShapes } from './geography/read-town-shapes.js';
import { settleTowns } from './geography/towns.js';
import { Feed } from './gtfs/feed.js';
import { readTimetable } from './gtfs/read-timetable.js';
import { LoadReport } from './load-report.js';
import type { Region, Stop, StopCodeField, Town } from './timetable.types.js';

interface RegionFiles {
  feed: readonly DataFile[];
  towns?: DataFile;
  addresses?: DataFile;
  barriers?: DataFile;
}

const placesOf = (stops: readonly Stop[], towns: Iterable<Town>): Place[] => {
  const places = stops.map(({ id, name, lat, lon, code }) => {
    const place: Place = { id, label: name, kind: 'stop', lat, lon };
    if (code !== null) place.code = code;
    return place;
  });
  for (const town of towns) {
    for (const stop of town.stops) places[stop].town = town.place.label;
  }
  return places;
};

export const buildRegion = async (
  files: RegionFiles,
  codeField?: StopCodeField,
): Promise<Region> => {
  const report = new LoadReport();
  const timetable = await readTimetable(
    new Feed(files.feed, report),
    codeField,
  );
  const towns = await settleTowns(
    timetable,
    await readTownShapes(files.towns, report),
  );
  return {
    timetable,
    towns: towns.byId,
    townAt: towns.at,
    stopPlaces: placesOf(timetable.stops, towns.byId.values()),
    barriers: await readBarriers(files.barriers, report),
    streets: await readStreets(
      files.addresses,
      boxOf(timetable.stops),
      towns,
      report,
    ),
    report,
  };
};
