import { DEMO, expect, expectAccessible, test } from './fixtures.js';

test.beforeEach(({ openApp }) => openApp({ path: '/app/more' }));

const openEntry = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

test('a line is found by its code, and its stops run both ways', async ({
  page,
  request,
}) => {
  const { id, code } = DEMO.calmLine;
  const { directions } = await (await request.get(`/lines/${id}`)).json();
  expect(directions).toHaveLength(2);

  await openEntry(page, 'Lines');
  await page.getByLabel('Line number or name').fill(code.toLowerCase());
  await expect(page.getByTestId('line-row')).toHaveCount(1);
  await expectAccessible(page);
  await page.getByTestId('line-row').click();

  for (const { direction, stops } of directions) {
    await page.getByRole('radio', { name: `To ${direction}` }).check();
    await expect(page.getByTestId('route-stop')).toContainText(
      stops.map((stop) => `Stop ${stop.code}`),
    );
  }
  await page.getByTestId('route-stop').first().click();
  await expect(
    page.getByRole('heading', { name: directions[1].stops[0].label }),
  ).toBeVisible();
});

test('a new language applies at once, and is remembered', async ({ page }) => {
  await openEntry(page, 'Settings');
  await expect(page.getByText('delivers no notifications')).toBeVisible();
  await page.getByRole('radio', { name: 'Euskara' }).check();
  await expect(page.getByRole('heading', { name: 'Ezarpenak' })).toBeVisible();

  await page.getByRole('button', { name: 'Atzera' }).click();
  await expect(page.getByRole('tab', { name: 'Gogokoak' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Gehiago' })).toBeVisible();
  await expectAccessible(page);
});

test('larger text and the notification choices apply, and are remembered', async ({
  page,
}) => {
  await openEntry(page, 'Settings');
  const fontSize = () =>
    page
      .getByRole('heading', { name: 'Text size' })
      .evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  const usual = await fontSize();

  await page.getByRole('radio', { name: 'Larger' }).check();
  await expect.poll(fontSize).toBeGreaterThan(usual);
  await page.getByRole('switch', { name: 'Fares' }).uncheck();
  await page.getByRole('switch', { name: 'Favourite lines only' }).check();
  await expectAccessible(page);

  await page.reload();
  await expect.poll(fontSize).toBeGreaterThan(usual);
  await expect(page.getByRole('switch', { checked: false })).toHaveText([
    'Fares',
  ]);
});

test('Help opens offline', async ({ page, context }) => {
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await context.setOffline(true);
  await openEntry(page, 'Help');
  await expect(page.locator('[aria-expanded=false]')).toHaveCount(5);

  await page.getByRole('button', { name: 'QR code' }).click();
  await expect(
    page.getByText('the buses of the next 90 minutes'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('About gives the version and the data credit', async ({ page }) => {
  await openEntry(page, 'About');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText(DEMO.owner.dataCredit)).toBeVisible();
  await expectAccessible(page);
});
