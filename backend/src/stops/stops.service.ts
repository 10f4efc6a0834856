import type {
  Boards,
  BoardsQuery,
  Departure,
  StopDetail,
  StopRef,
} from '@badator/contract';
import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { LiveOverlay } from '../realtime/overlay.types.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { entryOf } from '../timetable/collections.js';
import { describeStop, findStop, linesAt } from '../timetable/stop-lookup.js';
import { TimetableService } from '../timetable/timetable.service.js';
import { NONE } from '../timetable/timetable.types.js';
import { DepartureBoards } from './departure-boards.js';

@Injectable()
export class StopsService {
  private readonly boardsByOverlay = new WeakMap<
    LiveOverlay,
    DepartureBoards
  >();

  constructor(
    private readonly timetables: TimetableService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  detail(ref: StopRef): StopDetail {
    const { region } = this.timetables;
    const stop = this.find(ref);
    return { ...describeStop(region, stop), lines: linesAt(region, stop) };
  }

  departures(ref: StopRef, minutes: number): Departure[] {
    return this.current().departures(
      this.find(ref),
      minutes,
      this.clock.seconds(),
    );
  }

  boards(query: BoardsQuery): Boards {
    return this.current().boards(query, this.clock.seconds());
  }

  private find(ref: StopRef): number {
    const stop = findStop(this.timetables.region, ref);
    if (stop === NONE)
      throw new ApiError('stop_not_found', 'There is no such stop.');
    return stop;
  }

  private current(): DepartureBoards {
    const overlay = this.realtime.overlay();
    return entryOf(
      this.boardsByOverlay,
      overlay,
      () => new DepartureBoards(this.timetables.region, overlay),
    );
  }
}
