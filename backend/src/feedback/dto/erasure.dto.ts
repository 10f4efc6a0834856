import type { ErasureReceipt, ErasureRequest } from '@badator/contract';
import { ApiProperty, PickType } from '@nestjs/swagger';
import { FeedbackDto } from './feedback.dto.js';

export class ErasureDto
  extends PickType(FeedbackDto, ['installId'])
  implements ErasureRequest {}

export class ErasureReceiptDto implements ErasureReceipt {
  @ApiProperty({ description: 'How many messages were deleted.' })
  erased!: number;
}
