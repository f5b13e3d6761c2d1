import { seedAuditWithSpace, seedControl } from '@dev/testing/seed-records';
import { clickButtons } from '../harness/click-controls';
import { openSpace } from '../harness/open-space';
import { expect, test } from '../harness/screenshot-test';

test('controls', async ({ page, account, device, captureScreen }) => {
  const { space } = await account.seed(store => seedAuditWithSpace(store, { voltage: 277, hoursPerDay: 10, daysPerWeek: 5 }));
  await device.signIn();
  await openSpace(page);
  await page.getByRole('tab', { name: 'Controls' }).click();
  await captureScreen('empty');

  await account.seed(async (store) => {
    await seedControl(store, space, { note: 'By each door' });
    await seedControl(store, space, { kind: 'proposed', controlType: 'occupancy_sensor', quantity: 4, note: 'Ceiling mount' });
    await seedControl(store, space, { kind: 'proposed', controlType: 'networked', quantity: 9999, note: 'One node in each fixture, on the district’s existing wireless gateway' });
  });
  await expect(page.getByText('Networked')).toBeVisible();
  await captureScreen('filled', { isMainScreen: true });

  await clickButtons(page, 'Add existing control');
  await captureScreen('add-sheet');
  await clickButtons(page, 'Cancel', /^Switch/);
  await captureScreen('edit-sheet');
  await clickButtons(page, 'Delete control');
  await captureScreen('delete-dialog');
});
