import { Controller, Get, Param } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { LineDetailDto } from './dto/line-detail.dto.js';
import { LineDto } from './dto/line.dto.js';
import { LinesService } from './lines.service.js';

@Controller('lines')
export class LinesController {
  constructor(private readonly lines: LinesService) {}

  @Get()
  @ApiOkResponse({ type: [LineDto] })
  list(): readonly LineDto[] {
    return this.lines.list();
  }

  @Get(':id')
  @ApiOkResponse({ type: LineDetailDto })
  detail(@Param('id') id: string): LineDetailDto {
    return this.lines.detail(id);
  }
}
