import { seedAudit, seedAuditWithSpace, seedControl, seedFixtureLine, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { writeLocalChange } from '@/lib/database/record-store';
import { deleteRecord } from '@/lib/database/record-writes';
import {
  findSpacePosition,
  listTreeFloors,
  listTreeSpacePage,
  readAuditTotals,
  readFloorTotals,
  readSpaceSearchIndex,
  SPACE_PAGE_SIZE,
} from './audit-tree-repository';
import { createFloor } from './floor-repository';

/** A space with two live lines, a deleted line, two photos and a control, beside an empty space and a second counted floor. */
async function seedCountedAudit() {
  const store = await createTestStore();
  const { audit, floor, space } = await seedAuditWithSpace(store);
  await seedPhoto(store, await seedFixtureLine(store, space, { wattsPerFixture: 32, quantity: 12 }));
  await seedFixtureLine(store, space, { wattsPerFixture: 7.5, quantity: 2 });
  await seedPhoto(store, space);
  await seedControl(store, space);
  const deletedLine = await seedFixtureLine(store, space);
  await seedPhoto(store, deletedLine);
  await writeLocalChange(store, writer => deleteRecord(writer, 'fixtureLine', deletedLine.id));
  await seedSpace(store, floor, { name: 'Boiler room' });
  const upperSpace = await seedSpace(store, await seedFloor(store, audit, { name: 'Floor 2' }));
  await seedPhoto(store, await seedFixtureLine(store, upperSpace, { wattsPerFixture: 100, quantity: 1 }));
  return { store, reader: store.database.reader, audit, floor };
}

describe('audit tree repository', () => {
  it('sums the live lines and photos of one audit', async () => {
    const { store, reader, audit } = await seedCountedAudit();
    await seedFixtureLine(store, (await seedAuditWithSpace(store)).space);

    expect(await readAuditTotals(reader, audit.id)).toEqual({ fixtureCount: 15, connectedWatts: 499, photoCount: 3 });
  });

  it('counts the photos of an audit that has no line', async () => {
    const store = await createTestStore();
    const { audit, space } = await seedAuditWithSpace(store);
    await seedPhoto(store, space);

    expect(await readAuditTotals(store.database.reader, audit.id)).toEqual({ fixtureCount: 0, connectedWatts: 0, photoCount: 1 });
  });

  it('sums one floor', async () => {
    const { reader, floor } = await seedCountedAudit();

    expect(await readFloorTotals(reader, floor.id)).toEqual({ fixtureCount: 14, photoCount: 2 });
  });

  it('lists a new floor last, with the space count of each floor', async () => {
    const { store, reader, audit } = await seedCountedAudit();

    await createFloor(store, { auditId: audit.id, name: 'Attic' });

    expect(await listTreeFloors(reader, audit.id))
      .toMatchObject([{ name: 'Floor 1', spaceCount: 2 }, { name: 'Floor 2', spaceCount: 1 }, { name: 'Attic', spaceCount: 0 }]);
  });

  it('lists each space with its own totals', async () => {
    const { reader, floor } = await seedCountedAudit();

    expect(await listTreeSpacePage(reader, floor.id, 0)).toMatchObject([
      { name: 'Classroom 101', fixtureCount: 14, connectedWatts: 399 },
      { name: 'Boiler room', fixtureCount: 0, connectedWatts: 0 },
    ]);
  });

  it('gives tied spaces the same index in pages, positions and the search index', async () => {
    const store = await createTestStore();
    const { reader } = store.database;
    const floor = await seedFloor(store, await seedAudit(store));
    for (let index = 0; index < SPACE_PAGE_SIZE + 3; index += 1) {
      await seedSpace(store, floor, { name: String(index), sortOrder: index % 2 });
    }

    const pagedSpaces = [...await listTreeSpacePage(reader, floor.id, 0), ...await listTreeSpacePage(reader, floor.id, 1)];

    expect(await readSpaceSearchIndex(reader, floor.auditId)).toEqual({ [floor.id]: pagedSpaces.map(space => space.name) });
    expect(await Promise.all(pagedSpaces.map(space => findSpacePosition(reader, space.id))))
      .toEqual(pagedSpaces.map((_, spaceIndex) => ({ floorId: floor.id, spaceIndex })));
  });
});
