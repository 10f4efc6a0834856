import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { NoticeDto } from './dto/notice.dto.js';
import { NoticesService } from './notices.service.js';

@Controller('notices')
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Get()
  @ApiOkResponse({ type: [NoticeDto] })
  list(): NoticeDto[] {
    return this.notices.list();
  }
}
