import type { Page } from '@playwright/test';
import { seedAuditWithSpace, seedFixtureLine } from '@dev/testing/seed-records';
import { expectNoAccessibilityViolations } from './harness/accessibility';
import { expect, test } from './harness/test';

async function openClassroom(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Riverside Middle School/ }).first().click();
  await page.getByRole('button', { name: /^Classroom 101/ }).first().click();
}

test('an edit on one open device shows on the other without a refresh', async ({ page, account, device, openSecondDevice }) => {
  await account.seed(async store => seedFixtureLine(store, (await seedAuditWithSpace(store)).space, { quantity: 12 }));
  await device.signIn();
  const secondDevice = await openSecondDevice();
  await openClassroom(page);
  await openClassroom(secondDevice.page);

  await page.getByRole('button', { name: /^Increase/ }).click();
  await expect(secondDevice.page.getByText(/Floor 1 · 13 fixtures/)).toBeVisible();
});

test('a wrong password is refused with a message', async ({ page, account, addresses }) => {
  await page.goto(addresses.previewUrl);
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('alert')).toHaveText(/email and password don’t match/);
});

test('Sign-in passes the accessibility checks', async ({ page, addresses }) => {
  await page.goto(addresses.previewUrl);
  await expect(page.getByRole('heading', { name: 'Luxtally' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

for (const title of ['Sync status', 'Settings']) {
  test(`${title} passes the accessibility checks`, async ({ page, account, device }) => {
    await account.seed(seedAuditWithSpace);
    await device.signIn();
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('button', { name: title }).filter({ hasText: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });
}
