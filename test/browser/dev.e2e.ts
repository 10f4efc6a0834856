import { once } from 'node:events';
import { appendFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';

import { startChild } from '../../dev/child.js';
import { expect, test as base } from './fixtures.js';
import { fillPlanner, search } from './support/planner.js';

const ROOT = join(import.meta.dirname, '../..');
const FIRST_BUNDLE_MS = 10 * 60_000;

const NEW_NOTICE = `
- id: fallen-tree
  category: incident
  title: { es: Árbol caído, en: Fallen tree }
  body: { es: Carretera cortada., en: The road is closed. }
  validFrom: 2020-01-01
`;

const test = base.extend({
  /** What `npm run dev` runs, with a PostgreSQL that hangs up. */
  dev: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const database = createServer((socket) => socket.destroy());
      await once(database.listen(0, '127.0.0.1'), 'listening');
      const lines = [];
      const dev = await startChild(['--import', 'tsx', 'dev/run.ts'], {
        name: 'npm run dev',
        cwd: ROOT,
        env: {
          PORT: '0',
          DATABASE_URL: `postgresql://127.0.0.1:${database.address().port}`,
        },
        ready: /App +(https:\S+)/,
        onLine: (line) => lines.push(line),
      });
      await use({ ...dev, output: () => lines.join('\n') });
      await dev.stop();
      database.close();
    },
    { timeout: FIRST_BUNDLE_MS },
  ],
});

const isOpen = async (port: string) => {
  const socket = connect(Number(port), 'localhost');
  const open = await once(socket, 'connect').then(Boolean, () => false);
  socket.destroy();
  return open;
};

test('npm run dev serves the whole app on one origin, even without PostgreSQL', async ({
  dev,
  page,
  openApp,
  request,
}) => {
  await test.step('it says which line would switch feedback on', () =>
    expect.poll(dev.output).toContain('DATABASE_URL=postgresql://'));

  await test.step('hot reload reaches the page', async () => {
    const update = page
      .waitForEvent('websocket', (socket) => socket.url().includes('/hot'))
      .then((socket) => socket.waitForEvent('framereceived'));
    await openApp({ backend: dev });
    expect(JSON.parse((await update).payload)).toHaveProperty('type');
  });

  await test.step('it plans a journey', async () => {
    await fillPlanner(page, 'Bilbao', 'Gernika-Lumo');
    await search(page);
    await expect(page.getByTestId('journey')).toHaveCount(5);
  });

  await test.step('the local PushService raises a new notice', async () => {
    await appendFile(join(ROOT, 'dev/.cache/demo/notices.yaml'), NEW_NOTICE);
    await expect
      .poll(async () => (await request.get(`${dev.url}/notices`)).text())
      .toContain('Fallen tree');
    await page.goto(dev.url);
    await expect(
      page.getByRole('alert').filter({ hasText: 'Fallen tree' }),
    ).toBeVisible();
  });

  await test.step('Ctrl-C ends all of it', async () => {
    const [, ...inner] = /backend (\d+), Metro (\d+)/.exec(dev.output());
    const ports = [new URL(dev.url).port, ...inner];
    const openPorts = () => Promise.all(ports.map(isOpen));
    expect(await openPorts()).toEqual([true, true, true]);
    await page.close();
    process.kill(dev.pid, 'SIGINT');
    await dev.ended;
    expect(await openPorts()).toEqual([false, false, false]);
  });
});
