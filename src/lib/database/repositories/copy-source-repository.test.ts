import type { FixtureLine } from '@/domain/records';
import { seedAuditWithSpace, seedFixtureLine, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { systemClock } from '@/lib/clock';
import { duplicateSpace } from './copy-repository';
import { listCopySources } from './copy-source-repository';

async function setUpAudit() {
  let timeMs = Date.UTC(2026, 0, 1);
  const store = await createTestStore({ clock: { ...systemClock, getTimeMs: () => timeMs++ } });
  const { audit, floor } = await seedAuditWithSpace(store);
  return {
    store,
    async countSpace(name: string, ...lines: Partial<FixtureLine>[]) {
      const space = await seedSpace(store, floor, { name });
      for (const line of lines) {
        await seedFixtureLine(store, space, line);
      }
      return space;
    },
    listSourceNames: async () => (await listCopySources(store.database.reader, audit.id)).map(source => source.name),
  };
}

describe('listCopySources', () => {
  it('lists the five most recently counted spaces', async () => {
    const { countSpace, listSourceNames } = await setUpAudit();
    for (const quantity of [1, 2, 3, 4, 5, 6]) {
      await countSpace(`Room ${quantity}`, { quantity });
    }
    expect(await listSourceNames()).toEqual(['Room 6', 'Room 5', 'Room 4', 'Room 3', 'Room 2']);
  });

  it('lists only the latest of the spaces with the same fixtures, however their lines are split', async () => {
    const { countSpace, listSourceNames } = await setUpAudit();
    await countSpace('Office', { quantity: 4 }, { technology: 'cfl', quantity: 4 });
    await countSpace('Lab', { technology: 'cfl', quantity: 4 }, { quantity: 1 }, { quantity: 3 });
    expect(await listSourceNames()).toEqual(['Lab']);
  });

  it('treats other watts as other fixtures', async () => {
    const { countSpace, listSourceNames } = await setUpAudit();
    await countSpace('Office', { wattsPerFixture: 59 });
    await countSpace('Lab', { wattsPerFixture: 52 });
    expect(await listSourceNames()).toEqual(['Lab', 'Office']);
  });

  it('finds a space from before a long run of duplicates', async () => {
    const { store, countSpace, listSourceNames } = await setUpAudit();
    await countSpace('Lobby', { quantity: 30 });
    await duplicateSpace(store, { id: (await countSpace('Room 1', { quantity: 2 })).id, copyCount: 100 });
    expect(await listSourceNames()).toEqual([expect.stringMatching(/^Room/), 'Lobby']);
  });
});
