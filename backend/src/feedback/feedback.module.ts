import { Module } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Owner } from '../config/owner-file.js';
import { Database } from '../database/database.js';
import { DatabaseModule } from '../database/database.module.js';
import { TimetableModule } from '../timetable/timetable.module.js';
import { FeedbackRetention } from './feedback-retention.js';
import { FeedbackController } from './feedback.controller.js';
import { FeedbackService } from './feedback.service.js';
import { FeedbackStore } from './feedback.store.js';

@Module({
  imports: [DatabaseModule, TimetableModule],
  controllers: [FeedbackController],
  providers: [
    {
      provide: FeedbackStore,
      inject: [Database, Owner, Clock],
      useFactory: (database: Database, owner: Owner, clock: Clock) =>
        new FeedbackStore(database, owner.retentionDays, clock),
    },
    FeedbackService,
    FeedbackRetention,
  ],
})
export class FeedbackModule {}
