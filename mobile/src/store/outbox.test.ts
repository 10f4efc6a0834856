import { RequestFailure } from '@/services/backend/failure';

import { openApp, pass } from '../../jest/dataLayer';
import {
  breakStorage,
  setDeviceConnected,
  storedValues,
} from '../../jest/device';
import { retryRequested } from './slices/feedbackQueueSlice';

const HOUR = 3_600_000;
const failing = (kind) => ({
  sendFeedback: () => Promise.reject(new RequestFailure(kind)),
});

it('keeps a message through a restart, and sends it once on reconnecting', async () => {
  setDeviceConnected(false);
  await (await openApp()).write({ message: 'Written in a tunnel.' });

  const { backend, state } = await openApp();
  await pass(HOUR);
  expect(state().feedbackQueue).toMatchObject([{ attempts: 0 }]);

  setDeviceConnected(true);
  await pass();
  expect(backend.sendFeedback.mock.calls).toMatchObject([
    [{ message: 'Written in a tunnel.' }],
  ]);
  expect(backend.sendFeedback.mock.calls[0][0]).not.toHaveProperty('attempts');
  expect((await openApp()).state().feedbackQueue).toEqual([]);
});

it.each(['feedback_unavailable', 'busy', 'timeout', 'offline'])(
  'makes five attempts with growing waits on "%s", then keeps the message and says so',
  async (kind) => {
    const start = Date.now();
    const seconds = [];
    const { write, state, onTrouble } = await openApp({
      sendFeedback: () => {
        seconds.push((Date.now() - start) / 1000);
        throw new RequestFailure(kind);
      },
    });
    await write();
    await pass(HOUR);

    expect(seconds).toEqual([0, 5, 20, 65, 200]);
    expect(state().feedbackQueue).toMatchObject([{ attempts: 5 }]);
    expect(onTrouble.mock.calls).toEqual([['feedbackUndelivered']]);
  },
);

it('counts attempts across restarts, and sends a given-up message only on Retry', async () => {
  await (await openApp(failing('busy'))).write();
  await pass(5000);
  const second = await openApp(failing('busy'));
  await pass(HOUR);
  expect(second.backend.sendFeedback).toHaveBeenCalledTimes(3);

  const { backend, dispatch, state } = await openApp();
  expect(backend.sendFeedback).not.toHaveBeenCalled();
  dispatch(retryRequested(state().feedbackQueue[0].id));
  await pass();
  expect(state().feedbackQueue).toEqual([]);
});

it('does not count an attempt that the loss of signal cut short', async () => {
  const { write, state } = await openApp({
    sendFeedback: () => {
      setDeviceConnected(false);
      throw new RequestFailure('offline');
    },
  });
  await write();
  await pass(HOUR);
  expect(state().feedbackQueue).toMatchObject([{ attempts: 0 }]);
});

it('sends the very same record again when the reply is lost', async () => {
  const sendFeedback = jest
    .fn()
    .mockRejectedValueOnce(new RequestFailure('timeout'));
  const { write, state } = await openApp({ sendFeedback });
  await write();
  await pass(HOUR);

  const [first, ...repeats] = sendFeedback.mock.calls;
  expect(repeats).toEqual([first]);
  expect(state().feedbackQueue).toEqual([]);
});

it('lets a message pass one that the server refuses', async () => {
  const { write, state } = await openApp({
    sendFeedback: ({ type }) => {
      if (type === 'question') throw new RequestFailure('invalid_request');
    },
  });
  await write({ type: 'question' });
  await write({ type: 'opinion' });
  expect(state().feedbackQueue).toMatchObject([{ type: 'question' }]);
});

it('drops an e-mail without consent before the queue', async () => {
  setDeviceConnected(false);
  await (await openApp()).write({ replyEmail: 'rider@example.org' });

  const stored = (await storedValues())['badator/feedbackQueue'];
  expect(stored).toContain('night bus');
  expect(stored).not.toContain('rider@example.org');
});

describe('on a device that cannot save', () => {
  it('still sends while online', async () => {
    const { write, backend } = await openApp();
    breakStorage('setItem');
    expect(await write()).toBe(true);
    expect(backend.sendFeedback).toHaveBeenCalledTimes(1);
  });

  it('does not call a message queued', async () => {
    setDeviceConnected(false);
    const { write, state } = await openApp();
    breakStorage('setItem');
    expect(await write()).toBe(false);
    expect(state().feedbackQueue).toEqual([]);
  });
});
