import type { Coordinates } from '@badator/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';

import { PointIndex } from '../../common/geo.js';
import { leastBy } from '../collections.js';
import { sizeOf } from './box.js';
import type { Area, TownShape } from './read-town-shapes.js';

const POINT_TOWN_METRES = 5000;

export const holds = (area: Area, { lat, lon }: Coordinates): boolean =>
  booleanPointInPolygon([lon, lat], area);

/** Says which town a point is in. */
export class TownMap {
  private readonly pieces: { area: Area; town: TownShape }[];
  private readonly pieceIndex?: Flatbush;
  private readonly pointTowns: TownShape[];
  private readonly pointIndex: PointIndex;

  constructor(towns: readonly TownShape[]) {
    this.pointTowns = towns.filter(({ areas }) => areas.length === 0);
    this.pointIndex = new PointIndex(
      this.pointTowns.map(({ anchor }) => anchor),
    );
    this.pieces = towns.flatMap((town) =>
      town.areas.map((area) => ({ area, town })),
    );
    if (this.pieces.length === 0) return;
    this.pieceIndex = new Flatbush(this.pieces.length);
    for (const { area } of this.pieces) this.pieceIndex.add(...area.bbox);
    this.pieceIndex.finish();
  }

  /** The smallest border around the point, else the nearest point town in reach. */
  townAt(point: Coordinates): TownShape | undefined {
    const { lat, lon } = point;
    const around = (this.pieceIndex?.search(lon, lat, lon, lat) ?? [])
      .map((at) => this.pieces[at])
      .filter(({ area }) => holds(area, point));
    const piece = leastBy(around, ({ area }) => sizeOf(area.bbox));
    if (piece || this.pointTowns.length === 0) return piece?.town;
    const [nearest] = this.pointIndex.within(point, POINT_TOWN_METRES);
    return this.pointTowns[nearest];
  }
}
