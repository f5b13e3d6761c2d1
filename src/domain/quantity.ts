import { clamp } from 'es-toolkit';
import { NUMBER_RANGES } from './limits';

/** Adds `delta` and keeps the result inside the allowed range. */
export function addToQuantity(quantity: number, delta: number): number {
  return clamp(quantity + delta, NUMBER_RANGES.quantity.min, NUMBER_RANGES.quantity.max);
}
