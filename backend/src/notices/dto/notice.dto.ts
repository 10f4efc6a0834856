import {
  CATEGORIES,
  type Category,
  type Notice,
  type Period,
} from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

import { TranslatedDto } from '../../common/translated.dto.js';

class PeriodDto implements Period {
  @ApiProperty({ format: 'date-time' })
  validFrom!: string;

  @ApiPropertyOptional({ format: 'date-time' })
  validTo?: string;
}

export class NoticeDto extends PeriodDto implements Notice {
  @ApiProperty({ description: 'The same from one request to the next.' })
  id!: string;

  @ApiProperty({ enum: CATEGORIES })
  category!: Category;

  @ApiProperty()
  title!: TranslatedDto;

  @ApiProperty()
  body!: TranslatedDto;

  @ApiProperty({ type: [String] })
  lineIds!: string[];

  @ApiProperty({ type: [String] })
  stopIds!: string[];

  @ApiProperty({
    description: "A GTFS-Realtime alert, or an entry of the owner's file.",
    enum: ['disruption', 'operator'],
  })
  source!: Notice['source'];

  @ApiPropertyOptional({
    description: 'Present when it holds only during several separate periods.',
    type: [PeriodDto],
  })
  periods?: PeriodDto[];

  @ApiPropertyOptional({
    description:
      'Where it names stops too: the lines that it affects from end to end.',
    type: [String],
  })
  wholeLineIds?: string[];
}
