import { DEMO, expect, test } from './fixtures.js';
import {
  button,
  field,
  fillPlanner,
  pickPlace,
  search,
} from './support/planner.js';

const MINUTES_A_DAY = 24 * 60;

/** The network's date, `days` from today. */
const dateIn = (days: number) => {
  const today = new Date().toLocaleDateString('sv', {
    timeZone: DEMO.timeZone,
  });
  return new Date(Date.parse(today) + days * 86_400_000)
    .toISOString()
    .slice(0, 10);
};

const pickTime = async (page, mode, date, time) => {
  await page.getByRole('radio', { name: mode }).click();
  await field(page, 'Date').fill(date);
  await field(page, 'Time').fill(time);
};

/** What each card shows, in minutes. */
const cardsShown = async (page) => {
  await page.getByTestId('journey').first().waitFor();
  const texts = await page.getByTestId('journey').allInnerTexts();
  return texts.map((text) => {
    const [h1, m1, h2, m2, duration] =
      /(\d\d):(\d\d) – (\d\d):(\d\d)\s+(\d+) min/
        .exec(text)
        .slice(1)
        .map(Number);
    return { leaves: h1 * 60 + m1, arrives: h2 * 60 + m2, duration };
  });
};

test('acceptance check 2: Journey search', async ({ page, openApp }) => {
  await openApp();
  await fillPlanner(page, 'Bilbao', 'Gernika-Lumo');
  const journeys = await search(page);

  const cards = await cardsShown(page);
  expect(cards).toHaveLength(journeys.length);
  expect(cards.length).toBeLessThanOrEqual(5);
  for (const { leaves, arrives, duration } of cards) {
    expect(duration).toBe((arrives - leaves + MINUTES_A_DAY) % MINUTES_A_DAY);
  }
});

for (const timezoneId of [DEMO.timeZone, 'Asia/Tokyo']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('acceptance check 3: Planned time', async ({ page, openApp }) => {
      const tomorrow = dateIn(1);
      await openApp();
      await fillPlanner(page, 'Bilbao', 'Durango');
      await pickTime(page, 'Depart at', tomorrow, '08:00');
      const [{ departure }] = await search(page);

      expect(departure.slice(0, 10)).toBe(tomorrow);
      expect(Number(departure.slice(11, 13))).toBeGreaterThanOrEqual(8);
      await expect(page.getByTestId('journey').first()).toContainText(
        `${departure.slice(11, 16)} – `,
      );
    });
  });
}

test('acceptance check 4: Same origin and destination', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillPlanner(page, DEMO.villageStop.label, DEMO.villageStop.label);

  await expect(page.getByRole('alert')).toHaveText(
    'Origin and destination must differ.',
  );
  await expect(button(page, 'Search')).toBeDisabled();
});

test('Earlier and Later carry on where the list ends', async ({
  page,
  openApp,
}) => {
  const turn = async (way) => {
    const before = await cardsShown(page);
    await button(page, way).click();
    await expect.poll(() => cardsShown(page)).not.toEqual(before);
    return cardsShown(page);
  };
  const day = dateIn(3);
  await openApp();
  await fillPlanner(page, 'Bilbao', 'Durango');
  await pickTime(page, 'Depart at', day, '12:00');
  await search(page);

  const middle = await cardsShown(page);
  const later = await turn('Later');
  expect(await turn('Earlier')).toEqual(middle);
  const paged = [...(await turn('Earlier')), ...middle, ...later];

  // A search that straddles two pages finds nothing that they left out.
  for (const start of [3, 8]) {
    const time = new Date(paged[start].leaves * 60_000)
      .toISOString()
      .slice(11, 16);
    await button(page, /Change search$/).click();
    await pickTime(page, 'Depart at', day, time);
    await search(page);
    expect(await cardsShown(page)).toEqual(paged.slice(start, start + 5));
  }
});

test('a past time becomes now, and a date past 30 days is refused', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillPlanner(page, 'Bilbao', 'Durango');

  await pickTime(page, 'Arrive by', dateIn(33), '08:00');
  await expect(page.getByRole('alert')).toHaveText(
    'You can plan up to 30 days ahead.',
  );
  await expect(button(page, 'Search')).toBeDisabled();

  await field(page, 'Date').fill(dateIn(-1));
  await search(page);
  await expect(page.getByTestId('toast')).toContainText('That time has passed');
  await expect(page.getByText('Leaving now')).toBeVisible();
});

