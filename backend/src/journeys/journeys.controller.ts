import type { Journey } from '@badator/contract';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { JourneyQueryDto } from './dto/journey-query.dto.js';
import { JourneyDto } from './dto/journey.dto.js';
import { JourneysService } from './journeys.service.js';

@Controller('journeys')
export class JourneysController {
  constructor(private readonly journeys: JourneysService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: [JourneyDto], description: 'Up to five journeys.' })
  plan(@Body() query: JourneyQueryDto): Promise<Journey[]> {
    return this.journeys.plan(query);
  }
}
