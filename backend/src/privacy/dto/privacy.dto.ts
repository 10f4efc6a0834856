import {
  SHARED_DATA,
  type PrivacyStatement,
  type Recipient,
  type SharedDatum,
} from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { TranslatedDto } from '../../common/translated.dto.js';

class RecipientDto implements Recipient {
  @ApiProperty()
  name!: string;

  @ApiProperty({ enum: SHARED_DATA, isArray: true })
  receives!: SharedDatum[];

  @ApiProperty()
  purpose!: TranslatedDto;
}

export class PrivacyDto implements PrivacyStatement {
  @ApiProperty()
  controller!: string;

  @ApiProperty()
  contact!: string;

  @ApiProperty({ description: 'How long feedback is kept.' })
  retentionDays!: number;

  @ApiProperty({ type: [RecipientDto] })
  recipients!: RecipientDto[];

  @ApiPropertyOptional({ description: 'Who takes complaints.' })
  authority?: string;
}
