import type { RecordStore } from '@/lib/database/record-store';
import { Buffer } from 'node:buffer';
import { getSamplePhotoPath } from '@dev/seeding/sample-photos';
import { seedAuditWithSpace, seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { clickButtons, clickRadios } from '../harness/click-controls';
import { openSpace } from '../harness/open-space';
import { chooseFromLibrary, setCameraAccess, takePhoto } from '../harness/photos';
import { expect, test } from '../harness/screenshot-test';

async function seedSpaceWithPhotos(store: RecordStore): Promise<void> {
  const { space } = await seedAuditWithSpace(store);
  const line = await seedFixtureLine(store, space, { location: 'Above the whiteboard' });
  await seedPhoto(store, space, { category: 'ceiling' });
  for (const category of ['fixture', 'nameplate', 'ballast', 'fixture'] as const) {
    await seedPhoto(store, line, { category });
  }
}

test('camera', async ({ page, account, device, captureScreen }) => {
  await account.seed(async store => seedFixtureLine(store, (await seedAuditWithSpace(store)).space));
  await device.signIn();
  await openSpace(page);
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
  await captureScreen('tab-empty');

  await clickButtons(page, 'Add photo');
  await expect(page.getByRole('button', { name: 'Allow camera' })).toBeVisible();
  await captureScreen('camera-not-asked');
  await setCameraAccess(page, false);
  await clickButtons(page, 'Allow camera');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen('camera-denied', { isMainScreen: true });

  await setCameraAccess(page, true);
  await clickButtons(page, 'Done');
  await page.getByRole('tab', { name: /^Fixtures/ }).click();
  await clickButtons(page, /^Add photo of/, 'Zoom in');
  await takePhoto(page);
  await clickRadios(page, 'Ballast label');
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await expect(page.getByRole('button', { name: 'View 1 photo' })).toBeVisible();
  await captureScreen('camera', { isMainScreen: true });

  await chooseFromLibrary(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await expect(page.getByText(/couldn’t be read/)).toBeVisible();
  await captureScreen('camera-unreadable-image');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('no camera', 'NotFoundError'));
  });
  await clickButtons(page, 'Done', /^Add photo of/);
  await expect(page.getByRole('heading', { name: 'No camera available' })).toBeVisible();
  await captureScreen('camera-unavailable');
});

test('gallery', async ({ page, account, device, captureScreen }) => {
  await account.seed(seedSpaceWithPhotos);
  await account.setPhotoStoreMode('refuse');
  await device.signIn();
  await openSpace(page);
  await page.getByRole('tab', { name: /^Photos/ }).click();
  await expect(page.getByRole('button', { name: 'Ceiling photo, Not downloaded yet' })).toBeVisible();
  await captureScreen('tab-not-downloaded');
  await clickButtons(page, /^Ballast label photo/);
  await expect(page.getByRole('heading', { name: 'Not downloaded yet' })).toBeVisible();
  await captureScreen('viewer-not-downloaded');

  await account.setPhotoStoreMode('succeed');
  await clickButtons(page, 'Retry');
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await captureScreen('viewer', { isMainScreen: true });
  await clickButtons(page, 'Delete photo');
  await captureScreen('viewer-delete');

  await account.setPhotoStoreMode('refuse');
  await clickButtons(page, 'Cancel', 'Back', 'Add photo');
  await chooseFromLibrary(page, getSamplePhotoPath('ceiling'));
  await clickButtons(page, 'View 2 photos');
  await expect(page.getByText('Upload failed', { exact: true })).toBeVisible();
  await captureScreen('viewer-upload-failed');
  await clickButtons(page, 'Back', 'Done');
  await captureScreen('tab', { isMainScreen: true });

  await page.getByRole('tab', { name: /^Fixtures/ }).click();
  await clickButtons(page, /^T8 troffer/);
  await expect(page.getByRole('button', { name: 'Nameplate photo, Uploaded' })).toBeVisible();
  await captureScreen('strip');
});
