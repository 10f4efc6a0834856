import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE, Reflector } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { Settings } from '../config/settings.js';
import { CertificateRenewal } from './certificate-renewal.js';
import { ConnectionLimits } from './connection-limits.js';
import { ErrorFilter } from './error.filter.js';
import { rateLimitOptions } from './rate-limit.js';
import { validateInput } from './request-input.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [Settings, Reflector],
      useFactory: rateLimitOptions,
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
