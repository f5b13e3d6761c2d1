import { seedAuditWithSpace, seedControl, seedFixtureLine } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { range } from 'es-toolkit';
import { getLiveRecord } from '@/lib/database/record-reads';
import { adjustQuantity } from './quantity-repository';

describe.each([
  ['fixtureLine', seedFixtureLine],
  ['control', seedControl],
] as const)('adjustQuantity of a %s', (entity, seedRecord) => {
  async function adjustConcurrently(quantity: number, delta: number, adjustmentCount: number): Promise<number> {
    const store = await createTestStore();
    const { space } = await seedAuditWithSpace(store);
    const { id } = await seedRecord(store, space, { quantity });
    await Promise.all(range(adjustmentCount).map(() => adjustQuantity(store, { entity, id, delta })));
    return (await getLiveRecord(store.database.reader, entity, id)).quantity;
  }

  it('counts each of twenty concurrent increments', async () => {
    expect(await adjustConcurrently(12, 1, 20)).toBe(32);
  });

  it('stops at 9,999', async () => {
    expect(await adjustConcurrently(9997, 1, 5)).toBe(9999);
  });

  it('stops at 1', async () => {
    expect(await adjustConcurrently(3, -1, 5)).toBe(1);
  });
});
