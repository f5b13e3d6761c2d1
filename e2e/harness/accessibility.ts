import type { Page } from '@playwright/test';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs axe's WCAG A and AA rules. It retries, because text in a fade has less contrast than it will have. */
export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  await expect.poll(async () => {
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']).setLegacyMode().analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  }).toEqual([]);
}
