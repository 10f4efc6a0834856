import { Module } from '@nestjs/common';

import { Settings } from '../config/settings.js';
import { RegionWatcher } from './region-watcher.js';
import { TimetableReloader } from './timetable-reloader.js';
import { TimetableService } from './timetable.service.js';

@Module({
  providers: [
    {
      provide: RegionWatcher,
      inject: [Settings],
      useFactory: (settings: Settings) => new RegionWatcher(settings),
    },
    {
      provide: TimetableService,
      inject: [RegionWatcher],
      useFactory: async (watcher: RegionWatcher) =>
        new TimetableService(await watcher.first()),
    },
    TimetableReloader,
  ],
  exports: [TimetableService],
})
export class TimetableModule {}
