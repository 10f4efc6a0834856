import type { Place } from '@badator/contract';

import { layOut, lineId } from './layout.js';
import { LINES } from './lines.js';
import { TOWNS } from './towns.js';

/** A Place, so it can be sent to the API as it is. */
export interface DemoStop extends Place {
  code: string;
  town: string;
}

export interface DemoLine {
  id: string;
  code: string;
  name: string;
}

export const NETWORK = layOut(TOWNS, LINES);

export const stopIn = (town: string, name: string): DemoStop => {
  const stop = NETWORK.stops.find(
    (candidate) => candidate.town === town && candidate.name === name,
  );
  if (!stop) throw new Error(`The demo has no stop ${name} in ${town}.`);
  const { name: label, ...place } = stop;
  return { ...place, label, kind: 'stop' };
};

export const lineCalled = (code: string): DemoLine => {
  const line = LINES.find((candidate) => candidate.code === code);
  if (!line) throw new Error(`The demo has no line ${code}.`);
  return { id: lineId(line), code, name: line.name };
};
