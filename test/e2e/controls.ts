import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Presses twice in one task, so that the app cannot render between the presses. */
export function pressButtonTwice(page: Page, name: string | RegExp) {
  return getButton(page, name).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}

/** The count on Colour detail. */
export function getCountButton(page: Page) {
  return getButton(page, /^Count:/);
}

export async function typeCount(page: Page, text: string) {
  await getCountButton(page).click();
  await page.getByRole('textbox', { name: 'Count' }).fill(text);
  await pressButton(page, 'Save');
}

/** Selects `code` in the open colour picker. */
export async function pickColour(page: Page, code: string) {
  await page.getByRole('dialog').getByPlaceholder('Code or name').fill(code);
  await page.getByRole('dialog').getByText(code, { exact: true }).click();
}
