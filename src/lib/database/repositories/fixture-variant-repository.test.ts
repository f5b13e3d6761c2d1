import { seedAuditWithSpace, seedFixtureLine, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { getFixtureVariantKey, pickFixtureVariant } from '@/domain/fixture-type';
import { getLiveRecord } from '@/lib/database/record-reads';
import { deleteFixtureLine } from './fixture-line-repository';
import { correctGroupWatts, countGroupLines, listUsedVariants } from './fixture-variant-repository';
import { adjustQuantity } from './quantity-repository';

async function createStoreWithSpace() {
  const store = await createTestStore();
  return { store, reader: store.database.reader, ...await seedAuditWithSpace(store) };
}

describe('listUsedVariants', () => {
  const variantArbitrary = fc.record({
    technology: fc.constantFrom('t8', 'led'),
    style: fc.constantFrom('troffer', 'O\'Brien 100%'),
    size: fc.constantFrom('', '2×4 32 W'),
    lampsPerFixture: fc.constantFrom(2, 12),
    wattsPerFixture: fc.constantFrom(9.5, 59),
    hasBatteryBackup: fc.boolean(),
  });

  it('lists each variant once, most recently added first', async () => {
    await fc.assert(fc.asyncProperty(fc.array(variantArbitrary, { maxLength: 30, size: 'max' }), async (variants) => {
      const { store, reader, audit, space } = await createStoreWithSpace();
      for (const variant of variants) {
        await seedFixtureLine(store, space, variant);
      }

      expect(await listUsedVariants(reader, audit.id)).toEqual(uniqBy([...variants].reverse(), getFixtureVariantKey));
    }), { seed: 1, numRuns: 20 });
  });

  it('keeps the order when a count changes', async () => {
    const { store, reader, audit, space } = await createStoreWithSpace();
    const olderLine = await seedFixtureLine(store, space, { lampsPerFixture: 2 });
    const newerLine = await seedFixtureLine(store, space, { lampsPerFixture: 3 });

    await adjustQuantity(store, { entity: 'fixtureLine', id: olderLine.id, delta: 1 });

    expect(await listUsedVariants(reader, audit.id)).toEqual([newerLine, olderLine].map(pickFixtureVariant));
  });

  it('omits deleted lines', async () => {
    const { store, reader, audit, space } = await createStoreWithSpace();
    const line = await seedFixtureLine(store, space);

    await deleteFixtureLine(store, line.id);

    expect(await listUsedVariants(reader, audit.id)).toEqual([]);
  });

  it('omits the lines of other audits', async () => {
    const { store, reader, audit } = await createStoreWithSpace();
    await seedFixtureLine(store, (await seedAuditWithSpace(store)).space);

    expect(await listUsedVariants(reader, audit.id)).toEqual([]);
  });
});

describe('correctGroupWatts', () => {
  it('updates the lines of the type in every space, with or without a battery', async () => {
    const { store, reader, floor, space } = await createStoreWithSpace();
    const line = await seedFixtureLine(store, space);
    await seedFixtureLine(store, await seedSpace(store, floor), { hasBatteryBackup: true });

    await correctGroupWatts(store, { group: line, watts: 56 });

    expect(await countGroupLines(reader, { ...line, wattsPerFixture: 56 })).toBe(2);
  });

  it.each([
    ['another lamp count', { lampsPerFixture: 3 }],
    ['other watts', { wattsPerFixture: 48 }],
  ])('leaves a line with %s unchanged', async (_, overrides) => {
    const { store, reader, space } = await createStoreWithSpace();
    const line = await seedFixtureLine(store, space);
    const otherLine = await seedFixtureLine(store, space, overrides);

    await correctGroupWatts(store, { group: line, watts: 56 });

    expect(await getLiveRecord(reader, 'fixtureLine', otherLine.id)).toEqual(otherLine);
  });

  it('leaves the same type in another audit unchanged', async () => {
    const { store, reader, space } = await createStoreWithSpace();
    const line = await seedFixtureLine(store, space);
    const otherLine = await seedFixtureLine(store, (await seedAuditWithSpace(store)).space);

    await correctGroupWatts(store, { group: line, watts: 56 });

    expect(await getLiveRecord(reader, 'fixtureLine', otherLine.id)).toEqual(otherLine);
  });
});
