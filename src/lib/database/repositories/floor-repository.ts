import type { Floor } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import { writeLocalChange } from '@/lib/database/record-store';
import { deleteRecord, insertRecord, updateRecord } from '@/lib/database/record-writes';
import { readAppendSortOrder } from '@/lib/database/sibling-order';

export function createFloor(store: RecordStore, { auditId, name }: Pick<Floor, 'auditId' | 'name'>): Promise<string> {
  return writeLocalChange(store, async (writer) => {
    const sortOrder = await readAppendSortOrder(writer.transaction, { entity: 'floor', parentId: auditId });
    return insertRecord(writer, 'floor', { auditId, name, sortOrder });
  });
}

export function renameFloor(store: RecordStore, { id, name }: Pick<Floor, 'id' | 'name'>): Promise<void> {
  return writeLocalChange(store, writer => updateRecord(writer, 'floor', id, { name }));
}

export function deleteFloor(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => deleteRecord(writer, 'floor', id));
}
