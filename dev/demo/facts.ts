import { ALERTS } from './alerts.js';
import { ZONE } from './gtfs.js';
import { lineCalled, stopIn } from './network.js';
import { OWNER_NOTICES } from './notices.js';
import { OWNER } from './owner.js';

/** What holds of the demo network at any hour of any day, for tests to rely on. */
export const DEMO = {
  timeZone: ZONE.name,
  owner: OWNER,
  /** Its board always has a late bus, a cancelled one and a scheduled one. */
  busyStop: stopIn('Bilbao', 'Geltoki Nagusia'),
  /** Its board always has at least two buses, and none is ever live. */
  scheduledStop: stopIn('Durango', 'Arkupeak'),
  /** Three buses a day leave it, at 07:45, 13:45 and 19:45. */
  villageStop: stopIn('Elantxobe', 'Biratokia'),
  /** The only line with an active incident. It joins Bilbao and Gernika-Lumo, and alone serves Mundaka. */
  incidentLine: ALERTS.incident.line,
  /** It joins `busyStop` and `scheduledStop`. Its incident is yet to start. */
  calmLine: lineCalled('B50'),
  loopLine: lineCalled('C1'),
  /** All are active but `upcoming` and `expired`. `atStop` names `busyStop`. */
  notices: { ...ALERTS, ...OWNER_NOTICES },
};
