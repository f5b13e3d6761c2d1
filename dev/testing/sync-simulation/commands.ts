import type { EntityName } from '@/domain/records';
import fc from 'fast-check';

export const DEVICE_COUNT = 3;

/** `lost_reply` lands and then rejects. `late` rejects, and lands at a later `deliverLateRequest`. */
export type RequestFault = 'none' | 'lost_request' | 'lost_reply' | 'late' | 'timeout';

export type WriteCommand = { type: 'insert' | 'edit' | 'delete' | 'undo'; entity: EntityName; targetIndex: number };

export type Command = { deviceIndex: number } & (
  | WriteCommand
  | { type: 'uploadPhotos' | 'deliverLateRequest' | 'restart' | 'toggleNetwork' }
  | { type: 'sync'; requestCount: number; fault: RequestFault }
  | { type: 'syncUntilWrite'; fault: RequestFault | 'in_flight' }
  | { type: 'advanceTime' | 'shiftClock'; durationMs: number }
  | { type: 'toggleRefusal'; targetIndex: number }
  | { type: 'limitSizes'; size: number }
);

const TWO_YEARS_MS = 2 * 365 * 24 * 3_600_000;

const targetIndex = fc.nat(11);
const entity = fc.constantFrom<EntityName>('fixtureLine', 'fixtureLine', 'fixtureLine', 'space', 'space', 'floor', 'photo', 'photo', 'control', 'audit');
const fault = fc.constantFrom<RequestFault>('none', 'lost_request', 'lost_reply', 'late', 'timeout');

function createCommandArbitrary<const Type extends Command['type'], Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.tuple(fc.nat(DEVICE_COUNT - 1), fc.record(fields));
  return { weight, arbitrary: arbitrary.map(([deviceIndex, values]) => ({ ...values as Fields, deviceIndex, type })) };
}

const command: fc.Arbitrary<Command> = fc.oneof(
  createCommandArbitrary(8, 'insert', { entity, targetIndex }),
  createCommandArbitrary(9, 'edit', { entity, targetIndex }),
  createCommandArbitrary(5, 'delete', { entity, targetIndex }),
  createCommandArbitrary(2, 'undo', { entity: fc.constant<EntityName>('fixtureLine'), targetIndex }),
  createCommandArbitrary(2, 'uploadPhotos', {}),
  createCommandArbitrary(4, 'sync', { requestCount: fc.constant(Infinity), fault: fc.constant<RequestFault>('none') }),
  createCommandArbitrary(4, 'sync', { requestCount: fc.nat(10), fault }),
  createCommandArbitrary(6, 'syncUntilWrite', { fault: fc.oneof(fault, fc.constant('in_flight' as const)) }),
  createCommandArbitrary(2, 'deliverLateRequest', {}),
  createCommandArbitrary(3, 'advanceTime', { durationMs: fc.constantFrom(1, 1000, 5000, 31_000) }),
  createCommandArbitrary(1, 'shiftClock', { durationMs: fc.constantFrom(60_000, -60_000, TWO_YEARS_MS, -TWO_YEARS_MS) }),
  createCommandArbitrary(1, 'restart', {}),
  createCommandArbitrary(1, 'toggleNetwork', {}),
  createCommandArbitrary(2, 'toggleRefusal', { targetIndex }),
  createCommandArbitrary(2, 'limitSizes', { size: fc.integer({ min: 1, max: 3 }) }),
);

export const commandSequence = fc.array(fc.noBias(command), { maxLength: 60, size: 'max' });
