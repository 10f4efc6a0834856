import type { Page } from '@playwright/test';

/** Puts slices of the store on the device, as an earlier launch would have. */
export const presetStorage = async (
  page: Page,
  origin: string,
  slices: Record<string, unknown>,
): Promise<void> => {
  // Any page of the origin will do, and this one starts no app.
  await page.goto(`${origin}/health`);
  await page.evaluate((entries) => {
    for (const [name, data] of entries) {
      localStorage.setItem(
        `badator/${name}`,
        JSON.stringify({ version: 1, data }),
      );
    }
  }, Object.entries(slices));
};
