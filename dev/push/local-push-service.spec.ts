import { CATEGORIES } from '@badator/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { withLocalPush } from './local-push-service';

const device = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => device.get(key) ?? null,
    setItem: vi.fn(async (key, value) => device.set(key, value)),
  },
}));

const notice = (id, category = 'incident', lineIds = []) => ({
  id,
  category,
  lineIds,
});

/** One run of the app. */
const launch = () => {
  const answer = vi.fn();
  const { backend, push } = withLocalPush({ backend: { notices: answer } });
  const raised = [];
  const stopListening = push.onMessage(({ id }) => raised.push(id));
  const fetch = (...notices) => {
    answer.mockResolvedValueOnce(notices);
    return backend.notices();
  };
  return { push, raised, fetch, stopListening };
};

/** A run on a device that has fetched the notices before, when there were none. */
const subscribed = async (categories = CATEGORIES, lineIds?) => {
  const app = launch();
  await app.push.setCategories(categories, lineIds);
  await app.fetch();
  return app;
};

beforeEach(() => device.clear());

describe('the local PushService', () => {
  it('raises nothing for the notices that are there at first launch', async () => {
    const { push, raised, fetch } = launch();
    await push.setCategories(CATEGORIES);

    expect(await fetch(notice('a'), notice('b'))).toEqual([
      notice('a'),
      notice('b'),
    ]);
    expect(raised).toEqual([]);
  });

  it('raises a new notice once, even when fetches overlap', async () => {
    const { raised, fetch } = await subscribed();
    await Promise.all([fetch(notice('a')), fetch(notice('a'))]);
    await fetch(notice('a'), notice('b'));

    expect(raised).toEqual(['a', 'b']);
  });

  it('does not raise one again that left the feed and came back', async () => {
    const { raised, fetch } = await subscribed();
    await fetch(notice('a'));
    await fetch();
    await fetch(notice('a'));

    expect(raised).toEqual(['a']);
  });

  it('after a restart raises what came meanwhile, once the choices are known', async () => {
    await (await subscribed()).fetch(notice('a'));

    const { push, raised, fetch } = launch();
    await fetch(notice('a'), notice('b'));
    await push.setCategories(CATEGORIES);

    expect(raised).toEqual(['b']);
  });

  it('raises only the chosen categories', async () => {
    const { raised, fetch } = await subscribed(['fare', 'special']);
    await fetch(...CATEGORIES.map((category) => notice(category, category)));

    expect(raised).toEqual(['special', 'fare']);
  });

  it.each([
    [['L1'], ['mine']],
    [[], []],
  ])('with favourite lines %j only, raises %j', async (lineIds, expected) => {
    const { raised, fetch } = await subscribed(CATEGORIES, lineIds);
    await fetch(
      notice('mine', 'special', ['L2', 'L1']),
      notice('other', 'incident', ['L2']),
      notice('general', 'fare'),
    );

    expect(raised).toEqual(expected);
  });

  it('saves nothing up while alerts are off', async () => {
    const { push, raised, fetch } = await subscribed([]);
    await fetch(notice('a'));
    await push.setCategories(CATEGORIES);
    await fetch(notice('a'), notice('b'));

    expect(raised).toEqual(['b']);
  });

  it('leaves a removed handler alone', async () => {
    const { raised, fetch, stopListening } = await subscribed();
    stopListening();
    await fetch(notice('a'));

    expect(raised).toEqual([]);
  });

  it('still hands over the notices, and raises each once, when storage is full', async () => {
    const { raised, fetch } = await subscribed();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));

    expect(await fetch(notice('a'))).toEqual([notice('a')]);
    await fetch(notice('a'));
    expect(raised).toEqual(['a']);
  });
});
