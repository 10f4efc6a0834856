import type { Place } from './places.js';

/** Both are `#RRGGBB`, as the feed gives them; they may not contrast. */
export interface LineColours {
  colour: string;
  textColour: string;
}

/** A row of `GET /lines`. */
export interface Line extends LineColours {
  /** The GTFS `route_id`. */
  id: string;
  code: string;
  name: string;
}

export interface LineStop extends Place {
  /** True when the direction's usual trip does not call here. */
  branch: boolean;
}

export interface LineDirection {
  direction: string;
  stops: LineStop[];
}

/** `GET /lines/{id}` */
export interface LineDetail extends Line {
  directions: LineDirection[];
}

/** `GET /stops/{code}` */
export interface StopDetail extends Place {
  lines: Line[];
}
