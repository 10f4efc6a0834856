import type { Translated } from '@badator/contract';
import { ApiProperty } from '@nestjs/swagger';

export class TranslatedDto implements Translated {
  @ApiProperty() es!: string;
  @ApiProperty() eu!: string;
  @ApiProperty() en!: string;
}
