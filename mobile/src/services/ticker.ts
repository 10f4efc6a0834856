import type { Unsubscribe } from './deviceEvents';

interface Ticker {
  listeners: Set<() => void>;
  timer: ReturnType<typeof setInterval>;
}

const tickers = new Map<number, Ticker>();

const startTicker = (everyMs: number): Ticker => {
  const listeners = new Set<() => void>();
  const timer = setInterval(() => listeners.forEach((tick) => tick()), everyMs);
  return { listeners, timer };
};

/** Listeners of one period share a timer, so that React draws all their changes at once. */
export const onTick = (everyMs: number, listener: () => void): Unsubscribe => {
  const ticker = tickers.get(everyMs) ?? startTicker(everyMs);
  tickers.set(everyMs, ticker);
  ticker.listeners.add(listener);
  return () => {
    ticker.listeners.delete(listener);
    if (ticker.listeners.size > 0) return;
    clearInterval(ticker.timer);
    tickers.delete(everyMs);
  };
};
