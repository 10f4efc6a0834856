import { honourConsent, type FeedbackSubmission } from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_ATTEMPTS = 5;

export interface PendingFeedback extends FeedbackSubmission {
  /** Failed attempts that were made online. */
  attempts: number;
}

/** Such a message stays until the rider retries or deletes it. */
export const isGivenUp = ({ attempts }: PendingFeedback): boolean =>
  attempts >= MAX_ATTEMPTS;

const initialState: PendingFeedback[] = [];

const remove = (
  queue: PendingFeedback[],
  { payload: id }: PayloadAction<string>,
): PendingFeedback[] => queue.filter((feedback) => feedback.id !== id);

export const feedbackQueueSlice = createSlice({
  name: 'feedbackQueue',
  initialState,
  reducers: {
    feedbackQueued(queue, { payload }: PayloadAction<FeedbackSubmission>) {
      queue.push({ ...honourConsent(payload), attempts: 0 });
    },
    attemptFailed(queue, { payload }: PayloadAction<string>) {
      const feedback = queue.find(({ id }) => id === payload);
      if (feedback) feedback.attempts += 1;
    },
    retryRequested(queue, { payload }: PayloadAction<string>) {
      const feedback = queue.find(({ id }) => id === payload);
      if (feedback) feedback.attempts = 0;
    },
    feedbackDelivered: remove,
    feedbackDeleted: remove,
  },
});

export const {
  feedbackQueued,
  attemptFailed,
  retryRequested,
  feedbackDelivered,
  feedbackDeleted,
} = feedbackQueueSlice.actions;
