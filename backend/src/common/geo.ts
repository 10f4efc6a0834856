import type { Coordinates } from '@badator/contract';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

/** Great-circle metres. */
export const metresBetween = (a: Coordinates, b: Coordinates): number =>
  distance(a.lon, a.lat, b.lon, b.lat) * 1000;

export class PointIndex {
  private readonly tree: KDBush;

  constructor(points: readonly Coordinates[]) {
    this.tree = new KDBush(points.length);
    for (const { lon, lat } of points) this.tree.add(lon, lat);
    this.tree.finish();
  }

  /** Positions of the points within `metres` of `centre`, nearest first. */
  within(centre: Coordinates, metres: number): number[] {
    return around(this.tree, centre.lon, centre.lat, Infinity, metres / 1000);
  }
}
