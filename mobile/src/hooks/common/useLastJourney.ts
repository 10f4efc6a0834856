import { MINUTE_MS } from '@badator/contract';
import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  journeyEnded,
  type LastJourney,
} from '@/store/slices/lastJourneySlice';

import { useServerNow } from './useServerNow';

/** The journey last opened, until it ends. It then leaves the device too. */
export const useLastJourney = (): LastJourney | null => {
  const dispatch = useStoreDispatch();
  const last = useStoreSelector((state) => state.lastJourney);
  const now = useServerNow(MINUTE_MS);
  // Arrivals are cut down to the minute.
  const hasEnded =
    last !== null && now >= Date.parse(last.journey.arrival) + MINUTE_MS;

  useEffect(() => {
    if (hasEnded) dispatch(journeyEnded());
  }, [dispatch, hasEnded]);

  return hasEnded ? null : last;
};
