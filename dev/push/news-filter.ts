import type { Notice } from '@badator/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';

const SEEN_KEY = 'badator-dev/seenNotices';
/** A notice that drops out of a feed and comes back is not news. */
const MAX_REMEMBERED_AFTER_GONE = 500;

const readSeen = async (): Promise<string[] | undefined> => {
  const stored: unknown = JSON.parse(
    (await AsyncStorage.getItem(SEEN_KEY)) ?? 'null',
  );
  return Array.isArray(stored) ? stored : undefined;
};

// The notices must reach the screen whatever happens to storage.
const carryOn = (): undefined => undefined;

/** Picks out the notices that this device has never seen. Its first answer holds no news. */
export const createNewsFilter = (): ((
  notices: Notice[],
) => Promise<Notice[]>) => {
  const seenAtLaunch = readSeen().catch(carryOn);
  let seen: string[] | undefined;

  return async (notices) => {
    const stored = await seenAtLaunch;
    const current = notices.map(({ id }) => id);
    const before = seen ?? stored ?? current;
    const gone = before.filter((id) => !current.includes(id));
    seen = [...current, ...gone.slice(0, MAX_REMEMBERED_AFTER_GONE)];
    await AsyncStorage.setItem(SEEN_KEY, JSON.stringify(seen)).catch(carryOn);
    return notices.filter(({ id }) => !before.includes(id));
  };
};
