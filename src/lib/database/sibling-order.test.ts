import type { RecordStore } from './record-store';
import type { SiblingGroup } from './sibling-order';
import { seedAudit, seedFloor } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { writeLocalChange } from './record-store';
import { listSiblings, moveSibling, reserveSortOrdersAfter } from './sibling-order';
import { outboxItems } from './sync-tables';

/** Floors named A, B, C and so on, with ascending ids and an empty outbox. */
async function seedFloors(sortOrders: number[]) {
  const store = await createTestStore();
  const audit = await seedAudit(store);
  const getId = (index: number) => `00000000-0000-4000-8000-00000000000${index}`;
  for (const [index, sortOrder] of sortOrders.entries()) {
    await seedFloor(store, audit, { id: getId(index), name: 'ABCD'.charAt(index), sortOrder });
  }
  await store.database.runTransaction('sync', async transaction => transaction.delete(outboxItems));
  const group: SiblingGroup = { entity: 'floor', parentId: audit.id };
  return { store, group, getId };
}

async function readNames(store: RecordStore, group: SiblingGroup): Promise<string> {
  return (await listSiblings(store.database.reader, group)).map(sibling => sibling.name).join('');
}

function readQueuedIds(store: RecordStore) {
  return store.database.reader.select({ id: outboxItems.recordId }).from(outboxItems);
}

describe('moveSibling', () => {
  it.each([[0, 1, 'BACD'], [3, -1, 'ABDC'], [0, 3, 'BCDA'], [2, -2, 'CABD']])('moves index %i by %i to give %s', async (index, offset, expectedNames) => {
    const { store, group, getId } = await seedFloors([100, 200, 300, 400]);

    await moveSibling(store, { group, id: getId(index), offset });

    expect(await readNames(store, group)).toBe(expectedNames);
  });

  it('queues only the moved row', async () => {
    const { store, group, getId } = await seedFloors([100, 200, 300]);

    await moveSibling(store, { group, id: getId(0), offset: 1 });

    expect(await readQueuedIds(store)).toEqual([{ id: getId(0) }]);
  });

  it('writes nothing for a move past the end', async () => {
    const { store, group, getId } = await seedFloors([100, 200]);

    await moveSibling(store, { group, id: getId(1), offset: 1 });

    expect(await readQueuedIds(store)).toEqual([]);
  });

  it('moves a row between two rows that are tied', async () => {
    const { store, group, getId } = await seedFloors([100, 100, 100]);

    await moveSibling(store, { group, id: getId(2), offset: -1 });

    expect(await readNames(store, group)).toBe('ACB');
  });

  it('keeps moving rows into one gap after it is exhausted', async () => {
    const { store, group, getId } = await seedFloors([0, 8, 16]);

    for (let moveIndex = 0; moveIndex < 21; moveIndex += 1) {
      await moveSibling(store, { group, id: getId(2 - moveIndex % 2), offset: -1 });
    }

    expect(await readNames(store, group)).toBe('ACB');
  });
});

describe('reserveSortOrdersAfter', () => {
  it('shifts the following sibling past the reserved values', async () => {
    const { store, group, getId } = await seedFloors([1, 2, 9]);

    const sortOrders = await writeLocalChange(store, writer => reserveSortOrdersAfter(writer, group, getId(0), 2));

    expect(sortOrders).toEqual([3, 5]);
    expect((await listSiblings(store.database.reader, group)).map(sibling => sibling.sortOrder)).toEqual([1, 7, 9]);
  });
});
