import { Logger } from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';

import { reasonOf } from '../common/errors.js';
import { MEGABYTE, Source } from '../common/source.js';

export const MAX_FEED_BYTES = 32 * MEGABYTE;

/** The server starts without a source that takes longer than this. */
const FIRST_READ_MS = 2000;

export interface PollerOptions {
  /** The setting that names the source, for the log. */
  setting: string;
  location: string;
  everySeconds: number;
  maxBytes: number;
  /** Gets each new content. What it throws is the problem until the content changes. */
  onChange: (bytes: Buffer) => Promise<void> | void;
  /** Runs after every read that succeeds, changed or not. */
  afterRead?: () => Promise<void>;
}

/** Reads a source again and again, one read at a time, and never throws. */
export class Poller {
  /** Why the latest read was of no use. */
  problem?: string;
  private readonly source: Source;
  private readonly logger: Logger;
  private last?: { bytes: Buffer; problem?: string };
  private timer?: NodeJS.Timeout;
  private reading?: Promise<void>;

  constructor(private readonly options: PollerOptions) {
    this.source = new Source(options.location, options);
    this.logger = new Logger(options.setting);
  }

  async start(): Promise<void> {
    this.timer = setInterval(
      () => this.poll(),
      this.options.everySeconds * 1000,
    );
    this.timer.unref();
    await Promise.race([
      this.poll(),
      sleep(FIRST_READ_MS, null, { ref: false }),
    ]);
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    this.source.cancel();
  }

  /** Joins the read under way, if there is one. */
  poll(): Promise<void> {
    this.reading ??= this.read()
      .catch(reasonOf)
      .then((problem) => {
        this.reading = undefined;
        if (this.timer) this.note(problem);
      });
    return this.reading;
  }

  private async read(): Promise<string | undefined> {
    const bytes = await this.source.read();
    // The same bytes written again are no news, and must not look fresh.
    if (bytes && !this.last?.bytes.equals(bytes)) {
      this.last = { bytes };
      try {
        await this.options.onChange(bytes);
      } catch (error) {
        this.last.problem = reasonOf(error);
      }
    }
    await this.options.afterRead?.();
    return this.last?.problem;
  }

  private note(problem?: string): void {
    if (problem === this.problem) return;
    this.problem = problem;
    if (problem) this.logger.warn(problem);
    else this.logger.log(`${this.source.name} is in order again`);
  }
}
