import type { RemoteDocument, SyncedRecord } from './remote-store';
import type { EntityName } from '@/domain/records';
import type { Transaction } from '@/lib/database/database';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { ENTITIES } from '@/lib/database/entities';
import { skippedDocuments } from '@/lib/database/sync-tables';

type SkippedDocument = typeof skippedDocuments.$inferInsert;

/** Splits `documents` into valid records, stripped of unknown fields, and documents to skip. */
export function validateDocuments(entity: EntityName, documents: RemoteDocument[]) {
  const records: SyncedRecord[] = [];
  const skipped: SkippedDocument[] = [];
  for (const { id, fields } of documents) {
    const result = ENTITIES[entity].schema.safeParse({ ...fields, id });
    if (result.success) {
      records.push(result.data as SyncedRecord);
    }
    else {
      const auditId = entity === 'audit' ? id : fields.auditId;
      skipped.push({ entity, documentId: id, auditId: typeof auditId === 'string' ? auditId : null, validationError: z.prettifyError(result.error) });
    }
  }
  return { records, skipped };
}

/** Replaces the entries of `documentIds` with `skipped`. */
export async function replaceSkippedDocuments(transaction: Transaction, entity: EntityName, documentIds: string[], skipped: SkippedDocument[]): Promise<void> {
  // The table is nearly always empty, and a needless delete would refresh the queries that read it.
  if (await transaction.$count(skippedDocuments) > 0) {
    await transaction.delete(skippedDocuments).where(and(eq(skippedDocuments.entity, entity), inArray(skippedDocuments.documentId, documentIds)));
  }
  if (skipped.length > 0) {
    await transaction.insert(skippedDocuments).values(skipped);
  }
}
