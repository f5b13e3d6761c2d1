import type { SQL } from 'drizzle-orm';
import type { EntityName } from '@/domain/records';
import type { SyncBadge } from '@/domain/sync-badge';
import type { Reader } from '@/lib/database/database';
import type { FailureCause } from '@/lib/database/sync-tables';
import { and, count, eq, gte, isNotNull, sql } from 'drizzle-orm';
import { getSyncBadge } from '@/domain/sync-badge';
import { matchItemsAwaitingUpload } from '@/lib/database/outbox';
import { audits, controls, fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';
import { outboxItems, skippedDocuments } from '@/lib/database/sync-tables';
import { MAX_ATTEMPTS } from '@/lib/sync/retry-policy';
import { getSyncState } from '@/lib/sync/sync-state';

export type PendingAudit = {
  auditId: string;
  /** Null if the audit's row is no longer on the device. */
  siteName: string | null;
  isDeleted: boolean;
  /** Items other than live photos. A photo's deletion counts here. */
  changeCount: number;
  photoCount: number;
  errorCount: number;
};

export type FailedItem = {
  recordId: string;
  auditId: string;
  entity: EntityName;
  op: 'upsert' | 'delete';
  cause: FailureCause;
  /** True if the photo store failed, false if Firestore did. */
  isPhotoUpload: boolean;
  siteName: string | null;
  floorName: string | null;
  spaceName: string | null;
};

export type SkippedDocument = { entity: EntityName; documentId: string; siteName: string | null };

export type SyncOverview = { pendingCount: number; errorCount: number; lastSuccessAt: string | null; hasCompletedFirstDownload: boolean };

const isInError = gte(outboxItems.attempts, MAX_ATTEMPTS);

function countMatching(condition: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

async function countItems(reader: Reader, where?: SQL) {
  const [counts] = await reader.select({ pendingCount: count(), errorCount: countMatching(isInError) }).from(outboxItems).where(where);
  return counts ?? { pendingCount: 0, errorCount: 0 };
}

/** Reads `outboxItems`. */
export async function getAuditSyncBadge(reader: Reader, auditId: string): Promise<SyncBadge> {
  return getSyncBadge(await countItems(reader, eq(outboxItems.auditId, auditId)));
}

/** Reads `outboxItems` and `syncState`. */
export async function getSyncOverview(reader: Reader): Promise<SyncOverview> {
  const { lastSuccessAt, hasCompletedFirstPull } = await getSyncState(reader);
  return { ...await countItems(reader), lastSuccessAt, hasCompletedFirstDownload: hasCompletedFirstPull };
}

/**
 * Reads `outboxItems` and `syncState`. True if the audit arrived in a first pull that has not finished, so its other
 * records may be missing. No push precedes the first complete pull, so an audit created on this device is still unsent.
 */
export async function isAuditDownloading(reader: Reader, auditId: string): Promise<boolean> {
  const { hasCompletedFirstPull } = await getSyncState(reader);
  return !hasCompletedFirstPull && await reader.$count(outboxItems, and(eq(outboxItems.recordId, auditId), eq(outboxItems.isUnsent, true))) === 0;
}

/** Reads `outboxItems` and `audits`. Ordered by site name. */
export async function listPendingAudits(reader: Reader): Promise<PendingAudit[]> {
  const isLivePhoto = sql`(${outboxItems.entity} = 'photo' and ${outboxItems.op} = 'upsert')`;
  return reader
    .select({
      auditId: outboxItems.auditId,
      siteName: audits.siteName,
      isDeleted: sql`coalesce(${audits.deleted}, 1)`.mapWith(Boolean),
      changeCount: countMatching(sql`not ${isLivePhoto}`),
      photoCount: countMatching(isLivePhoto),
      errorCount: countMatching(isInError),
    })
    .from(outboxItems)
    .leftJoin(audits, eq(audits.id, outboxItems.auditId))
    .groupBy(outboxItems.auditId)
    .orderBy(sql`${audits.siteName} collate nocase`);
}

/** Reads `outboxItems`, `audits`, `floors` and `spaces`. An outage can put every item in error, hence `limit`. Refusals come first. */
export async function listFailedItems(reader: Reader, limit: number): Promise<FailedItem[]> {
  const { recordId, auditId, entity, op, lastError } = outboxItems;
  return reader
    .select({
      recordId,
      auditId,
      entity,
      op,
      cause: sql<FailureCause>`${lastError}`,
      isPhotoUpload: matchItemsAwaitingUpload().mapWith(Boolean),
      siteName: audits.siteName,
      floorName: floors.name,
      spaceName: spaces.name,
    })
    .from(outboxItems)
    .leftJoin(audits, eq(audits.id, auditId))
    .leftJoin(fixtureLines, eq(fixtureLines.id, recordId))
    .leftJoin(controls, eq(controls.id, recordId))
    .leftJoin(photos, eq(photos.id, recordId))
    .leftJoin(spaces, eq(spaces.id, sql`coalesce(${fixtureLines.spaceId}, ${controls.spaceId}, ${photos.spaceId}, ${recordId})`))
    .leftJoin(floors, eq(floors.id, sql`coalesce(${spaces.floorId}, ${recordId})`))
    .where(and(isNotNull(lastError), isInError))
    .orderBy(sql`${lastError} != 'refused'`, audits.siteName, floors.sortOrder, spaces.sortOrder)
    .limit(limit);
}

/** Reads `skippedDocuments` and `audits`. */
export async function listSkippedDocuments(reader: Reader): Promise<SkippedDocument[]> {
  return reader
    .select({ entity: skippedDocuments.entity, documentId: skippedDocuments.documentId, siteName: audits.siteName })
    .from(skippedDocuments)
    .leftJoin(audits, eq(audits.id, skippedDocuments.auditId))
    .orderBy(audits.siteName);
}
