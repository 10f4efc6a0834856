import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import { reasonOf } from '@badator/backend/common/errors';
import { loadEnvFile } from '@badator/backend/config/env-file';
import { stopLink } from '@badator/contract';

import { startBackend } from './backend.js';
import {
  isPrivateAddress,
  writeCertificates,
  type CertificateFiles,
} from './certificate.js';
import { stopChildren, type Child } from './child.js';
import { databaseUrl, ensureDatabase } from './database.js';
import { DEMO } from './demo/facts.js';
import { keepLive, writeDemo } from './demo/write.js';
import { openGateway, routeGateway } from './gateway.js';
import { bundleAhead, startMetro } from './metro.js';
import { writeStopCodes } from './stop-codes.js';

const DEFAULT_PORT = 8443;
/** Never the database that DATABASE_URL names, which may hold a real network's feedback. */
const DATABASE = 'badator_dev';

const inCache = (name: string): string =>
  join(import.meta.dirname, '.cache', name);

const lanAddress = (): string | undefined => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  // npm keeps the flag of `npm run dev --lan` to itself, and sets this instead.
  if (!values.lan && !process.env.npm_config_lan) return undefined;
  const own = Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries.map(({ address }) => address),
  );
  const address = [process.env.HOST ?? '', ...own].find(isPrivateAddress);
  if (!address)
    throw new Error('--lan needs this computer to be on a private network.');
  return address;
};

/** Gives what to tell the developer about feedback. */
const prepareDatabase = (): Promise<string> =>
  ensureDatabase(DATABASE).then(
    () => `stored in the database ${DATABASE}`,
    (
      error: unknown,
    ) => `off, since PostgreSQL cannot be used: ${reasonOf(error)}
                  To switch it on, start PostgreSQL or put this line in .env:
                  DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/${DATABASE}`,
  );

const startDemoBackend = async (
  certificates: CertificateFiles,
  origin: string,
): Promise<Child> => {
  const files = await writeDemo(inCache('demo'));
  keepLive(files);
  return startBackend({
    certificates,
    settings: {
      ...files,
      DATABASE_URL: databaseUrl(DATABASE),
      PUBLIC_URL: origin,
    },
    // Warnings and errors only.
    onLine: (line) => {
      if (!line.includes(' LOG [')) console.log(`backend | ${line}`);
    },
  });
};

const run = async (): Promise<never> => {
  loadEnvFile();
  const lan = lanAddress();
  const feedback = await prepareDatabase();
  const certificates = await writeCertificates(
    inCache('certificates'),
    lan ? [lan] : [],
  );

  const gateway = await openGateway(
    lan ?? '127.0.0.1',
    Number(process.env.PORT || DEFAULT_PORT),
    certificates,
  );
  const { port } = gateway.address() as AddressInfo;
  const origin = `https://${lan ?? 'localhost'}:${port}`;
  const starting = Promise.all([
    startDemoBackend(certificates, origin),
    startMetro(lan && origin),
  ]).then(([backend, metro]) => ({ backend, metro }));
  routeGateway(gateway, starting, certificates.ca);

  const { backend, metro } = await starting;
  await writeStopCodes(inCache('stop-codes'), origin);
  console.log('Bundling the app. The first time takes a minute or so.');
  await bundleAhead(metro.url);
  console.log(`
Badator is running on the demo network. Ctrl-C ends it.

  App             ${origin}
  A stop's link   ${stopLink(origin, DEMO.busyStop.code)}
  Stop QR codes   ${relative('.', inCache('stop-codes'))}
  Certificate     accept the browser's warning, or trust ${relative('.', certificates.caFile)}
  Inner ports     backend ${new URL(backend.url).port}, Metro ${new URL(metro.url).port}
  Feedback        ${feedback}
`);
  await Promise.race([backend.ended, metro.ended]);
  throw new Error('The backend or Metro stopped.');
};

const interrupted = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, resolve);
});

try {
  await Promise.race([interrupted, run()]);
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
await stopChildren();
process.exit();
