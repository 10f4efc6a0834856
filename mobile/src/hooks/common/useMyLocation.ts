import type { Place } from '@badator/contract';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  allOf,
  onBrowserEvent,
  onForegroundChange,
} from '@/services/deviceEvents';
import { useServices } from '@/services/services';
import { MY_LOCATION } from '@/utils/myLocation';
import { showToast } from '@/utils/toast';

interface MyLocation {
  /** False from a denial until the system's setting changes. */
  offered: boolean;
  locating: boolean;
  /** For a tap only, as it may ask for permission. On null, the rider has been told why. */
  locate: () => Promise<Place | null>;
}

export const useMyLocation = (): MyLocation => {
  const { t } = useTranslation(['device', 'plan']);
  const { location } = useServices();
  const [denied, setDenied] = useState(false);
  const [locating, setLocating] = useState(false);

  useEffect(() => {
    const readSetting = (): void => void location.isDenied().then(setDenied);
    readSetting();
    return allOf(
      onForegroundChange(readSetting),
      // A browser's site settings open over the page, without hiding it.
      onBrowserEvent('focus', readSetting),
    );
  }, [location]);

  const locate = useCallback(async () => {
    setLocating(true);
    const outcome = await location.locate();
    setLocating(false);
    setDenied(outcome.kind === 'denied');

    if (outcome.kind !== 'precise') showToast(t(`location.${outcome.kind}`));
    return 'position' in outcome
      ? { ...MY_LOCATION, ...outcome.position, label: t('plan:location.name') }
      : null;
  }, [location, t]);

  return { offered: !denied, locating, locate };
};
