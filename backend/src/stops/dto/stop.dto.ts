import {
  BOARD_MINUTES,
  MAX_BOARD_MINUTES,
  type StopDetail,
} from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsIn, IsInt, IsOptional, Max, Min } from 'class-validator';

import { LineDto } from '../../lines/dto/line.dto.js';
import { PlaceDto } from '../../places/dto/place.dto.js';

const NAMED_BY = ['code', 'id'] as const;

export class StopQueryDto {
  @ApiPropertyOptional({
    description: 'With `id`, the path holds a GTFS `stop_id` and not a code.',
    enum: NAMED_BY,
  })
  @IsIn(NAMED_BY)
  @IsOptional()
  by?: (typeof NAMED_BY)[number];
}

export class DeparturesQueryDto extends StopQueryDto {
  @ApiPropertyOptional({
    default: BOARD_MINUTES,
    minimum: 1,
    maximum: MAX_BOARD_MINUTES,
  })
  @Max(MAX_BOARD_MINUTES)
  @Min(1)
  @IsInt()
  @Type(() => Number)
  minutes: number = BOARD_MINUTES;
}

export class StopDetailDto extends PlaceDto implements StopDetail {
  @ApiProperty({ type: [LineDto] })
  lines!: LineDto[];
}
