import type { ClockChange, Network } from '@badator/contract';
import { ApiProperty } from '@nestjs/swagger';

class ClockChangeDto implements ClockChange {
  @ApiProperty({ format: 'date-time' })
  at!: string;

  @ApiProperty()
  offsetMinutes!: number;
}

class TimetableDatesDto {
  @ApiProperty({ format: 'date' })
  firstDate!: string;

  @ApiProperty({ format: 'date' })
  lastDate!: string;
}

export class NetworkDto implements Network {
  @ApiProperty()
  name!: string;

  @ApiProperty({ example: 'Europe/Madrid' })
  timeZone!: string;

  @ApiProperty({ description: 'In force before the first of `clockChanges`.' })
  offsetMinutes!: number;

  @ApiProperty({
    description: 'From a week ago to at least a year ahead.',
    type: [ClockChangeDto],
  })
  clockChanges!: ClockChangeDto[];

  @ApiProperty({ description: 'The first and last dates with service.' })
  timetable!: TimetableDatesDto;

  @ApiProperty()
  dataCredit!: string;
}
