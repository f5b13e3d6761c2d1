import type { Page } from '@playwright/test';

async function clickInOrder(page: Page, role: 'button' | 'radio', names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole(role, { name, exact: true }).click();
  }
}

export function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  return clickInOrder(page, 'button', names);
}

export function clickRadios(page: Page, ...names: string[]): Promise<void> {
  return clickInOrder(page, 'radio', names);
}
