import type { Page } from '@playwright/test';
import { seedAuditWithSpace, seedFixtureLine } from '@dev/testing/seed-records';
import { expectNoAccessibilityViolations } from './harness/accessibility';
import { clickButtons, clickRadios } from './harness/click-controls';
import { openSpace } from './harness/open-space';
import { expect, test } from './harness/test';

async function chooseTroffer(page: Page) {
  await clickButtons(page, 'Add fixture');
  await clickRadios(page, 'T8', 'Troffer', '2×4 32 W', '2 lamps');
}

function getCards(page: Page) {
  return page.getByRole('button', { name: /^T8 troffer/ });
}

test.describe('in an empty space', () => {
  test.beforeEach(async ({ page, account, device }) => {
    await account.seed(seedAuditWithSpace);
    await device.signIn();
    await openSpace(page);
  });

  test('acceptance check 2: clearing the watts disables the button, which reads "Enter watts"', async ({ page }) => {
    await chooseTroffer(page);

    await page.getByLabel('Watts', { exact: true }).clear();

    await expect(page.getByRole('button', { name: 'Enter watts' })).toBeDisabled();
  });

  test('acceptance check 3: twelve 32 W troffers and a cancelled sheet leave one line of 0.38 kW', async ({ page }) => {
    await chooseTroffer(page);
    await page.getByLabel('Watts', { exact: true }).fill('32');
    await clickButtons(page, '+10', '+1', '+1', 'Add');

    await chooseTroffer(page);
    await clickButtons(page, '+5', 'Cancel');

    await expect(page.getByText('Floor 1 · 12 fixtures · 0.38 kW')).toBeVisible();
    await expect(getCards(page)).toHaveCount(1);
  });

  test('acceptance check 4: Undo removes the line and leaves nothing pending', async ({ page, device }) => {
    // Offline, an outbox item that Undo left behind would keep the badge at Pending.
    await device.goOffline();
    await chooseTroffer(page);
    await clickButtons(page, '+5', 'Add');
    await expect(getCards(page)).toHaveCount(1);

    await clickButtons(page, 'Undo');

    await expect(getCards(page)).toHaveCount(0);
    await clickButtons(page, 'Back');
    await expect(page.getByText('Synced', { exact: true }).filter({ visible: true })).toBeVisible();
  });

  test('acceptance check 5: Add again prefills the type and puts the cursor in the empty quantity', async ({ page }) => {
    await chooseTroffer(page);

    await clickButtons(page, '+5', 'Add', 'Add again');

    const quantityField = page.getByRole('textbox', { name: 'Quantity' });
    await expect(page.getByRole('dialog').getByText('2×4 · 2 lamps · 59 W')).toBeVisible();
    await expect(quantityField).toHaveValue('');
    await expect(quantityField).toBeFocused();
  });

  test('a swipe does not discard a sheet that holds a count of 140', async ({ page }) => {
    await chooseTroffer(page);
    await page.getByRole('textbox', { name: 'Quantity' }).fill('140');

    await page.getByRole('heading', { name: 'Add fixture' }).hover();
    await page.mouse.down();
    await page.mouse.move(150, page.viewportSize()!.height - 10, { steps: 10 });
    await page.mouse.up();
    await clickButtons(page, 'Keep editing');

    await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('140');
    await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeInViewport();
  });

  test('rotation keeps the typed count and the Add button in view', async ({ page }) => {
    await chooseTroffer(page);
    await page.getByRole('textbox', { name: 'Quantity' }).fill('140');

    await page.setViewportSize({ width: 568, height: 320 });

    await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('140');
    await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeInViewport({ ratio: 1 });
  });

  test('the Add fixture sheet passes axe', async ({ page }) => {
    await chooseTroffer(page);
    await clickButtons(page, /^More details/);

    await expectNoAccessibilityViolations(page);
  });
});

test('Change type opens with the selected style and size in view', async ({ page, account, device }) => {
  await account.seed(async store => seedFixtureLine(store, (await seedAuditWithSpace(store)).space, { style: 'pendant', size: '3 ft 25 W' }));
  await device.signIn();
  await openSpace(page);

  await clickButtons(page, /^T8 pendant/, 'Change type');

  await expect(page.getByRole('radio', { name: 'Pendant' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: '3 ft 25 W' })).toBeInViewport({ ratio: 1 });
});

test.describe('in a space with a line', () => {
  test.beforeEach(async ({ page, account, device }) => {
    await account.seed(async store => seedFixtureLine(store, (await seedAuditWithSpace(store)).space));
    await device.signIn();
    await openSpace(page);
  });

  test('twelve of a reused type take four taps', async ({ page }) => {
    await clickButtons(page, 'T8 2×4 · 2L');
    await page.keyboard.press('1');
    await page.keyboard.press('2');
    await clickButtons(page, 'Add');

    await expect(page.getByText('Floor 1 · 24 fixtures · 1.42 kW')).toBeVisible();
  });

  test('twenty fast taps on +1 add twenty', async ({ page }) => {
    await page.getByRole('button', { name: /^Increase T8 troffer/ }).click({ clickCount: 20 });

    await expect(page.getByText('Floor 1 · 32 fixtures · 1.89 kW')).toBeVisible();
  });

  test('Fixture detail passes axe', async ({ page }) => {
    await getCards(page).click();
    await expect(page.getByLabel('Watts', { exact: true })).toBeVisible();

    await expectNoAccessibilityViolations(page);
  });
});
