import type { Place } from '@badator/contract';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { usePlaces } from '@/hooks/queries/usePlaces';
import { useStoreSelector } from '@/store/hooks';
import type { End } from '@/store/slices/plannerSlice';

export interface EndValue {
  /** What the field shows. */
  shown: string;
  /** What to suggest places for; empty once one is picked. */
  typed: string;
  place: Place | null;
  /** The first suggestion for what is typed, once it has come. */
  likeliest: Place | undefined;
}

const isNamed = ({ label }: Place, text: string): boolean =>
  label.localeCompare(text, 'en', { sensitivity: 'base' }) === 0;

/** One end of the journey. A town typed in full counts without being picked. */
export const useEnd = (end: End): EndValue => {
  const { text, place } = useStoreSelector((state) => state.planner[end]);
  const words = usePlaceWords();
  const typed = text.trim();
  const { data, isPlaceholderData } = usePlaces(typed);
  const towns = data?.filter(
    (match) => match.kind === 'town' && isNamed(match, typed),
  );

  return {
    shown: place ? words.name(place) : text,
    typed,
    place: place ?? (towns?.length === 1 ? towns[0] : null),
    likeliest: isPlaceholderData ? undefined : data?.at(0),
  };
};
