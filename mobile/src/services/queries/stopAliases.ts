import type { StopDetail, StopRef } from '@badator/contract';
import type { QueryClient } from '@tanstack/react-query';

import { onAnswer } from './onAnswer';

const ABOUT_A_STOP = ['stop', 'departures'];

const spreadNewest = (queryClient: QueryClient, keys: unknown[][]): void => {
  const updatedAt = (key: unknown[]): number => {
    const time = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
    // An answer from before the device's clock was put back is not the newest.
    return time > Date.now() ? 0 : time;
  };
  const newest = keys.reduce((a, b) => (updatedAt(b) > updatedAt(a) ? b : a));

  for (const key of keys) {
    if (updatedAt(key) >= updatedAt(newest)) continue;
    queryClient.setQueryData(key, queryClient.getQueryData(newest), {
      updatedAt: updatedAt(newest),
    });
  }
};

/** A stop is scanned by its code and starred by its id: an answer for one serves the other. */
export const shareAnswersBetweenStopRefs = (queryClient: QueryClient): void => {
  onAnswer(queryClient, ({ queryKey: [kind, asked] }) => {
    if (!ABOUT_A_STOP.includes(String(kind))) return;
    const stop = queryClient.getQueryData<StopDetail>(['stop', asked]);
    if (!stop) return;

    const { id, code } = stop;
    const refs: StopRef[] = code ? [{ id }, { code }] : [{ id }];
    for (const shared of ABOUT_A_STOP) {
      spreadNewest(
        queryClient,
        [asked, ...refs].map((ref) => [shared, ref]),
      );
    }
  });
};
