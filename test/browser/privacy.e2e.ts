import { randomUUID } from 'node:crypto';

import { DEMO, expect, expectAccessible, test } from './fixtures.js';
import {
  button,
  deviceContents,
  rowsWith,
  sendMessage,
} from './support/feedback.js';

const star = async (page, { code }) => {
  await page.goto(`/?stop=${code}`);
  await button(page, 'Add to favourites').click();
};

const starredCodes = (page) =>
  page.evaluate(() =>
    JSON.parse(localStorage['badator/favourites']).data.stops.map(
      ({ stopCode }) => stopCode,
    ),
  );

test('Privacy can be read offline without having been opened before', async ({
  openApp,
  page,
  server,
}) => {
  await openApp();
  await expect.poll(() => deviceContents(page)).toContain(DEMO.owner.contact);

  await page.route(`${server.url}/{network,privacy,notices}`, (route) =>
    route.abort(),
  );
  await page.goto('/app/privacy');
  await expect(page.getByText(/^Offline – showing last update/)).toBeVisible();
  const { controller, contact, recipients, retentionDays } = DEMO.owner;
  for (const fact of [
    controller,
    contact,
    recipients[0].name,
    `${retentionDays} days`,
  ]) {
    await expect(page.getByText(fact)).toBeVisible();
  }
  await expectAccessible(page);
});

test('Erase my data wipes the device at once, and the server when it can', async ({
  openApp,
  page,
  server,
}) => {
  await openApp({ path: '/app/feedback' });
  const message = await sendMessage(page);
  await expect(page.getByText('Message sent')).toBeVisible();
  const [{ install_id: oldId }] = await rowsWith(server, message);
  await star(page, DEMO.villageStop);
  expect(await deviceContents(page)).toContain(DEMO.villageStop.label);

  await page.goto('/app/privacy');
  await expect(page.getByText(oldId)).toBeVisible();
  await page.route(`${server.url}/feedback/erasure`, (route) => route.abort());
  await button(page, 'Erase my data').click();
  await expectAccessible(page);
  await button(page, 'Erase').click();
  await expect(page.getByText('The server has yet to confirm')).toBeVisible();
  expect(await deviceContents(page)).not.toContain(DEMO.villageStop.label);

  await page.reload();
  await expect(page.getByText('The server has yet to confirm')).toBeVisible();
  expect(await rowsWith(server, message)).toHaveLength(1);

  await page.unrouteAll();
  await expect(page.getByText('Your data has been erased')).toBeVisible({
    timeout: 60_000,
  });
  expect(await rowsWith(server, message)).toEqual([]);
  expect(await deviceContents(page)).not.toContain(oldId);
});

test('the install id travels with feedback and erasure only', async ({
  openApp,
  page,
  context,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  const installId = randomUUID();
  await openApp({ stored: { settings: { installId } } });
  await star(page, DEMO.busyStop);
  await Promise.all([page.waitForResponse('/boards'), page.goto('/')]);
  await page.goto('/app/feedback');
  await sendMessage(page);
  await expect(page.getByText('Message sent')).toBeVisible();
  await page.goto('/app/privacy');
  await button(page, 'Erase my data').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Your data has been erased')).toBeVisible();

  const carriers = requests.filter((request) =>
    JSON.stringify([
      request.url(),
      request.headers(),
      request.postData(),
    ]).includes(installId),
  );
  expect(carriers.map((request) => new URL(request.url()).pathname)).toEqual([
    '/feedback',
    '/feedback/erasure',
  ]);
  expect(await context.cookies()).toEqual([]);
});

test('a tab that another sticker opened does not undo this one’s changes', async ({
  openApp,
  page,
  context,
}) => {
  await openApp({ path: `/?stop=${DEMO.busyStop.code}` });
  const ownStar = button(page, 'Add to favourites');
  await expect(ownStar).toBeVisible();
  await star(await context.newPage(), DEMO.villageStop);

  await page.bringToFront();
  await ownStar.click();
  await expect
    .poll(() => starredCodes(page))
    .toEqual([DEMO.villageStop.code, DEMO.busyStop.code]);
});

for (const path of ['/app/feedback', '/app/privacy']) {
  test(`${path} is accessible in Basque, in the dark and with large text`, async ({
    openApp,
    page,
  }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openApp({
      path,
      language: 'eu',
      stored: { settings: { largeText: true } },
    });
    await expect(page.getByText(DEMO.owner.controller)).toBeVisible();
    await expectAccessible(page);
  });
}
