import { join } from 'node:path';

import { startBackend } from '../../../dev/backend.js';
import { writeCertificates } from '../../../dev/certificate.js';
import { keepLive, writeDemo } from '../../../dev/demo/write.js';
import { createDatabase } from '../../support/database.js';

/** The built backend on the demo network, with a database of its own. */
export const startDemoServer = async (folder: string) => {
  const files = await writeDemo(join(folder, 'demo'));
  const certificates = await writeCertificates(folder);
  const database = await createDatabase();
  const log: string[] = [];
  const backend = await startBackend({
    certificates,
    onLine: (line) => log.push(line),
    settings: {
      ...files,
      DATABASE_URL: database.url,
      REALTIME_POLL_SECONDS: '1',
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const stopLiveFeeds = keepLive(files);
  return {
    url: backend.url,
    files,
    /** All that it has printed. */
    log: () => log.join('\n'),
    /** Runs SQL on its database, and gives the rows. */
    query: database.query,
    stop: async () => {
      stopLiveFeeds();
      await backend.stop();
      await database.drop();
    },
  };
};

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;
