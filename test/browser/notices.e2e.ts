import { DEMO, expect, expectAccessible, test } from './fixtures.js';

const { incident, fare, expired, upcoming, spanishOnly, atStop } = DEMO.notices;
const path = '/app/notices';

const hoursFromNow = (hours) =>
  new Date(Date.now() + hours * 3_600_000).toISOString();

const card = (page, title) =>
  page.getByTestId('notice-card').filter({ hasText: title });

test('acceptance check 9: Expired notice', async ({
  page,
  openApp,
  addNotices,
}) => {
  const endingIn = (hours, title) => ({
    id: title,
    category: 'incident',
    title: { es: title },
    body: { es: title },
    validFrom: hoursFromNow(-5),
    validTo: hoursFromNow(hours),
  });
  await addNotices([
    endingIn(-1, 'Ended an hour ago'),
    endingIn(1, 'Ends in an hour'),
  ]);
  await openApp({ path });

  await expect(card(page, 'Ends in an hour')).toBeVisible();
  await expect(card(page, 'Ended an hour ago')).toHaveCount(0);
  await expect(card(page, expired.title.en)).toHaveCount(0);
});

test("Home's banner counts the active notices, and leads to each one's line", async ({
  page,
  openApp,
}) => {
  const active = Object.values(DEMO.notices).filter(
    (notice) => ![expired, upcoming].includes(notice),
  );
  await openApp();
  await page
    .getByRole('button', { name: `${active.length} active notices` })
    .click();

  await expect(page.getByTestId('notice-card')).toHaveCount(active.length + 1);
  await expect(card(page, upcoming.title.en)).toContainText('Upcoming');
  await expect(card(page, incident.title.en)).toContainText(
    DEMO.incidentLine.code,
  );
  await expectAccessible(page);

  await card(page, incident.title.en).click();
  await expect(
    page.getByRole('heading', { name: incident.title.en }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('line-row').click();
  await expect(
    page.getByRole('button', { name: incident.title.en }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('the chips filter by category', async ({ page, openApp }) => {
  await openApp({ path });
  await expect(page.getByRole('radio')).toHaveText([
    'All',
    'Incidents',
    'Special services',
    'Fares',
    'Alerts',
  ]);

  await page.getByRole('radio', { name: 'Fares' }).check();
  await expect(page.getByTestId('notice-card')).toContainText(fare.title.en);
});

test('a notice with no Basque text is shown in Spanish', async ({
  page,
  openApp,
}) => {
  await openApp({ path, language: 'eu' });
  await expect(card(page, incident.title.eu)).toBeVisible();
  await expect(card(page, spanishOnly.title.es)).toContainText(
    spanishOnly.body.es,
  );
});

test('notices fetched on Home are there offline, with their lines', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('active notices')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Notices' }).click();

  await expect(page.getByRole('alert')).toHaveText(
    /^Offline – showing last update \d\d:\d\d$/,
  );
  await expect(card(page, incident.title.en)).toContainText(
    DEMO.incidentLine.code,
  );
  await expectAccessible(page);
});

test('a stop shows the notice that names it', async ({ page, openApp }) => {
  await openApp({ path: `/?stop=${DEMO.busyStop.code}` });
  await page.getByRole('button', { name: atStop.title.en }).click();
  await expect(
    page.getByRole('heading', { name: atStop.title.en }),
  ).toBeVisible();
});
