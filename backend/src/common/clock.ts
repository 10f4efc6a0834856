/** The injection token for the time of day, so that tests can set it. */
export class Clock {
  /** Epoch milliseconds. */
  now(): number {
    return Date.now();
  }

  /** Whole epoch seconds, as timetables and live data count. */
  seconds(): number {
    return Math.floor(this.now() / 1000);
  }
}
