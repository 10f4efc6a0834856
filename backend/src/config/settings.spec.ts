import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { DATA_SETTINGS, readSettings } from './settings.js';

const FILE = fileURLToPath(import.meta.url);
const LEAST = {
  DATABASE_URL: 'postgresql:///badator',
  GTFS_SOURCE: 'https://example.org/gtfs.zip',
  OWNER_FILE: FILE,
  TRUST_PROXY: '127.0.0.1',
};

describe('readSettings', () => {
  it('takes an empty variable as unset, and keeps no variable that is not a setting', () => {
    expect(
      readSettings({ ...LEAST, PORT: '', TOWNS_FILE: ' ', SHELL: 'sh' }),
    ).toEqual({
      ...LEAST,
      HOST: '0.0.0.0',
      PORT: 8443,
      REALTIME_POLL_SECONDS: 20,
      RATE_LIMIT_PER_MINUTE: 600,
    });
  });

  it.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://localhost/badator'],
    ['PORT', 'https'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['TRUST_PROXY', '10.0.0.0/33'],
    ['PUBLIC_URL', 'http://bus.example.org'],
    ['PUBLIC_URL', 'https://bus.example.org/?a=b'],
    ['IOS_APP_ID', 'app.badator'],
    ['ANDROID_CERT_SHA256', 'AB:CD'],
    ['STOP_CODE_FIELD', 'stop_name'],
    ['GTFS_SOURCE', 'no/such/feed.zip'],
    ['GTFS_SOURCE', 'http://example.org/gtfs.zip'],
    ['TRIP_UPDATES_SOURCE', 'http://127.0.0.1.example.org/trips.pb'],
    ['ALERTS_SOURCE', 'ftp://localhost/alerts.pb'],
    ['REALTIME_POLL_SECONDS', '0'],
    ['TOWNS_FILE', 'no/such/towns.geojson'],
    ['OWNER_FILE', ''],
    ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ])('refuses %s=%s by name', (name, value) => {
    expect(() => readSettings({ ...LEAST, [name]: value })).toThrow(
      new RegExp(`^${name} .+$`),
    );
  });

  it.each([
    ['TRUST_PROXY', '10.0.0.0/8, fd00::/8 loopback'],
    ['TRIP_UPDATES_SOURCE', 'http://localhost:8000/trips.pb'],
    ['TRIP_UPDATES_SOURCE', 'http://[::1]/trips.pb'],
    ['ALERTS_SOURCE', 'not/written/yet.pb'],
    ['ALERTS_SOURCE', String.raw`C:\feeds\alerts.pb`],
  ])('takes %s=%s', (name, value) => {
    expect(readSettings({ ...LEAST, [name]: value })).toHaveProperty(
      name,
      value,
    );
  });

  it('wants a certificate or a proxy, and never half a certificate', () => {
    expect(() => readSettings({ ...LEAST, TRUST_PROXY: '' })).toThrow(
      /TLS_CERT_FILE is not set/,
    );
    expect(() => readSettings({ ...LEAST, TLS_CERT_FILE: FILE })).toThrow(
      /^TLS_KEY_FILE is not set/,
    );
  });

  it('checks only the settings that a command uses', () => {
    const env = { GTFS_SOURCE: FILE, PORT: 'bad' };
    expect(readSettings(env, DATA_SETTINGS).GTFS_SOURCE).toBe(FILE);
    expect(() => readSettings({}, DATA_SETTINGS)).toThrow(
      /^GTFS_SOURCE is not set$/,
    );
  });
});
