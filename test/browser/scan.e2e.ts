import { DEMO, expect, expectAccessible, test } from './fixtures.js';

const { busyStop, scheduledStop } = DEMO;
const SCAN = { path: '/app/scan' };

const button = (page, name) => page.getByRole('button', { name });

const expectBoardOf = async (page, { label: name, code }) => {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText(`Stop ${code}`).last()).toBeVisible();
  await expect(page.getByTestId('departure').first()).toBeVisible();
};

const typeCode = async (page, code) => {
  await page.getByRole('textbox', { name: 'Stop code' }).fill(code);
  await page.keyboard.press('Enter');
};

/** Gives a function that counts the cameras which the page has running. */
const watchCameras = async (page) => {
  await page.addInitScript(() => {
    const open = MediaDevices.prototype.getUserMedia;
    window.streams = [];
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      window.streams.push(await open.call(this, constraints));
      return window.streams.at(-1);
    };
  });
  return () =>
    page.evaluate(() => window.streams.filter(({ active }) => active).length);
};

test('acceptance check 6: QR scan', async ({ page, openApp, camera }) => {
  await camera.showSticker(busyStop.code);
  await openApp();
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expectBoardOf(page, busyStop);

  // One step back is Scan again, though the sticker has been in every frame.
  await button(page, 'Back').click();
  await expect(page.locator('video')).toBeVisible();
  await page.waitForFunction(
    () => document.querySelector('video').currentTime > 1,
  );
  await expect(button(page, 'Show its times again')).toBeVisible();
});

test('acceptance check 7: Camera denied', async ({ page, openApp, camera }) => {
  await camera.deny();
  await openApp(SCAN);
  await expect(page.getByText('Scanning needs permission')).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Stop code' }),
  ).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText(
    'beside this page’s address',
  );
  await button(page, 'Close').click();

  await typeCode(page, '12 b');
  await expect(page.getByText('This is not a stop code.')).toBeVisible();
  await typeCode(page, '999999');
  await expect(page.getByText('Stop not found.')).toBeVisible();
  await typeCode(page, busyStop.code);
  await expectBoardOf(page, busyStop);
});

test('a camera allowed after a refusal starts by itself', async ({
  page,
  openApp,
  camera,
}) => {
  await camera.deny();
  await openApp(SCAN);
  await expect(button(page, 'Open settings')).toBeVisible();
  await camera.showSticker(busyStop.code);
  await expectBoardOf(page, busyStop);
});

for (const [errorName, message] of [
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is not working'],
]) {
  test(`a browser’s ${errorName} says "${message}"`, async ({
    page,
    openApp,
    camera,
  }) => {
    await camera.show();
    await page.addInitScript((name) => {
      MediaDevices.prototype.getUserMedia = () =>
        Promise.reject(new DOMException('', name));
    }, errorName);
    await openApp(SCAN);
    await expect(page.getByRole('alert')).toContainText(message);
    await typeCode(page, busyStop.code);
    await expectBoardOf(page, busyStop);
  });
}

test('the camera runs only while Scan is in front', async ({
  page,
  openApp,
  camera,
}) => {
  const running = await watchCameras(page);
  await camera.show();
  await openApp();
  await expect(page.getByText('Where to?')).toBeVisible();
  expect(await running()).toBe(0);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect.poll(running).toBe(1);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect.poll(running).toBe(0);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect.poll(running).toBe(1);
  await typeCode(page, busyStop.code);
  await expect.poll(running).toBe(0);
});

for (const [payload, message] of [
  ['https://pizza.example/menu', 'This is not a stop code.'],
  ['999999', 'Stop not found.'],
]) {
  test(`a scan says "${message}" and keeps the camera on`, async ({
    page,
    openApp,
    camera,
  }) => {
    const running = await watchCameras(page);
    await camera.show(payload);
    await openApp(SCAN);
    await expect(page.getByRole('alert')).toContainText(message);
    expect(await running()).toBe(1);
    await expectAccessible(page);
  });
}

test('a first scan with no signal offers the saved times', async ({
  page,
  context,
  openApp,
  camera,
}) => {
  await camera.showSticker(busyStop.code);
  await openApp({ path: `/?stop=${busyStop.code}` });
  await expectBoardOf(page, busyStop);
  await button(page, 'Back').click();
  await expect(page.getByText('Where to?')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        performance
          .getEntriesByType('resource')
          .some(({ name }) => /jsqr/i.test(name)),
      ),
    )
    .toBe(true);

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show saved times').click();
  await expectBoardOf(page, busyStop);
});

test('a stop is found by its name', async ({ page, openApp, camera }) => {
  await camera.deny();
  await openApp(SCAN);
  await button(page, 'Find a stop by name').click();
  await expect(page.getByRole('textbox', { name: 'Stop name' })).toBeFocused();
  await page.keyboard.type('durango arku');
  await expect(button(page, scheduledStop.label)).toBeVisible();
  await expectAccessible(page);
  await button(page, scheduledStop.label).click();
  await expectBoardOf(page, scheduledStop);
});
