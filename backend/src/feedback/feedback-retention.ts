import { MINUTE_MS } from '@badator/contract';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { reasonOf } from '../common/errors.js';
import { FeedbackStore } from './feedback.store.js';

/** Deletes each message once it is as old as the owner's `retentionDays`. */
@Injectable()
export class FeedbackRetention implements OnApplicationBootstrap {
  private readonly logger = new Logger('Feedback');

  constructor(private readonly store: FeedbackStore) {}

  onApplicationBootstrap(): void {
    void this.sweep();
  }

  @Interval(MINUTE_MS)
  async sweep(): Promise<void> {
    try {
      const count = await this.store.eraseExpired();
      if (count > 0) this.logger.log(`Expired messages deleted: ${count}`);
    } catch (error) {
      this.logger.warn(`Expired messages not yet deleted. ${reasonOf(error)}`);
    }
  }
}
