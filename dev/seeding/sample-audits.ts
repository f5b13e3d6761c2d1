import type { SampleLine, SampleSpace } from './sample-sites';
import type { Floor, Space } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import { seedAudit, seedControl, seedFixtureLine, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { findTypicalWatts } from '@/domain/fixture-catalog';
import { SAMPLE_SITES } from './sample-sites';

async function seedSampleLine(store: RecordStore, space: Space, { photos = [], ...fields }: SampleLine): Promise<void> {
  const wattsPerFixture = findTypicalWatts(fields);
  if (wattsPerFixture === null) {
    throw new Error(`the catalog has no watts for ${JSON.stringify(fields)}`);
  }
  const line = await seedFixtureLine(store, space, { wattsPerFixture, ...fields });
  for (const category of photos) {
    await seedPhoto(store, line, { category });
  }
}

async function seedSampleSpace(store: RecordStore, floor: Floor, { lines = [], controls = [], photos = [], ...fields }: SampleSpace): Promise<void> {
  const space = await seedSpace(store, floor, fields);
  for (const line of lines) {
    await seedSampleLine(store, space, line);
  }
  for (const control of controls) {
    await seedControl(store, space, control);
  }
  for (const category of photos) {
    await seedPhoto(store, space, { category });
  }
}

/** Seeds a school, a warehouse and a garage. */
export async function seedSampleAudits(store: RecordStore): Promise<void> {
  for (const { floors, ...fields } of SAMPLE_SITES) {
    const audit = await seedAudit(store, fields);
    for (const [name, spaces] of Object.entries(floors)) {
      const floor = await seedFloor(store, audit, { name });
      for (const space of spaces) {
        await seedSampleSpace(store, floor, space);
      }
    }
  }
}
