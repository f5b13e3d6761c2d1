import type { RecordStore } from '@/lib/database/record-store';
import { seedAuditWithSpace, seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { clickButtons, clickRadios } from '../harness/click-controls';
import { openSpace } from '../harness/open-space';
import { expect, test } from '../harness/screenshot-test';

async function seedClassroom(store: RecordStore) {
  const { floor, space } = await seedAuditWithSpace(store, { areaValue: 900, ceilingHeight: 9, colorTempK: 4100, voltage: 277, hoursPerDay: 10, daysPerWeek: 5, lightLevel: 50 });
  const gym = await seedSpace(store, floor, { name: 'Gym' });
  await seedFixtureLine(store, gym, { technology: 'led', style: 'exit_sign', size: '', lampsPerFixture: 1, wattsPerFixture: 2 });
  await seedFixtureLine(store, gym, { technology: 'hps', style: 'wall_pack', size: '150 W', lampsPerFixture: 1, wattsPerFixture: 188 });
  await seedFixtureLine(store, gym, { technology: 't12', style: 'strip', size: '8 ft 60 W', wattsPerFixture: 123 });
  await seedFixtureLine(store, gym, { technology: 'metal_halide', style: 'high_bay', size: '400 W', lampsPerFixture: 1, wattsPerFixture: 458 });
  await seedFixtureLine(store, gym, { lampsPerFixture: 3, wattsPerFixture: 88 });
  await seedFixtureLine(store, space, { technology: 'cfl', style: 'downlight', size: '18 W pin', lampsPerFixture: 1, wattsPerFixture: 26, quantity: 4 });
  const line = await seedFixtureLine(store, space, { lampsPerFixture: 3, wattsPerFixture: 88, quantity: 20, condition: 'fair', mountHeight: 9, notes: 'Two lenses cracked by the door' });
  await seedPhoto(store, line);
  await seedPhoto(store, line, { category: 'ballast' });
}

test('adding a fixture', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedClassroom);
  await device.signIn();
  await openSpace(page);
  await expect(page.getByText('CFL downlight')).toBeVisible();
  await captureScreen('lines', { isMainScreen: true });

  await clickButtons(page, 'Add fixture');
  await captureScreen('add-empty');
  await clickButtons(page, /^Show all/);
  await captureScreen('add-all-used-types');
  await clickButtons(page, 'Show fewer');
  await clickRadios(page, 'T8', 'Troffer', '2×4 32 W', '3 lamps');
  await clickButtons(page, '+10', '+10');
  await captureScreen('add-filled', { isMainScreen: true });

  await page.getByLabel('Watts', { exact: true }).fill('85');
  await page.getByRole('switch', { name: /^Also update/ }).click();
  await captureScreen('add-watts-correction');

  await clickRadios(page, 'Custom', 'Other number of lamps');
  await page.getByLabel('Lamps per fixture').fill('20');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('12.5');
  await captureScreen('add-custom-invalid');

  await clickButtons(page, 'Cancel', 'MH 400 W');
  await captureScreen('add-reused');
  await clickButtons(page, /^More details/, '+5');
  await captureScreen('add-more-details');
  await clickButtons(page, 'Add');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('added-toast');
});

test('editing a line', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedClassroom);
  await device.signIn();
  await openSpace(page);

  await clickButtons(page, /^Edit T8 troffer/);
  await captureScreen('count-sheet');
  await clickButtons(page, 'Cancel', /^T8 troffer/);
  await expect(page.getByLabel('Watts', { exact: true })).toBeVisible();
  await captureScreen('detail', { isMainScreen: true });

  await page.getByLabel('Watts', { exact: true }).fill('85');
  await page.getByLabel('Hours a year', { exact: true }).fill('9000');
  await expect(page.getByRole('button', { name: /^Update both/ })).toBeVisible();
  await captureScreen('detail-correction-and-error');

  await clickButtons(page, 'Change type');
  await captureScreen('change-type');
  await clickButtons(page, 'Cancel', 'Delete fixture');
  await captureScreen('delete-dialog');
});

test('long text and the largest count', async ({ page, account, device, captureScreen }) => {
  await account.seed(async (store) => {
    const { space } = await seedAuditWithSpace(store);
    await seedFixtureLine(store, space, { technology: 'incandescent', style: 'exit_sign', size: '20 W', wattsPerFixture: 40, quantity: 1, hasBatteryBackup: true });
    await seedFixtureLine(store, space, {
      technology: 'metal_halide',
      style: 'decorative acorn post top with a house-side shield',
      size: '1500 W pulse start, mogul base',
      lampsPerFixture: 12,
      wattsPerFixture: 1999.5,
      quantity: 9999,
      hasBatteryBackup: true,
      location: 'Along the north fence, between the loading dock and the staff parking entrance',
    });
  });
  await device.signIn();
  await openSpace(page);
  await page.getByRole('button', { name: /^Increase Metal halide/ }).scrollIntoViewIfNeeded();
  await captureScreen('lines-long', { isMainScreen: true });

  await clickButtons(page, /^Metal halide decorative/);
  await expect(page.getByLabel('Watts', { exact: true })).toBeVisible();
  await captureScreen('detail-long');
});
