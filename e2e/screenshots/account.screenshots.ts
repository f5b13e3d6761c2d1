import type { Page } from '@playwright/test';
import { seedSampleAudits } from '@dev/seeding/sample-audits';
import { expect, test } from '../harness/screenshot-test';

const FIRESTORE_REQUESTS = /\/v1\/projects\/[^/]+\/databases\//;

async function addAudit(page: Page, siteName: string): Promise<void> {
  await page.getByRole('button', { name: 'New audit' }).click();
  await page.getByLabel('Site name').fill(siteName);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('sign-in', async ({ page, account, addresses, captureScreen }) => {
  await page.goto(addresses.previewUrl);
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await captureScreen('sign-in', { isMainScreen: true });

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-refused');

  await page.route(`${addresses.authEmulatorUrl}/**`, () => {});
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await captureScreen('sign-in-progress');
});

test('drawer and settings', async ({ page, device, captureScreen }) => {
  await device.signIn();
  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureScreen('drawer');
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen('settings', { isMainScreen: true });
});

test('sync status', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await page.getByRole('button', { name: 'Sync status' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen('sync-status-synced');

  await device.goOffline();
  await device.restart();
  await addAudit(page, 'Lakeview Offices');
  await page.getByRole('button', { name: 'Sync status' }).click();
  await captureScreen('sync-status-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('sign-out-warning');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.route(FIRESTORE_REQUESTS, route => route.abort());
  await device.goOnline();
  await expect(async () => {
    await page.getByRole('button', { name: 'Sync now' }).click();
    expect(await page.getByRole('button', { name: 'Retry' }).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await captureScreen('sync-status-error', { isMainScreen: true });

  await page.unroute(FIRESTORE_REQUESTS);
  await page.route(/:commit/, () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/^Uploading/)).toBeVisible();
  await captureScreen('sync-status-uploading');
});

test('first download', async ({ page, device, captureScreen }) => {
  await page.route(FIRESTORE_REQUESTS, () => {});
  await device.submitSignIn();
  await captureScreen('first-download');
  await device.goOffline();
  await captureScreen('first-download-offline');
});

test('expired session', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await expect(page.getByText('Riverside Middle School')).toBeVisible();
  await page.evaluate(() => Object.keys(localStorage).filter(key => key.startsWith('firebase:authUser')).forEach(key => localStorage.removeItem(key)));
  await device.restart();
  await expect(page.getByText(/^Sign in again/)).toBeVisible();
  await captureScreen('session-expired');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen('sign-in-again');
});

test('recovery', async ({ page, addresses, device, captureScreen }) => {
  await device.signIn();
  // A browser lets one tab at a time open the database, so it fails to open in the other one.
  await page.goto('about:blank');
  const secondTab = await page.context().newPage();
  await secondTab.goto(addresses.previewUrl);
  await expect(secondTab.getByText('No audits yet')).toBeVisible();
  await page.goto(addresses.previewUrl);
  await expect(page.getByText('Luxtally hit a problem')).toBeVisible();
  await captureScreen('recovery');
});
