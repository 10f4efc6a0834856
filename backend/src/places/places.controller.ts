import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { PlaceDto } from './dto/place.dto.js';
import { PlacesQueryDto } from './dto/places-query.dto.js';
import { PlacesService } from './places.service.js';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ApiOkResponse({ type: [PlaceDto] })
  search(@Query() { q }: PlacesQueryDto): PlaceDto[] {
    return this.places.search(q);
  }
}
