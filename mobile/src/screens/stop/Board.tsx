import type { Departure } from '@badator/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryStatus } from '@/components/status/QueryStatus';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/common/useOnline';
import { useBoardRows } from '@/hooks/stop/useBoardRows';

import { BoardCard } from './BoardCard';
import { BoardTitle } from './BoardTitle';
import { NextBus } from './NextBus';

const SKELETON_ROWS = 4;

interface Props {
  /** Undefined while the stop itself is still on its way. */
  stopId: string | undefined;
  query: UseQueryResult<Departure[]>;
  onRefresh: () => void;
}

export const Board = ({ stopId, query, onRefresh }: Props): ReactElement => {
  const { rows, stale } = useBoardRows(query.data, query);
  const noneRuns =
    query.data !== undefined &&
    rows.every(({ departure }) => departure.cancelled);
  // That an old answer's buses have all gone says nothing about the next ones.
  const awaited = useOnline() && stale && !query.isError;

  return (
    <>
      <BoardTitle
        updatedAt={stale ? undefined : query.dataUpdatedAt}
        onRefresh={onRefresh}
      />
      <QueryStatus query={query} rows={SKELETON_ROWS} />
      <BoardCard rows={rows} />
      {noneRuns &&
        (awaited || stopId === undefined ? (
          <SkeletonRows count={SKELETON_ROWS} />
        ) : (
          <NextBus stopId={stopId} shown={rows} stale={stale} />
        ))}
    </>
  );
};
