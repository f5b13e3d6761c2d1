import { seedSampleAudits } from '@dev/seeding/sample-audits';
import { seedAudit, seedFixtureLine, seedFloor, seedSpace } from '@dev/testing/seed-records';
import { clickButtons } from '../harness/click-controls';
import { expect, test } from '../harness/screenshot-test';

const LONG_NAME = 'Saint-Bartholomew Regional Medical Center, North Campus Outpatient Pavilion and Parking Structure';

test('a first audit', async ({ page, device, captureScreen }) => {
  await device.signIn();
  await expect(page.getByText('No audits yet')).toBeVisible();
  await captureScreen('list-empty', { isMainScreen: true });

  await clickButtons(page, 'New audit');
  await clickButtons(page, 'Save');
  await captureScreen('new-audit-error');
  await page.getByLabel('Site name').fill('Lakeview Offices');
  await captureScreen('new-audit', { isMainScreen: true });

  await clickButtons(page, 'Save');
  await expect(page.getByText('No floors yet')).toBeVisible();
  await captureScreen('detail-empty');
  await clickButtons(page, 'Mark complete');
  await captureScreen('summary-empty');
  await clickButtons(page, 'Back');

  await clickButtons(page, 'Add floor');
  await captureScreen('add-floor');
});

test('the audit list', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await clickButtons(page, 'Options for Dock 9 Warehouse');
  await captureScreen('audit-menu');
  await clickButtons(page, 'Delete audit');
  await captureScreen('delete-audit');
  await clickButtons(page, 'Cancel');
  await captureScreen('list', { isMainScreen: true });

  await device.goOffline();
  await captureScreen('list-offline');
  await page.getByRole('searchbox').fill('Harbour');
  await captureScreen('list-no-match');
});

test('the tree', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await clickButtons(page, /^Riverside Middle School/);
  await expect(page.getByRole('group', { name: '5 Photos' })).toBeVisible();
  await captureScreen('detail', { isMainScreen: true });

  await page.getByRole('searchbox', { name: 'Find a space' }).fill('class 1');
  await captureScreen('detail-search');
  await clickButtons(page, 'Clear search');

  await clickButtons(page, 'Options for Floor 1');
  await captureScreen('floor-menu');
  await clickButtons(page, 'Delete floor');
  await captureScreen('delete-floor');
  await clickButtons(page, 'Cancel');

  await clickButtons(page, 'Options for Gym');
  await captureScreen('space-menu');
  await clickButtons(page, 'Reorder spaces');
  await captureScreen('reorder', { isMainScreen: true });
  await clickButtons(page, 'Done');

  await clickButtons(page, /^Classroom 101/);
  await captureScreen('selected-space', { isMainScreen: true });
});

test('the summary', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await clickButtons(page, /^Riverside Middle School/);
  await expect(page.getByRole('group', { name: '5 Photos' })).toBeVisible();
  await clickButtons(page, 'Mark complete');
  await expect(page.getByText('Check before you leave')).toBeVisible();
  await captureScreen('summary', { isMainScreen: true });

  await clickButtons(page, /types with no photo/);
  await captureScreen('summary-expanded');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen('summary-end');

  await clickButtons(page, 'Mark complete');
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
  await clickButtons(page, /^Saint-Bartholomew/);
  await captureScreen('detail-long');
  await clickButtons(page, 'Mark complete');
  await captureScreen('summary-long');
});
