import { expect, test } from './fixtures.js';
import { accessibilityProblems } from './support/accessibility.js';

// The other tests pass when these checks find nothing, so these show that they can.

test('a page error and a call to another host are noticed', async ({
  page,
  openApp,
  standIn,
  server,
  faults,
}) => {
  const call = (url) =>
    page.evaluate((url) => fetch(url).then(String, String), `${url}/lines`);

  // The real backend's policy stops the call. The stand-in has no policy.
  await openApp();
  await call(standIn.url);
  await openApp({ backend: standIn });
  await call(server.url);
  await page.evaluate(() => reportError(new Error('on purpose')));

  await expect
    .poll(() => faults.join('\n'))
    .toMatch(/Content Security Policy.*Contacted .*\/lines.*on purpose/s);
  faults.length = 0;
});

test('a faint text, a small target and a cut-off text are noticed', async ({
  page,
}) => {
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <meta name="viewport" content="width=device-width">
    <p style="color: #ccc">Faint</p>
    <button style="width: 60px; height: 43px">Small</button>
    <button style="width: 60px; height: 44px">Fine</button>
    <div style="overflow: hidden"><p style="width: 500px">Wide</p></div>`);

  expect(await accessibilityProblems(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*Faint/),
    'small target: "Small" is 60 × 43',
    'overflow: "Wide"',
  ]);
});
