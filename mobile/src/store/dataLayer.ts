import type { FeedbackSubmission } from '@badator/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { BackendClient } from '@/services/backend/client';
import { allOf, type Unsubscribe } from '@/services/deviceEvents';
import {
  COMMON_ANSWERS,
  createOfflineCache,
} from '@/services/queries/offlineCache';
import { createQueryClient } from '@/services/queries/queries';
import { shareAnswersBetweenStopRefs } from '@/services/queries/stopAliases';
import { createDeviceStorage } from '@/services/storage/deviceStorage';

import { watchConnection } from './connectionWatch';
import { createOutbox } from './outbox';
import { createPersistence } from './persistence';
import { deviceErased } from './rootReducer';
import { feedbackDeleted, feedbackQueued } from './slices/feedbackQueueSlice';
import { createStore, type AppStore } from './store';

/** What goes wrong out of the rider's sight, and must be brought to it. */
export type Trouble = 'saveFailed' | 'feedbackUndelivered';

export interface DataLayer {
  store: AppStore;
  queryClient: QueryClient;
  /** Reads the device's storage. Never rejects. */
  restore: () => Promise<void>;
  /** Starts saving, sending and watching the connection. */
  start: (onTrouble: (trouble: Trouble) => void) => Unsubscribe;
  /** Resolves to true once the message is on the device or the server. */
  submitFeedback: (feedback: FeedbackSubmission) => Promise<boolean>;
  /**
   * Wipes the device, or rejects. The server has erased its part only when
   * `state.erasures` is empty.
   */
  eraseMyData: () => Promise<void>;
}

/** The rider did not set the clock, and the feedback form reports its own failure. */
const UNREPORTED = ['clock', 'feedbackQueue'];
const OUTLIVES_ERASURE = ['settings', 'erasures', 'clock', ...COMMON_ANSWERS];

export const createDataLayer = (backend: BackendClient): DataLayer => {
  const storage = createDeviceStorage();
  const store = createStore();
  const queryClient = createQueryClient();
  const persistence = createPersistence(store, storage);
  const cache = createOfflineCache(queryClient, storage);
  const outbox = createOutbox(store, backend);
  shareAnswersBetweenStopRefs(queryClient);

  const wipeDevice = async (): Promise<void> => {
    if (storage.isProtected('settings')) {
      throw new Error('The install id to erase could not be read.');
    }
    // First, to make room on a device that is full.
    await cache.forgetRider();

    // The old id is stored before it is replaced: without it, nobody could
    // find this rider's messages on the server.
    const { settings, erasures } = store.getState();
    const pending = [...new Set([...erasures, settings.installId])];
    await storage.write('erasures', pending);

    const names = await storage.names();
    await storage.remove(
      names.filter((name) => !OUTLIVES_ERASURE.includes(name)),
    );
    store.dispatch(deviceErased(pending));
    if (!(await persistence.save('settings'))) {
      throw new Error('The new install id could not be saved.');
    }
  };

  return {
    store,
    queryClient,
    restore: async () => {
      await Promise.all([persistence.restore(), cache.restore()]);
      const { settings, erasures } = store.getState();
      const wipeWasCutShort = erasures.includes(settings.installId);
      if (wipeWasCutShort) await wipeDevice().catch(() => undefined);
    },
    start: (onTrouble) =>
      allOf(
        persistence.start((name) => {
          if (!UNREPORTED.includes(name)) onTrouble('saveFailed');
        }),
        cache.start(),
        watchConnection(store, backend, queryClient),
        outbox.start(() => onTrouble('feedbackUndelivered')),
      ),
    submitFeedback: async (feedback) => {
      store.dispatch(feedbackQueued(feedback));
      if (await persistence.save('feedbackQueue')) return true;

      // The device cannot keep the message, so it goes now or back to the form.
      await outbox.flush();
      const { feedbackQueue } = store.getState();
      if (!feedbackQueue.some(({ id }) => id === feedback.id)) return true;
      store.dispatch(feedbackDeleted(feedback.id));
      return false;
    },
    eraseMyData: async () => {
      await wipeDevice();
      await outbox.flush();
    },
  };
};

export const DataLayerContext = createContext<DataLayer | null>(null);

export const useDataLayer = (): DataLayer => {
  const dataLayer = useContext(DataLayerContext);
  if (!dataLayer)
    throw new Error('useDataLayer needs a DataProvider above it.');
  return dataLayer;
};
