import {
  DEFAULT_BOARD_COUNT,
  MAX_BOARD_COUNT,
  MAX_FAVOURITES,
  MAX_ID_LENGTH,
  type Boards,
  type BoardsQuery,
  type DirectionBoard,
  type LineBoard,
  type StopBoard,
} from '@badator/contract';
import { applyDecorators } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  ArrayMaxSize,
  IsArray,
  IsInt,
  IsOptional,
  IsString,
  Max,
  MaxLength,
  Min,
} from 'class-validator';

import { LineDto } from '../../lines/dto/line.dto.js';
import { PlaceDto } from '../../places/dto/place.dto.js';
import { DepartureDto } from './departure.dto.js';

const GONE = 'Null when the timetable no longer has it.';

const IsIdList = (description: string): PropertyDecorator =>
  applyDecorators(
    ApiPropertyOptional({
      description,
      type: [String],
      maxItems: MAX_FAVOURITES,
    }),
    IsOptional(),
    IsArray(),
    ArrayMaxSize(MAX_FAVOURITES),
    IsString({ each: true }),
    MaxLength(MAX_ID_LENGTH, { each: true }),
  );

export class BoardsQueryDto implements BoardsQuery {
  @IsIdList('GTFS `stop_id`s.')
  stopIds?: string[];

  @IsIdList(
    'Each is shown from the first of `stopIds` that it leaves, else from its first stop.',
  )
  lineIds?: string[];

  @ApiPropertyOptional({
    description: 'Running buses for each stop. Cancelled ones come on top.',
    default: DEFAULT_BOARD_COUNT,
    minimum: 1,
    maximum: MAX_BOARD_COUNT,
  })
  @Max(MAX_BOARD_COUNT)
  @Min(1)
  @IsInt()
  @IsOptional()
  count?: number;
}

class BoardDto {
  @ApiProperty({ type: [DepartureDto] })
  departures!: DepartureDto[];
}

class StopBoardDto extends BoardDto implements StopBoard {
  @ApiProperty()
  stopId!: string;

  @ApiProperty({ description: GONE, type: PlaceDto, nullable: true })
  stop!: PlaceDto | null;

  @ApiProperty({ description: 'Every line that calls there.', type: [String] })
  lineIds!: string[];
}

class DirectionBoardDto extends BoardDto implements DirectionBoard {
  @ApiProperty()
  direction!: string;

  @ApiProperty()
  stop!: PlaceDto;
}

class LineBoardDto implements LineBoard {
  @ApiProperty()
  lineId!: string;

  @ApiProperty({ description: GONE, type: LineDto, nullable: true })
  line!: LineDto | null;

  @ApiProperty({ type: [DirectionBoardDto] })
  directions!: DirectionBoardDto[];
}

export class BoardsDto implements Boards {
  @ApiProperty({ type: [StopBoardDto] })
  stops!: StopBoardDto[];

  @ApiProperty({ type: [LineBoardDto] })
  lines!: LineBoardDto[];
}
