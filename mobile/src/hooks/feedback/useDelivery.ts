import { useOnline } from '@/hooks/common/useOnline';
import { useStoreSelector } from '@/store/hooks';
import { isGivenUp } from '@/store/slices/feedbackQueueSlice';

export type Delivery = 'sent' | 'sending' | 'offline' | 'retrying' | 'givenUp';

/** How far a submitted message has got. */
export const useDelivery = (feedbackId: string): Delivery => {
  const online = useOnline();
  const pending = useStoreSelector((state) =>
    state.feedbackQueue.find(({ id }) => id === feedbackId),
  );

  if (!pending) return 'sent';
  if (isGivenUp(pending)) return 'givenUp';
  if (!online) return 'offline';
  return pending.attempts === 0 ? 'sending' : 'retrying';
};
