import type { Place, Section } from '@badator/contract';

/** Where one section of a journey ends and the next begins. */
export interface Waypoint {
  place: Place;
  time: string;
  before?: Section;
  after?: Section;
  /** The rider keeps their seat here, as the bus becomes its next trip. */
  isOnBoard: boolean;
  action?: 'board' | 'alight' | 'changeBus';
}

const actionBetween = (
  before?: Section,
  after?: Section,
): Waypoint['action'] => {
  if (before?.type !== 'bus')
    return after?.type === 'bus' ? 'board' : undefined;
  return after?.type === 'bus' ? 'changeBus' : 'alight';
};

export const waypointsOf = (sections: readonly Section[]): Waypoint[] => {
  const starts = sections.map((after, index): Waypoint => {
    const before = index > 0 ? sections[index - 1] : undefined;
    const nextBus = sections.slice(index).find(({ type }) => type === 'bus');
    const isOnBoard = Boolean(nextBus?.staysOnBoard);
    const action = isOnBoard ? undefined : actionBetween(before, after);
    return {
      place: after.fromStop,
      time: after.departure,
      before,
      after,
      isOnBoard,
      action,
    };
  });

  const end = sections.slice(-1).map((before): Waypoint => ({
    place: before.toStop,
    time: before.arrival,
    before,
    isOnBoard: false,
    action: actionBetween(before),
  }));
  return [...starts, ...end];
};

/** Between a walk and a wait stands the same stop as at the wait's other end. */
export const isRepeat = ({ before, after }: Waypoint): boolean =>
  [before, after].every((section) => section && section.type !== 'bus');
