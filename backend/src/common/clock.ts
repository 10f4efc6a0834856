/** The injection token for the time of day, so that tests can set it. */
export class Clock {
  /** Epoch milliseconds. */
  now(): number {
    return Date.now();
  }
}
