import { seedAuditWithSpace, seedControl, seedFixtureLine, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { getLiveRecord } from '@/lib/database/record-reads';
import { deleteFixtureLine } from './fixture-line-repository';
import { createSpace, deleteSpace, findFollowingSpace, findMeasurementSources, readNewSpaceContext, readSpaceTotals, updateSpace } from './space-repository';

async function setUpSpace(overrides: Parameters<typeof seedAuditWithSpace>[1] = {}) {
  const store = await createTestStore();
  return { store, reader: store.database.reader, ...await seedAuditWithSpace(store, overrides) };
}

describe('space repository', () => {
  it('appends a new space with its annual hours', async () => {
    const { store, reader, floor, space } = await setUpSpace();
    await createSpace(store, { floorId: floor.id, name: ' Gym ', areaUnit: 'm2', heightUnit: 'm', lightUnit: 'lux', voltage: 277, hoursPerDay: 10, daysPerWeek: 5 });
    expect(await findFollowingSpace(reader, space)).toMatchObject({ name: 'Gym', annualHours: 2600, areaUnit: 'm2' });
  });

  it('derives annual hours from two concurrent edits', async () => {
    const { store, reader, space: { id } } = await setUpSpace();
    await Promise.all([updateSpace(store, { id, changes: { hoursPerDay: 7.5 } }), updateSpace(store, { id, changes: { daysPerWeek: 5 } })]);
    expect(await getLiveRecord(reader, 'space', id)).toMatchObject({ annualHours: 1950 });
  });

  it('makes annual hours unknown when a part of the schedule is cleared', async () => {
    const { store, reader, space: { id } } = await setUpSpace({ hoursPerDay: 10, daysPerWeek: 5 });
    await updateSpace(store, { id, changes: { daysPerWeek: null } });
    expect(await getLiveRecord(reader, 'space', id)).toMatchObject({ annualHours: null });
  });

  it('totals the live records of one space', async () => {
    const { store, reader, floor, space } = await setUpSpace();
    await seedPhoto(store, await seedFixtureLine(store, space, { quantity: 12, wattsPerFixture: 32 }));
    await seedControl(store, space);
    await deleteFixtureLine(store, (await seedFixtureLine(store, space)).id);
    await seedControl(store, await seedSpace(store, floor));
    expect(await readSpaceTotals(reader, space.id)).toEqual({ fixtureCount: 12, connectedWatts: 384, lineCount: 1, controlCount: 1, photoCount: 1 });
  });

  it('finds no following space among deleted spaces or on another floor', async () => {
    const { store, reader, audit, floor, space } = await setUpSpace();
    await deleteSpace(store, (await seedSpace(store, floor)).id);
    await seedSpace(store, await seedFloor(store, audit));
    expect(await findFollowingSpace(reader, space)).toBeNull();
  });

  it('steps through spaces that share a sort order', async () => {
    const { store, reader, floor, space } = await setUpSpace({ id: '00000000-0000-4000-8000-000000000001' });
    const tiedSpace = await seedSpace(store, floor, { id: '00000000-0000-4000-8000-000000000002', sortOrder: space.sortOrder });
    expect([await findFollowingSpace(reader, space), await findFollowingSpace(reader, tiedSpace)]).toEqual([tiedSpace, null]);
  });

  it('suggests each measurement from the nearest earlier space that has it', async () => {
    const { store, reader, floor, space: firstSpace } = await setUpSpace({ ceilingHeight: 9, colorTempK: 4100 });
    const secondSpace = await seedSpace(store, floor, { ceilingHeight: 12 });
    const space = await seedSpace(store, floor);
    await seedSpace(store, floor, { ceilingHeight: 30, colorTempK: 5000 });
    expect(await findMeasurementSources(reader, space)).toEqual({ ceilingSource: secondSpace, colorTempSource: firstSpace });
  });

  it('offers a new floor the distinct complete schedules of the audit', async () => {
    const { store, reader, audit, floor } = await setUpSpace({ hoursPerDay: 10, daysPerWeek: 5 });
    await seedSpace(store, floor, { hoursPerDay: 10, daysPerWeek: 5 });
    await seedSpace(store, floor, { hoursPerDay: 8 });
    const context = await readNewSpaceContext(reader, (await seedFloor(store, audit)).id);
    expect(context).toMatchObject({ previousSpace: null, recentSchedules: [{ hoursPerDay: 10, daysPerWeek: 5 }] });
  });
});
