import type { Journey, Section, SectionType } from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

import { PlaceDto } from '../../places/dto/place.dto.js';

class TimesDto {
  @ApiProperty({
    format: 'date-time',
    description: 'Cut down to the whole minute.',
  })
  departure!: string;

  @ApiProperty({
    format: 'date-time',
    description: 'Cut down to the whole minute.',
  })
  arrival!: string;
}

class SectionDto extends TimesDto implements Section {
  @ApiProperty({ enum: ['walk', 'bus', 'wait'] })
  type!: SectionType;

  @ApiProperty()
  fromStop!: PlaceDto;

  @ApiProperty()
  toStop!: PlaceDto;

  @ApiProperty({
    type: [PlaceDto],
    description: 'Those between boarding and alighting.',
  })
  stops!: PlaceDto[];

  @ApiPropertyOptional({ description: 'The GTFS `route_id`.' })
  lineId?: string;

  @ApiPropertyOptional()
  lineCode?: string;

  @ApiPropertyOptional()
  colour?: string;

  @ApiPropertyOptional()
  textColour?: string;

  @ApiPropertyOptional()
  direction?: string;

  @ApiPropertyOptional()
  tripId?: string;

  @ApiPropertyOptional({ description: 'The departure is a fresh prediction.' })
  realtime?: boolean;

  @ApiPropertyOptional({
    description: 'The previous bus carries on as this one.',
  })
  staysOnBoard?: boolean;

  @ApiPropertyOptional({ description: "An estimate of a walk's length." })
  metres?: number;
}

export class JourneyDto extends TimesDto implements Journey {
  @ApiProperty({ description: '`arrival` minus `departure`.' })
  durationSec!: number;

  @ApiProperty()
  transfers!: number;

  @ApiProperty({ description: 'The sum of the walk sections.' })
  walkSec!: number;

  @ApiProperty({ type: [SectionDto] })
  sections!: SectionDto[];

  @ApiProperty({
    description: 'It waits over 90 minutes at a change, and there is no other.',
  })
  longWait!: boolean;
}
