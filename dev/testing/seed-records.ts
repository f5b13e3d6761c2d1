import type { Audit, EntityName, FixtureLine, Floor, Space } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import type { InsertOptions, NewRecord } from '@/lib/database/record-writes';
import { calculateAnnualHours } from '@/domain/totals';
import { getLiveRecord } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { insertRecord, insertRecords } from '@/lib/database/record-writes';

type Overrides<Entity extends EntityName> = Partial<NewRecord<Entity>>;

let lastSortOrder = 0;

function getNextSortOrder(): number {
  lastSortOrder += 1024;
  return lastSortOrder;
}

function seedRecord<Entity extends EntityName>(store: RecordStore, entity: Entity, record: NewRecord<Entity>, options?: InsertOptions) {
  return writeLocalChange(store, async writer => getLiveRecord(writer.transaction, entity, await insertRecord(writer, entity, record, options)));
}

export function seedAudit(store: RecordStore, overrides: Overrides<'audit'> = {}) {
  return seedRecord(store, 'audit', {
    siteName: 'Riverside Middle School',
    client: null,
    addressText: null,
    buildingType: 'school',
    status: 'draft',
    ...overrides,
  });
}

export function seedFloor(store: RecordStore, audit: Audit, overrides: Overrides<'floor'> = {}) {
  return seedRecord(store, 'floor', { auditId: audit.id, name: 'Floor 1', sortOrder: getNextSortOrder(), ...overrides });
}

export function seedSpace(store: RecordStore, floor: Floor, overrides: Overrides<'space'> = {}) {
  const schedule = { hoursPerDay: overrides.hoursPerDay ?? null, daysPerWeek: overrides.daysPerWeek ?? null };
  return seedRecord(store, 'space', {
    auditId: floor.auditId,
    floorId: floor.id,
    name: 'Classroom 101',
    areaValue: null,
    areaUnit: 'ft2',
    ceilingHeight: null,
    heightUnit: 'ft',
    colorTempK: null,
    voltage: null,
    ...schedule,
    annualHours: calculateAnnualHours(schedule),
    lightLevel: null,
    lightUnit: 'fc',
    notes: null,
    skipReason: null,
    sortOrder: getNextSortOrder(),
    ...overrides,
  });
}

export function seedFixtureLine(store: RecordStore, space: Space, overrides: Overrides<'fixtureLine'> = {}, options?: InsertOptions) {
  return seedRecord(store, 'fixtureLine', {
    auditId: space.auditId,
    spaceId: space.id,
    technology: 't8',
    style: 'troffer',
    size: '2×4 32 W',
    lampsPerFixture: 2,
    wattsPerFixture: 59,
    quantity: 12,
    voltageOverride: null,
    hoursOverride: null,
    mountHeight: null,
    mountHeightUnit: 'ft',
    condition: null,
    colorTempK: null,
    ballast: null,
    location: null,
    hasBatteryBackup: false,
    notes: null,
    ...overrides,
  }, options);
}

/** Seeds `lineCount` equal lines and returns their ids. */
export async function seedFixtureLines(store: RecordStore, space: Space, lineCount: number): Promise<string[]> {
  const { id, ...line } = await seedFixtureLine(store, space);
  const copies = Array.from({ length: lineCount - 1 }, () => line);
  return [id, ...await writeLocalChange(store, writer => insertRecords(writer, 'fixtureLine', copies))];
}

export function seedControl(store: RecordStore, space: Space, overrides: Overrides<'control'> = {}) {
  return seedRecord(store, 'control', {
    auditId: space.auditId,
    spaceId: space.id,
    kind: 'existing',
    controlType: 'switch',
    quantity: 2,
    note: null,
    ...overrides,
  });
}

/** Seeds the photo's row only, without a file. */
export function seedPhoto(store: RecordStore, parent: Space | FixtureLine, overrides: Overrides<'photo'> = {}) {
  const id = overrides.id ?? store.createId();
  const parentIds = 'spaceId' in parent ? { spaceId: parent.spaceId, fixtureLineId: parent.id } : { spaceId: parent.id, fixtureLineId: null };
  return seedRecord(store, 'photo', {
    id,
    auditId: parent.auditId,
    ...parentIds,
    category: 'fixture',
    remotePath: null,
    width: 2048,
    height: 1536,
    takenAt: new Date(store.clock.getTimeMs()).toISOString(),
    localUri: `${id}.jpg`,
    uploadState: 'local',
    ...overrides,
  });
}

/** Seeds one audit with one floor and one empty space. */
export async function seedAuditWithSpace(store: RecordStore, spaceOverrides: Overrides<'space'> = {}) {
  const audit = await seedAudit(store);
  const floor = await seedFloor(store, audit);
  const space = await seedSpace(store, floor, spaceOverrides);
  return { audit, floor, space };
}
