import { randomUUID } from 'node:crypto';

import { MAX_FAVOURITES } from '@badator/contract';

import { NETWORK } from '../../dev/demo/network.js';
import { DEMO, expect, expectAccessible, test } from './fixtures.js';
import { drag, POINTERS } from './support/gestures.js';

const { busyStop, scheduledStop, villageStop, incidentLine, calmLine } = DEMO;
const EMPTY = 'Star a stop or line to see it here.';
const FULL_LIST = NETWORK.stops
  .filter(({ id }) => id !== villageStop.id)
  .slice(0, MAX_FAVOURITES)
  .map((stop) => ({ ...stop, label: stop.name }));

const starred = (name, order) => ({
  id: randomUUID(),
  name,
  order,
  addedAt: new Date().toISOString(),
});

const withFavourites = (stops, lines = [], path = '/app/favourites') => ({
  path,
  stored: {
    favourites: {
      stops: stops.map(({ id, code, label }, order) => ({
        ...starred(label, order),
        stopId: id,
        stopCode: code,
      })),
      lines: lines.map(({ id, code, name }, order) => ({
        ...starred(name, order),
        lineId: id,
        code,
        colour: '#225588',
      })),
    },
  },
});

/** By role, which leaves out those of a tab that is behind. */
const cardsOf = (page) =>
  page.getByTestId('favourite').filter({ has: page.getByRole('button') });

const expectCards = (page, favourites) =>
  expect(cardsOf(page)).toHaveText(
    favourites.map(({ label, name }) => new RegExp(label ?? name)),
  );

const button = (page, name) => page.getByRole('button', { name, exact: true });
const handleOf = (page, name) => page.getByLabel(`Drag to reorder ${name}`);

