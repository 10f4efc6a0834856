import bindings, {
  type transit_realtime as Wire,
} from 'gtfs-realtime-bindings';

import { parseDay, parseTime } from '../timetable/values.js';
import { numberIn, timeIn } from './feed-message.js';

const { TripDescriptor, TripUpdate } = bindings.transit_realtime;
const { SKIPPED, NO_DATA } = TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { DropOffPickupType } = TripUpdate.StopTimeUpdate.StopTimeProperties;

export const Relation = TripDescriptor.ScheduleRelationship;

/** An arrival or a departure, in epoch seconds. */
export interface EventReport {
  time?: number;
  delay?: number;
  scheduledTime?: number;
}

export interface CallReport {
  sequence?: number;
  stopId?: string;
  arrival?: EventReport;
  departure?: EventReport;
  skipped: boolean;
  noData: boolean;
  changes?: CallChanges;
}

export interface CallChanges {
  stopId?: string;
  headsign?: string;
  pickup?: boolean;
  dropOff?: boolean;
}

/** Which run of a trip is meant: its service day, and its start in GTFS seconds. */
export interface RunName {
  tripId?: string;
  day?: number;
  start?: number;
}

/** A TripUpdate, with every absent field undefined. */
export interface TripReport extends RunName {
  relation: Wire.TripDescriptor.ScheduleRelationship;
  lineId?: string;
  directionId?: number;
  headsign?: string;
  /** The new run, when the trip is DUPLICATED. */
  copy: RunName;
  measuredAt?: number;
  delay?: number;
  calls: readonly CallReport[];
}

/** The absolute time that a call's report gives, if any. */
export const reportedTime = (call: CallReport): number | undefined =>
  call.departure?.time ?? call.arrival?.time;

const ifReadable = (value: number): number | undefined =>
  value >= 0 ? value : undefined;

const readRunName = (
  name?: Wire.ITripDescriptor | Wire.TripUpdate.ITripProperties | null,
): RunName => ({
  tripId: name?.tripId || undefined,
  day: ifReadable(parseDay(name?.startDate ?? '')),
  start: ifReadable(parseTime(name?.startTime ?? '')),
});

const readEvent = (
  event?: Wire.TripUpdate.IStopTimeEvent | null,
): EventReport | undefined =>
  event
    ? {
        time: timeIn(event, 'time'),
        delay: numberIn(event, 'delay'),
        scheduledTime: timeIn(event, 'scheduledTime'),
      }
    : undefined;

const isAllowed = (type?: number): boolean | undefined =>
  type === undefined ? undefined : type !== DropOffPickupType.NONE;

const readChanges = (
  properties: Wire.TripUpdate.StopTimeUpdate.IStopTimeProperties,
): CallChanges => ({
  stopId: properties.assignedStopId || undefined,
  headsign: properties.stopHeadsign || undefined,
  pickup: isAllowed(numberIn(properties, 'pickupType')),
  dropOff: isAllowed(numberIn(properties, 'dropOffType')),
});

const readCall = (update: Wire.TripUpdate.IStopTimeUpdate): CallReport => ({
  sequence: numberIn(update, 'stopSequence'),
  stopId: update.stopId || undefined,
  arrival: readEvent(update.arrival),
  departure: readEvent(update.departure),
  skipped: update.scheduleRelationship === SKIPPED,
  noData: update.scheduleRelationship === NO_DATA,
  changes: update.stopTimeProperties
    ? readChanges(update.stopTimeProperties)
    : undefined,
});

export const readTripReport = ({
  tripUpdate: update,
}: Wire.FeedEntity): TripReport | undefined =>
  update
    ? {
        ...readRunName(update.trip),
        relation: update.trip.scheduleRelationship ?? Relation.SCHEDULED,
        lineId: update.trip.routeId || undefined,
        directionId: numberIn(update.trip, 'directionId'),
        headsign: update.tripProperties?.tripHeadsign || undefined,
        copy: readRunName(update.tripProperties),
        measuredAt: timeIn(update, 'timestamp'),
        delay: numberIn(update, 'delay'),
        calls: (update.stopTimeUpdate ?? []).map(readCall),
      }
    : undefined;
