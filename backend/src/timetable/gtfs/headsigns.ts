import { entryOf } from '../collections.js';
import { withoutOwnCode } from '../stop-codes.js';
import { NONE, type Stop } from '../timetable.types.js';
import { fold } from '../words.js';
import type { Call } from './call-table.js';

/** Some feeds fill `stop_headsign` with the next stop's name, which is no direction. */
export class NextStopSigns {
  private readonly folded = new Map<string, string>();

  constructor(private readonly stops: readonly Stop[]) {}

  /** Blanks those of one trip. */
  clear(calls: readonly Call[]): void {
    const last = calls.length - 1;
    // A sign that has been up since an earlier call is a direction, also just before its stop.
    const echoes = calls.filter(
      ({ headsign }, at) =>
        headsign !== '' &&
        at < last &&
        (at === 0 ||
          headsign !== calls[at - 1].headsign ||
          this.names(headsign, calls[at].stop)) &&
        this.names(headsign, calls[at + 1].stop),
    );
    // A loop may change its sign for the last hop alone.
    if (last > 1 && echoes[0] === calls[last - 1]) return;
    for (const call of echoes) call.headsign = '';
    if (echoes.length > 0) calls[last].headsign = calls[last - 1].headsign;
  }

  private names(headsign: string, stop: number): boolean {
    if (stop === NONE) return false;
    const { name, code } = this.stops[stop];
    return (
      headsign === name ||
      this.fold(withoutOwnCode(headsign, code ?? '')) === this.fold(name)
    );
  }

  private fold(text: string): string {
    return entryOf(this.folded, text, () => fold(text));
  }
}
