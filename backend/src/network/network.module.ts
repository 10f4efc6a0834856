import { Module } from '@nestjs/common';

import { TimetableModule } from '../timetable/timetable.module.js';
import { NetworkController } from './network.controller.js';
import { NetworkService } from './network.service.js';

@Module({
  imports: [TimetableModule],
  controllers: [NetworkController],
  providers: [NetworkService],
})
export class NetworkModule {}
