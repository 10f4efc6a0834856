import type { Coordinates } from '@badator/contract';
import Flatbush from 'flatbush';

import type { DataFile } from '../../common/csv.js';
import type { LoadReport } from '../load-report.js';
import type { Barriers } from '../timetable.types.js';
import { boxOf } from './box.js';
import { pathsOf, pointOf, readFeatures } from './geojson.js';

type Segment = [Coordinates, Coordinates];

const NO_BARRIERS: Barriers = { separate: () => false };

const sideOf = ([from, to]: Segment, point: Coordinates): number =>
  Math.sign(
    (to.lon - from.lon) * (point.lat - from.lat) -
      (to.lat - from.lat) * (point.lon - from.lon),
  );

/** A walk through a bend of the barrier crosses it; one that starts on the barrier does not. */
const crosses = (walk: Segment, barrier: Segment): boolean =>
  sideOf(barrier, walk[0]) * sideOf(barrier, walk[1]) < 0 &&
  sideOf(walk, barrier[0]) * sideOf(walk, barrier[1]) <= 0;

const indexSegments = (segments: readonly Segment[]): Barriers => {
  const tree = new Flatbush(segments.length);
  for (const segment of segments) tree.add(...boxOf(segment));
  tree.finish();
  return {
    separate: (...walk) =>
      tree.search(...boxOf(walk)).some((at) => crosses(walk, segments[at])),
  };
};

export const readBarriers = async (
  file: DataFile | undefined,
  report: LoadReport,
): Promise<Barriers> => {
  if (!file) return NO_BARRIERS;
  const segments = (await readFeatures(file)).flatMap(({ geometry }, index) => {
    const paths = pathsOf(geometry).filter(({ length }) => length > 1);
    if (paths.length === 0) {
      const cause = 'barrier skipped: it is no line in longitude and latitude';
      report.add({ file: file.name }, cause, `feature ${index + 1}`);
    }
    return paths.flatMap((path) =>
      path.slice(1).map((to, at): Segment => [pointOf(path[at]), pointOf(to)]),
    );
  });
  report.checkKept(file.name, segments.length);
  return segments.length > 0 ? indexSegments(segments) : NO_BARRIERS;
};
