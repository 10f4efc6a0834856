import { expect, expectAccessible, test } from './fixtures.js';
import { button } from './support/planner.js';

test('acceptance check 1: First launch language', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ language: null });
  await expect(page.getByRole('button')).toHaveText([
    /Español/,
    /Euskara/,
    /English/,
  ]);
  await button(page, /Euskara/).click();
  await expect(button(page, 'Nora zoaz?')).toBeVisible();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');

  await expect(button(reopened, 'Nora zoaz?')).toBeVisible();
  await expect(button(reopened, /Euskara/)).toBeHidden();
  await expect(reopened.getByRole('tab')).toHaveCount(5);
  await expect(reopened.locator('html')).toHaveAttribute('lang', 'eu');
  await expect(reopened).toHaveTitle('Bidaia · Badator');
});

test('a wide window keeps a phone’s column', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp();

  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    x: 380,
    width: 520,
  });
});

const setFontSize = (page, size) =>
  page.evaluate(
    (value) => document.documentElement.style.setProperty('font-size', value),
    size,
  );

test('text follows the browser’s font size', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Where to?')).toHaveCSS('font-size', '20px');

  await setFontSize(page, '200%');

  await expect(page.getByText('Where to?')).toHaveCSS('font-size', '40px');
});

for (const [language, colorScheme, fontSize, whereTo, search] of [
  ['English', 'light', '100%', 'Where to?', 'Search'],
  ['Euskara', 'dark', '200%', 'Nora zoaz?', 'Bilatu'],
] as const) {
  test(`route search is accessible in ${language}, ${colorScheme}, at ${fontSize}`, async ({
    page,
    openApp,
  }) => {
    const checkThenPress = async (target) => {
      await target.waitFor();
      await expectAccessible(page);
      await target.click();
    };
    await page.emulateMedia({ colorScheme });
    await openApp({ language: null });
    await setFontSize(page, fontSize);

    await checkThenPress(button(page, new RegExp(`^${language}`)));
    await checkThenPress(button(page, whereTo));
    await checkThenPress(page.getByRole('radio').nth(1));
    for (const [index, town] of ['Durango', 'Mundaka'].entries()) {
      await page.getByRole('textbox').nth(index).fill(town);
      await checkThenPress(button(page, new RegExp(`^${town},`)).first());
    }
    await checkThenPress(button(page, search));
    await checkThenPress(page.getByTestId('journey').first());
    await checkThenPress(page.getByRole('button', { expanded: false }).first());
    await checkThenPress(page.getByTestId('stop-between').first());
  });
}
