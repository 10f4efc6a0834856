import { linesWithIncident } from '@badator/contract';
import { useMemo } from 'react';

import { useNoticeBoard } from './useNoticeBoard';

/** The ids of the lines that have an active incident. */
export const useIncidentLines = (): Set<string> => {
  const { active, now } = useNoticeBoard();
  return useMemo(() => linesWithIncident(active, now), [active, now]);
};
