import {
  MAX_ID_LENGTH,
  MAX_LABEL_LENGTH,
  PLACE_KINDS,
  type Place,
  type PlaceKind,
} from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  IsIn,
  IsNumber,
  IsOptional,
  IsString,
  Max,
  MaxLength,
  Min,
} from 'class-validator';

export class PlaceDto implements Place {
  @ApiProperty({
    description: 'For a stop, its GTFS `stop_id`.',
    maxLength: MAX_ID_LENGTH,
  })
  @MaxLength(MAX_ID_LENGTH)
  @IsString()
  id!: string;

  @ApiProperty({ maxLength: MAX_LABEL_LENGTH })
  @MaxLength(MAX_LABEL_LENGTH)
  @IsString()
  label!: string;

  @ApiProperty({ enum: PLACE_KINDS })
  @IsIn(PLACE_KINDS)
  kind!: PlaceKind;

  @ApiProperty({ minimum: -90, maximum: 90 })
  @Max(90)
  @Min(-90)
  @IsNumber()
  lat!: number;

  @ApiProperty({ minimum: -180, maximum: 180 })
  @Max(180)
  @Min(-180)
  @IsNumber()
  lon!: number;

  @ApiPropertyOptional({ maxLength: MAX_LABEL_LENGTH })
  @MaxLength(MAX_LABEL_LENGTH)
  @IsString()
  @IsOptional()
  town?: string;

  @ApiPropertyOptional({
    description: "The number on a stop's sign.",
    readOnly: true,
  })
  code?: string;

  @ApiPropertyOptional({
    description: "Where a stop's buses head, most frequent first.",
    type: [String],
    readOnly: true,
  })
  directions?: string[];
}
