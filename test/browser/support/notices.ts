import { expect, type APIRequestContext } from '@playwright/test';

import { writeNotices } from '../../../dev/demo/write.js';
import type { DemoServer } from './demo-server.js';

const MARKER = {
  id: 'reload-marker',
  category: 'alert',
  title: { es: 'reload-marker' },
  body: { es: 'reload-marker' },
  validFrom: '2099-01-01',
};

/**
 * An expired notice leaves no trace in the answer. So a marker comes and goes
 * with the change, to show that the server has read the file.
 */
export const publishNotices = async (
  server: DemoServer,
  request: APIRequestContext,
  notices: object[],
) => {
  const served = async () =>
    (await request.get(`${server.url}/notices`)).text();
  const polling = { intervals: [100] };
  await writeNotices(server.files, [...notices, MARKER]);
  await expect.poll(served, polling).toContain(MARKER.id);
  await writeNotices(server.files, notices);
  await expect.poll(served, polling).not.toContain(MARKER.id);
};
