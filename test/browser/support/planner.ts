import type { Journey } from '@badator/contract';
import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Types into Origin or Destination, and takes the first suggestion that starts with `text`. */
export const pickPlace = async (page: Page, end: string, text: string) => {
  await field(page, end).fill(text);
  await button(page, new RegExp(`^${text},`))
    .first()
    .click();
};

/** From Home to a filled-in form. */
export const fillPlanner = async (page: Page, from: string, to: string) => {
  await button(page, 'Where to?').click();
  await pickPlace(page, 'Destination', to);
  await pickPlace(page, 'Origin', from);
};

/** Presses Search, and gives what the server answered. */
export const search = async (page: Page): Promise<Journey[]> => {
  const answer = page.waitForResponse('**/journeys');
  await button(page, 'Search').click();
  return (await answer).json();
};
