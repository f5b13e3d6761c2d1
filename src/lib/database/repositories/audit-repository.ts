import type { Audit } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import { desc, eq } from 'drizzle-orm';
import { writeLocalChange } from '@/lib/database/record-store';
import { audits } from '@/lib/database/record-tables';
import { deleteRecord, insertRecord, updateRecord } from '@/lib/database/record-writes';

export type AuditDetails = Pick<Audit, 'siteName' | 'client' | 'addressText' | 'buildingType'>;

/** Newest first. */
export function listAudits(reader: Reader): Promise<Audit[]> {
  return reader.select().from(audits).where(eq(audits.deleted, false)).orderBy(desc(audits.createdAt), audits.id);
}

export function createAudit(store: RecordStore, details: AuditDetails): Promise<string> {
  return writeLocalChange(store, writer => insertRecord(writer, 'audit', { ...details, status: 'draft' }));
}

export function updateAudit(store: RecordStore, { id, ...changes }: { id: string } & Partial<AuditDetails & Pick<Audit, 'status'>>): Promise<void> {
  return writeLocalChange(store, writer => updateRecord(writer, 'audit', id, changes));
}

export function deleteAudit(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => deleteRecord(writer, 'audit', id));
}
