import type {
  Journey,
  JourneyMode,
  JourneyQuery,
  Place,
} from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recentsCleared } from './recentsSlice';

export const ENDS = ['from', 'to'] as const;
export type End = (typeof ENDS)[number];

/** A field holds a place, or else the text typed so far. */
interface EndDraft {
  text: string;
  place: Place | null;
}

export interface Timing {
  mode: JourneyMode;
  /** What the network's clocks show. Null until the rider picks a time. */
  wallTime: number | null;
}

export interface OpenedJourney extends Record<End, Place> {
  journey: Journey;
  /** When the server gave these times, on its own clock. */
  foundAt: number;
}

/** Where "My location" last found the rider, and when, on the server's clock. */
interface Fix {
  place: Place;
  at: number;
}

interface PlannerState extends Record<End, EndDraft> {
  timing: Timing;
  fix: Fix | null;
  query: JourneyQuery | null;
  opened: OpenedJourney | null;
}

export const LEAVE_NOW: Timing = { mode: 'now', wallTime: null };

const initialState: PlannerState = {
  from: { text: '', place: null },
  to: { text: '', place: null },
  timing: LEAVE_NOW,
  fix: null,
  query: null,
  opened: null,
};

/** It can hold the rider's position, so it lives in memory and is never stored. */
export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    endTyped(state, { payload }: PayloadAction<{ end: End; text: string }>) {
      state[payload.end] = { text: payload.text, place: null };
    },
    endPicked(
      state,
      { payload }: PayloadAction<{ end: End; place: Place | null }>,
    ) {
      state[payload.end] = { text: '', place: payload.place };
    },
    endsSwapped(state) {
      [state.from, state.to] = [state.to, state.from];
    },
    riderLocated(state, { payload }: PayloadAction<Fix>) {
      state.fix = payload;
    },
    timingChanged(state, { payload }: PayloadAction<Timing>) {
      state.timing = payload.mode === 'now' ? LEAVE_NOW : payload;
    },
    querySubmitted(state, { payload }: PayloadAction<JourneyQuery>) {
      state.query = payload;
    },
    journeyChosen(state, { payload }: PayloadAction<OpenedJourney>) {
      state.opened = payload;
    },
  },
  // The form would give away the search that the rider has just cleared.
  extraReducers: (builder) =>
    builder.addCase(recentsCleared, () => initialState),
});

export const {
  endTyped,
  endPicked,
  endsSwapped,
  riderLocated,
  timingChanged,
  querySubmitted,
  journeyChosen,
} = plannerSlice.actions;
