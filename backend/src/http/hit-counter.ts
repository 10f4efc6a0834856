import type { ThrottlerStorage } from '@nestjs/throttler';

type Tally = Awaited<ReturnType<ThrottlerStorage['increment']>>;

interface Window {
  hits: number;
  endsAt: number;
}

/**
 * Counts hits in fixed windows, at a constant cost. The throttler's own storage
 * walks a list of a key's hits on each one, and a carrier's phones share a key.
 */
export class HitCounter implements ThrottlerStorage {
  private readonly windows = new Map<string, Window>();
  private nextSweep = 0;

  async increment(key: string, ttl: number, limit: number): Promise<Tally> {
    const now = performance.now();
    if (now >= this.nextSweep) this.sweep(now, ttl);

    let window = this.windows.get(key);
    if (!window || window.endsAt <= now) {
      window = { hits: 0, endsAt: now + ttl };
      this.windows.set(key, window);
    }
    const secondsLeft = Math.ceil(Math.round(window.endsAt - now) / 1000);
    return {
      totalHits: ++window.hits,
      isBlocked: window.hits > limit,
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    };
  }

  private sweep(now: number, ttl: number): void {
    for (const [key, { endsAt }] of this.windows) {
      if (endsAt <= now) this.windows.delete(key);
    }
    this.nextSweep = now + ttl;
  }
}
