import { roundCoordinates } from '@badator/contract';

import { DEMO, expect, test } from './fixtures.js';
import { button, deviceContents, sendMessage } from './support/feedback.js';

const NEAR_A_STOP = roundCoordinates({
  lat: DEMO.busyStop.lat + 0.0013,
  lon: DEMO.busyStop.lon + 0.0017,
});
const OUT_AT_SEA = { lat: 44.7391, lon: -3.8264 };

/** Puts the rider at `marker`, give or take digits that must never leave the device. */
const standAt = async (context, marker) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: marker.lat + 0.00002,
    longitude: marker.lon - 0.00002,
  });
};

const searchFromHere = async (page) => {
  await page.getByRole('textbox', { name: 'Destination' }).fill('Durango');
  await page
    .getByTestId('place')
    .filter({ hasText: 'Durango' })
    .first()
    .click();
  await button(page, 'My location').click();
  await button(page, 'Search').click();
};

const nextSearch = async (page) =>
  (await page.waitForRequest('/journeys')).postDataJSON();

const allTables = (server) =>
  server.query(
    `SELECT query_to_xml(format('TABLE %I.%I', schemaname, relname), true, false, '') FROM pg_stat_user_tables`,
  );

/** Starts listening, and gives the check that the marker is nowhere. */
const watchFor = ({ lat, lon }, page, server) => {
  const seen = [];
  page.on('request', (request) => seen.push(request.url(), request.headers()));
  page.on('framenavigated', (frame) => seen.push(frame.url()));
  page.on('console', (message) => seen.push(message.text()));

  return async () => {
    const duringSearch = await deviceContents(page);
    // So that the table has a row which the position could have slipped into.
    while (await button(page, 'Back').isVisible())
      await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Feedback' }).click();
    const message = await sendMessage(page);
    await expect(page.getByText('Message sent')).toBeVisible();

    const places = [
      [duringSearch + (await deviceContents(page)), 'my-location'],
      [JSON.stringify(seen), '/app/results'],
      [server.log(), '/journeys'],
      [JSON.stringify(await allTables(server)), message],
    ];
    for (const [contents, proofOfLooking] of places) {
      expect(contents).toContain(proofOfLooking);
      expect(contents).not.toContain(String(lat));
      expect(contents).not.toContain(String(lon));
    }
  };
};

test.describe('the rider’s position is in no storage, URL, log or table', () => {
  test('after a journey is found and opened', async ({
    openApp,
    page,
    context,
    server,
  }) => {
    const expectNoTrace = watchFor(NEAR_A_STOP, page, server);
    await standAt(context, NEAR_A_STOP);
    await openApp({ path: '/app/plan' });
    const [query] = await Promise.all([nextSearch(page), searchFromHere(page)]);
    expect(query.from).toMatchObject(NEAR_A_STOP);

    await page.getByTestId('journey').first().click();
    await expect(page.getByTestId('timeline')).toContainText('My location');
    const { journey } = await page.evaluate(
      () => JSON.parse(localStorage['badator/lastJourney']).data,
    );
    expect(journey.sections[0]).toMatchObject({
      type: 'bus',
      departure: journey.departure,
    });
    await expectNoTrace();
  });

  test('after the server finds no stop nearby', async ({
    openApp,
    page,
    context,
    server,
  }) => {
    const expectNoTrace = watchFor(OUT_AT_SEA, page, server);
    await standAt(context, OUT_AT_SEA);
    await openApp({ path: '/app/plan' });
    await searchFromHere(page);
    await expect(page.getByRole('alert')).toContainText(
      'No stop within walking distance',
    );
    await expectNoTrace();
  });

  test('after a request is cut off, and one arrives garbled', async ({
    openApp,
    page,
    context,
    server,
  }) => {
    const expectNoTrace = watchFor(NEAR_A_STOP, page, server);
    await standAt(context, NEAR_A_STOP);
    await openApp({ path: '/app/plan' });
    await page.route('/journeys', (route) => route.abort());
    await searchFromHere(page);
    await expect(
      page.getByRole('alert').getByText('Needs a connection.'),
    ).toBeVisible();

    await page.route('/journeys', (route) =>
      route.continue({ postData: `${route.request().postData()}}` }),
    );
    await expect(
      page.getByRole('alert').getByText('Something went wrong.'),
    ).toBeVisible();
    await expectNoTrace();
  });
});

test('a recent search from My location takes a new fix', async ({
  openApp,
  page,
  context,
}) => {
  await standAt(context, OUT_AT_SEA);
  await openApp({ path: '/app/plan' });
  await Promise.all([nextSearch(page), searchFromHere(page)]);

  await standAt(context, NEAR_A_STOP);
  await page.goto('/');
  const [query] = await Promise.all([
    nextSearch(page),
    page.getByTestId('recent-search').click(),
  ]);
  expect(query.from).toMatchObject(NEAR_A_STOP);
});

test('My location asks only when tapped, goes when denied, and comes back when allowed', async ({
  openApp,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    const ask = navigator.geolocation.getCurrentPosition;
    navigator.geolocation.getCurrentPosition = (...handlers) => {
      window.askedForLocation = true;
      ask.apply(navigator.geolocation, handlers);
    };
  });
  const wasAsked = () => page.evaluate(() => 'askedForLocation' in window);
  await openApp({ path: '/app/plan' });
  await expect(button(page, 'My location')).toBeVisible();
  expect(await wasAsked()).toBe(false);

  // With nobody to answer its prompt, Chromium denies.
  await button(page, 'My location').click();
  await expect(page.getByTestId('toast')).toContainText(
    'Location is not allowed',
  );
  await expect(button(page, 'My location')).toBeHidden();
  expect(await wasAsked()).toBe(true);

  await standAt(context, NEAR_A_STOP);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(button(page, 'My location')).toBeVisible();
});
