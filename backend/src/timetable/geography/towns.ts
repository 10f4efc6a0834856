import type { Coordinates } from '@badator/contract';

import { forEachPaced } from '../../common/pacer.js';
import { addTo } from '../collections.js';
import type { Timetable, Town } from '../timetable.types.js';
import { wordsOf } from '../words.js';
import type { TownShape } from './read-town-shapes.js';
import { centreOf } from './town-centre.js';
import { TownMap } from './town-map.js';

export interface Towns {
  byId: ReadonlyMap<string, Town>;
  at(point: Coordinates): Town | undefined;
}

/**
 * Riders' saved searches hold these ids, so they come from the town's name and
 * not from its position in the file. Namesakes add where they lie.
 */
const idsOf = (
  shapes: readonly TownShape[],
  stopIds: Iterable<string>,
): Map<TownShape, string> => {
  const bySlug = new Map<string, TownShape[]>();
  for (const shape of shapes) {
    addTo(bySlug, wordsOf(shape.names[0]).join('-'), shape);
  }
  const taken = new Set(stopIds);
  const ids = new Map<TownShape, string>();
  for (const [slug, namesakes] of bySlug) {
    for (const shape of namesakes) {
      const { lat, lon } = shape.anchor;
      let id = `town:${slug}`;
      if (namesakes.length > 1) id += `@${lat.toFixed(2)},${lon.toFixed(2)}`;
      while (taken.has(id)) id += '+';
      taken.add(id);
      ids.set(shape, id);
    }
  }
  return ids;
};

/** Gives each town its id, its stops and its centre. */
export const settleTowns = async (
  timetable: Timetable,
  shapes: readonly TownShape[],
): Promise<Towns> => {
  const map = new TownMap(shapes);
  const stopsIn = new Map<TownShape | undefined, number[]>();
  await forEachPaced(timetable.stops, (stop, position) =>
    addTo(stopsIn, map.townAt(stop), position),
  );

  const towns = new Map<TownShape | undefined, Town>();
  await forEachPaced(
    idsOf(shapes, timetable.stopById.keys()),
    async ([shape, id]) => {
      const stops = stopsIn.get(shape) ?? [];
      const { lat, lon } = await centreOf(timetable, shape, stops);
      const [label] = shape.names;
      towns.set(shape, {
        place: { id, label, kind: 'town', lat, lon },
        names: [...new Set(shape.names)],
        stops,
      });
    },
  );
  return {
    byId: new Map(Array.from(towns.values(), (town) => [town.place.id, town])),
    at: (point) => towns.get(map.townAt(point)),
  };
};
