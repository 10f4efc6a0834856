import { createDataLayer } from '@/store/dataLayer';
import { newId } from '@/utils/newId';

import { fakeBackend } from './fakeServices';

let stopRunning;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopRunning?.();
  jest.useRealTimers();
});

/** Moves the fake clock on, and lets all that is due finish. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Starts the data layer with no screen, on a fake clock. A second call is a restart. */
export const openApp = async (answers = {}) => {
  await pass();
  stopRunning?.();
  const backend = fakeBackend(answers);
  const dataLayer = createDataLayer(backend);
  const onTrouble = jest.fn();
  await dataLayer.restore();
  stopRunning = dataLayer.start(onTrouble);
  await pass();

  const { dispatch, getState: state } = dataLayer.store;
  const write = async (fields = {}) => {
    const isSafe = await dataLayer.submitFeedback({
      id: newId(),
      type: 'opinion',
      message: 'The night bus is a great help.',
      consent: false,
      language: 'en',
      installId: state().settings.installId,
      appVersion: '1.0.0',
      ...fields,
    });
    await pass();
    return isSafe;
  };
  return { ...dataLayer, backend, onTrouble, dispatch, state, write };
};
