import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { TightRateLimit } from '../http/rate-limit.js';
import { ErasureDto, ErasureReceiptDto } from './dto/erasure.dto.js';
import { FeedbackDto, FeedbackReceiptDto } from './dto/feedback.dto.js';
import { FeedbackService } from './feedback.service.js';

/** No route reads feedback: the owner does that with `npm run owner`. */
@Controller('feedback')
@TightRateLimit()
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @ApiCreatedResponse({ type: FeedbackReceiptDto })
  submit(@Body() feedback: FeedbackDto): Promise<FeedbackReceiptDto> {
    return this.feedback.submit(feedback);
  }

  @Post('erasure')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: ErasureReceiptDto })
  erase(@Body() { installId }: ErasureDto): Promise<ErasureReceiptDto> {
    return this.feedback.erase(installId);
  }
}
