import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { stringify } from 'yaml';
import type { Environment } from '../../backend/src/config/settings.js';
import { writeCertificates } from '../../dev/certificate.js';
import { MISSING_DATABASE_URL } from './database.js';
import { FeedBuilder } from './feed-builder.js';

export const TEST_OWNER = {
  network: 'Test Buses',
  controller: 'Test Transport Authority',
  contact: 'privacy@example.org',
  dataCredit: 'Invented for tests.',
  retentionDays: 365,
};

export interface ServerInputs {
  feed?: FeedBuilder;
  /** Fields of the owner file. */
  owner?: object;
  /** Wins over the defaults. An empty value unsets one. */
  env?: Environment;
}

/** A temporary folder with a feed, a certificate and an owner file, and the settings that use them. */
export const writeServerFiles = async ({
  feed = new FeedBuilder().trip('A 08:00, B 08:10'),
  owner,
  env,
}: ServerInputs = {}) => {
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
      DATABASE_URL: MISSING_DATABASE_URL,
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...(await feed.write(join(folder, 'feed'))).env,
      ...env,
    },
    agentFor: (url: string) => {
      const connections = new Agent({ ca, keepAlive: true });
      const agent = supertest.agent(url);
      return url.startsWith('https')
        ? agent.use((request) => request.agent(connections))
        : agent;
    },
    remove: () => rm(folder, { recursive: true, force: true }),
  };
};
