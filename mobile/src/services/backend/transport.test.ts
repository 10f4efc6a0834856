import axios, { AxiosError } from 'axios';

import { createTransport } from './transport';

afterEach(() => jest.useRealTimers());

it.each([
  [200, 'offline'],
  [10_000, 'timeout'],
])(
  'takes a network error after %i ms for %s, since Android names no timeout',
  async (elapsed, kind) => {
    jest.useFakeTimers();
    axios.defaults.adapter = async () => {
      jest.advanceTimersByTime(elapsed);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    };
    const answer = createTransport('https://bus.example.org').request({
      url: '/lines',
    });
    await expect(answer).rejects.toMatchObject({ kind });
  },
);
