import type { Line, Notice } from '@badator/contract';
import { useMemo } from 'react';

import { useLines } from '@/hooks/queries/useLines';

/** An id that the timetable lacks means nothing to a rider, so it is left out. */
export const useAffectedLines = ({ lineIds }: Notice): Line[] => {
  const { data } = useLines();
  return useMemo(
    () => data?.filter((line) => lineIds.includes(line.id)) ?? [],
    [data, lineIds],
  );
};
