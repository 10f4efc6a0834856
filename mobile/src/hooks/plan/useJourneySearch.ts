import { instantAt, MINUTE_MS, type Place } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useMyLocation } from '@/hooks/common/useMyLocation';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  endPicked,
  LEAVE_NOW,
  querySubmitted,
  riderLocated,
  timingChanged,
  type End,
  type Timing,
} from '@/store/slices/plannerSlice';
import { searchMade } from '@/store/slices/recentsSlice';
import { hasPassed } from '@/utils/journeyFacts';
import { isMyLocation } from '@/utils/myLocation';
import { showToast } from '@/utils/toast';

/** After this long the rider may be somewhere else. */
const FIX_LIFETIME_MS = 2 * MINUTE_MS;

interface JourneySearch {
  location: ReturnType<typeof useMyLocation>;
  /** Puts the search in the form and among the recent ones, and opens Results. */
  search: (ends: Record<End, Place>, timing: Timing) => Promise<void>;
}

export const useJourneySearch = (): JourneySearch => {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const fix = useStoreSelector((state) => state.planner.fix);
  const clock = useServerClock();
  const { offsets } = useNetworkTime();
  const location = useMyLocation();

  const locate = async (): Promise<Place | null> => {
    const place = await location.locate();
    if (place) dispatch(riderLocated({ place, at: clock.now() }));
    return place;
  };

  const pinDown = async (place: Place): Promise<Place | null> => {
    if (!isMyLocation(place)) return place;
    return fix && clock.now() - fix.at < FIX_LIFETIME_MS ? fix.place : locate();
  };

  const instantUnlessPast = ({ mode, wallTime }: Timing): number | null => {
    if (wallTime === null) return null;
    const instant = instantAt(offsets, wallTime);
    if (!hasPassed(mode, instant, clock.now())) return instant;
    showToast(t('pastTime'));
    return null;
  };

  const search: JourneySearch['search'] = async (ends, timing) => {
    Keyboard.dismiss();
    const [from, to] = await Promise.all([ends.from, ends.to].map(pinDown));
    // The rider may have gone elsewhere in the app while a fix was on its way.
    if (!navigation.isFocused()) return;

    dispatch(endPicked({ end: 'from', place: from }));
    dispatch(endPicked({ end: 'to', place: to }));
    if (!from || !to)
      return navigation.navigate('Planner', undefined, { pop: true });

    const instant = instantUnlessPast(timing);
    dispatch(timingChanged(instant === null ? LEAVE_NOW : timing));
    dispatch(
      querySubmitted(
        instant === null
          ? { from, to, mode: 'now' }
          : {
              from,
              to,
              mode: timing.mode,
              dateTime: new Date(instant).toISOString(),
            },
      ),
    );
    dispatch(searchMade({ origin: from, destination: to }));
    navigation.navigate('Results');
  };

  return { location: { ...location, locate }, search };
};
