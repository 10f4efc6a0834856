import { useLastJourney } from '@/hooks/common/useLastJourney';
import { useStoreSelector } from '@/store/hooks';
import type { OpenedJourney } from '@/store/slices/plannerSlice';

/** The journey last opened: whole while the app has stayed open, else as it was saved. */
export const useOpenedJourney = (): OpenedJourney | null => {
  const inMemory = useStoreSelector((state) => state.planner.opened);
  const saved = useLastJourney();
  return inMemory ?? (saved && { ...saved, foundAt: 0 });
};
