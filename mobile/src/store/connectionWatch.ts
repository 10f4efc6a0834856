import { focusManager, type QueryClient } from '@tanstack/react-query';

import type { BackendClient } from '@/services/backend/client';
import {
  allOf,
  onConnectionChange,
  onForegroundChange,
  type Unsubscribe,
} from '@/services/deviceEvents';

import {
  backendContacted,
  deviceConnectionChanged,
} from './slices/connectionSlice';
import type { AppStore } from './store';

const PROBE_EVERY_MS = 5_000;

/** Keeps `state.connection` true to life, and brings the screen up to date after an outage. */
export const watchConnection = (
  store: AppStore,
  backend: BackendClient,
  queryClient: QueryClient,
): Unsubscribe => {
  let hadOutage = false;

  // Only a probe sets off the refetch. If any answer did, one route that keeps
  // failing beside one that works would make the two refetch without pause.
  const probe = (): void => {
    if (!hadOutage || !focusManager.isFocused()) return;
    backend.network().then(
      () => {
        hadOutage = false;
        void queryClient.refetchQueries(
          { type: 'active' },
          { cancelRefetch: false },
        );
      },
      () => undefined,
    );
  };

  const timer = setInterval(probe, PROBE_EVERY_MS);
  return allOf(
    () => clearInterval(timer),
    store.subscribe(() => {
      hadOutage ||= !store.getState().connection.online;
    }),
    backend.onContact((contact) => store.dispatch(backendContacted(contact))),
    onConnectionChange((connected) => {
      store.dispatch(deviceConnectionChanged(connected));
      probe();
    }),
    onForegroundChange((inForeground) => {
      // The clock may have been put back meanwhile, making old answers look fresh.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      focusManager.setFocused(inForeground);
      probe();
    }),
  );
};
