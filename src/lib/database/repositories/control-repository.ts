import type { Control } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import type { NewRecord, RecordChanges } from '@/lib/database/record-writes';
import { eq, sql } from 'drizzle-orm';
import { hasExistingSwitch } from '@/domain/controls';
import { getLiveRecord, matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { controls } from '@/lib/database/record-tables';
import { deleteRecord, insertRecord, updateRecord } from '@/lib/database/record-writes';

type NewControl = Omit<NewRecord<'control'>, 'auditId'>;

/** In insertion order. */
export function listControls(reader: Reader, spaceId: string): Promise<Control[]> {
  return reader.select().from(controls).where(matchLiveRows(controls, eq(controls.spaceId, spaceId))).orderBy(sql`rowid`);
}

export function createControl(store: RecordStore, control: NewControl): Promise<string> {
  return writeLocalChange(store, async (writer) => {
    const space = await getLiveRecord(writer.transaction, 'space', control.spaceId);
    return insertRecord(writer, 'control', { ...control, auditId: space.auditId });
  });
}

/** Inserts one existing switch. Writes nothing if the space has one, as it does after the first tap of a double tap. */
export function createFirstSwitch(store: RecordStore, spaceId: string): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    const { auditId } = await getLiveRecord(writer.transaction, 'space', spaceId);
    if (!hasExistingSwitch(await listControls(writer.transaction, spaceId))) {
      await insertRecord(writer, 'control', { auditId, spaceId, kind: 'existing', controlType: 'switch', quantity: 1, note: null });
    }
  });
}

export function updateControl(store: RecordStore, { id, changes }: { id: string; changes: RecordChanges<'control'> }): Promise<void> {
  return writeLocalChange(store, writer => updateRecord(writer, 'control', id, changes));
}

export function deleteControl(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => deleteRecord(writer, 'control', id));
}
