import type { StopRef } from '@badator/contract';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { BoardsDto, BoardsQueryDto } from './dto/boards.dto.js';
import { DepartureDto } from './dto/departure.dto.js';
import {
  DeparturesQueryDto,
  StopDetailDto,
  StopQueryDto,
} from './dto/stop.dto.js';
import { StopsService } from './stops.service.js';

const refOf = (code: string, { by }: StopQueryDto): StopRef =>
  by === 'id' ? { id: code } : { code };

@Controller()
export class StopsController {
  constructor(private readonly stops: StopsService) {}

  @Get('stops/:code')
  @ApiOkResponse({ type: StopDetailDto })
  detail(
    @Param('code') code: string,
    @Query() query: StopQueryDto,
  ): StopDetailDto {
    return this.stops.detail(refOf(code, query));
  }

  @Get('stops/:code/departures')
  @ApiOkResponse({ type: [DepartureDto] })
  departures(
    @Param('code') code: string,
    @Query() query: DeparturesQueryDto,
  ): DepartureDto[] {
    return this.stops.departures(refOf(code, query), query.minutes);
  }

  @Post('boards')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: BoardsDto })
  boards(@Body() query: BoardsQueryDto): BoardsDto {
    return this.stops.boards(query);
  }
}
