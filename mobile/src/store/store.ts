import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';

import type { Unsubscribe } from '@/services/deviceEvents';

import { rootReducer, type RootState } from './rootReducer';

export interface AppStore extends Store<RootState> {
  /** Runs `effect` after each action that changes what `select` picks. */
  onChange: <T>(
    select: (state: RootState) => T,
    effect: (value: T, before: T) => void,
  ) => Unsubscribe;
}

export const createStore = (): AppStore => {
  const listeners = createListenerMiddleware<RootState>();
  return {
    ...configureStore({
      reducer: rootReducer,
      middleware: (defaults) => defaults().prepend(listeners.middleware),
      // The draft search may hold the rider's position.
      devTools: false,
    }),
    onChange: (select, effect) =>
      listeners.startListening({
        predicate: (_action, state, before) => select(state) !== select(before),
        effect: (_action, { getState, getOriginalState }) =>
          effect(select(getState()), select(getOriginalState())),
      }),
  };
};
