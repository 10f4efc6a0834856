import type { Line, LineDetail } from '@badator/contract';
import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { TimetableService } from '../timetable/timetable.service.js';
import { lineDirections } from './line-directions.js';

@Injectable()
export class LinesService {
  constructor(private readonly timetables: TimetableService) {}

  list(): readonly Line[] {
    return this.timetables.region.timetable.lines;
  }

  detail(id: string): LineDetail {
    const { region } = this.timetables;
    const line = region.timetable.lineById.get(id);
    if (line === undefined) {
      throw new ApiError('line_not_found', 'No line has this id.');
    }
    const directions = lineDirections(region, line).map(
      ({ name, stops, patterns: [usual] }) => ({
        direction: name,
        stops: stops.map((stop) => ({
          ...region.stopPlaces[stop],
          branch: !usual.stops.includes(stop),
        })),
      }),
    );
    return { ...region.timetable.lines[line], directions };
  }
}
