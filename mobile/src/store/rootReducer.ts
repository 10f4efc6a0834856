import { combineSlices, createAction, type Reducer } from '@reduxjs/toolkit';

import { newId } from '@/utils/newId';

import { clockSlice } from './slices/clockSlice';
import { connectionSlice } from './slices/connectionSlice';
import { erasuresSlice } from './slices/erasuresSlice';
import { favouritesSlice } from './slices/favouritesSlice';
import { feedbackDraftSlice } from './slices/feedbackDraftSlice';
import { feedbackQueueSlice } from './slices/feedbackQueueSlice';
import { lastJourneySlice } from './slices/lastJourneySlice';
import { plannerSlice } from './slices/plannerSlice';
import { recentsSlice } from './slices/recentsSlice';
import { DEFAULT_SETTINGS, settingsSlice } from './slices/settingsSlice';

const slices = combineSlices(
  settingsSlice,
  favouritesSlice,
  recentsSlice,
  lastJourneySlice,
  feedbackQueueSlice,
  erasuresSlice,
  clockSlice,
  connectionSlice,
  plannerSlice,
  feedbackDraftSlice,
);

export type RootState = ReturnType<typeof slices>;

export const stateRestored = createAction<Partial<RootState>>('stateRestored');

export const deviceErased = createAction(
  'deviceErased',
  (erasures: string[]) => ({
    payload: { erasures, installId: newId() },
  }),
);

/** Names what is kept, so that a slice added later is wiped without being listed. */
const keptAfterErasure = (
  { settings: { language, largeText }, clock, connection }: RootState,
  { erasures, installId }: ReturnType<typeof deviceErased>['payload'],
): Partial<RootState> => ({
  // The rider needs these two to read how the erasure went.
  settings: { ...DEFAULT_SETTINGS, language, largeText, installId },
  erasures,
  clock,
  connection,
});

export const rootReducer: Reducer<RootState> = (state, action) => {
  if (stateRestored.match(action)) {
    return slices({ ...state, ...action.payload }, action);
  }
  if (state && deviceErased.match(action)) {
    return slices(keptAfterErasure(state, action.payload), action);
  }
  return slices(state, action);
};
