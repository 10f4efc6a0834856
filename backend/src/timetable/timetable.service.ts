import type { OnModuleInit } from '@nestjs/common';

import type { Region } from './timetable.types.js';

/** Holds the Region being served, and everything that other features work out from it. */
export class TimetableService implements OnModuleInit {
  private readonly builders: ((region: Region) => Promise<void>)[] = [];
  private readonly firstBuilds: Promise<void>[] = [];

  constructor(private current: Region) {}

  get region(): Region {
    return this.current;
  }

  /**
   * Call it in a constructor. `build` runs for each Region before that goes
   * live, so it must use its argument and not `region` or another derived value.
   * The function returned gives the value for the live Region.
   */
  derive<T>(build: (region: Region) => T | Promise<T>): () => T {
    const values = new WeakMap<Region, T>();
    const builder = async (region: Region): Promise<void> => {
      const value = build(region);
      values.set(region, value instanceof Promise ? await value : value);
    };
    this.builders.push(builder);
    this.firstBuilds.push(builder(this.current));
    return () => values.get(this.current) as T;
  }

  async onModuleInit(): Promise<void> {
    await Promise.all(this.firstBuilds);
  }

  /** If anything cannot be derived from `region`, the old one stays. */
  async replace(region: Region): Promise<void> {
    for (const builder of this.builders) await builder(region);
    this.current = region;
  }
}
