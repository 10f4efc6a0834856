import { expect, it, onTestFinished, vi } from 'vitest';
import { HitCounter } from './hit-counter.js';

it('blocks a key past its limit until its own window ends', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const counter = new HitCounter();
  const hit = (key: string) => counter.increment(key, 60_000, 1);

  expect((await hit('early')).isBlocked).toBe(false);
  vi.advanceTimersByTime(45_000);
  expect(await hit('early')).toMatchObject({
    isBlocked: true,
    timeToBlockExpire: 15,
  });
  expect((await hit('late')).isBlocked).toBe(false);

  vi.advanceTimersByTime(15_000);
  expect((await hit('early')).isBlocked).toBe(false);
  expect((await hit('late')).isBlocked).toBe(true);
});
