import { clamp } from 'es-toolkit';
import { NUMBER_RANGES } from './limits';

/** Adds `delta` and keeps the result inside the allowed range. */
export function addToQuantity(quantity: number, delta: number): number {
  return clamp(quantity + delta, NUMBER_RANGES.quantity.min, NUMBER_RANGES.quantity.max);
}

/** Every other record keeps its identity, so that only one row of the list renders again. */
export function adjustListedQuantity<Item extends { id: string; quantity: number }>(records: Item[], { id, delta }: { id: string; delta: number }): Item[] {
  return records.map(record => record.id === id ? { ...record, quantity: addToQuantity(record.quantity, delta) } : record);
}
