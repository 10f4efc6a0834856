import { Module } from '@nestjs/common';

import { TimetableModule } from '../timetable/timetable.module.js';
import { PlacesController } from './places.controller.js';
import { PlacesService } from './places.service.js';

@Module({
  imports: [TimetableModule],
  controllers: [PlacesController],
  providers: [PlacesService],
})
export class PlacesModule {}
