import { SetMetadata, type CustomDecorator } from '@nestjs/common';
import type { Reflector } from '@nestjs/core';
import { minutes, type ThrottlerModuleOptions } from '@nestjs/throttler';
import type { Settings } from '../config/settings.js';
import { HitCounter } from './hit-counter.js';

const TIGHT = 'tightRateLimit';
const TIGHT_DIVISOR = 10;
/** A phone that comes back online sends its whole queue at once. */
const TIGHT_FLOOR = 20;

/** For routes that write: a tenth of the usual limit. */
export const TightRateLimit = (): CustomDecorator => SetMetadata(TIGHT, true);

export const rateLimitOptions = (
  { RATE_LIMIT_PER_MINUTE: usual }: Settings,
  reflector: Reflector,
): ThrottlerModuleOptions => {
  const tight = Math.max(
    Math.floor(usual / TIGHT_DIVISOR),
    Math.min(usual, TIGHT_FLOOR),
  );
  return {
    throttlers: [
      {
        ttl: minutes(1),
        limit: (context) =>
          reflector.get(TIGHT, context.getClass()) ? tight : usual,
      },
    ],
    storage: new HitCounter(),
  };
};
