import type { Floor } from '@/domain/records';
import { DuplicateSheet } from './duplicate-sheet';

export function DuplicateFloorSheet({ floor }: { floor: Pick<Floor, 'id' | 'name'> }) {
  return <DuplicateSheet entity="floor" id={floor.id} name={floor.name} />;
}