test('acceptance check 5: Favourite stop', async ({ page, openApp }) => {
  await openApp({ path: `/?stop=${scheduledStop.code}` });
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expectCards(page, [scheduledStop]);
  await expect(cardsOf(page).getByTestId('departure')).toHaveCount(2);

  await drag(cardsOf(page), 'touch', { right: -160 });
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('acceptance check 8: Incident icon', async ({ page, openApp }) => {
  await openApp(withFavourites([], [incidentLine, calmLine]));
  const [affected, calm] = [0, 1].map((index) => cardsOf(page).nth(index));

  const label = affected.getByText('Incident', { exact: true });
  await expect(label).toBeVisible();
  // The icon is a glyph from the private use area of its font.
  await expect(label.locator('..')).toHaveText(/^\p{Co}Incident$/u);
  await expect(calm.getByTestId('departure').first()).toBeVisible();
  await expect(calm).not.toContainText('Incident');
});

test("Home shows a favourite stop's next two buses, and opens it", async ({
  page,
  openApp,
}) => {
  await openApp(withFavourites([villageStop], [], '/'));
  await expect(cardsOf(page).getByTestId('departure')).toHaveCount(2);
  await expectAccessible(page);

  await cardsOf(page).click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
});

test('one request fills the screen, and a line is shown from a favourite stop', async ({
  page,
  openApp,
}) => {
  const asked = [];
  page.on('request', (request) => {
    if (/\/(boards|stops|lines\/)/.test(request.url()))
      asked.push(request.postDataJSON());
  });
  await openApp(withFavourites([scheduledStop, villageStop], [calmLine]));

  await expect(cardsOf(page).last()).toContainText(
    `From ${scheduledStop.label}`,
  );
  expect(asked).toMatchObject([
    { stopIds: [scheduledStop.id, villageStop.id], lineIds: [calmLine.id] },
  ]);
});

for (const pointer of POINTERS) {
  test(`a ${pointer} swipe deletes, and Undo puts it back in its place`, async ({
    page,
    openApp,
  }) => {
    await openApp(withFavourites([villageStop, scheduledStop]));
    await drag(cardsOf(page).first(), pointer, { right: -160 });
    await expectCards(page, [scheduledStop]);

    await button(page, 'Undo').click();
    await expectCards(page, [villageStop, scheduledStop]);
    await expect(page).toHaveURL(/favourites$/);
  });

  test(`a short ${pointer} swipe neither deletes nor opens`, async ({
    page,
    openApp,
  }) => {
    await openApp(withFavourites([villageStop]));
    await drag(cardsOf(page), pointer, { right: -40 });

    await cardsOf(page).getByRole('button').click();
    await expect(button(page, 'Remove from favourites')).toBeVisible();
  });

  test(`a ${pointer} drag reorders, and the order is kept`, async ({
    page,
    openApp,
  }) => {
    await openApp(withFavourites([villageStop, scheduledStop, busyStop]));
    await expect(cardsOf(page).first().getByTestId('departure')).toHaveCount(2);
    const { height } = await cardsOf(page).nth(1).boundingBox();

    await drag(handleOf(page, villageStop.label), pointer, { down: height });
    await expectCards(page, [scheduledStop, villageStop, busyStop]);
    await page.reload();
    await expectCards(page, [scheduledStop, villageStop, busyStop]);
  });
}

test('a finger on a card scrolls the list', async ({ page, openApp }) => {
  await openApp(withFavourites(FULL_LIST.slice(0, 6)));
  await drag(cardsOf(page).nth(1), 'touch', { down: -300 });

  await expect(
    page.getByRole('heading', { name: 'Favourites' }),
  ).not.toBeInViewport();
  await expectCards(page, FULL_LIST.slice(0, 6));
});

test('a card held at the edge scrolls a long list', async ({
  page,
  openApp,
}) => {
  const others = FULL_LIST.slice(0, 5);
  await openApp(withFavourites([villageStop, ...others]));
  await expect(cardsOf(page).first().getByTestId('departure')).toHaveCount(2);

  await drag(handleOf(page, villageStop.label), 'touch', {
    down: 520,
    whileHeld: () =>
      expect(page.getByText('Swipe left to delete.')).toBeInViewport(),
  });
  await expectCards(page, [...others, villageStop]);
});

test('a keyboard reorders, deletes and undoes', async ({ page, openApp }) => {
  await openApp(
    withFavourites([villageStop, scheduledStop, busyStop], [calmLine]),
  );
  await button(page, 'Edit').press('Enter');
  await expectAccessible(page);

  // The second press shows that the focus travels with the card.
  await button(page, `Move ${villageStop.label} down`).press('Enter');
  await expectCards(page, [scheduledStop, villageStop, busyStop, calmLine]);
  await page.keyboard.press('Enter');
  await expectCards(page, [scheduledStop, busyStop, villageStop, calmLine]);
  await expect(
    page.getByText(`${villageStop.label} is now 3 of 3`),
  ).toBeAttached();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expectCards(page, [scheduledStop, busyStop, calmLine]);
  await button(page, 'Undo').press('Enter');
  await expectCards(page, [scheduledStop, busyStop, villageStop, calmLine]);
});

test('the 31st stop is refused with a message', async ({ page, openApp }) => {
  await openApp(withFavourites(FULL_LIST, [], `/?stop=${villageStop.code}`));
  await button(page, 'Add to favourites').click();

  await expect(page.getByTestId('toast')).toContainText(
    'You can keep 30 favourite stops.',
  );
  await expect(button(page, 'Add to favourites')).toBeVisible();
});

test('offline, saved times outlast a reorder and a deletion', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(
    withFavourites([villageStop, scheduledStop, busyStop], [incidentLine]),
  );
  await expect(page.getByTestId('departure').first()).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);

  await button(page, 'Edit').click();
  await button(page, `Move ${scheduledStop.label} up`).click();
  await button(page, `Delete ${villageStop.label}`).click();
  await button(page, 'Done').click();

  await expectCards(page, [scheduledStop, busyStop, incidentLine]);
  await expect(
    page.getByText(/^Offline – showing last update \d\d:\d\d$/),
  ).toBeVisible();
  await expect(cardsOf(page).first().getByTestId('departure')).toHaveCount(2);
  await expect(page.getByTestId('pulse')).toHaveCount(0);
  await expectAccessible(page);
});

test('a stop starred while the list is behind takes its place in it', async ({
  page,
  openApp,
}) => {
  await openApp(withFavourites([villageStop], [calmLine]));
  await cardsOf(page).last().click();
  await page
    .getByTestId('route-stop')
    .filter({ hasText: scheduledStop.code })
    .click();
  await button(page, 'Add to favourites').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await expectCards(page, [villageStop, scheduledStop, calmLine]);
  await expect(async () => {
    const [first, second, third] = await cardsOf(page).evaluateAll((cards) =>
      cards.map((card) => card.getBoundingClientRect().toJSON()),
    );
    expect(second.width).toBe(first.width);
    expect(second.top).toBeGreaterThan(first.bottom);
    expect(third.top).toBeGreaterThan(second.bottom);
  }).toPass({ timeout: 15_000 });
});

for (const [path, lastToLoad] of [
  ['/app/favourites', 'Nondik:'],
  ['/app/notices', incidentLine.code],
  ['/app/lines', incidentLine.code],
  [`/app/line?lineId=${incidentLine.id}`, 'Gorabeherak'],
  ['/app/settings', 'Hizkuntza'],
]) {
  test(`${path} is accessible in Basque, in the dark, with text at 200%`, async ({
    page,
    openApp,
  }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openApp({
      ...withFavourites([busyStop, villageStop], [incidentLine], path),
      language: 'eu',
    });
    await page.addStyleTag({ content: 'html { font-size: 200% }' });

    await expect(page.getByText(lastToLoad).first()).toHaveCSS(
      'font-size',
      /^[23]\d/,
    );
    await expectAccessible(page);
  });
}
