import { MINUTE_MS, type Place } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';

import { useServerNow } from '@/hooks/common/useServerNow';
import { useNetwork } from '@/hooks/queries/useNetwork';
import {
  LEAVE_NOW,
  type End,
  type OpenedJourney,
} from '@/store/slices/plannerSlice';
import { hasEnded } from '@/utils/journeyFacts';

import { useJourneySearch } from './useJourneySearch';
import { useOpenedJourney } from './useOpenedJourney';

interface Home {
  networkName: string | undefined;
  /** The journey last opened, until it ends. */
  current: OpenedJourney | null;
  locating: boolean;
  plan: () => void;
  openCurrent: () => void;
  repeat: (ends: Record<End, Place>) => void;
}

export const useHome = (): Home => {
  const navigation = useNavigation();
  const { location, search } = useJourneySearch();
  const opened = useOpenedJourney();
  const now = useServerNow(MINUTE_MS);

  return {
    networkName: useNetwork().data?.name,
    current: opened && !hasEnded(opened.journey, now) ? opened : null,
    locating: location.locating,
    plan: () => navigation.navigate('Planner'),
    openCurrent: () => navigation.navigate('JourneyDetail'),
    repeat: (ends) => void search(ends, LEAVE_NOW),
  };
};
