import type { Locator, Page } from '@playwright/test';
import type { Account } from './harness/account';
import type { Device } from './harness/device';
import type { PhotoCategory } from '@/domain/enums';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getSamplePhotoPath } from '@dev/seeding/sample-photos';
import { seedAudit, seedAuditWithSpace, seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { expectNoAccessibilityViolations } from './harness/accessibility';
import { clickButtons, clickRadios } from './harness/click-controls';
import { openSpace } from './harness/open-space';
import { chooseFromLibrary, setCameraAccess, takePhoto } from './harness/photos';
import { expect, test } from './harness/test';
import { createTestImage, inspectTestImage } from './harness/test-images';

const SITE_NAME = 'Riverside Middle School';
const LINE_CARD = /^T8 troffer/;
const LINE_CAMERA = /^Add photo of/;

/** Signs in and opens a space that has one line with a photo of each of `categories`. */
async function openSpaceWithLine(account: Account, device: Device, categories: PhotoCategory[] = []): Promise<void> {
  await account.seed(async (store) => {
    const line = await seedFixtureLine(store, (await seedAuditWithSpace(store)).space);
    for (const [index, category] of categories.entries()) {
      await seedPhoto(store, line, { category, takenAt: new Date(index).toISOString() });
    }
  });
  await device.signIn();
  await openSpace(device.page);
}

async function captureAuditOffline(account: Account, device: Device): Promise<void> {
  const { page } = device;
  await account.seed(seedAudit);
  await setCameraAccess(page, true);
  await device.signIn();
  await page.getByText(SITE_NAME).click();
  await device.goOffline();

  await clickButtons(page, 'Add floor');
  await page.getByRole('dialog').getByRole('button', { name: 'Add floor' }).click();
  await clickButtons(page, 'Add space to Floor 1');
  await page.getByRole('dialog').getByLabel('Name', { exact: true }).fill('Classroom 101');
  await clickButtons(page, 'Add space', 'Add fixture');
  await clickRadios(page, 'T8', 'Troffer', '2×4 32 W', '2 lamps');
  await clickButtons(page, '+10', 'Add', LINE_CAMERA);
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'View 1 photo' })).toBeVisible();
  await clickRadios(page, 'Ballast label');
  await chooseFromLibrary(page, getSamplePhotoPath('ballast'));
  await expect(page.getByRole('button', { name: 'View 2 photos' })).toBeVisible();
  await device.restart();
}

function readStoredPhotos(account: Account): Buffer[] {
  return account.listStoredPhotos().map(fileName => readFileSync(path.join(account.photoDirectory, fileName)));
}

function getSortedHashes(files: Buffer[]): string[] {
  return files.map(file => createHash('sha256').update(file).digest('hex')).sort();
}

