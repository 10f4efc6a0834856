import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { Settings } from '../config/settings.js';
import { CertificateRenewal } from './certificate-renewal.js';
import { ConnectionLimits } from './connection-limits.js';
import { ErrorFilter } from './error.filter.js';
import { HitCounter } from './hit-counter.js';
import { validateInput } from './request-input.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({
        throttlers: [
          { ttl: minutes(1), limit: settings.RATE_LIMIT_PER_MINUTE },
        ],
        storage: new HitCounter(),
      }),
    }),
  ],
  providers: [
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useFactory: validateInput },
    { provide: APP_FILTER, useClass: ErrorFilter },
    CertificateRenewal,
    ConnectionLimits,
  ],
})
export class HttpModule {}
