import type { Page } from '@playwright/test';
import { clickButtons, clickRadios } from './harness/click-controls';
import { expect, test } from './harness/test';

const SITE_NAME = 'Harbor Point Offices';

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function submitSheet(page: Page, fieldLabel: string, value: string, buttonName: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: fieldLabel, exact: true }).fill(value);
  await sheet.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(sheet).toBeHidden();
}

async function expectCountedAudit(page: Page): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${SITE_NAME}`) }).click();
  await expect(page.getByRole('group', { name: '0.38 Connected kW' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Floor 1 1 space · 12 fixtures' })).toBeVisible();
}

test('fixtures counted offline survive a restart and reach a second device', async ({ page, device, openSecondDevice }) => {
  await device.signIn();
  await expect(page.getByRole('heading', { name: 'No audits yet' })).toBeVisible();

  await test.step('count twelve 32 W troffers offline', async () => {
    await device.goOffline();
    await clickButtons(page, 'New audit');
    await submitSheet(page, 'Site name', SITE_NAME, 'Save');
    await clickButtons(page, 'Add floor');
    await submitSheet(page, 'Name', 'Floor 1', 'Add floor');
    await clickButtons(page, 'Add space to Floor 1');
    await submitSheet(page, 'Name', 'Lobby', 'Add space');
    await clickButtons(page, 'Add fixture');
    await clickRadios(page, 'T8', 'Troffer', '2×4 32 W', '2 lamps');
    await expect(page.getByRole('textbox', { name: 'Watts', exact: true })).toHaveValue('59');
    await page.getByRole('textbox', { name: 'Watts', exact: true }).fill('32');
    await submitSheet(page, 'Quantity', '12', 'Add');

    await expect(getVisibleText(page, 'Floor 1 · 12 fixtures · 0.38 kW')).toBeVisible();
    await clickButtons(page, 'Back');
    await expect(getVisibleText(page, 'Pending 4')).toBeVisible();
  });

  await test.step('restart while offline', async () => {
    await device.restart();

    await expectCountedAudit(page);
    await expect(getVisibleText(page, 'Pending 4')).toBeVisible();
  });

  await test.step('go online and open a second device', async () => {
    await device.goOnline();
    await expect(getVisibleText(page, 'Synced')).toBeVisible();

    const secondDevice = await openSecondDevice();
    await expectCountedAudit(secondDevice.page);
  });
});
