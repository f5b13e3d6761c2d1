import { createFakeClock } from '@dev/fakes/fake-clock';
import { seedAuditWithSpace, seedControl, seedFixtureLine, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { eq } from 'drizzle-orm';
import { findLiveRecord, RecordNotFoundError } from './record-reads';
import { writeLocalChange } from './record-store';
import { fixtureLines } from './record-tables';
import { deleteRecord, insertRecords, undoInsert, updateRecord } from './record-writes';
import { outboxItems } from './sync-tables';

let clock, store, audit, floor, space, line;

beforeEach(async () => {
  clock = createFakeClock('2026-03-02T09:00:00.000Z');
  store = await createTestStore({ clock });
  ({ audit, floor, space } = await seedAuditWithSpace(store));
  line = await seedFixtureLine(store, space, { quantity: 12 });
});

const updateLine = changes => writeLocalChange(store, writer => updateRecord(writer, 'fixtureLine', line.id, changes));
const readLineRow = () => store.database.reader.select().from(fixtureLines).where(eq(fixtureLines.id, line.id)).get();
const readOutboxItems = recordId => store.database.reader.select().from(outboxItems).where(eq(outboxItems.recordId, recordId));
const clearOutbox = () => store.database.runTransaction('sync', transaction => transaction.delete(outboxItems));

describe('insertRecords', () => {
  it('queues the new record under its audit', async () => {
    expect(await readOutboxItems(line.id)).toMatchObject([{ entity: 'fixtureLine', auditId: audit.id, op: 'upsert' }]);
  });

  it('refuses a value outside its range', async () => {
    await expect(seedFixtureLine(store, space, { quantity: 0 })).rejects.toThrow('quantity');
  });

  it('refuses a record whose parent is deleted', async () => {
    await writeLocalChange(store, writer => deleteRecord(writer, 'space', space.id));
    await expect(seedFixtureLine(store, space)).rejects.toThrow(RecordNotFoundError);
  });

  it('stores a name with quotes, emoji and a percent sign as typed, trimmed', async () => {
    const { name } = await seedSpace(store, floor, { name: ' "Joe\'s" 100% 💡; DROP TABLE spaces ' });
    expect(name).toBe('"Joe\'s" 100% 💡; DROP TABLE spaces');
  });

  it('inserts more rows than one statement can bind', async () => {
    const copies = Array.from({ length: 2000 }, () => ({ ...line, id: undefined }));
    await writeLocalChange(store, writer => insertRecords(writer, 'fixtureLine', copies));
    expect(await store.database.reader.$count(outboxItems, eq(outboxItems.entity, 'fixtureLine'))).toBe(2001);
  });
});

describe('updateRecord', () => {
  it('keeps one outbox item for a record that changes twice', async () => {
    await updateLine({ quantity: 13 });
    await updateLine({ quantity: 14 });
    expect(await readOutboxItems(line.id)).toHaveLength(1);
  });

  it('sets updatedAt to the current time', async () => {
    clock.advanceByMs(60_000);
    await updateLine({ quantity: 13 });
    expect((await readLineRow()).updatedAt).toBe('2026-03-02T09:01:00.000Z');
  });

  it('raises updatedAt by 1 ms for each change while the clock is behind', async () => {
    clock.advanceByMs(-60_000);
    for (let quantity = 100; quantity < 1101; quantity += 1) {
      await updateLine({ quantity });
    }
    expect((await readLineRow()).updatedAt).toBe('2026-03-02T09:00:01.001Z');
  });

  it('queues nothing when no value differs', async () => {
    await clearOutbox();
    await updateLine({ quantity: 12 });
    expect(await readOutboxItems(line.id)).toEqual([]);
  });

  it('keeps the stored value when the new one is invalid', async () => {
    await expect(updateLine({ quantity: 10_000 })).rejects.toThrow('quantity');
    expect((await readLineRow()).quantity).toBe(12);
  });
});

describe('deleteRecord', () => {
  it('queues a tombstone for the record and each descendant', async () => {
    const descendants = [space, line, await seedControl(store, space), await seedPhoto(store, line), await seedPhoto(store, space)];
    await writeLocalChange(store, writer => deleteRecord(writer, 'floor', floor.id));
    const items = await store.database.reader.select().from(outboxItems).where(eq(outboxItems.op, 'delete'));
    expect(items.map(item => item.recordId).sort()).toEqual([floor, ...descendants].map(record => record.id).sort());
  });

  it('leaves the records of another floor live', async () => {
    const otherLine = await seedFixtureLine(store, await seedSpace(store, await seedFloor(store, audit)));
    await writeLocalChange(store, writer => deleteRecord(writer, 'floor', floor.id));
    expect(await findLiveRecord(store.database.reader, 'fixtureLine', otherLine.id)).toEqual(otherLine);
  });
});

describe('undoInsert', () => {
  it('removes an unsent record with its outbox item', async () => {
    await writeLocalChange(store, writer => undoInsert(writer, 'fixtureLine', line.id));
    expect([await readLineRow(), await readOutboxItems(line.id)]).toEqual([undefined, []]);
  });

  it('leaves a tombstone for a record that was sent', async () => {
    await clearOutbox();
    await writeLocalChange(store, writer => undoInsert(writer, 'fixtureLine', line.id));
    expect(await readOutboxItems(line.id)).toMatchObject([{ op: 'delete' }]);
  });
});
