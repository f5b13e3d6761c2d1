import type { Page } from '@playwright/test';
import { seedSampleAudits } from '@dev/seeding/sample-audits';
import { seedAudit, seedFixtureLine, seedFloor, seedSpace } from '@dev/testing/seed-records';
import { expect, test } from '../harness/screenshot-test';

const LONG_NAME = 'Saint-Bartholomew Regional Medical Center, North Campus Outpatient Pavilion and Parking Structure';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function openRow(page: Page, name: string): Promise<void> {
  await page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) }).click();
}

test('a first audit', async ({ page, device, captureScreen }) => {
  await device.signIn();
  await expect(page.getByText('No audits yet')).toBeVisible();
  await captureScreen('list-empty', { isMainScreen: true });

  await pressButton(page, 'New audit');
  await pressButton(page, 'Save');
  await captureScreen('new-audit-error');
  await page.getByLabel('Site name').fill('Lakeview Offices');
  await captureScreen('new-audit', { isMainScreen: true });

  await pressButton(page, 'Save');
  await expect(page.getByText('No floors yet')).toBeVisible();
  await captureScreen('detail-empty');
  await pressButton(page, 'Mark complete');
  await captureScreen('summary-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add floor');
  await captureScreen('add-floor');
});

test('the audit list', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await pressButton(page, 'Options for Dock 9 Warehouse');
  await captureScreen('audit-menu');
  await pressButton(page, 'Delete audit');
  await captureScreen('delete-audit');
  await pressButton(page, 'Cancel');
  await captureScreen('list', { isMainScreen: true });

  await device.goOffline();
  await captureScreen('list-offline');
  await page.getByRole('searchbox').fill('Harbour');
  await captureScreen('list-no-match');
});

test('the tree', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await openRow(page, 'Riverside Middle School');
  await captureScreen('detail', { isMainScreen: true });

  await page.getByRole('searchbox', { name: 'Find a space' }).fill('class 1');
  await captureScreen('detail-search');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Options for Floor 1');
  await captureScreen('floor-menu');
  await pressButton(page, 'Delete floor');
  await captureScreen('delete-floor');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Options for Gym');
  await captureScreen('space-menu');
  await pressButton(page, 'Reorder spaces');
  await captureScreen('reorder');
  await pressButton(page, 'Done');

  await openRow(page, 'Classroom 101');
  await captureScreen('selected-space', { isMainScreen: true });
});

test('the summary', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await openRow(page, 'Riverside Middle School');
  await pressButton(page, 'Mark complete');
  await expect(page.getByText('Check before you leave')).toBeVisible();
  await captureScreen('summary', { isMainScreen: true });

  await pressButton(page, /types with no photo/);
  await captureScreen('summary-expanded');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen('summary-end');

  await pressButton(page, 'Mark complete');
  await captureScreen('detail-complete');
});

test('long names and large counts', async ({ page, account, device, captureScreen }) => {
  await account.seed(async (store) => {
    const floor = await seedFloor(store, await seedAudit(store, { siteName: LONG_NAME, client: LONG_NAME }), { name: LONG_NAME });
    const space = await seedSpace(store, floor, { name: LONG_NAME, hoursPerDay: 24, daysPerWeek: 7, skipReason: 'no_access' });
    await seedFixtureLine(store, space, { style: 'high_bay', quantity: 9999, wattsPerFixture: 2000 });
    await seedFixtureLine(store, await seedSpace(store, floor), { style: LONG_NAME, quantity: 9999 });
  });
  await device.signIn();
  await expect(page.getByText('19,998')).toBeVisible();
  await captureScreen('list-long');
  await openRow(page, LONG_NAME);
  await captureScreen('detail-long');
  await pressButton(page, 'Mark complete');
  await captureScreen('summary-long');
});
