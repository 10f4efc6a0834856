import type { Place } from '@badator/contract';
import { Injectable } from '@nestjs/common';

import { TimetableService } from '../timetable/timetable.service.js';
import { PlaceSearch } from './place-search.js';

@Injectable()
export class PlacesService {
  private readonly places: () => PlaceSearch;

  constructor(timetables: TimetableService) {
    this.places = timetables.derive(PlaceSearch.of);
  }

  search(text: string): Place[] {
    return this.places().search(text);
  }
}
