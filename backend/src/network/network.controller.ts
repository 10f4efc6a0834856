import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { NetworkDto } from './dto/network.dto.js';
import { NetworkService } from './network.service.js';

@Controller('network')
export class NetworkController {
  constructor(private readonly network: NetworkService) {}

  @Get()
  @ApiOkResponse({ type: NetworkDto })
  describe(): NetworkDto {
    return this.network.describe();
  }
}
