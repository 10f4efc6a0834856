import { Module } from '@nestjs/common';

import { RealtimeModule } from '../realtime/realtime.module.js';
import { TimetableModule } from '../timetable/timetable.module.js';
import { JourneysController } from './journeys.controller.js';
import { JourneysService } from './journeys.service.js';

@Module({
  imports: [TimetableModule, RealtimeModule],
  controllers: [JourneysController],
  providers: [JourneysService],
})
export class JourneysModule {}
