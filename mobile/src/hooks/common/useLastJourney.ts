import { MINUTE_MS } from '@badator/contract';
import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  journeyEnded,
  type LastJourney,
} from '@/store/slices/lastJourneySlice';
import { hasEnded } from '@/utils/journeyFacts';

import { useServerNow } from './useServerNow';

/** The journey last opened, until it ends. It then leaves the device too. */
export const useLastJourney = (): LastJourney | null => {
  const dispatch = useStoreDispatch();
  const last = useStoreSelector((state) => state.lastJourney);
  const now = useServerNow(MINUTE_MS);
  const isOver = last !== null && hasEnded(last.journey, now);

  useEffect(() => {
    if (isOver) dispatch(journeyEnded());
  }, [dispatch, isOver]);

  return isOver ? null : last;
};
