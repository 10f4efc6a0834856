import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Owner } from '../config/owner-file.js';
import { PrivacyDto } from './dto/privacy.dto.js';

@Controller('privacy')
export class PrivacyController {
  constructor(private readonly owner: Owner) {}

  /** Exports follow the same list of recipients, so the two cannot disagree. */
  @Get()
  @ApiOkResponse({ type: PrivacyDto })
  statement(): PrivacyDto {
    const { controller, contact, authority, retentionDays } = this.owner;
    const recipients = this.owner.recipients.map(
      ({ name, receives, purpose }) => ({ name, receives, purpose }),
    );
    return { controller, contact, authority, retentionDays, recipients };
  }
}
