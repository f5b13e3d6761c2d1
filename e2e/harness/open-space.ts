import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

/** Walks from the audit list to a space on the audit's first floor. The defaults are the names that the seed helpers give. */
export async function openSpace(page: Page, { siteName = 'Riverside Middle School', spaceName = 'Classroom 101' } = {}): Promise<void> {
  await page.getByText(siteName, { exact: true }).click();
  await page.getByText(spaceName, { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Add fixture' })).toBeVisible();
}
