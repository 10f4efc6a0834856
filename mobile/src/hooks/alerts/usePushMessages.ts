import { CATEGORIES, type Notice } from '@badator/contract';
import { useCallback, useEffect, useState } from 'react';

import { useOnline } from '@/hooks/common/useOnline';
import type { PushService } from '@/services/push';
import { useServices } from '@/services/services';
import { useStoreSelector } from '@/store/hooks';

const SHOWN_FOR_MS = 12_000;

/** Keeps the service told of what the rider has chosen in Settings. */
const useSubscription = (push?: PushService): void => {
  const online = useOnline();
  const lines = useStoreSelector((state) => state.favourites.lines);
  const { pushEnabled, pushCategories, favouriteAlertsOnly } = useStoreSelector(
    (state) => state.settings,
  );

  useEffect(() => {
    if (!push) return;
    let superseded = false;

    const subscribe = async (): Promise<void> => {
      if (!pushEnabled) return push.setCategories([]);
      await push.register();
      if (superseded) return;
      const lineIds = lines.map(({ lineId }) => lineId);
      return favouriteAlertsOnly
        ? push.setCategories([...CATEGORIES], lineIds)
        : push.setCategories(pushCategories);
    };
    // A service that cannot be reached is told again when `online` changes.
    subscribe().catch(() => undefined);

    return () => {
      superseded = true;
    };
  }, [push, online, pushEnabled, pushCategories, favouriteAlertsOnly, lines]);
};

interface PushMessages {
  current?: Notice;
  dismiss: () => void;
}

/** The service's messages, one at a time, so that none hides another. */
export const usePushMessages = (): PushMessages => {
  const { push } = useServices();
  const [waiting, setWaiting] = useState<Notice[]>([]);
  const dismiss = useCallback(() => setWaiting((list) => list.slice(1)), []);
  const current = waiting.at(0);

  useSubscription(push);

  useEffect(
    () => push?.onMessage((notice) => setWaiting((list) => [...list, notice])),
    [push],
  );

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [current, dismiss]);

  return { current, dismiss };
};
