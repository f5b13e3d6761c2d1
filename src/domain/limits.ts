export type NumberRange = { min: number; max: number; isInteger: boolean };

/** Inclusive ranges, shared by the forms and the record schemas. `firestore.rules` repeats them. */
export const NUMBER_RANGES = {
  watts: { min: 0.5, max: 2000, isInteger: false },
  quantity: { min: 1, max: 9999, isInteger: true },
  lamps: { min: 1, max: 12, isInteger: true },
  voltage: { min: 12, max: 600, isInteger: true },
  hoursPerDay: { min: 0, max: 24, isInteger: false },
  daysPerWeek: { min: 0, max: 7, isInteger: true },
  annualHours: { min: 0, max: 8760, isInteger: false },
  lightLevel: { min: 0, max: 100_000, isInteger: false },
  colorTemp: { min: 1800, max: 10_000, isInteger: true },
  area: { min: 0, max: 10_000_000, isInteger: false },
  height: { min: 0, max: 300, isInteger: false },
  photoEdge: { min: 1, max: 2048, isInteger: true },
} as const satisfies Record<string, NumberRange>;

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4000;

export const UNDO_PERIOD_MS = 5000;
