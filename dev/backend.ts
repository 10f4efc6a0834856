import { fileURLToPath } from 'node:url';

import { Settings } from '@badator/backend/config/settings';

import type { CertificateFiles } from './certificate.js';
import { startChild, type Child } from './child.js';

export type BackendSettings = Partial<Record<keyof Settings, string>>;

interface BackendOptions {
  certificates: CertificateFiles;
  settings: BackendSettings;
  onLine?: (line: string) => void;
  nodeFlags?: readonly string[];
}

const MAIN = fileURLToPath(new URL('../backend/dist/main.js', import.meta.url));

/** An empty variable overrides `.env`, so a real network's settings stay out. */
const UNSET = Object.fromEntries(
  Object.keys(new Settings()).map((name) => [name, '']),
);

/** Starts the built backend, as `npm start` does, on a free loopback port. */
export const startBackend = ({
  certificates,
  settings,
  onLine,
  nodeFlags = [],
}: BackendOptions): Promise<Child> =>
  startChild([...nodeFlags, MAIN], {
    name: 'The backend',
    ready: /Listening on (https:\/\/[\d.:]+)/,
    onLine,
    env: {
      ...UNSET,
      HOST: '127.0.0.1',
      PORT: '0',
      TLS_CERT_FILE: certificates.certFile,
      TLS_KEY_FILE: certificates.keyFile,
      ...settings,
    },
  });
