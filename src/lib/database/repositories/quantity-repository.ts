import type { RecordStore } from '@/lib/database/record-store';
import { addToQuantity } from '@/domain/quantity';
import { getLiveRecord } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { updateRecord } from '@/lib/database/record-writes';

export type QuantityAdjustment = { entity: 'fixtureLine' | 'control'; id: string; delta: number };

/** Adds `delta` to the quantity as stored inside the transaction, so that concurrent adjustments all count. */
export function adjustQuantity(store: RecordStore, { entity, id, delta }: QuantityAdjustment): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    const { quantity } = await getLiveRecord(writer.transaction, entity, id);
    await updateRecord(writer, entity, id, { quantity: addToQuantity(quantity, delta) });
  });
}
