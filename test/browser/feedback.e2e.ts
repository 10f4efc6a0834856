import { DEMO, expect, expectAccessible, test } from './fixtures.js';
import {
  button,
  deviceContents,
  messageField,
  rowsWith,
  sendMessage,
} from './support/feedback.js';

const WITHIN_A_MINUTE = { timeout: 60_000 };

test.beforeEach(async ({ openApp, page }) => {
  await openApp({ path: '/app/feedback' });
  await expect(page.getByText(DEMO.owner.controller)).toBeVisible();
});

test('acceptance check 10: Offline feedback', async ({
  page,
  context,
  server,
}) => {
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  const message = await sendMessage(page);
  await expect(page.getByText('Message queued')).toBeVisible();
  await expectAccessible(page);
  expect(await rowsWith(server, message)).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(() => rowsWith(server, message), WITHIN_A_MINUTE)
    .toMatchObject([{ type: 'question', status: 'new', language: 'en' }]);
  await expect(page.getByText('Message sent')).toBeVisible();
});

test('acceptance check 11: Invalid feedback', async ({ page }) => {
  await messageField(page).fill('Hello');
  await messageField(page).blur();
  await expect(page.getByRole('alert')).toHaveText(
    'Write at least 10 characters.',
  );
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page);

  await messageField(page).fill('Hello again');
  await expect(button(page, 'Send')).toBeEnabled();
});

test('stores the type, the stop, and an e-mail given with consent', async ({
  page,
  server,
}) => {
  await page.getByRole('radio', { name: 'Suggestion' }).click();
  await page.getByRole('radio', { name: 'A stop' }).click();
  await page.getByLabel('Stop name or code').fill(DEMO.busyStop.code);
  await page.getByTestId('place').first().click();
  await page.getByLabel('Reply e-mail').fill('rider@example.org');
  await page.getByRole('checkbox').check();
  await expectAccessible(page);
  const message = await sendMessage(page);

  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await rowsWith(server, message)).toMatchObject([
    {
      type: 'suggestion',
      stop_id: DEMO.busyStop.id,
      reply_email: 'rider@example.org',
      consented_recipients: [DEMO.owner.recipients[0].name],
    },
  ]);
  expect(await deviceContents(page)).not.toContain('rider@example.org');
});

test('keeps a message through a restart while the server is unreachable', async ({
  page,
  server,
}) => {
  await page.route(`${server.url}/{feedback,network}`, (route) =>
    route.abort(),
  );
  await page.getByLabel('Reply e-mail').fill('unconsented@example.org');
  const message = await sendMessage(page);
  await expect(page.getByText('Message queued')).toBeVisible();
  expect(await deviceContents(page)).not.toContain('unconsented');

  await page.reload();
  await expect(page.getByText(message)).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await expect
    .poll(() => rowsWith(server, message), WITHIN_A_MINUTE)
    .toMatchObject([{ reply_email: null }]);
});

test('stores a message once when the reply to it is lost', async ({
  page,
  server,
}) => {
  const lostReplies = [];
  const loseReply = async (route) => {
    lostReplies.push((await route.fetch()).status());
    await route.abort('connectionreset');
  };
  await page.route(`${server.url}/feedback`, loseReply, { times: 1 });
  const message = await sendMessage(page);

  await expect(page.getByText('Message sent')).toBeVisible(WITHIN_A_MINUTE);
  expect(lostReplies).toEqual([201]);
  expect(await rowsWith(server, message)).toHaveLength(1);
});

test('keeps what was typed when the rider leaves the form', async ({
  page,
}) => {
  await messageField(page).fill('Half a thought');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Feedback' }).click();
  await expect(messageField(page)).toHaveValue('Half a thought');
});
