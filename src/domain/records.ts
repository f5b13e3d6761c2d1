import type { UploadState } from './enums';
import type { NumberRange } from './limits';
import { z } from 'zod';
import {
  AREA_UNITS,
  AUDIT_STATUSES,
  BUILDING_TYPES,
  CONDITIONS,
  CONTROL_KINDS,
  CONTROL_TYPES,
  HEIGHT_UNITS,
  LIGHT_UNITS,
  PHOTO_CATEGORIES,
  SKIP_REASONS,
  TECHNOLOGIES,
} from './enums';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH, NUMBER_RANGES } from './limits';

function createNumberSchema({ min, max, isInteger }: NumberRange) {
  return (isInteger ? z.int() : z.number()).min(min).max(max);
}

const idSchema = z.guid();
// A fixed precision makes string order equal to time order, in SQL and in the security rules.
const timestampSchema = z.iso.datetime({ precision: 3 });
const shortTextSchema = z.string().trim().max(MAX_SHORT_TEXT_LENGTH);
const notesSchema = z.string().max(MAX_NOTES_LENGTH);
const nameSchema = shortTextSchema.min(1);

const recordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const auditSchema = recordSchema.extend({
  siteName: nameSchema,
  client: shortTextSchema.nullable(),
  addressText: shortTextSchema.nullable(),
  buildingType: z.enum(BUILDING_TYPES),
  status: z.enum(AUDIT_STATUSES),
  createdAt: timestampSchema,
});

export const floorSchema = recordSchema.extend({
  auditId: idSchema,
  name: nameSchema,
  sortOrder: z.int(),
});

export const spaceSchema = recordSchema.extend({
  auditId: idSchema,
  floorId: idSchema,
  name: nameSchema,
  areaValue: createNumberSchema(NUMBER_RANGES.area).nullable(),
  areaUnit: z.enum(AREA_UNITS),
  ceilingHeight: createNumberSchema(NUMBER_RANGES.height).nullable(),
  heightUnit: z.enum(HEIGHT_UNITS),
  colorTempK: createNumberSchema(NUMBER_RANGES.colorTemp).nullable(),
  voltage: createNumberSchema(NUMBER_RANGES.voltage).nullable(),
  hoursPerDay: createNumberSchema(NUMBER_RANGES.hoursPerDay).nullable(),
  daysPerWeek: createNumberSchema(NUMBER_RANGES.daysPerWeek).nullable(),
  annualHours: createNumberSchema(NUMBER_RANGES.annualHours).nullable(),
  lightLevel: createNumberSchema(NUMBER_RANGES.lightLevel).nullable(),
  lightUnit: z.enum(LIGHT_UNITS),
  notes: notesSchema.nullable(),
  skipReason: z.enum(SKIP_REASONS).nullable(),
  sortOrder: z.int(),
});

export const fixtureLineSchema = recordSchema.extend({
  auditId: idSchema,
  spaceId: idSchema,
  technology: z.enum(TECHNOLOGIES),
  style: nameSchema,
  size: shortTextSchema,
  lampsPerFixture: createNumberSchema(NUMBER_RANGES.lamps),
  wattsPerFixture: createNumberSchema(NUMBER_RANGES.watts),
  quantity: createNumberSchema(NUMBER_RANGES.quantity),
  voltageOverride: createNumberSchema(NUMBER_RANGES.voltage).nullable(),
  hoursOverride: createNumberSchema(NUMBER_RANGES.annualHours).nullable(),
  mountHeight: createNumberSchema(NUMBER_RANGES.height).nullable(),
  mountHeightUnit: z.enum(HEIGHT_UNITS),
  condition: z.enum(CONDITIONS).nullable(),
  colorTempK: createNumberSchema(NUMBER_RANGES.colorTemp).nullable(),
  ballast: shortTextSchema.nullable(),
  location: shortTextSchema.nullable(),
  hasBatteryBackup: z.boolean(),
  notes: notesSchema.nullable(),
  createdAt: timestampSchema,
});

export const controlSchema = recordSchema.extend({
  auditId: idSchema,
  spaceId: idSchema,
  kind: z.enum(CONTROL_KINDS),
  controlType: z.enum(CONTROL_TYPES),
  quantity: createNumberSchema(NUMBER_RANGES.quantity),
  note: notesSchema.nullable(),
});

/** The synced fields of a photo. `Photo` adds the device-only fields. */
export const photoSchema = recordSchema.extend({
  auditId: idSchema,
  spaceId: idSchema,
  fixtureLineId: idSchema.nullable(),
  category: z.enum(PHOTO_CATEGORIES),
  remotePath: z.string().max(MAX_SHORT_TEXT_LENGTH).nullable(),
  width: createNumberSchema(NUMBER_RANGES.photoEdge),
  height: createNumberSchema(NUMBER_RANGES.photoEdge),
  takenAt: timestampSchema,
});

export type Audit = z.infer<typeof auditSchema>;
export type Floor = z.infer<typeof floorSchema>;
export type Space = z.infer<typeof spaceSchema>;
export type FixtureLine = z.infer<typeof fixtureLineSchema>;
export type Control = z.infer<typeof controlSchema>;
export type Photo = z.infer<typeof photoSchema> & {
  /** Relative to the account's photo directory. Null until a pulled photo is downloaded. */
  localUri: string | null;
  uploadState: UploadState;
};

export type RecordByEntity = {
  audit: Audit;
  floor: Floor;
  space: Space;
  fixtureLine: FixtureLine;
  control: Control;
  photo: Photo;
};

export type EntityName = keyof RecordByEntity;
