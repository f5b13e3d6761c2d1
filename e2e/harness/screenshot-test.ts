import type { Page, ViewportSize } from '@playwright/test';
import { Buffer } from 'node:buffer';
import path from 'node:path';
import { REPOSITORY_ROOT } from '@dev/scripts/support/paths';
import { test as baseTest } from './test';

type Variant = { name: string; colorScheme: 'light' | 'dark'; viewport?: ViewportSize };

/** Saves the current state in light and dark and, for a main screen, at all eight sizes. */
type CaptureScreen = (name: string, options?: { isMainScreen?: boolean }) => Promise<void>;

const DEVICE_SIZES = [[320, 568], [430, 932], [744, 1133], [1024, 1366]] as const;
const THEME_VARIANTS: Variant[] = [{ name: 'light', colorScheme: 'light' }, { name: 'dark', colorScheme: 'dark' }];
const SIZE_VARIANTS = DEVICE_SIZES
  .flatMap(([shortEdge, longEdge]) => [{ width: shortEdge, height: longEdge }, { width: longEdge, height: shortEdge }])
  .map((viewport): Variant => ({ name: `${viewport.width}x${viewport.height}`, colorScheme: 'light', viewport }));

// A spinner never settles.
const MAX_CAPTURE_COUNT = 6;
const FRAMES_BETWEEN_CAPTURES = 6;

function selectVariants(isMainScreen: boolean): Variant[] {
  const allVariants = [...THEME_VARIANTS, ...SIZE_VARIANTS];
  const selectedNames: string[] | undefined = process.env.SCREENSHOT_VARIANTS?.split(',');
  if (!selectedNames) {
    return isMainScreen ? allVariants : THEME_VARIANTS;
  }
  return selectedNames.map((selectedName) => {
    const variant = allVariants.find(({ name }) => name === selectedName.trim());
    if (!variant) {
      throw new Error(`SCREENSHOT_VARIANTS takes ${allVariants.map(({ name }) => name).join(', ')}, received "${selectedName}"`);
    }
    return variant;
  });
}

/** Captures until two consecutive images match, so that no transition is caught halfway. */
async function saveSettledScreenshot(page: Page, filePath: string, scale: 'css' | 'device'): Promise<void> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    for (let frameCount = 0; frameCount < FRAMES_BETWEEN_CAPTURES; frameCount++) {
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    const image = await page.screenshot({ path: filePath, scale });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

export const test = baseTest.extend<{ captureScreen: CaptureScreen }>({
  async captureScreen({ page }, provide, testInfo) {
    const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', path.basename(testInfo.file, '.screenshots.ts'));
    await provide(async (name, { isMainScreen = false } = {}) => {
      const initialViewport = page.viewportSize()!;
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      for (const { name: variantName, colorScheme, viewport } of selectVariants(isMainScreen)) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport ?? initialViewport);
        await saveSettledScreenshot(page, path.join(outputDirectory, `${name}.${variantName}.png`), viewport ? 'css' : 'device');
      }
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(initialViewport);
    });
  },
});

export { expect } from './test';
