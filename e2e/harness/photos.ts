import type { Page } from '@playwright/test';
import type { Buffer } from 'node:buffer';
import { clickButtons } from './click-controls';

type LibraryFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Granting any list of permissions denies all others, so an empty list denies the camera. */
export async function setCameraAccess(page: Page, isGranted: boolean): Promise<void> {
  await page.context().grantPermissions(isGranted ? ['camera'] : []);
}

/** In a browser expo-camera reports ready before the first video frame, and rejects a capture until that frame arrives. */
export async function takePhoto(page: Page): Promise<void> {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await clickButtons(page, 'Take photo');
}

/** Call it on the camera screen. */
export async function chooseFromLibrary(page: Page, file: LibraryFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, 'Choose from library');
  await (await fileChooser).setFiles(file);
}
