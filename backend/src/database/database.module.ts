import { Module } from '@nestjs/common';
import { Settings } from '../config/settings.js';
import { DatabaseMonitor } from './database-monitor.js';
import { Database } from './database.js';

@Module({
  providers: [
    {
      provide: Database,
      inject: [Settings],
      useFactory: (settings: Settings) => new Database(settings.DATABASE_URL),
    },
    DatabaseMonitor,
  ],
  exports: [Database],
})
export class DatabaseModule {}
