import type { EntityName } from '@/domain/records';
import type { SyncedRecord } from '@/lib/sync/remote-store';
import { mapValues, pick } from 'es-toolkit';
import { ENTITIES } from '@/lib/database/entities';
import { seedAuditWithSpace, seedControl, seedFixtureLine, seedPhoto } from './seed-records';
import { createTestStore } from './test-store';

export function pickSyncedFields(entity: EntityName, fields: Record<string, unknown>): SyncedRecord {
  return pick(fields, Object.keys(ENTITIES[entity].schema.shape)) as SyncedRecord;
}

/** One valid, linked record of each entity, with its synced fields only. */
export async function createSyncedRecords(): Promise<Record<EntityName, SyncedRecord>> {
  const store = await createTestStore();
  const { audit, floor, space } = await seedAuditWithSpace(store);
  const fixtureLine = await seedFixtureLine(store, space);
  const control = await seedControl(store, space);
  const photo = await seedPhoto(store, fixtureLine, { remotePath: 'uploaded.jpg' });
  return mapValues({ audit, floor, space, fixtureLine, control, photo }, (record, entity) => pickSyncedFields(entity, record));
}