/** The bytes of each thumbnail that the page has decoded. */
async function getShownPhotoHashes(page: Page): Promise<string[]> {
  const files = await page.getByRole('button', { name: / photo, / }).locator('img').evaluateAll((images: HTMLImageElement[]) =>
    Promise.all(images.filter(image => image.naturalWidth > 0).map(async image => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())])));
  return getSortedHashes(files.map(bytes => Buffer.from(bytes)));
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger for each pair of horizontal offsets from the center of `locator`. */
async function moveFingers(locator: Locator, offsets: [start: number, end: number][]): Promise<void> {
  const stepCount = 10;
  const { x, y } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = offsets.map(([start, end], id) => ({ id, x: x + start + (end - start) * step / stepCount, y }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 7: a floor, space, fixture and 2 photos added offline survive a restart as Pending', async ({ page, account, device }) => {
  await captureAuditOffline(account, device);

  await expect(page.getByText('Pending 5')).toBeVisible();
  await openSpace(page);
  await clickButtons(page, LINE_CARD);
  await expect(page.getByRole('button', { name: 'Fixture photo, Waiting to upload' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ballast label photo, Waiting to upload' })).toBeVisible();
  await expect.poll(() => getShownPhotoHashes(page)).toHaveLength(2);
});

test('acceptance check 8: back online the badge turns Synced, and a second device shows the same image bytes', async ({ page, account, device, openSecondDevice }) => {
  await captureAuditOffline(account, device);
  await expect(page.getByText('Pending 5')).toBeVisible();

  await device.goOnline();

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  const storedHashes = getSortedHashes(readStoredPhotos(account));
  expect(storedHashes).toHaveLength(2);
  const secondDevice = await openSecondDevice();
  for (const devicePage of [page, secondDevice.page]) {
    await openSpace(devicePage);
    await clickButtons(devicePage, LINE_CARD);
    await expect.poll(() => getShownPhotoHashes(devicePage)).toEqual(storedHashes);
  }
});

test('acceptance check 9: with camera access denied, Add photo offers Open Settings and the library still works', async ({ page, account, device }) => {
  await setCameraAccess(page, false);
  await openSpaceWithLine(account, device);

  await clickButtons(page, LINE_CARD, 'Add photo');

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await chooseFromLibrary(page, getSamplePhotoPath('fixture'));
  await expect(page.getByRole('button', { name: 'View 1 photo' })).toBeVisible();
});

test('acceptance check 12: deleting a line removes its 2 photos and queues the deletes', async ({ page, account, device }) => {
  await openSpaceWithLine(account, device, ['fixture', 'ballast']);
  await clickButtons(page, LINE_CARD);
  await expect.poll(() => getShownPhotoHashes(page)).toHaveLength(2);
  await device.goOffline();

  await clickButtons(page, 'Delete fixture', 'Delete');

  await expect(page.getByRole('heading', { name: 'No fixtures yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
  await device.restart();
  await expect(page.getByText('Pending 3')).toBeVisible();
  await device.goOnline();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await expect.poll(account.listStoredPhotos).toEqual([]);
});

test('a downloaded photo still shows after an offline restart', async ({ page, account, device }) => {
  await openSpaceWithLine(account, device, ['nameplate']);
  await clickButtons(page, LINE_CARD);
  await expect.poll(() => getShownPhotoHashes(page)).toHaveLength(1);

  await device.goOffline();
  await device.restart();

  await openSpace(page);
  await clickButtons(page, LINE_CARD);
  await expect.poll(() => getShownPhotoHashes(page)).toEqual(getSortedHashes(readStoredPhotos(account)));
});

test('an upload that a restart interrupts resumes, and the store ends with one file', async ({ page, account, device }) => {
  await openSpaceWithLine(account, device);
  await account.setPhotoStoreMode('delay');
  await clickButtons(page, LINE_CAMERA);
  const upload = page.waitForRequest(request => request.method() === 'PUT');
  await chooseFromLibrary(page, getSamplePhotoPath('fixture'));
  await upload;

  await device.restart();
  await account.setPhotoStoreMode('succeed');

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(account.listStoredPhotos()).toHaveLength(1);
});

const SAVED_IMAGE_CASES = [
  {
    name: 'a portrait photo with EXIF rotation is saved upright, with a long edge of 2048 px',
    source: { width: 2400, height: 1200, hasExifRotation: true },
    expected: { width: 1024, height: 2048, topRightColor: 'red' },
  },
  { name: 'a small photo is not enlarged', source: { width: 640, height: 480 }, expected: { width: 640, height: 480, topRightColor: 'blue' } },
];

for (const { name, source, expected } of SAVED_IMAGE_CASES) {
  test(name, async ({ page, account, device }) => {
    await openSpaceWithLine(account, device);
    await clickButtons(page, LINE_CAMERA);

    await chooseFromLibrary(page, await createTestImage(page, source));

    await expect.poll(account.listStoredPhotos).toHaveLength(1);
    const storedPhoto = readStoredPhotos(account)[0]!;
    expect(storedPhoto.includes('Exif')).toBe(false);
    expect(await inspectTestImage(page, storedPhoto)).toEqual(expected);
  });
}

test('a file that is not an image gets a message', async ({ page, account, device }) => {
  await openSpaceWithLine(account, device);
  await clickButtons(page, LINE_CAMERA);

  await chooseFromLibrary(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });

  await expect(page.getByText('That image couldn’t be read. Choose another one.')).toBeVisible();
});

test.describe('the viewer', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, account, device }) => {
    await openSpaceWithLine(account, device, ['fixture', 'ballast']);
    await clickButtons(page, LINE_CARD, 'Fixture photo, Uploaded');
  });

  test('shows the next photo after a swipe', async ({ page }) => {
    await moveFingers(page.getByRole('img', { name: 'Fixture photo' }), [[150, -150]]);

    await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  });

  test('enlarges the photo on a pinch', async ({ page }) => {
    const image = page.getByRole('img', { name: 'Fixture photo' });

    await moveFingers(image, [[-30, -150], [30, 150]]);

    await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(2 * page.viewportSize()!.width);
  });
});

test('the Photos tab, the viewer and the camera have no accessibility violations', async ({ page, account, device }) => {
  await setCameraAccess(page, true);
  await openSpaceWithLine(account, device, ['fixture']);

  await page.getByRole('tab', { name: /^Photos/ }).click();
  await expect.poll(() => getShownPhotoHashes(page)).toHaveLength(1);
  await expectNoAccessibilityViolations(page);
  await clickButtons(page, 'Fixture photo, Uploaded');
  await expect(page.getByRole('heading', { name: 'Photo 1 of 1' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await clickButtons(page, 'Back', 'Add photo');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await expectNoAccessibilityViolations(page);
});
