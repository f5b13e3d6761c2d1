import type { Space } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import { renderApp } from '@dev/testing/render-app';
import { renderSpace } from '@dev/testing/render-space';
import { seedAudit, seedControl, seedFixtureLines, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { outboxItems } from '@/lib/database/sync-tables';
import { MAX_ATTEMPTS } from '@/lib/sync/retry-policy';

const RECORD_COUNT = 300;
// The mocked viewport is 40 rows high, and a list mounts a few more ahead of the scroll.
const MAX_MOUNTED_ROW_COUNT = 60;

function seedMany(seedRecord: (recordNumber: number) => Promise<unknown>) {
  return Promise.all(range(RECORD_COUNT).map(seedRecord));
}

const seedAudits = (store: RecordStore) => seedMany(siteNumber => seedAudit(store, { siteName: `Site ${siteNumber}` }));

async function renderLargeAudit() {
  const app = await renderApp({
    isOnline: false,
    async seed(store) {
      const floor = await seedFloor(store, await seedAudit(store));
      await seedMany(roomNumber => seedSpace(store, floor, { name: `Room ${roomNumber}` }));
    },
  });
  await app.user.press(await screen.findByText('Riverside Middle School'));
  return app;
}

async function countTexts(text: RegExp): Promise<number> {
  return (await screen.findAllByText(text)).length;
}

describe('only the rows in view are mounted', () => {
  it('in the audit list', async () => {
    await renderApp({ isOnline: false, seed: seedAudits });

    expect(await countTexts(/^Site \d+$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('in the floor tree', async () => {
    await renderLargeAudit();

    await screen.findByText('Room 30');
    expect(await countTexts(/^Room \d+$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('in an expanded group of the summary', async () => {
    const { pressButtons } = await renderLargeAudit();
    await pressButtons(/Connected kW/, /^300 spaces .*counted/);

    expect(await countTexts(/^Room \d+$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('among the fixture lines', async () => {
    await renderSpace({ seed: (store, space) => seedFixtureLines(store, space, RECORD_COUNT) });

    expect(await countTexts(/^T8 troffer$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('among the controls', async () => {
    const { pressByRole } = await renderSpace({ seed: (store, space) => seedMany(() => seedControl(store, space, { controlType: 'dimmer' })) });
    await pressByRole('tab', /^Controls/);

    expect(await countTexts(/^Dimmer$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('among the photos', async () => {
    const { pressByRole } = await renderSpace({ seed: (store, space) => seedMany(() => seedPhoto(store, space, { category: 'nameplate' })) });
    await pressByRole('tab', /^Photos/);

    const tilesPerRow = 3;
    expect(await countTexts(/^Nameplate$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT * tilesPerRow);
  });

  it('among the problems and audits of Sync status', async () => {
    const { pressButtons } = await renderApp({
      isOnline: false,
      async seed(store) {
        await seedAudits(store);
        await store.database.runTransaction('sync', transaction => transaction.update(outboxItems).set({ attempts: MAX_ATTEMPTS, lastError: 'refused' }));
      },
    });
    await pressButtons(/^Sync status/);

    await screen.findByText('Needs attention');
    expect(await countTexts(/^Site \d+$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});

/** Each render of a compiled component or hook calls the compiler runtime's `c` once. */
async function countRendersOfIncrement(lineCount: number): Promise<number> {
  const { user } = await renderSpace({ seed: (store: RecordStore, space: Space) => seedFixtureLines(store, space, lineCount) });
  await screen.findByText(new RegExp(` ${12 * lineCount} fixtures`));
  const [increaseButton] = await screen.findAllByLabelText(/^Increase/);
  const memoCacheSpy = jest.spyOn(jest.requireActual('react/compiler-runtime'), 'c');

  await user.press(increaseButton!);
  await screen.findByText(new RegExp(` ${12 * lineCount + 1} fixtures`));

  const renderCount = memoCacheSpy.mock.calls.length;
  memoCacheSpy.mockRestore();
  screen.unmount();
  return renderCount;
}

it('renders no other card on +1', async () => {
  const otherCardCount = 30;

  const baselineCount = await countRendersOfIncrement(1);
  const renderCount = await countRendersOfIncrement(1 + otherCardCount);

  expect(baselineCount).toBeGreaterThan(0);
  // Rendering the other cards would add at least one call for each.
  expect(renderCount - baselineCount).toBeLessThan(otherCardCount);
});
