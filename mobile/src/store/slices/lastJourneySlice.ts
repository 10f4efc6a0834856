import type { Journey, Place } from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  journeyWithoutPosition,
  placeWithoutPosition,
} from '@/utils/myLocation';

import { recentsCleared } from './recentsSlice';

export interface LastJourney {
  from: Place;
  to: Place;
  journey: Journey;
}

export const lastJourneySlice = createSlice({
  name: 'lastJourney',
  initialState: (): LastJourney | null => null,
  reducers: {
    journeyOpened(_last, { payload }: PayloadAction<LastJourney>) {
      const journey = journeyWithoutPosition(payload.journey);
      return (
        journey && {
          from: placeWithoutPosition(payload.from),
          to: placeWithoutPosition(payload.to),
          journey,
        }
      );
    },
    journeyEnded: () => null,
  },
  // The journey would give away the search that the rider has just cleared.
  extraReducers: (builder) => builder.addCase(recentsCleared, () => null),
});

export const { journeyOpened, journeyEnded } = lastJourneySlice.actions;
