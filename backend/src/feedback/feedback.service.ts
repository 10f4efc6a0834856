import type {
  ErasureReceipt,
  FeedbackReceipt,
  FeedbackSubmission,
} from '@badator/contract';
import { Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { DatabaseFailure } from '../database/database.js';
import { TimetableService } from '../timetable/timetable.service.js';
import { FeedbackStore } from './feedback.store.js';

@Injectable()
export class FeedbackService {
  private readonly logger = new Logger('Feedback');

  constructor(
    private readonly store: FeedbackStore,
    private readonly timetables: TimetableService,
  ) {}

  /** A repeat gets the first receipt again, so the route reveals nothing that is stored. */
  async submit(feedback: FeedbackSubmission): Promise<FeedbackReceipt> {
    const createdAt = await this.orUnavailable(this.store.add(feedback));
    const { zone } = this.timetables.region.timetable;
    return {
      id: feedback.id,
      createdAt: zone.format(Math.floor(createdAt.getTime() / 1000)),
      status: 'new',
    };
  }

  async erase(installId: string): Promise<ErasureReceipt> {
    return {
      erased: await this.orUnavailable(this.store.eraseInstall(installId)),
    };
  }

  private async orUnavailable<T>(work: Promise<T>): Promise<T> {
    try {
      return await work;
    } catch (error) {
      if (!(error instanceof DatabaseFailure)) throw error;
      this.logger.warn(error.message);
      throw new ApiError(
        'feedback_unavailable',
        'The feedback database is unavailable. Try again later.',
      );
    }
  }
}
