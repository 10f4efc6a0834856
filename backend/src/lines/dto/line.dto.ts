import type { Line } from '@badator/contract';
import { ApiProperty } from '@nestjs/swagger';

export class LineDto implements Line {
  @ApiProperty({ description: 'The GTFS `route_id`.' })
  id!: string;

  @ApiProperty()
  code!: string;

  @ApiProperty()
  name!: string;

  @ApiProperty({ example: '#0B5C5A' })
  colour!: string;

  @ApiProperty({ example: '#FFFFFF' })
  textColour!: string;
}
