import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'yaml';
import { writeCertificates } from '../../dev/certificate.js';
import { databaseUrl } from './database.js';

export const TEST_OWNER = {
  network: 'Test Buses',
  controller: 'Test Transport Authority',
  contact: 'privacy@example.org',
  dataCredit: 'Invented for tests.',
  retentionDays: 365,
};

/** A temporary folder with a certificate and an owner file, and the settings that use them. */
export const writeServerFiles = async (owner: object = {}) => {
  const folder = await mkdtemp(join(tmpdir(), 'badator-server-'));
  const { ca, caFile, certFile, keyFile } = await writeCertificates(folder);
  const ownerFile = join(folder, 'owner.yaml');
  await writeFile(ownerFile, stringify({ ...TEST_OWNER, ...owner }));
  return {
    folder,
    ca,
    caFile,
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      TLS_CERT_FILE: certFile,
      TLS_KEY_FILE: keyFile,
      OWNER_FILE: ownerFile,
      PUBLIC_URL: 'https://bus.example.org',
      DATABASE_URL: databaseUrl('badator_test_never_created'),
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
    remove: () => rm(folder, { recursive: true, force: true }),
  };
};
