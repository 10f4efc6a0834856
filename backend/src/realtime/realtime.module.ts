import { Module } from '@nestjs/common';

import { TimetableModule } from '../timetable/timetable.module.js';
import { RealtimeService } from './realtime.service.js';

@Module({
  imports: [TimetableModule],
  providers: [RealtimeService],
  exports: [RealtimeService],
})
export class RealtimeModule {}
