import type { NewFixtureLine } from './fixture-line-repository';
import { seedAuditWithSpace, seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { omit } from 'es-toolkit';
import { RecordNotFoundError } from '@/lib/database/record-reads';
import { fixtureLines } from '@/lib/database/record-tables';
import { outboxItems } from '@/lib/database/sync-tables';
import {
  createFixtureLine,
  deleteFixtureLine,
  findFixtureLineDetail,
  listFixtureLines,
  undoCreateFixtureLine,
  updateFixtureLine,
} from './fixture-line-repository';

async function createStoreWithLine() {
  const store = await createTestStore();
  const { space } = await seedAuditWithSpace(store);
  const line = await seedFixtureLine(store, space);
  const newLine: NewFixtureLine = omit(line, ['id', 'auditId', 'createdAt', 'updatedAt', 'deleted']);
  return { store, reader: store.database.reader, space, line, newLine };
}

describe('fixture lines', () => {
  it('lists the newest line first', async () => {
    const { store, reader, space, line, newLine } = await createStoreWithLine();

    const id = await createFixtureLine(store, newLine);

    expect((await listFixtureLines(reader, space.id)).map(listedLine => listedLine.id)).toEqual([id, line.id]);
  });

  it('counts only the photos of each line', async () => {
    const { store, reader, space, line } = await createStoreWithLine();
    await seedPhoto(store, line);
    await seedPhoto(store, line);
    await seedPhoto(store, space);

    expect(await listFixtureLines(reader, space.id)).toMatchObject([{ photoCount: 2 }]);
  });

  it('refuses a line whose space does not exist', async () => {
    const { store, newLine } = await createStoreWithLine();

    await expect(createFixtureLine(store, { ...newLine, spaceId: store.createId() })).rejects.toThrow(RecordNotFoundError);
  });

  it('keeps the stored watts when a change is out of range', async () => {
    const { store, reader, line } = await createStoreWithLine();

    await expect(updateFixtureLine(store, { id: line.id, changes: { wattsPerFixture: 2001 } })).rejects.toThrow();

    expect(await findFixtureLineDetail(reader, line.id)).toMatchObject({ line: { wattsPerFixture: 59 } });
  });

  it('leaves no row and no outbox item after Undo', async () => {
    const { store, reader, newLine } = await createStoreWithLine();
    const id = await createFixtureLine(store, newLine);

    await undoCreateFixtureLine(store, id);

    expect(await reader.select().from(fixtureLines)).not.toContainEqual(expect.objectContaining({ id }));
    expect(await reader.select().from(outboxItems)).not.toContainEqual(expect.objectContaining({ recordId: id }));
  });

  it('undoes only its own line when a second line was added meanwhile', async () => {
    const { store, reader, space, line, newLine } = await createStoreWithLine();
    const firstId = await createFixtureLine(store, newLine);
    const secondId = await createFixtureLine(store, newLine);

    await undoCreateFixtureLine(store, firstId);

    expect((await listFixtureLines(reader, space.id)).map(listedLine => listedLine.id)).toEqual([secondId, line.id]);
  });

  it('queues deletes for a deleted line and its photos', async () => {
    const { store, reader, line } = await createStoreWithLine();
    const photo = await seedPhoto(store, line);

    await deleteFixtureLine(store, line.id);

    const deleteItems = (await reader.select().from(outboxItems)).filter(item => item.op === 'delete');
    expect(new Set(deleteItems.map(item => item.recordId))).toEqual(new Set([line.id, photo.id]));
  });

  it('finds no detail for a deleted line', async () => {
    const { store, reader, line } = await createStoreWithLine();

    await deleteFixtureLine(store, line.id);

    expect(await findFixtureLineDetail(reader, line.id)).toBeNull();
  });
});
