import type { Notice } from '@badator/contract';

import type { PushService } from '@/services/push';
import type { Services } from '@/services/services';
import { createDeviceStorage } from '@/services/storage/deviceStorage';
import { createTurns } from '@/utils/turns';

const SEEN_NOTICES = 'dev/seenNotices';
/** A notice that drops out of a feed and comes back is not news. */
const MAX_REMEMBERED_AFTER_GONE = 500;

/** Picks out the notices never seen before. The first answer ever holds no news. */
const createNewsFilter = (): ((notices: Notice[]) => Promise<Notice[]>) => {
  const storage = createDeviceStorage();
  const inTurn = createTurns();

  return (notices) =>
    inTurn(async () => {
      const current = notices.map(({ id }) => id);
      const [stored] = await storage.read([SEEN_NOTICES]);
      const seen: string[] = Array.isArray(stored) ? stored : current;
      const gone = seen.filter((id) => !current.includes(id));
      await storage.write(SEEN_NOTICES, [
        ...current,
        ...gone.slice(0, MAX_REMEMBERED_AFTER_GONE),
      ]);
      return notices.filter(({ id }) => !seen.includes(id));
    });
};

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
    // With storage full, better no alert than the same one at every fetch.
    waiting.push(...(await newsIn(fetched).catch(() => [])));
    deliver();
    return fetched;
  };

  return { ...services, push, backend: { ...services.backend, notices } };
};
