import { seedSampleAudits } from '@dev/seeding/sample-audits';
import { seedAuditWithSpace, seedFixtureLine, seedSpace } from '@dev/testing/seed-records';
import { openSpace } from '../harness/open-space';
import { expect, test } from '../harness/screenshot-test';

test('space and its details', async ({ account, device, page, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await openSpace(page);
  await captureScreen('space', { isMainScreen: true });

  await page.getByRole('button', { name: 'Space details' }).click();
  await page.getByRole('radio', { name: 'lux' }).click();
  await captureScreen('details', { isMainScreen: true });

  await page.getByLabel('Hours a day').fill('25');
  await page.getByRole('radio', { name: 'Custom' }).last().click();
  await captureScreen('details-invalid');
});

test('space menu', async ({ account, device, page, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await openSpace(page);
  const menuButton = page.getByRole('button', { name: 'Space menu' });
  const dialog = page.getByRole('dialog');
  await menuButton.click();
  await captureScreen('menu');
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  for (const itemName of ['Rename', 'Duplicate', 'Delete']) {
    await menuButton.click();
    await dialog.getByRole('button', { name: itemName }).click();
    await expect(dialog).toHaveAccessibleName(new RegExp(`^${itemName}`));
    await captureScreen(itemName.toLowerCase());
    await dialog.getByRole('button', { name: 'Cancel' }).click();
  }
});

test('walking to the next space', async ({ account, device, page, captureScreen }) => {
  await account.seed(async (store) => {
    const { floor, space: gym } = await seedAuditWithSpace(store, { name: 'Gym', hoursPerDay: 14, daysPerWeek: 6 });
    await seedFixtureLine(store, gym, { technology: 'metal_halide', style: 'high_bay', size: '400 W', lampsPerFixture: 1, wattsPerFixture: 458, quantity: 24 });
    const classroom = await seedSpace(store, floor, { voltage: 277, hoursPerDay: 10, daysPerWeek: 5, ceilingHeight: 9, colorTempK: 4100 });
    await seedFixtureLine(store, classroom, { lampsPerFixture: 3, wattsPerFixture: 88, quantity: 20 });
    await seedFixtureLine(store, classroom, { technology: 'cfl', style: 'downlight', size: '18 W pin', lampsPerFixture: 1, wattsPerFixture: 26, quantity: 4 });
  });
  await device.signIn();
  await openSpace(page);
  await page.getByRole('button', { name: 'Next space' }).click();
  const addButton = page.getByRole('dialog').getByRole('button', { name: 'Add space' });
  await expect(addButton).toBeVisible();
  await captureScreen('next-space', { isMainScreen: true });

  await addButton.click();
  await expect(page.getByRole('heading', { name: 'No fixtures yet' })).toBeVisible();
  await captureScreen('empty', { isMainScreen: true });

  await page.getByRole('button', { name: 'Ceiling: Unknown' }).click();
  await captureScreen('details-suggestions');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Same as Classroom 101' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('same-as-copied');
});

test('longest values', async ({ account, device, page, captureScreen }) => {
  const name = 'North wing multipurpose hall and after-school activity room 12B';
  await account.seed(store => seedAuditWithSpace(store, {
    name,
    areaValue: 10_000_000,
    ceilingHeight: 120.25,
    colorTempK: 10_000,
    voltage: 600,
    lightLevel: 100_000,
    lightUnit: 'lux',
    notes: 'Locked during exams. The caretaker holds the key, and the ceiling needs a scissor lift on the stage side.',
    skipReason: 'no_access',
  }));
  await device.signIn();
  await openSpace(page, { spaceName: name });
  await captureScreen('no-access-long-values');
});
