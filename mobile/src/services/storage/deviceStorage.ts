import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { onBrowserEvent, type Unsubscribe } from '@/services/deviceEvents';
import { createTurns } from '@/utils/turns';

const FORMAT_VERSION = 1;
const PREFIX = 'badator/';

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

/** AsyncStorage with a format version on each value. Calls run in the order made. */
export interface DeviceStorage {
  names: () => Promise<string[]>;
  /** Gives undefined where there is nothing that this release can read. Never rejects. */
  read: (names: string[]) => Promise<unknown[]>;
  /**
   * Whether the value may be sound although it could not be read: the read
   * failed, or a newer release wrote it. `write` refuses to replace it.
   */
  isProtected: (name: string) => boolean;
  write: (name: string, data: unknown) => Promise<void>;
  remove: (names: string[]) => Promise<void>;
  /** Each sticker opens a new browser tab, and all tabs share one storage. */
  onChangeElsewhere: (name: string, listener: () => void) => Unsubscribe;
}

const nameOf = (key: string): string[] =>
  key.startsWith(PREFIX) ? [key.slice(PREFIX.length)] : [];

export const createDeviceStorage = (): DeviceStorage => {
  const inTurn = createTurns();
  const protectedNames = new Set<string>();

  const read = async (name: string): Promise<unknown> => {
    protectedNames.add(name);
    const stored = v.safeParse(
      envelope,
      await AsyncStorage.getItem(PREFIX + name),
    );
    if (stored.success && stored.output.version > FORMAT_VERSION)
      return undefined;
    protectedNames.delete(name);
    return stored.success ? stored.output.data : undefined;
  };

  const write = async (name: string, data: unknown): Promise<void> => {
    if (protectedNames.has(name)) {
      throw new Error(`"${name}" could not be read, so it is not replaced.`);
    }
    const text = JSON.stringify({ version: FORMAT_VERSION, data });
    await AsyncStorage.setItem(PREFIX + name, text);
  };

  const remove = async (names: string[]): Promise<void> => {
    if (names.length === 0) return;
    await AsyncStorage.multiRemove(names.map((name) => PREFIX + name));
    names.forEach((name) => protectedNames.delete(name));
  };

  return {
    names: () =>
      inTurn(async () => (await AsyncStorage.getAllKeys()).flatMap(nameOf)),
    // Key by key, since one bad value fails the whole of a multiGet.
    read: (names) =>
      inTurn(() =>
        Promise.all(names.map((name) => read(name).catch(() => undefined))),
      ),
    isProtected: (name) => protectedNames.has(name),
    write: (name, data) => inTurn(() => write(name, data)),
    remove: (names) => inTurn(() => remove(names)),
    onChangeElsewhere: (name, listener) =>
      onBrowserEvent('storage', ({ key }) => {
        if (key === PREFIX + name) listener();
      }),
  };
};
