import { useEffect, useState } from 'react';

import { allOf, onForegroundChange } from '@/services/deviceEvents';
import { onTick } from '@/services/ticker';

import { useServerClock } from './useServerClock';

/** The server's time in epoch milliseconds, renewed every `tickMs` and on return to the app. */
export const useServerNow = (tickMs = 1000): number => {
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const tick = (): void => setDeviceNow(Date.now());
    return allOf(onForegroundChange(tick), onTick(tickMs, tick));
  }, [tickMs]);

  return useServerClock().fromDevice(deviceNow);
};
