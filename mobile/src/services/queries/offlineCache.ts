import {
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import * as v from 'valibot';

import type { Unsubscribe } from '@/services/deviceEvents';
import type { DeviceStorage } from '@/services/storage/deviceStorage';
import * as schemas from '@/services/storage/schemas';

import { onAnswer } from './onAnswer';

const FOLDER = 'cache/';
export const MAX_SAVED_ANSWERS = 300;
/** Leaves the rider's own data ample room: a browser allows about 2.5 million. */
export const MAX_SAVED_CHARACTERS = 1_000_000;

/** The answers that are saved. Searches and journeys are not: they say where a rider is. */
const SAVED_KINDS = new Map<unknown, v.GenericSchema>([
  ['network', schemas.network],
  ['privacy', schemas.privacyStatement],
  ['notices', v.array(schemas.notice)],
  ['lines', v.array(schemas.line)],
  ['line', schemas.lineDetail],
  ['stop', schemas.stopDetail],
  ['departures', schemas.departures],
  ['boards', schemas.boards],
]);

const nameOf = (key: QueryKey): string => FOLDER + hashKey(key);

/** The same for every rider, and needed offline: never evicted, nor erased. */
export const COMMON_ANSWERS = ['network', 'privacy', 'notices', 'lines'].map(
  (kind) => nameOf([kind]),
);

const savedAnswer = v.pipe(
  v.object({
    key: v.array(v.unknown()),
    fetchedAt: v.number(),
    answer: v.unknown(),
  }),
  v.check(({ key, answer }) =>
    v.is(SAVED_KINDS.get(key[0]) ?? v.never(), answer),
  ),
);
type SavedAnswer = { key: QueryKey; fetchedAt: number; answer: unknown };

/** One stored value for each answer, so that a refresh writes only what it fetched. */
interface OfflineCache {
  /** Never rejects. */
  restore: () => Promise<void>;
  start: () => Unsubscribe;
  /** Drops every answer that shows what this rider looked at. */
  forgetRider: () => Promise<void>;
}

export const createOfflineCache = (
  queryClient: QueryClient,
  storage: DeviceStorage,
): OfflineCache => {
  /** The answers that count towards the limits, oldest first. */
  const entries = new Map<string, { key: QueryKey; size: number }>();

  for (const kind of SAVED_KINDS.keys()) {
    queryClient.setQueryDefaults([kind], { gcTime: Infinity });
  }

  const list = (saved: SavedAnswer): void => {
    const name = nameOf(saved.key);
    if (COMMON_ANSWERS.includes(name)) return;
    entries.delete(name);
    entries.set(name, { key: saved.key, size: JSON.stringify(saved).length });
  };

  const evictOldest = (): string[] => {
    const evicted: string[] = [];
    let total = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
    for (const [name, { key, size }] of entries) {
      if (entries.size <= MAX_SAVED_ANSWERS && total <= MAX_SAVED_CHARACTERS)
        break;
      total -= size;
      entries.delete(name);
      evicted.push(name);
      queryClient.removeQueries({
        queryKey: key,
        exact: true,
        type: 'inactive',
      });
    }
    return evicted;
  };

  const save = async ({ queryKey: key, state }: Query): Promise<void> => {
    if (!SAVED_KINDS.has(key[0])) return;
    const saved = { key, fetchedAt: state.dataUpdatedAt, answer: state.data };
    list(saved);
    await Promise.all([
      storage.write(nameOf(key), saved),
      storage.remove(evictOldest()),
    ]);
  };

  const restore = async (): Promise<void> => {
    const answers: SavedAnswer[] = [];
    const damaged: string[] = [];
    const names = (await storage.names()).filter((name) =>
      name.startsWith(FOLDER),
    );
    (await storage.read(names)).forEach((saved, index) => {
      if (v.is(savedAnswer, saved)) answers.push(saved);
      else if (!storage.isProtected(names[index])) damaged.push(names[index]);
    });

    for (const saved of answers.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
      list(saved);
      queryClient.setQueryData(saved.key, saved.answer, {
        updatedAt: saved.fetchedAt,
      });
    }
    // However recent it looks by the device's clock, a saved answer is asked for again.
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await storage.remove(damaged);
  };

  // The rider loses nothing of their own when a copy of an answer cannot be kept.
  const shrug = (): void => undefined;

  return {
    restore: () => restore().catch(shrug),
    start: () =>
      onAnswer(queryClient, (query) => void save(query).catch(shrug)),
    forgetRider: () => {
      const names = [...entries.keys()];
      entries.clear();
      queryClient.removeQueries({
        predicate: ({ queryKey }) => !COMMON_ANSWERS.includes(nameOf(queryKey)),
      });
      return storage.remove(names);
    },
  };
};
