import { isoDate, type Network } from '@badator/contract';
import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Owner } from '../config/owner-file.js';
import { TimetableService } from '../timetable/timetable.service.js';

@Injectable()
export class NetworkService {
  constructor(
    private readonly timetables: TimetableService,
    private readonly owner: Owner,
    private readonly clock: Clock,
  ) {}

  describe(): Network {
    const { zone, firstDay, lastDay } = this.timetables.region.timetable;
    const [first, ...changes] = zone.offsetsAround(this.clock.now() / 1000);
    return {
      name: this.owner.network,
      timeZone: zone.name,
      offsetMinutes: first.offsetMinutes,
      clockChanges: changes.map(({ fromMs, offsetMinutes }) => ({
        at: zone.format(fromMs / 1000),
        offsetMinutes,
      })),
      timetable: { firstDate: isoDate(firstDay), lastDate: isoDate(lastDay) },
      dataCredit: this.owner.dataCredit,
    };
  }
}
