import { Module } from '@nestjs/common';

import { TimetableModule } from '../timetable/timetable.module.js';
import { LinesController } from './lines.controller.js';
import { LinesService } from './lines.service.js';

@Module({
  imports: [TimetableModule],
  controllers: [LinesController],
  providers: [LinesService],
})
export class LinesModule {}