test('a keyboard alone fills in the form', async ({ page, openApp }) => {
  await openApp({ path: '/app/plan' });
  await expect(field(page, 'Destination')).toBeFocused();
  await page.keyboard.type('durango');
  await button(page, 'Durango, Town').waitFor();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Origin')).toBeFocused();
  await page.keyboard.type('bilb');
  await button(page, 'Bilbao, Town').press('Enter');

  await page.getByRole('radio', { name: 'Depart at' }).press('Space');
  await field(page, 'Time').fill('10:00');
  await field(page, 'Time').press('Backspace');
  await page.keyboard.type('0945');
  await button(page, 'Search').focus();

  await expect(field(page, 'Time')).toHaveValue('09:45');
  await expect(button(page, 'Search')).toBeEnabled();
});

test('typing after a tap or a click replaces the place in a field', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillPlanner(page, 'Bilbao', 'Durango');

  for (const [end, touch] of [
    ['Origin', 'tap'],
    ['Destination', 'click'],
  ]) {
    await field(page, end)[touch]();
    await page.keyboard.type('Getx');
    await expect(field(page, end)).toHaveValue('Getx');
  }
});

test('a journey marks its incident, and leads to its line and stops', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillPlanner(page, 'Gernika-Lumo', 'Mundaka');
  await search(page);
  await expect(page.getByTestId('journey').first()).toContainText('Incident');
  await page.getByTestId('journey').first().click();

  await page
    .getByTestId('journey-line')
    .filter({ hasText: 'Incident' })
    .click();
  await expect(page).toHaveURL(/\/app\/line\?lineId=/);
  await button(page, 'Back').click();
  await button(page, /Mundaka.*Get off/).click();
  await expect(page).toHaveURL(/\/app\/stop\?stopId=/);
});

test('the journey and the search outlive a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillPlanner(page, 'Bilbao', 'Durango');
  await search(page);
  await page.getByTestId('journey').last().click();
  await expect(page).toHaveURL('/app/journey');
  const stops = await page.getByTestId('journey-stop').allInnerTexts();

  await page.reload();
  await expect(page.getByTestId('journey-stop')).toHaveText(stops, {
    useInnerText: true,
  });
  await button(page, 'Back').click();
  await expect(page.getByTestId('last-journey')).toContainText('Durango');

  await page.goto('/app/results');
  await expect(page).toHaveURL('/app/plan');
  await button(page, 'Durango From Bilbao').click();
  await expect(page.getByTestId('journey').first()).toBeVisible();
});

test('a slow suggestion never replaces a newer one', async ({
  page,
  openApp,
}) => {
  const held = new Promise((hold) => void page.route('**/places?q=Bilb', hold));
  await openApp({ path: '/app/plan' });
  await field(page, 'Destination').fill('Bilb');
  const slow = await held;
  await field(page, 'Destination').fill('Duran');
  await expect(button(page, 'Durango, Town')).toBeVisible();

  await slow.fulfill({ response: await slow.fetch() });
  // A whole round trip, so that the slow answer has had its chance.
  await page.evaluate(() => fetch('/health').then(() => undefined));

  await expect(button(page, 'Durango, Town')).toBeVisible();
  await expect(button(page, 'Bilbao, Town')).toBeHidden();
});

test('offline, a lookup needs a connection and keeps what was typed', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ path: '/app/plan' });
  await pickPlace(page, 'Destination', 'Durango');

  await context.setOffline(true);
  await field(page, 'Origin').fill('Bilb');
  await expect(page.getByRole('alert')).toContainText('Needs a connection.');
  await context.setOffline(false);
  await button(page, 'Bilbao, Town').click();

  await context.setOffline(true);
  await button(page, 'Search').click();
  await expect(page.getByRole('alert')).toContainText('Needs a connection.');
  await context.setOffline(false);
  await expect(page.getByTestId('journey').first()).toBeVisible();
});

test('Return takes the first suggestion, and a keyboard leaves room for them', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await openApp();
  await button(page, 'Where to?').click();
  await field(page, 'Destination').fill('gernika');
  await expect(page.getByTestId('place').first()).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await expect(field(page, 'Destination')).toHaveValue('Gernika-Lumo');
});

test('Results stay, under the offline bar, when the connection goes', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await fillPlanner(page, 'Bilbao', 'Durango');
  await search(page);
  await page.getByTestId('journey').first().waitFor();
  await context.setOffline(true);
  await expect(
    page.getByText(/Offline – showing last update \d\d:\d\d/),
  ).toBeVisible();
  await expect(page.getByTestId('journey').first()).toBeVisible();
});
