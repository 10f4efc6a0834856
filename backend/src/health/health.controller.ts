import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { HealthDto } from './dto/health.dto.js';
import { HealthRegistry } from './health-registry.js';

export const HEALTH_PATH = '/health';

@Controller(HEALTH_PATH)
@SkipThrottle()
export class HealthController {
  constructor(private readonly registry: HealthRegistry) {}

  /** A degraded server still plans journeys, so it answers 200 and stays in the balancer. */
  @Get()
  @ApiOkResponse({ type: HealthDto })
  async report(): Promise<HealthDto> {
    const parts = await this.registry.check();
    const allWell = Object.values(parts).every(({ ok }) => ok);
    return { status: allWell ? 'ok' : 'degraded', ...parts };
  }
}
