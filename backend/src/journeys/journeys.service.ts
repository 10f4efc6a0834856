import {
  isSamePlace,
  type Journey,
  type JourneyQuery,
} from '@badator/contract';
import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { forEachPaced } from '../common/pacer.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { Router } from '../routing/router.js';
import { TimetableService } from '../timetable/timetable.service.js';
import { askedTime } from './asked-time.js';

const hasBus = ({ sections }: Journey): boolean =>
  sections.some(({ type }) => type === 'bus');

@Injectable()
export class JourneysService {
  private readonly router: () => Router;

  constructor(
    private readonly timetables: TimetableService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {
    this.router = timetables.derive((region) =>
      Router.build(region, forEachPaced),
    );
  }

  async plan(query: JourneyQuery): Promise<Journey[]> {
    const { from, to } = query;
    if (isSamePlace(from, to)) {
      throw new ApiError('same_place', 'from and to are the same place.');
    }
    const { zone, firstDay, lastDay } = this.timetables.region.timetable;
    const now = this.clock.seconds();
    const { time, arriveBy } = askedTime(query, zone, now);
    // Taken together, since a new timetable may go live during the wait.
    const [router, overlay] = [this.router(), this.realtime.overlay()];
    await router.prepare(time, forEachPaced);
    const journeys = router.plan({ from, to, time, arriveBy, now }, overlay);

    // From just outside its dates, a timetable's first buses or last night buses can be caught.
    const day = zone.dayOf(time);
    const published = day >= firstDay && day <= lastDay;
    if (!published && (arriveBy || !journeys.some(hasBus))) {
      throw new ApiError(
        'timetable_not_published',
        'There is no timetable for that date.',
      );
    }
    return journeys;
  }
}
