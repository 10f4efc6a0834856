import { DEMO, expect, expectAccessible, test } from './fixtures.js';

const { busyStop, scheduledStop, villageStop } = DEMO;
const MINUTE_MS = 60_000;
const LAST_UPDATE = /^Offline – showing last update \d\d:\d\d$/;

const stickerOf = ({ code }) => ({ path: `/?stop=${code}` });
const rowsOf = (page) =>
  page.getByTestId('departure').filter({ visible: true });
const clockOf = ({ time }) => time.slice(11, 16);

const pulsing = (page) =>
  page
    .getByTestId('pulse')
    .first()
    .evaluate((dot) => dot.getAnimations({ subtree: true }).length > 0);

const expectSavedBoard = async (page) => {
  await expect(page.getByText(LAST_UPDATE).last()).toBeVisible();
  await expect(rowsOf(page).first()).toContainText(/\d\d:\d\d/);
  await expect(rowsOf(page).getByText(/\d min|^Now$|Realtime/)).toHaveCount(0);
  await expect(page.getByTestId('pulse')).toHaveCount(0);

  const grey = await page
    .getByText(`Stop ${busyStop.code}`)
    .last()
    .evaluate((text) => getComputedStyle(text).color);
  await expect(
    rowsOf(page)
      .getByText(/^\d\d:\d\d$/)
      .first(),
  ).toHaveCSS('color', grey);
};

test('a sticker’s link shows its board on a first visit, and the language picker after it', async ({
  page,
  openApp,
}) => {
  await openApp({ ...stickerOf(busyStop), language: null });
  await expect(
    page.getByRole('heading', { name: busyStop.label }),
  ).toBeVisible();
  await expect(rowsOf(page).first()).toBeVisible();
  await expect(page).toHaveTitle(`${busyStop.label} · Badator`);
  await expect(page.getByText('Euskara')).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Euskara')).toBeVisible();
});

test('a board tells live, late, scheduled and cancelled buses apart in words', async ({
  page,
  openApp,
}) => {
  await openApp(stickerOf(busyStop));
  for (const tag of ['Realtime', 'Scheduled', 'Cancelled']) {
    await expect(rowsOf(page).getByText(tag).first()).toBeVisible();
  }
  await expect(
    page
      .getByRole('button', { name: /realtime, scheduled for \d\d:\d\d/ })
      .first(),
  ).toBeVisible();
  await expect(page.getByText(DEMO.notices.atStop.title.en)).toBeVisible();
  await expect.poll(() => pulsing(page)).toBe(true);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('a board in Basque with text at 200% loses nothing', async ({
  page,
  openApp,
}) => {
  await openApp({ ...stickerOf(busyStop), language: 'eu' });
  const tag = rowsOf(page).getByText('Denbora errealean').first();
  await expect(tag).toHaveCSS('font-size', '14px');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(tag).toHaveCSS('font-size', '28px');
  await expectAccessible(page);
});

test('reduced motion stills the pulse, and keeps its dot', async ({
  page,
  openApp,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(stickerOf(busyStop));
  await expect(page.getByTestId('pulse').first()).toBeVisible();
  expect(await pulsing(page)).toBe(false);
});

test('a village’s board shows its next bus, however far off', async ({
  page,
  openApp,
}) => {
  await openApp(stickerOf(villageStop));
  await expect(rowsOf(page)).toHaveText([/(07|13|19):45/]);
  await expectAccessible(page);
});

test('the board refreshes only while it is in front, and keeps the focus', async ({
  page,
  openApp,
}) => {
  let asked = 0;
  page.on('request', (request) => {
    if (request.url().includes('/departures')) asked++;
  });
  await page.clock.install();
  await openApp(stickerOf(scheduledStop));
  const row = await rowsOf(page).last().elementHandle();
  await row.focus();

  await Promise.all([
    page.waitForResponse(/departures/),
    page.clock.fastForward(30_000),
  ]);
  await page.clock.runFor(1000);
  expect(await row.evaluate((bus) => bus === document.activeElement)).toBe(
    true,
  );

  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/app\/line/);
  const before = asked;
  await page.clock.fastForward(2 * MINUTE_MS);
  await Promise.all([
    page.waitForResponse(/departures/),
    page.getByRole('button', { name: 'Back' }).click(),
  ]);
  expect(asked).toBe(before + 1);
});

for (const [phone, timezoneId, fastMs] of [
  ['4 minutes fast', DEMO.timeZone, 4 * MINUTE_MS],
  ['set to Tokyo time', 'Asia/Tokyo', 0],
]) {
  test.describe(`a phone ${phone}`, () => {
    test.use({ timezoneId });

    test('shows the network’s minutes and clock times', async ({
      page,
      openApp,
      request,
    }) => {
      const answer = await request.get(`/stops/${busyStop.code}/departures`);
      const minutesTo = ({ time }, now) =>
        Math.ceil((Date.parse(time) - now) / MINUTE_MS);
      const start = Date.now();
      const bus = (await answer.json()).find(
        (row) => !row.realtime && !row.cancelled && minutesTo(row, start) > 6,
      );

      await page.clock.install({ time: Date.now() + fastMs });
      await openApp(stickerOf(busyStop));
      const name = new RegExp(`^Line ${bus.lineCode} .* at ${clockOf(bus)},`);
      const shown = await page
        .getByRole('button', { name })
        .getByText(/^\d+ min$/)
        .innerText();

      // The time goes on while the page loads, so the right value has two bounds.
      expect(parseInt(shown)).toBeLessThanOrEqual(minutesTo(bus, start - 2000));
      expect(parseInt(shown)).toBeGreaterThanOrEqual(
        minutesTo(bus, Date.now() + MINUTE_MS),
      );
    });
  });
}

test('acceptance check 12: Offline stop', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(stickerOf(busyStop));
  await rowsOf(page).first().click();
  const onTheLine = page.getByRole('button', { name: busyStop.label }).first();
  await expect(onTheLine).toBeVisible();

  await context.setOffline(true);
  await onTheLine.click();
  await expectSavedBoard(page);
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(
    page.getByTestId('pulse').filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(page.getByText(LAST_UPDATE)).toHaveCount(0);
});

test('saved departures outlast a restart with the backend out of reach', async ({
  page,
  openApp,
}) => {
  await openApp(stickerOf(busyStop));
  await expect(rowsOf(page).first()).toBeVisible();

  // A phone has the app itself at hand, so only the API's calls are cut.
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort()
      : route.fallback(),
  );
  await page.reload();
  await expectSavedBoard(page);
});
