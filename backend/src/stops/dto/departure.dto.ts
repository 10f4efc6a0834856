import type { Departure } from '@badator/contract';
import { ApiProperty, ApiPropertyOptional, PickType } from '@nestjs/swagger';

import { LineDto } from '../../lines/dto/line.dto.js';

export class DepartureDto
  extends PickType(LineDto, ['colour', 'textColour'])
  implements Departure
{
  @ApiProperty()
  lineId!: string;

  @ApiProperty()
  lineCode!: string;

  @ApiProperty()
  direction!: string;

  @ApiProperty({
    description:
      'The predicted time where there is one, else the scheduled time.',
    format: 'date-time',
  })
  time!: string;

  @ApiProperty({ description: 'The time is a fresh prediction.' })
  realtime!: boolean;

  @ApiProperty()
  tripId!: string;

  @ApiProperty({ format: 'date-time' })
  scheduledTime!: string;

  @ApiProperty({ description: 'The trip is cancelled, or skips this stop.' })
  cancelled!: boolean;

  @ApiPropertyOptional({ description: 'The bus runs, but does not call here.' })
  skipped?: boolean;
}
