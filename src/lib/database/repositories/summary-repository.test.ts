import type { NewRecord } from '@/lib/database/record-writes';
import { seedAuditWithSpace, seedControl, seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { isChecklistEmpty } from '@/domain/summary';
import { writeLocalChange } from '@/lib/database/record-store';
import { deleteRecord } from '@/lib/database/record-writes';
import { readAuditSummary } from './summary-repository';

const SCHEDULE = { hoursPerDay: 10, daysPerWeek: 5 };
const ONE_KILOWATT = { wattsPerFixture: 100, quantity: 10 };

async function seedSite(spaceOverrides?: Partial<NewRecord<'space'>>) {
  const store = await createTestStore();
  const records = await seedAuditWithSpace(store, spaceOverrides);
  return { store, ...records, readSummary: () => readAuditSummary(store.database.reader, records.audit.id) };
}

describe('summary totals', () => {
  it('uses a line\'s hours override, also 0, in place of the space\'s hours', async () => {
    const { store, space, readSummary } = await seedSite(SCHEDULE);
    await seedFixtureLine(store, space, ONE_KILOWATT);
    await seedFixtureLine(store, space, { ...ONE_KILOWATT, hoursOverride: 8760 });
    await seedFixtureLine(store, space, { ...ONE_KILOWATT, hoursOverride: 0 });

    expect(await readSummary()).toMatchObject({ fixtureCount: 30, connectedWatts: 3000, annualKilowattHours: 2600 + 8760 });
  });

  it('omits lines with unknown hours from the energy and lists their space', async () => {
    const { store, floor, space, readSummary } = await seedSite(SCHEDULE);
    await seedFixtureLine(store, space, ONE_KILOWATT);
    await seedFixtureLine(store, await seedSpace(store, floor, { name: 'Gym' }), ONE_KILOWATT);

    expect(await readSummary()).toMatchObject({ connectedWatts: 2000, annualKilowattHours: 2600, checklist: { noSchedule: [{ name: 'Gym' }] } });
  });

  it('reports unknown energy and density as null, not 0', async () => {
    const { store, space, readSummary } = await seedSite({ areaValue: 0 });
    await seedFixtureLine(store, space);

    expect(await readSummary()).toMatchObject({ annualKilowattHours: null, wattsPerArea: null });
  });

  it('computes the density over the spaces that have an area, in either unit', async () => {
    const { store, floor, space, readSummary } = await seedSite({ areaValue: 1000, areaUnit: 'ft2' });
    await seedFixtureLine(store, space, ONE_KILOWATT);
    await seedFixtureLine(store, await seedSpace(store, floor, { areaValue: 92.90304, areaUnit: 'm2' }), { wattsPerFixture: 50, quantity: 10 });
    await seedFixtureLine(store, await seedSpace(store, floor), ONE_KILOWATT);

    expect(await readSummary()).toMatchObject({ wattsPerArea: { ft2: expect.closeTo(0.75), m2: expect.closeTo(8.07) }, spaceCountWithoutArea: 1 });
  });

  it('groups the load by variant, largest first', async () => {
    const { store, space, readSummary } = await seedSite();
    await seedFixtureLine(store, space, { wattsPerFixture: 59, quantity: 1 });
    await seedFixtureLine(store, space, { wattsPerFixture: 32, quantity: 2 });
    await seedFixtureLine(store, space, { wattsPerFixture: 32, quantity: 3 });

    expect((await readSummary()).variantLoads).toMatchObject([{ fixtureCount: 5, connectedWatts: 160 }, { fixtureCount: 1, connectedWatts: 59 }]);
  });

  it('sums controls by kind and type, apart from the fixture totals', async () => {
    const { store, space, readSummary } = await seedSite();
    await seedControl(store, space, { quantity: 2 });
    await seedControl(store, space, { quantity: 3 });
    await seedControl(store, space, { kind: 'proposed', quantity: 4 });

    expect(await readSummary()).toMatchObject({ fixtureCount: 0, controlTotals: [{ kind: 'existing', quantity: 5 }, { kind: 'proposed', quantity: 4 }] });
  });

  it('ignores deleted records', async () => {
    const { store, space, readSummary } = await seedSite();
    await seedFixtureLine(store, space, { style: 'pole' });
    await seedControl(store, space);

    await writeLocalChange(store, writer => deleteRecord(writer, 'space', space.id));

    const summary = await readSummary();
    expect(summary).toMatchObject({ spaceCount: 0, fixtureCount: 0, controlTotals: [] });
    expect(isChecklistEmpty(summary.checklist)).toBe(true);
  });
});

describe('summary checklist', () => {
  it('lists an empty space as not counted unless it has a skip reason', async () => {
    const { store, floor, readSummary } = await seedSite({ name: 'Boiler room' });
    await seedSpace(store, floor, { name: 'Shaft', skipReason: 'no_fixtures' });
    await seedSpace(store, floor, { name: 'Vault', skipReason: 'no_access' });

    expect((await readSummary()).checklist)
      .toMatchObject({ notCounted: [{ name: 'Boiler room', floorName: 'Floor 1' }], noAccess: [{ name: 'Vault' }], noSchedule: [] });
  });

  it('needs no schedule for a space whose lines all override the hours', async () => {
    const { store, space, readSummary } = await seedSite();
    await seedFixtureLine(store, space, { hoursOverride: 8760 });

    expect((await readSummary()).checklist.noSchedule).toEqual([]);
  });

  it('lists high bays and poles that have no mount height', async () => {
    const { store, space, readSummary } = await seedSite();
    for (const overrides of [{ style: 'high_bay' }, { style: 'pole' }, { style: 'pole', mountHeight: 25 }, { style: 'troffer' }]) {
      await seedFixtureLine(store, space, overrides);
    }

    expect((await readSummary()).checklist.noMountHeight.map(line => line.style).sort()).toEqual(['high_bay', 'pole']);
  });

  it('lists a type once until any of its lines has a photo', async () => {
    const { store, space, readSummary } = await seedSite();
    await seedPhoto(store, await seedFixtureLine(store, space, { wattsPerFixture: 32 }));
    await seedFixtureLine(store, space, { wattsPerFixture: 59 });
    const strip = await seedFixtureLine(store, space, { style: 'strip' });
    await seedFixtureLine(store, space, { style: 'strip', hasBatteryBackup: true, quantity: 1 });
    await seedPhoto(store, space);

    expect((await readSummary()).checklist.noPhoto).toMatchObject([{ style: 'strip', exampleLineId: strip.id }]);
  });
});
