import type { TestAccount } from '@dev/test-accounts';
import type { Page, Route } from '@playwright/test';
import { expect } from '@playwright/test';

export type Device = ReturnType<typeof createDevice>;

async function serveFromOutsideBrowser(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** One installation of the app: a browser context with its own storage and network state. */
export function createDevice(page: Page, account: TestAccount, previewUrl: string) {
  const context = page.context();

  async function submitSignIn() {
    await page.goto(previewUrl);
    await page.getByLabel('Email', { exact: true }).fill(account.email);
    await page.getByLabel('Password', { exact: true }).fill(account.password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Audits', exact: true })).toBeVisible();
  }

  return {
    page,
    /** Opens the app, signs in and waits for the audit list. */
    submitSignIn,

    /** Like `submitSignIn`, and then waits until the account's records have arrived. */
    async signIn() {
      await submitSignIn();
      await expect(page.getByText(/^(No audits yet|Synced)$/).first()).toBeVisible();
    },

    async goOffline() {
      // An installed app keeps its own code and fonts in airplane mode.
      await context.route(`${previewUrl}/**`, serveFromOutsideBrowser);
      // Chromium treats a page that a route served as public, and a public page needs this permission to reach the emulators.
      await context.grantPermissions(['local-network-access']);
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
    },

    /** Ends the app and launches it again, online or offline. */
    async restart() {
      await page.reload();
    },
  };
}
