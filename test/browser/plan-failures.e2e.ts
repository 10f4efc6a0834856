import { expect, expectAccessible, STAND_IN, test } from './fixtures.js';
import { button, field, fillPlanner } from './support/planner.js';

const FAILURES = [
  ['slow', 'a search that times out', 'This is taking too long.'],
  ['busy', 'a 429', 'Service busy, try again shortly.'],
] as const;

for (const [behaviour, name, message] of FAILURES) {
  test(`${name} offers a retry, and keeps the form`, async ({
    page,
    openApp,
    standIn,
  }) => {
    await openApp({ backend: standIn });
    await fillPlanner(page, STAND_IN.from.label, STAND_IN.to.label);
    standIn.behave(behaviour, '/journeys');
    await button(page, 'Search').click();

    await expect(page.getByRole('alert')).toContainText(message, {
      timeout: 30_000,
    });
    await expectAccessible(page);

    standIn.behave('fixed', '/journeys');
    await button(page, 'Retry').click();
    await expect(page.getByTestId('journey')).toContainText('08:05 – 08:41');

    await button(page, 'Back').click();
    await expect(field(page, 'Origin')).toHaveValue(STAND_IN.from.label);
    await expect(field(page, 'Destination')).toHaveValue(STAND_IN.to.label);
  });
}
