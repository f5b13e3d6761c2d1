import type { SQL } from 'drizzle-orm';
import type { Reader } from '@/lib/database/database';
import { and, eq, exists, not } from 'drizzle-orm';
import { isSubset } from 'es-toolkit';
import { outboxItems } from '@/lib/database/sync-tables';
import { matchHeldItems } from './retry-policy';
import { getSyncState } from './sync-state';

/** The sorted ids of the audits that have an outbox item that matches `where`. */
export async function listPendingAuditIds(reader: Reader, where?: SQL): Promise<string[]> {
  // `exists` stops at each audit's first match. A filtered `distinct` would read every item for each batch.
  const queuedAudits = reader.selectDistinct({ auditId: outboxItems.auditId }).from(outboxItems).as('queuedAudits');
  const matchingItems = reader.select({ recordId: outboxItems.recordId }).from(outboxItems).where(and(eq(outboxItems.auditId, queuedAudits.auditId), where));
  const rows = await reader.select().from(queuedAudits).where(exists(matchingItems)).orderBy(queuedAudits.auditId);
  return rows.map(row => row.auditId);
}

/**
 * True if the head's list of this device's pending audits needs a write of its own, as after an Undo
 * or while a photo cannot upload. A held item alone needs none: its batch follows within seconds.
 */
export async function isPendingReportStale(reader: Reader, timeMs: number): Promise<boolean> {
  const { reportedAuditIds } = await getSyncState(reader);
  return reportedAuditIds === null
    || (reportedAuditIds.length > 0 && !isSubset(await listPendingAuditIds(reader), reportedAuditIds))
    || !isSubset(reportedAuditIds, await listPendingAuditIds(reader, not(matchHeldItems(timeMs))));
}
