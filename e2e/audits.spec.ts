import type { Locator, Page } from '@playwright/test';
import type { RecordStore } from '@/lib/database/record-store';
import { readFile } from 'node:fs/promises';
import { seedSampleAudits } from '@dev/seeding/sample-audits';
import { seedAudit, seedAuditWithSpace, seedFloor, seedSpace } from '@dev/testing/seed-records';
import { deleteAudit } from '@/lib/database/repositories/audit-repository';
import { listSiblings } from '@/lib/database/sibling-order';
import { expectNoAccessibilityViolations } from './harness/accessibility';
import { expect, test } from './harness/test';

const TABLET_LANDSCAPE = { width: 1133, height: 744 };
const TABLET_PORTRAIT = { width: 744, height: 1133 };

function getRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

async function seedLongFloor(store: RecordStore): Promise<void> {
  const floor = await seedFloor(store, await seedAudit(store));
  for (let roomNumber = 1; roomNumber <= 120; roomNumber += 1) {
    await seedSpace(store, floor, { name: `Room ${roomNumber}` });
  }
}

async function dragBy(locator: Locator, offset: { x: number; y: number }): Promise<void> {
  const { mouse } = locator.page();
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, { steps: 30 });
  await mouse.up();
}

test('acceptance check 1: a fresh install with no audits shows "No audits yet" and a New audit button', async ({ page, device }) => {
  await device.signIn();

  await expect(page.getByRole('heading', { name: 'No audits yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New audit' })).toBeVisible();
});

test('a swipe on an audit asks before it deletes', async ({ page, account, device }) => {
  await account.seed(seedAuditWithSpace);
  await device.signIn();

  await dragBy(getRow(page, 'Riverside Middle School'), { x: -150, y: 0 });
  await page.getByRole('dialog', { name: 'Delete Riverside Middle School?' }).getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No audits yet' })).toBeVisible();
});

test('a dragged floor keeps its new position on another device', async ({ page, account, device }) => {
  const audit = await account.seed(async (store) => {
    const seededAudit = await seedAudit(store);
    for (const name of ['Roof', 'Ground', 'Upper']) {
      await seedFloor(store, seededAudit, { name });
    }
    return seededAudit;
  });
  await device.signIn();
  await getRow(page, audit.siteName).click();
  await page.getByRole('button', { name: 'Options for Roof' }).click();
  await page.getByRole('button', { name: 'Reorder floors' }).click();

  await dragBy(page.getByTestId('drag-handle').first(), { x: 0, y: 150 });

  await expect.poll(() => account.seed(store => listSiblings(store.database.reader, { entity: 'floor', parentId: audit.id })))
    .toMatchObject([{ name: 'Ground' }, { name: 'Upper' }, { name: 'Roof' }]);
});

test('the reorder view of a long floor opens at the chosen space', async ({ page, account, device }) => {
  await account.seed(seedLongFloor);
  await device.signIn();
  await getRow(page, 'Riverside Middle School').click();
  await page.getByRole('searchbox', { name: 'Find a space' }).fill('Room 100');

  await page.getByRole('button', { name: 'Options for Room 100' }).click();
  await page.getByRole('button', { name: 'Reorder spaces' }).click();

  await expect(page.getByRole('button', { name: 'Move Room 100 up' })).toBeInViewport();
});

test('the tree mounts only the rows in view and finds a space by name', async ({ page, account, device }) => {
  await account.seed(seedLongFloor);
  await device.signIn();
  await getRow(page, 'Riverside Middle School').click();
  await expect(page.getByText('120 spaces')).toBeVisible();
  await expect(getRow(page, 'Room 1')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Room/ }).count()).toBeLessThan(30);

  await page.getByRole('searchbox', { name: 'Find a space' }).fill('room 117');
  await getRow(page, 'Room 117').click();

  await expect(page.getByRole('heading', { name: 'Room 117' })).toBeVisible();
});

test('rotating a tablet keeps the selected space and the text being typed', async ({ page, account, device }) => {
  await account.seed(seedAuditWithSpace);
  await page.setViewportSize(TABLET_LANDSCAPE);
  await device.signIn();
  await getRow(page, 'Riverside Middle School').click();
  await getRow(page, 'Classroom 101').click();
  await page.getByRole('button', { name: /^Hours a year/ }).click();
  // An invalid entry is never stored, so it survives only if the field stays mounted.
  await page.getByLabel('Hours a day').fill('99');

  await page.setViewportSize(TABLET_PORTRAIT);
  await expect(page.getByRole('heading', { name: 'Floors and spaces' })).toBeHidden();
  await expect(page.getByLabel('Hours a day')).toHaveValue('99');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Floors and spaces' })).toBeVisible();
});

test('an audit that another device deletes closes with a message', async ({ page, account, device }) => {
  const { audit } = await account.seed(seedAuditWithSpace);
  await device.signIn();
  await getRow(page, audit.siteName).click();
  await expect(getRow(page, 'Classroom 101')).toBeVisible();

  await account.seed(store => deleteAudit(store, audit.id));

  await expect(page.getByText('This audit was deleted on another device.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No audits yet' })).toBeVisible();
});

test('an audit is shared as CSV while offline', async ({ page, account, device }) => {
  await account.seed(seedAuditWithSpace);
  await device.signIn();
  await page.getByRole('button', { name: 'Options for Riverside Middle School' }).click();
  await device.goOffline();

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Share as CSV' }).click()]);

  expect(download.suggestedFilename()).toBe('Riverside-Middle-School-audit.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFSite,Floor,Space,.*\r\nRiverside Middle School,Floor 1,Classroom 101,/);
});

test('the audit list, the tree and the summary have no accessibility violations', async ({ page, account, device }) => {
  await account.seed(seedSampleAudits);
  await device.signIn();
  await expect(getRow(page, 'Riverside Middle School')).toContainText('fixtures');
  await expectNoAccessibilityViolations(page);

  await getRow(page, 'Riverside Middle School').click();
  await expect(getRow(page, 'Gym')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Mark complete' }).click();
  await expect(page.getByRole('heading', { name: 'Check before you leave' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
