import {
  JOURNEY_MODES,
  type JourneyMode,
  type JourneyQuery,
} from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsIn, IsObject, ValidateIf, ValidateNested } from 'class-validator';

import { IsTextThat } from '../../common/validation.js';
import { PlaceDto } from '../../places/dto/place.dto.js';
import { isDateTime } from '../asked-time.js';

export class JourneyQueryDto implements JourneyQuery {
  @ApiProperty()
  @ValidateNested()
  @IsObject()
  @Type(() => PlaceDto)
  from!: PlaceDto;

  @ApiProperty()
  @ValidateNested()
  @IsObject()
  @Type(() => PlaceDto)
  to!: PlaceDto;

  @ApiProperty({ enum: JOURNEY_MODES })
  @IsIn(JOURNEY_MODES)
  mode!: JourneyMode;

  @ApiPropertyOptional({
    description:
      "Needed unless `mode` is `now`. Without an offset it is the network's time.",
    example: '2027-03-04T08:00:00+01:00',
  })
  @IsTextThat(isDateTime, 'must be an ISO 8601 date and time')
  @ValidateIf(({ mode }: JourneyQueryDto) => mode !== 'now')
  dateTime?: string;
}
