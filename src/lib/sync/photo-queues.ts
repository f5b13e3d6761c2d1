import type { SQL } from 'drizzle-orm';
import type { Photo } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import { and, eq, inArray, isNull, notInArray, sql } from 'drizzle-orm';
import { audits, photos } from '@/lib/database/record-tables';
import { outboxItems } from '@/lib/database/sync-tables';
import { matchDueItems } from './retry-policy';

// SQLite uses a partial index only if the query repeats its condition with literals.
const IS_AWAITING_UPLOAD = sql`(${photos.remotePath} is null and ${photos.deleted} = 0)`;
const IS_AWAITING_DOWNLOAD = sql`(${photos.localUri} is null and ${photos.deleted} = 0)`;
const IS_TOMBSTONE = sql`${photos.deleted} = 1`;

function matchPhotosWithOutboxItem(itemCondition: SQL = sql`1`): SQL {
  return sql`exists (select 1 from ${outboxItems} where ${outboxItems.recordId} = ${photos.id} and ${itemCondition})`;
}

function matchDueUploads(timeMs: number): SQL {
  return sql`(${IS_AWAITING_UPLOAD} and ${matchPhotosWithOutboxItem(matchDueItems(timeMs))})`;
}

async function findFirstPhoto(reader: Reader, where: SQL | undefined, excludedIds: string[], ...order: SQL[]): Promise<Photo | undefined> {
  const [photo] = await reader.select().from(photos).where(and(where, notInArray(photos.id, excludedIds))).orderBy(...order).limit(1);
  return photo;
}

export async function countDueUploads(reader: Reader, timeMs: number): Promise<number> {
  return reader.$count(photos, matchDueUploads(timeMs));
}

export function findDueUpload(reader: Reader, timeMs: number, excludedIds: string[]) {
  return findFirstPhoto(reader, matchDueUploads(timeMs), excludedIds, sql`${photos.takenAt}`);
}

/** A tombstone that the server has acknowledged. Without a store, only one whose file was never uploaded. */
export function findRemovablePhoto(reader: Reader, hasStore: boolean, excludedIds: string[]) {
  const where = and(IS_TOMBSTONE, sql`not ${matchPhotosWithOutboxItem()}`, hasStore ? undefined : isNull(photos.remotePath));
  return findFirstPhoto(reader, where, excludedIds);
}

export function findDownloadInSpaces(reader: Reader, spaceIds: string[], excludedIds: string[]) {
  return findFirstPhoto(reader, and(IS_AWAITING_DOWNLOAD, inArray(photos.spaceId, spaceIds)), excludedIds, sql`${photos.takenAt}`);
}

export function findDownloadInDraftAudits(reader: Reader, excludedIds: string[]) {
  const isInDraftAudit = sql`exists (select 1 from ${audits} where ${audits.id} = ${photos.auditId} and ${eq(audits.status, 'draft')})`;
  return findFirstPhoto(reader, and(IS_AWAITING_DOWNLOAD, isInDraftAudit), excludedIds);
}
