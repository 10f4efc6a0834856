import type { LineDetail, LineDirection, LineStop } from '@badator/contract';
import { ApiProperty } from '@nestjs/swagger';

import { PlaceDto } from '../../places/dto/place.dto.js';
import { LineDto } from './line.dto.js';

class LineStopDto extends PlaceDto implements LineStop {
  @ApiProperty({
    description: "The direction's usual trip does not call here.",
  })
  branch!: boolean;
}

class LineDirectionDto implements LineDirection {
  @ApiProperty()
  direction!: string;

  @ApiProperty({ type: [LineStopDto] })
  stops!: LineStopDto[];
}

export class LineDetailDto extends LineDto implements LineDetail {
  @ApiProperty({ type: [LineDirectionDto] })
  directions!: LineDirectionDto[];
}
