import { seedAuditWithSpace, seedFixtureLine } from '@dev/testing/seed-records';
import { clickButtons, clickRadios } from './harness/click-controls';
import { openSpace } from './harness/open-space';
import { expect, test } from './harness/test';

test('acceptance check 11: a proposed occupancy sensor is listed under Proposed and leaves the kW unchanged', async ({ page, account, device }) => {
  await account.seed(async (store) => {
    const { space } = await seedAuditWithSpace(store);
    for (const quantity of [4, 6, 10]) {
      await seedFixtureLine(store, space, { quantity });
    }
  });
  await device.signIn();
  await openSpace(page);
  const totals = page.getByText('Floor 1 · 20 fixtures · 1.18 kW');
  await expect(totals).toBeVisible();

  await page.getByRole('tab', { name: 'Controls' }).click();
  await clickButtons(page, 'Add proposed control');
  await clickRadios(page, 'Occupancy sensor');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('4');
  await clickButtons(page, 'Add');

  await expect(page.getByRole('button', { name: 'Edit Occupancy sensor, Proposed' })).toHaveText('4');
  await expect(totals).toBeVisible();
});
