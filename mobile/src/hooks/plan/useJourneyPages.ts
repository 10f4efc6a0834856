import type { Journey, JourneyQuery } from '@badator/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '@/hooks/common/useServerClock';
import { useJourneys } from '@/hooks/queries/useJourneys';
import { useServices } from '@/services/services';
import { hasBus, hasPassed } from '@/utils/journeyFacts';
import { showToast } from '@/utils/toast';

import { findNextPage, type Way } from './journeyPages';

interface JourneyPage {
  journeys: Journey[];
  /** When the server gave them, on its own clock. */
  foundAt: number;
  /** On which side of the answer to the query itself it lies. */
  way?: Way;
}

/** The pages seen so far, in order of time, so that turning back shows the same journeys. */
interface Book {
  pages: JourneyPage[];
  open: number;
  /** The ways in which a search has found nothing more. */
  ended: Way[];
}

const STEP: Record<Way, number> = { earlier: -1, later: 1 };

export interface JourneyPages {
  /** A refresh came after the time asked for, so the server answered from now. */
  isOverdue: boolean;
  /** Undefined while loading, and after a failure. */
  page: JourneyPage | undefined;
  error: Error | null;
  retry: () => void;
  refresh: () => Promise<unknown>;
  turning: Way | undefined;
  canTurn: (way: Way) => boolean;
  turn: (way: Way) => void;
}

/** The answers to one query. Mount it afresh for another. `stillHolds` is asked before a refresh. */
export const useJourneyPages = (
  query: JourneyQuery,
  stillHolds: () => Promise<boolean>,
): JourneyPages => {
  const { t } = useTranslation('journey');
  const { backend } = useServices();
  const clock = useServerClock();
  const first = useJourneys(query);
  const [turned, setBook] = useState<Book | null>(null);

  const foundAt = clock.fromDevice(first.dataUpdatedAt);
  const isOverdue =
    query.dateTime !== undefined &&
    hasPassed(query.mode, Date.parse(query.dateTime), foundAt);
  const mode = isOverdue ? 'now' : query.mode;

  const book: Book = turned ?? {
    pages: first.data ? [{ journeys: first.data, foundAt }] : [],
    open: 0,
    ended: mode === 'now' ? ['earlier'] : [],
  };
  const { pages, open, ended } = book;
  const page = pages.at(open);
  const isSeen = (way: Way): boolean => open + STEP[way] in pages;

  const next = useMutation({
    gcTime: 0,
    networkMode: 'always',
    mutationFn: (way: Way) =>
      findNextPage(way, page?.journeys ?? [], {
        seen: pages.flatMap(({ journeys }) => journeys),
        now: clock.now(),
        search: (askedMode, instant) =>
          backend.journeys({
            ...query,
            mode: askedMode,
            dateTime: new Date(instant).toISOString(),
          }),
      }),
  });

  const add = (journeys: Journey[], way: Way): void => {
    // As in the server's own answer, arrive-by lists the nearest to its time first.
    if (mode === 'arriveBy' && way === 'earlier') journeys.reverse();
    const found = { journeys, foundAt: clock.now(), way };
    if (journeys.length === 0) {
      showToast(t(`noMore.${way}`));
      setBook({ ...book, ended: [...ended, way] });
    } else if (way === 'earlier') {
      setBook({ ...book, pages: [found, ...pages] });
    } else {
      setBook({ ...book, pages: [...pages, found], open: open + 1 });
    }
  };

  const turn = (way: Way): void => {
    const isBackFromFailure = next.isError && next.variables !== way;
    next.reset();
    if (isBackFromFailure) return;
    if (isSeen(way)) setBook({ ...book, open: open + STEP[way] });
    else next.mutate(way, { onSuccess: add });
  };

  const refresh = async (): Promise<void> => {
    if (!(await stillHolds())) return;
    next.reset();
    setBook(null);
    await first.refetch();
  };

  return {
    isOverdue,
    page: next.isError ? undefined : page,
    error: next.error ?? (turned || first.isFetching ? null : first.error),
    retry: () => (next.isError ? turn(next.variables) : void refresh()),
    refresh,
    turning: next.isPending ? next.variables : undefined,
    canTurn: (way) =>
      next.isError ||
      isSeen(way) ||
      (!ended.includes(way) && Boolean(page?.journeys.some(hasBus))),
    turn,
  };
};
