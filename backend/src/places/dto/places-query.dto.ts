import { MAX_PLACE_QUERY_LENGTH } from '@badator/contract';
import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsString, MaxLength } from 'class-validator';

export class PlacesQueryDto {
  @ApiPropertyOptional({
    description: "Part of a town, stop or address, or a stop's code.",
    maxLength: MAX_PLACE_QUERY_LENGTH,
  })
  @MaxLength(MAX_PLACE_QUERY_LENGTH)
  @IsString()
  q: string = '';
}
