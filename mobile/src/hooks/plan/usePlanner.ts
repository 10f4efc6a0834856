import { isSamePlace, type Place } from '@badator/contract';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { useStoreDispatch } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import {
  endPicked,
  ENDS,
  endsSwapped,
  endTyped,
  type End,
} from '@/store/slices/plannerSlice';

import { useEnd, type EndValue } from './useEnd';
import { useJourneySearch } from './useJourneySearch';
import { useTiming, type TimingForm } from './useTiming';

const OTHER = { from: 'to', to: 'from' } as const;

/** Why Search is off, where the form does not make that plain. */
type Hint = 'samePlace' | 'tooFar' | End;

export interface Planner {
  ends: Record<End, EndValue>;
  /** The field that suggestions are for. It outlasts the focus, which a tap on one takes. */
  active: End | null;
  timing: TimingForm;
  hint: Hint | undefined;
  offersLocation: boolean;
  locating: boolean;
  activate: (end: End) => void;
  type: (end: End, text: string) => void;
  pick: (end: End, place: Place) => void;
  /** The keyboard's return key. */
  confirm: (end: End) => void;
  pickMyLocation: () => Promise<void>;
  swap: () => void;
  /** Null while the form cannot be sent. */
  submit: (() => void) | null;
  repeat: (ends: Record<End, Place>) => void;
}

export const usePlanner = (): Planner => {
  const store = useStore<RootState>();
  const dispatch = useStoreDispatch();
  const { location, search } = useJourneySearch();
  const timing = useTiming();
  const ends = { from: useEnd('from'), to: useEnd('to') };
  const [from, to] = [ends.from.place, ends.to.place];
  const [active, setActive] = useState<End | null>(to && !from ? 'from' : 'to');

  const moveOnFrom = (end: End): void =>
    setActive(ends[OTHER[end]].place ? null : OTHER[end]);

  const pick = (end: End, place: Place): void => {
    dispatch(endPicked({ end, place }));
    moveOnFrom(end);
  };

  const pickMyLocation = async (): Promise<void> => {
    const before = store.getState().planner.from;
    const place = await location.locate();
    // A fix can take long enough for the rider to give up and type.
    if (store.getState().planner.from !== before) return;
    if (place) pick('from', place);
    else setActive('from');
  };

  const repeat: Planner['repeat'] = (places) => {
    setActive(null);
    void search(places, { mode: timing.mode, wallTime: timing.wallTime });
  };

  const findHint = (): Hint | undefined => {
    if (from && to && isSamePlace(from, to)) return 'samePlace';
    if (timing.isTooFar) return 'tooFar';
    if (active && !ends[active].place) return undefined;
    return ENDS.find((end) => ends[end].typed && !ends[end].place);
  };
  const hint = findHint();

  return {
    ends,
    active,
    timing,
    hint,
    offersLocation: location.offered && (active === 'from' || !from),
    locating: location.locating,
    activate: setActive,
    type: (end, text) => {
      dispatch(endTyped({ end, text }));
      setActive(end);
    },
    pick,
    confirm: (end) => {
      const { place, likeliest } = ends[end];
      if (place) moveOnFrom(end);
      else if (likeliest) pick(end, likeliest);
    },
    pickMyLocation,
    swap: () => {
      dispatch(endsSwapped());
      setActive(active && !ends[active].place ? OTHER[active] : null);
    },
    submit: from && to && !hint ? () => repeat({ from, to }) : null,
    repeat,
  };
};
