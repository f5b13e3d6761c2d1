import type { ServiceAddresses } from '@dev/service-addresses';
import type { Account } from './account';
import type { Device } from './device';
import { readServiceOrigin } from '@dev/scripts/support/ports';
import { getServiceAddresses } from '@dev/service-addresses';
import { test as baseTest, expect } from '@playwright/test';
import { createAccount } from './account';
import { createDevice } from './device';

type Fixtures = {
  addresses: ServiceAddresses;
  /** A new, empty account for this test alone. */
  account: Account;
  /** The device that shows `page`. It starts signed out. */
  device: Device;
  /** Signs the account in on another device. */
  openSecondDevice: () => Promise<Device>;
  /** Errors that the app did not catch, on any device. One fails the test. */
  uncaughtErrors: Error[];
};

export const test = baseTest.extend<Fixtures>({
  addresses: getServiceAddresses(readServiceOrigin()),

  uncaughtErrors: [async ({ context }, provide) => {
    const errors: Error[] = [];
    context.on('weberror', webError => errors.push(webError.error()));
    await provide(errors);
    expect(errors).toEqual([]);
  }, { auto: true }],

  async account({ addresses }, provide) {
    const account = await createAccount(addresses);
    await provide(account);
    await account.close();
  },

  async device({ page, account, addresses }, provide) {
    await provide(createDevice(page, account, addresses.previewUrl));
  },

  async openSecondDevice({ browser, account, addresses, uncaughtErrors }, provide) {
    const devices: Device[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      const device = createDevice(page, account, addresses.previewUrl);
      devices.push(device);
      await device.signIn();
      return device;
    });
    await Promise.all(devices.map(device => device.page.close()));
  },
});

export { expect };
