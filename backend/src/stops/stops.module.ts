import { Module } from '@nestjs/common';

import { RealtimeModule } from '../realtime/realtime.module.js';
import { TimetableModule } from '../timetable/timetable.module.js';
import { StopsController } from './stops.controller.js';
import { StopsService } from './stops.service.js';

@Module({
  imports: [TimetableModule, RealtimeModule],
  controllers: [StopsController],
  providers: [StopsService],
})
export class StopsModule {}
