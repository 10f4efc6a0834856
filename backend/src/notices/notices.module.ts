import { Module } from '@nestjs/common';

import { TimetableModule } from '../timetable/timetable.module.js';
import { NoticesController } from './notices.controller.js';
import { NoticesService } from './notices.service.js';

@Module({
  imports: [TimetableModule],
  controllers: [NoticesController],
  providers: [NoticesService],
})
export class NoticesModule {}
