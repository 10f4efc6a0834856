import * as v from 'valibot';

import { allOf, type Unsubscribe } from '@/services/deviceEvents';
import type { DeviceStorage } from '@/services/storage/deviceStorage';

import { stateRestored } from './rootReducer';
import type { AppStore } from './store';
import { SLICE_SCHEMAS, STORED_SLICES, type StoredSlice } from './storedSlices';

interface Persistence {
  /** Fills the store from the device. Never rejects. */
  restore: () => Promise<void>;
  /** Resolves to whether the slice, as it is now, is on the device. */
  save: (name: StoredSlice) => Promise<boolean>;
  /** Saves every change from now on. */
  start: (onFailure: (name: StoredSlice) => void) => Unsubscribe;
}

export const createPersistence = (
  store: AppStore,
  storage: DeviceStorage,
): Persistence => {
  const defaults = store.getState();
  const lastSaves = new Map<
    StoredSlice,
    { value: unknown; done: Promise<boolean> }
  >();

  const save = (name: StoredSlice): Promise<boolean> => {
    const value = store.getState()[name];
    const last = lastSaves.get(name);
    if (last && last.value === value) return last.done;

    const done = storage.write(name, value).then(
      () => true,
      () => false,
    );
    lastSaves.set(name, { value, done });
    return done;
  };

  const load = async (name: StoredSlice): Promise<void> => {
    const [data] = await storage.read([name]);
    const stored = v.safeParse(SLICE_SCHEMAS[name], data);
    const value = stored.success ? stored.output : defaults[name];
    lastSaves.set(name, { value, done: Promise.resolve(true) });
    store.dispatch(stateRestored({ [name]: value }));
  };

  return {
    save,
    restore: async () => {
      await Promise.all(STORED_SLICES.map(load));
      // An install id made just now must be kept, or its feedback could never be erased.
      lastSaves.delete('settings');
      await save('settings');
    },
    start: (onFailure) =>
      allOf(
        ...STORED_SLICES.flatMap((name) => [
          store.onChange(
            (state) => state[name],
            () => void save(name).then((saved) => saved || onFailure(name)),
          ),
          storage.onChangeElsewhere(name, () => void load(name)),
        ]),
      ),
  };
};
