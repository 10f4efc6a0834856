import { useMemo } from 'react';

import { useStoreSelector } from '@/store/hooks';

interface ServerClock {
  now: () => number;
  /** A reading of the device's clock, such as a query's `dataUpdatedAt`, on the server's. */
  fromDevice: (deviceMs: number) => number;
  toDevice: (serverMs: number) => number;
}

export const useServerClock = (): ServerClock => {
  const offsetMs = useStoreSelector((state) => state.clock.offsetMs);
  return useMemo(
    () => ({
      now: () => Date.now() + offsetMs,
      fromDevice: (deviceMs) => deviceMs + offsetMs,
      toDevice: (serverMs) => serverMs - offsetMs,
    }),
    [offsetMs],
  );
};
