import type { Notice } from '@badator/contract';

import type { PushService } from '@/services/push';
import type { Services } from '@/services/services';

import { createNewsFilter } from './news-filter';

/**
 * Adds a PushService that needs no vendor: it watches the notices that the app
 * fetches, and raises each new one that the rider asked for.
 */
export const withLocalPush = (services: Services): Services => {
  const newsIn = createNewsFilter();
  const handlers = new Set<(notice: Notice) => void>();
  const waiting: Notice[] = [];
  let isWanted: ((notice: Notice) => boolean) | undefined;

  // At launch, notices can arrive before the app has said what it wants.
  const deliver = (): void => {
    if (!isWanted || handlers.size === 0) return;
    for (const notice of waiting.splice(0).filter(isWanted)) {
      handlers.forEach((handler) => handler(notice));
    }
  };

  const push: PushService = {
    register: async () => undefined,
    setCategories: async (categories, onlyLineIds) => {
      isWanted = ({ category, lineIds }) =>
        categories.includes(category) &&
        (!onlyLineIds || lineIds.some((id) => onlyLineIds.includes(id)));
      deliver();
    },
    onMessage: (handler) => {
      handlers.add(handler);
      deliver();
      return () => handlers.delete(handler);
    },
  };

  const notices = async (): Promise<Notice[]> => {
    const fetched = await services.backend.notices();
    waiting.push(...(await newsIn(fetched)));
    deliver();
    return fetched;
  };

  return { ...services, push, backend: { ...services.backend, notices } };
};
