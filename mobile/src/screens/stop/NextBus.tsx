import { BOARD_MINUTES, NEXT_BUS_DAYS } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/status/QueryStatus';
import { Banner } from '@/components/ui/Banner';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useBoards } from '@/hooks/queries/useBoards';
import { useBoardRows, type BoardRow } from '@/hooks/stop/useBoardRows';

import { BoardCard } from './BoardCard';

interface Props {
  stopId: string;
  /** The cancelled buses that the board has already. */
  shown: BoardRow[];
  /** The board is a saved one, so it cannot tell that no bus is coming. */
  stale: boolean;
}

/** For a board with no bus to catch: says so, and names the first one after it. */
export const NextBus = ({ stopId, shown, stale }: Props): ReactElement => {
  const { t } = useTranslation('stop');
  const { clock, dayLabel } = useNetworkTime();
  const query = useBoards({ stopIds: [stopId], count: 1 });
  const board = query.data?.stops.at(0);
  const later = useBoardRows(board?.departures, query, 1);
  const time = later.rows.find(({ departure }) => !departure.cancelled)
    ?.departure.time;

  const describeNext = (): string | undefined => {
    if (later.stale) return undefined;
    if (time)
      return t('empty.next', { day: dayLabel(time), time: clock(time) });
    return board?.lineIds.length && board.stop?.directions?.length === 0
      ? t('empty.dropOffOnly')
      : t('empty.week', { days: NEXT_BUS_DAYS });
  };

  return (
    <>
      <Banner
        alert
        icon="time-outline"
        tone={stale ? 'muted' : 'primary'}
        title={
          stale
            ? t('empty.saved')
            : t('empty.board', { minutes: BOARD_MINUTES })
        }
        body={describeNext()}
      />
      {!stale && <QueryStatus query={query} rows={1} />}
      <BoardCard
        rows={later.rows.filter(
          (row) => !shown.some(({ key }) => key === row.key),
        )}
      />
    </>
  );
};
