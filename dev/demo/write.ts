import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { stringify } from 'yaml';

import { alertsOn } from './alerts.js';
import { replaceFile, writeCsv } from './files.js';
import { addressRows, barrierGeoJson, townsGeoJson } from './geography.js';
import { ZONE, writeGtfs } from './gtfs.js';
import type { Network } from './layout.js';
import { NETWORK } from './network.js';
import { ownerNoticesOn } from './notices.js';
import { OWNER } from './owner.js';
import { ESTUARY, STREETS } from './towns.js';
import { encodeFeed, tripUpdatesAt } from './trip-updates.js';

export type NetworkFiles = Record<
  'GTFS_SOURCE' | 'TOWNS_FILE' | 'ADDRESSES_FILE' | 'OWNER_FILE',
  string
>;

/** The backend's settings that name the demo's files. */
export type DemoFiles = NetworkFiles &
  Record<
    'BARRIERS_FILE' | 'NOTICES_FILE' | 'ALERTS_SOURCE' | 'TRIP_UPDATES_SOURCE',
    string
  >;

const LIVE_INTERVAL_MS = 15_000;

export const nowSeconds = (): number => Math.floor(Date.now() / 1000);

export const writeNetwork = async (
  folder: string,
  network: Network,
  streets: readonly string[],
  now = nowSeconds(),
): Promise<NetworkFiles> => {
  const files = {
    GTFS_SOURCE: join(folder, 'gtfs'),
    TOWNS_FILE: join(folder, 'towns.geojson'),
    ADDRESSES_FILE: join(folder, 'addresses.csv'),
    OWNER_FILE: join(folder, 'owner.yaml'),
  };
  await writeGtfs(files.GTFS_SOURCE, network, ZONE.dayOf(now));
  await writeFile(files.TOWNS_FILE, townsGeoJson(network.towns));
  await writeCsv(files.ADDRESSES_FILE, addressRows(network.towns, streets));
  await writeFile(files.OWNER_FILE, stringify(OWNER));
  return files;
};

/** Writes the demo's own notices, and any others after them. */
export const writeNotices = (
  files: DemoFiles,
  others: object[] = [],
  now = nowSeconds(),
): Promise<void> =>
  replaceFile(
    files.NOTICES_FILE,
    stringify([...ownerNoticesOn(ZONE.dayOf(now)), ...others]),
  );

const writeLiveFeeds = async (files: DemoFiles, now: number): Promise<void> => {
  const updates = tripUpdatesAt(NETWORK.trips, now);
  await replaceFile(files.TRIP_UPDATES_SOURCE, encodeFeed(updates, now));
  const alerts = alertsOn(ZONE.dayOf(now));
  await replaceFile(files.ALERTS_SOURCE, encodeFeed(alerts, now));
};

/** Writes the demo network as it is at `now` (epoch seconds). */
export const writeDemo = async (
  folder: string,
  now = nowSeconds(),
): Promise<DemoFiles> => {
  const files = {
    ...(await writeNetwork(folder, NETWORK, STREETS, now)),
    BARRIERS_FILE: join(folder, 'barriers.geojson'),
    NOTICES_FILE: join(folder, 'notices.yaml'),
    ALERTS_SOURCE: join(folder, 'alerts.pb'),
    TRIP_UPDATES_SOURCE: join(folder, 'trip-updates.pb'),
  };
  await writeFile(files.BARRIERS_FILE, barrierGeoJson(ESTUARY));
  await writeNotices(files, [], now);
  await writeLiveFeeds(files, now);
  return files;
};

/** Rewrites the live feeds as time passes, until the result is called. */
export const keepLive = (files: DemoFiles): (() => void) => {
  const timer = setInterval(() => {
    writeLiveFeeds(files, nowSeconds()).catch(console.error);
  }, LIVE_INTERVAL_MS);
  return () => clearInterval(timer);
};
