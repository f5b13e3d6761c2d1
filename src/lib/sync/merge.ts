import type { RemoteDocument, SyncedRecord } from './remote-store';
import type { EntityName } from '@/domain/records';
import type { Transaction } from '@/lib/database/database';
import { eq, inArray, sql } from 'drizzle-orm';
import { mapValues, omit } from 'es-toolkit';
import { ENTITIES } from '@/lib/database/entities';
import { outboxItems } from '@/lib/database/sync-tables';
import { replaceSkippedDocuments, validateDocuments } from './skipped-documents';

type LocalVersion = { updatedAt: string; deleted: boolean; isPending: boolean };

function shouldKeepLocalVersion(entity: EntityName, local: LocalVersion, remote: SyncedRecord): boolean {
  if (!local.isPending) {
    return false;
  }
  // A photo's tombstone beats any edit, because the photo's file is removed after it.
  if (entity === 'photo' && local.deleted !== remote.deleted) {
    return local.deleted;
  }
  return local.updatedAt > remote.updatedAt;
}

async function getLocalVersions(transaction: Transaction, entity: EntityName, ids: string[]): Promise<Map<string, LocalVersion>> {
  const { table } = ENTITIES[entity];
  const rows = await transaction
    .select({ id: table.id, updatedAt: table.updatedAt, deleted: table.deleted, itemId: outboxItems.recordId })
    .from(table)
    .leftJoin(outboxItems, eq(outboxItems.recordId, table.id))
    .where(inArray(table.id, ids));
  return new Map(rows.map(row => [String(row.id), { updatedAt: String(row.updatedAt), deleted: row.deleted === true, isPending: row.itemId !== null }]));
}

async function keepLocalVersion(transaction: Transaction, entity: EntityName, local: LocalVersion, remote: SyncedRecord): Promise<void> {
  const { table } = ENTITIES[entity];
  await transaction.update(outboxItems).set({ isLiveOnServer: !remote.deleted }).where(eq(outboxItems.recordId, remote.id));
  if (local.updatedAt < remote.updatedAt) {
    // The security rules refuse a photo's tombstone that is older than the stored document.
    await transaction.update(table).set({ updatedAt: remote.updatedAt }).where(eq(table.id, remote.id));
  }
}

/** Writes the synced fields only, so a photo keeps its device-only fields. */
async function upsertRows(transaction: Transaction, entity: EntityName, records: SyncedRecord[]): Promise<void> {
  const { table, schema } = ENTITIES[entity];
  const set = mapValues(omit(schema.shape, ['id']), (_, field) => sql.raw(`excluded."${field}"`));
  await transaction.insert(table).values(records).onConflictDoUpdate({ target: table.id, set });
}

/** Takes each valid document, unless the local row is pending and wins the conflict. */
export async function mergeDocuments(transaction: Transaction, entity: EntityName, documents: RemoteDocument[]): Promise<void> {
  const ids = documents.map(document => document.id);
  const { records, skipped } = validateDocuments(entity, documents);
  await replaceSkippedDocuments(transaction, entity, ids, skipped);

  const localVersions = await getLocalVersions(transaction, entity, ids);
  const takenRecords: SyncedRecord[] = [];
  for (const remote of records) {
    const local = localVersions.get(remote.id);
    // Storing this tombstone would only make the photo transfer remove a file that it never had.
    const isUnknownPhotoTombstone = entity === 'photo' && remote.deleted && local === undefined;
    if (local !== undefined && shouldKeepLocalVersion(entity, local, remote)) {
      await keepLocalVersion(transaction, entity, local, remote);
    }
    else if (!isUnknownPhotoTombstone) {
      takenRecords.push(remote);
    }
  }

  if (takenRecords.length > 0) {
    await upsertRows(transaction, entity, takenRecords);
  }
  const supersededIds = takenRecords.map(record => record.id).filter(id => localVersions.get(id)?.isPending);
  if (supersededIds.length > 0) {
    await transaction.delete(outboxItems).where(inArray(outboxItems.recordId, supersededIds));
  }
}
