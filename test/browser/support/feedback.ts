import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { DemoServer } from './demo-server.js';

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const messageField = (page: Page) =>
  page.getByRole('textbox', { name: 'Message' });

/** Sends a message that no other test has, and gives its text. */
export const sendMessage = async (page: Page) => {
  const message = `The night bus is a great help. ${randomUUID()}`;
  await messageField(page).fill(message);
  await button(page, 'Send').click();
  return message;
};

export const rowsWith = (server: DemoServer, message: string) =>
  server.query('SELECT * FROM feedback WHERE message = $1', [message]);

/** All that the browser keeps for the app, as one text. */
export const deviceContents = async (page: Page) =>
  JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(async () => [
      { ...sessionStorage },
      history.state,
      await caches.keys(),
    ]),
  ]);
