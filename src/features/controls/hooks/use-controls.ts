import type { Control } from '@/domain/records';
import type { QuantityAdjustment } from '@/lib/database/repositories/quantity-repository';
import { adjustListedQuantity } from '@/domain/quantity';
import { controls } from '@/lib/database/record-tables';
import { listControls } from '@/lib/database/repositories/control-repository';
import { adjustQuantity } from '@/lib/database/repositories/quantity-repository';
import { useOptimisticMutation } from '@/lib/query/use-store-mutation';
import { useStoreQuery } from '@/lib/query/use-store-query';

const controlKeys = { list: (spaceId: string) => ['controls', spaceId] };

export function useControls(spaceId: string) {
  return useStoreQuery({ queryKey: controlKeys.list(spaceId), tables: [controls], read: reader => listControls(reader, spaceId) });
}

export function useAdjustControlQuantity(spaceId: string) {
  return useOptimisticMutation<Control[], QuantityAdjustment>({
    queryKey: controlKeys.list(spaceId),
    write: adjustQuantity,
    updateData: adjustListedQuantity,
  });
}
