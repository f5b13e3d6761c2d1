import type { Page } from '@playwright/test';
import { seedAuditWithSpace, seedFixtureLine } from '@dev/testing/seed-records';
import { getLiveRecord } from '@/lib/database/record-reads';
import { deleteSpace } from '@/lib/database/repositories/space-repository';
import { expectNoAccessibilityViolations } from './harness/accessibility';
import { openSpace } from './harness/open-space';
import { expect, test } from './harness/test';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('acceptance check 6: a line with no override shows the 2,600 annual hours of a 10 h, 5 day space', async ({ account, device, page }) => {
  await account.seed(async store => seedFixtureLine(store, (await seedAuditWithSpace(store)).space));
  await device.signIn();
  await openSpace(page);
  await getButton(page, 'Hours a year: Unknown').click();
  await page.getByLabel('Hours a day').fill('10');
  await page.getByLabel('Days a week').fill('5');
  await getButton(page, 'Done').click();
  await expect(page.getByText('2×4 · 2 lamps · 2,600 h')).toBeVisible();
});

test('acceptance check 10: 50 fc shows as 538 lux, and stays stored as 50 fc', async ({ account, device, page }) => {
  const { space } = await account.seed(seedAuditWithSpace);
  await device.signIn();
  await openSpace(page);
  await getButton(page, 'Space details').click();
  const lightLevel = page.getByRole('textbox', { name: 'Measured light level' });
  await lightLevel.fill('50');
  await page.getByRole('radio', { name: 'lux' }).click();
  await expect(lightLevel).toHaveValue('538');
  await expect(page.getByText('Entered as 50 fc')).toBeVisible();
  await expect.poll(() => account.seed(store => getLiveRecord(store.database.reader, 'space', space.id))).toMatchObject({ lightLevel: 50, lightUnit: 'fc' });
});

test('a repeated room takes three taps', async ({ account, device, page }) => {
  await account.seed(async store => seedFixtureLine(store, (await seedAuditWithSpace(store)).space));
  await device.signIn();
  await openSpace(page);
  await getButton(page, 'Next space').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add space' }).click();
  await page.getByRole('button', { name: 'Same as Classroom 101' }).click();
  await expect(page.getByRole('heading', { name: 'Classroom 102' })).toBeVisible();
  await expect(page.getByText('Floor 1 · 12 fixtures · 0.71 kW')).toBeVisible();
});

test('a swipe asks before it discards a typed name, and the sheet returns', async ({ account, device, page }) => {
  await account.seed(seedAuditWithSpace);
  await device.signIn();
  await openSpace(page);
  await getButton(page, 'Next space').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Library');
  await page.getByRole('heading', { name: 'Next space' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize()!.height - 1, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Keep editing').click();
  await expect(name).toBeInViewport();
  await expect(name).toHaveValue('Library');
});

test('rotation keeps an open sheet and its text', async ({ account, device, page }) => {
  await account.seed(seedAuditWithSpace);
  await device.signIn();
  await openSpace(page);
  await getButton(page, 'Next space').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Library');
  await page.setViewportSize({ width: 932, height: 430 });
  await page.getByRole('dialog').getByRole('button', { name: 'Add space', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('the open space says that another device deleted it, and goes back', async ({ account, device, page }) => {
  const { space } = await account.seed(seedAuditWithSpace);
  await device.signIn();
  await openSpace(page);
  await getButton(page, 'Space details').click();
  await page.getByRole('textbox', { name: 'Floor area' }).focus();
  await account.seed(store => deleteSpace(store, space.id));
  await expect(page.getByText('This space was deleted on another device.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Riverside Middle School' })).toBeVisible();
});

test('a space, its details, its menu and its sheets pass axe', async ({ account, device, page }) => {
  await account.seed(seedAuditWithSpace);
  await device.signIn();
  await openSpace(page);
  await expectNoAccessibilityViolations(page);
  for (const buttonName of ['Space details', 'Space menu', 'Duplicate']) {
    await getButton(page, buttonName).click();
    await expectNoAccessibilityViolations(page);
  }
});
