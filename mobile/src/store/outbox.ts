import type { BackendClient } from '@/services/backend/client';
import { RequestFailure } from '@/services/backend/failure';
import { allOf, type Unsubscribe } from '@/services/deviceEvents';
import { createTurns } from '@/utils/turns';

import { erasureConfirmed } from './slices/erasuresSlice';
import {
  attemptFailed,
  feedbackDelivered,
  isGivenUp,
  type PendingFeedback,
} from './slices/feedbackQueueSlice';
import type { AppStore } from './store';

/** The waits between a message's five attempts. */
const BACKOFF_MS = [5_000, 15_000, 45_000, 135_000];
const ERASURE_RETRY_MS = 15_000;
/** How long the server may still be storing a message that it never answered. */
const UNANSWERED_GRACE_MS = 15_000;

const wentUnanswered = (error: unknown): boolean =>
  error instanceof RequestFailure &&
  ['offline', 'timeout'].includes(error.kind);

/**
 * Sends queued feedback and erasures. One request runs at a time, so an erasure
 * cannot overtake a message that is on its way.
 */
interface Outbox {
  /** Resolves once all that is due has been tried. */
  flush: () => Promise<void>;
  start: (onGivingUp: () => void) => Unsubscribe;
}

export const createOutbox = (
  store: AppStore,
  backend: BackendClient,
): Outbox => {
  const inTurn = createTurns();
  const waits = new Map<string, ReturnType<typeof setTimeout>>();
  let isRunning = false;
  let unansweredAt = -Infinity;

  const wait = (id: string, delayMs: number | undefined): void => {
    if (!isRunning || delayMs === undefined) return;
    const resume = (): void => {
      waits.delete(id);
      void flush();
    };
    waits.set(id, setTimeout(resume, delayMs));
  };

  const endWaits = (): void => {
    waits.forEach((timer) => clearTimeout(timer));
    waits.clear();
  };

  const send = async ({
    attempts,
    ...feedback
  }: PendingFeedback): Promise<void> => {
    try {
      await backend.sendFeedback(feedback);
      store.dispatch(feedbackDelivered(feedback.id));
    } catch (error) {
      if (wentUnanswered(error)) {
        unansweredAt = performance.now();
        // Only attempts made online count.
        if (!store.getState().connection.deviceConnected) {
          return wait(feedback.id, BACKOFF_MS[0]);
        }
      }
      wait(feedback.id, BACKOFF_MS.at(attempts));
      store.dispatch(attemptFailed(feedback.id));
    }
  };

  const erase = async (installId: string): Promise<void> => {
    const grace = unansweredAt + UNANSWERED_GRACE_MS - performance.now();
    if (grace > 0) return wait(installId, grace);
    try {
      await backend.eraseFeedback({ installId });
      store.dispatch(erasureConfirmed(installId));
    } catch {
      wait(installId, ERASURE_RETRY_MS);
    }
  };

  const sendAllDue = async (): Promise<void> => {
    while (isRunning && store.getState().connection.online) {
      const { erasures, feedbackQueue } = store.getState();
      const erasure = erasures.find((installId) => !waits.has(installId));
      const feedback = feedbackQueue.find(
        (pending) => !waits.has(pending.id) && !isGivenUp(pending),
      );
      if (erasure) await erase(erasure);
      else if (feedback) await send(feedback);
      else return;
    }
  };

  const flush = (): Promise<void> => inTurn(sendAllDue);

  const start = (onGivingUp: () => void): Unsubscribe => {
    isRunning = true;
    void flush();
    return allOf(
      store.onChange((state) => state.feedbackQueue, flush),
      store.onChange((state) => state.erasures, flush),
      store.onChange((state) => state.connection.online, flush),
      store.onChange(
        (state) => state.connection.deviceConnected,
        () => {
          endWaits();
          void flush();
        },
      ),
      store.onChange(
        (state) => state.feedbackQueue.filter(isGivenUp).length,
        (count, before) => count > before && onGivingUp(),
      ),
      () => {
        isRunning = false;
        endWaits();
      },
    );
  };

  return { flush, start };
};
