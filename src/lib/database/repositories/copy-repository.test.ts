import { randomUUID } from 'node:crypto';
import { seedAuditWithSpace, seedControl, seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { getLiveRecord } from '@/lib/database/record-reads';
import { fixtureLines, photos, spaces } from '@/lib/database/record-tables';
import { listSiblings } from '@/lib/database/sibling-order';
import { outboxItems } from '@/lib/database/sync-tables';
import { listControls } from './control-repository';
import { copyFixtures, duplicateFloor, duplicateSpace, undoCopyFixtures } from './copy-repository';
import { listFixtureLines } from './fixture-line-repository';
import { findFollowingSpace, readSpaceTotals } from './space-repository';

async function setUpCountedSpace() {
  const store = await createTestStore();
  const records = await seedAuditWithSpace(store, { areaValue: 900, voltage: 277, hoursPerDay: 10, daysPerWeek: 5, lightLevel: 50, notes: 'Key at the desk' });
  const line = await seedFixtureLine(store, records.space, { quantity: 20, mountHeight: 9, condition: 'poor', notes: 'Cracked lens' });
  await seedFixtureLine(store, records.space, { technology: 'cfl', quantity: 4, hasBatteryBackup: true });
  await seedControl(store, records.space, { note: 'By the door' });
  await seedPhoto(store, line);
  return { store, reader: store.database.reader, ...records };
}

describe('duplicateSpace', () => {
  it('places the copies after the original, with unused names counted up', async () => {
    const { store, reader, floor, space } = await setUpCountedSpace();
    await seedSpace(store, floor, { name: 'Classroom 103' });
    await duplicateSpace(store, { id: space.id, copyCount: 2 });
    const siblings = await listSiblings(reader, { entity: 'space', parentId: floor.id });
    expect(siblings.map(sibling => sibling.name)).toEqual(['Classroom 101', 'Classroom 102', 'Classroom 104', 'Classroom 103']);
  });

  it('copies details, lines and controls without photos, light level, condition or notes', async () => {
    const { store, reader, space } = await setUpCountedSpace();
    await duplicateSpace(store, { id: space.id, copyCount: 1 });
    const copy = (await findFollowingSpace(reader, space))!;
    expect(copy).toMatchObject({ areaValue: 900, voltage: 277, annualHours: 2600, lightLevel: null, notes: null });
    expect(await listFixtureLines(reader, copy.id)).toMatchObject([{ quantity: 4 }, { quantity: 20, mountHeight: 9, condition: null, notes: null }]);
    expect(await listControls(reader, copy.id)).toMatchObject([{ controlType: 'switch', quantity: 2, note: null }]);
    expect(await reader.$count(photos)).toBe(1);
  });

  it.each([0, 1.5, 101])('refuses a copyCount of %d', async (copyCount) => {
    const { store, space } = await setUpCountedSpace();
    await expect(duplicateSpace(store, { id: space.id, copyCount })).rejects.toThrow('copyCount must be an integer from 1 to 100');
  });

  it('writes nothing when an insert fails midway', async () => {
    const { store, reader, space } = await setUpCountedSpace();
    const createId = jest.fn(() => 'invalid').mockReturnValueOnce(randomUUID());
    await expect(duplicateSpace({ ...store, createId }, { id: space.id, copyCount: 1 })).rejects.toThrow();
    expect(await reader.$count(spaces)).toBe(1);
  });
});

describe('duplicateFloor', () => {
  it('gives each copy its own spaces, in order and with their contents', async () => {
    const { store, reader, audit, floor } = await setUpCountedSpace();
    await seedSpace(store, floor, { name: 'Vault', skipReason: 'no_access' });
    await duplicateFloor(store, { id: floor.id, copyCount: 2 });
    const auditFloors = await listSiblings(reader, { entity: 'floor', parentId: audit.id });
    const [classroom, vault] = await listSiblings(reader, { entity: 'space', parentId: auditFloors[2]!.id });
    expect(auditFloors.map(({ name }) => name)).toEqual(['Floor 1', 'Floor 2', 'Floor 3']);
    expect(await readSpaceTotals(reader, classroom!.id)).toMatchObject({ fixtureCount: 24, controlCount: 1, photoCount: 0 });
    expect(await getLiveRecord(reader, 'space', vault!.id)).toMatchObject({ name: 'Vault', skipReason: null });
  });
});

describe('copyFixtures', () => {
  async function setUpCopy() {
    const { store, reader, floor, space } = await setUpCountedSpace();
    const target = await seedSpace(store, floor);
    return { store, reader, target, runCopy: () => copyFixtures(store, { sourceId: space.id, targetId: target.id }) };
  }

  it('copies types, watts and counts, and no measurement', async () => {
    const { reader, target, runCopy } = await setUpCopy();
    await runCopy();
    expect(await listFixtureLines(reader, target.id)).toMatchObject([
      { technology: 'cfl', quantity: 4, hasBatteryBackup: true },
      { technology: 't8', quantity: 20, wattsPerFixture: 59, mountHeight: null, condition: null, notes: null },
    ]);
  });

  it('adds no controls to a space that has some', async () => {
    const { store, reader, target, runCopy } = await setUpCopy();
    const control = await seedControl(store, target, { controlType: 'dimmer' });
    await runCopy();
    expect(await listControls(reader, target.id)).toEqual([control]);
  });

  it('copies once when it is called twice', async () => {
    const { reader, target, runCopy } = await setUpCopy();
    await Promise.all([runCopy(), runCopy()]);
    expect(await readSpaceTotals(reader, target.id)).toMatchObject({ fixtureCount: 24, controlCount: 1 });
  });

  it('leaves no row or outbox item after undo, and keeps a line added meanwhile', async () => {
    const { store, reader, target, runCopy } = await setUpCopy();
    const outboxItemCount = await reader.$count(outboxItems);
    const copied = await runCopy();
    await seedFixtureLine(store, target, { quantity: 1 });
    await undoCopyFixtures(store, copied!);
    expect(await readSpaceTotals(reader, target.id)).toMatchObject({ fixtureCount: 1, controlCount: 0 });
    expect([await reader.$count(fixtureLines), await reader.$count(outboxItems)]).toEqual([3, outboxItemCount + 1]);
  });
});
