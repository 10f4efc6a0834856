import { hasExpired, isActive, type Notice } from '@badator/contract';
import { useMemo } from 'react';

import { useOnline } from '@/hooks/common/useOnline';
import { useServerNow } from '@/hooks/common/useServerNow';
import { useNotices } from '@/hooks/queries/useNotices';

/** How soon a notice's start or end shows on a screen that is already open. */
const TICK_MS = 10_000;

interface NoticeBoard {
  query: ReturnType<typeof useNotices>;
  now: number;
  active: Notice[];
  /** The active ones, then those yet to start. */
  all: Notice[];
  /** These are saved notices that could not be refreshed. */
  stale: boolean;
}

export const useNoticeBoard = (): NoticeBoard => {
  const query = useNotices();
  const now = useServerNow(TICK_MS);
  const online = useOnline();

  const lists = useMemo(() => {
    const notices = query.data ?? [];
    const active = notices.filter((notice) => isActive(notice, now));
    const upcoming = notices.filter(
      (notice) => !isActive(notice, now) && !hasExpired(notice, now),
    );
    return { active, all: [...active, ...upcoming] };
  }, [query.data, now]);

  return { ...lists, query, now, stale: !online || query.isError };
};
