import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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
  UPLOAD_STATES,
} from '@/domain/enums';

const recordColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
};

export const audits = sqliteTable('audits', {
  ...recordColumns,
  siteName: text().notNull(),
  client: text(),
  addressText: text(),
  buildingType: text({ enum: BUILDING_TYPES }).notNull(),
  status: text({ enum: AUDIT_STATUSES }).notNull(),
  createdAt: text().notNull(),
});

export const floors = sqliteTable('floors', {
  ...recordColumns,
  auditId: text().notNull(),
  name: text().notNull(),
  sortOrder: integer().notNull(),
});

export const spaces = sqliteTable('spaces', {
  ...recordColumns,
  auditId: text().notNull(),
  floorId: text().notNull(),
  name: text().notNull(),
  areaValue: real(),
  areaUnit: text({ enum: AREA_UNITS }).notNull(),
  ceilingHeight: real(),
  heightUnit: text({ enum: HEIGHT_UNITS }).notNull(),
  colorTempK: integer(),
  voltage: integer(),
  hoursPerDay: real(),
  daysPerWeek: integer(),
  annualHours: real(),
  lightLevel: real(),
  lightUnit: text({ enum: LIGHT_UNITS }).notNull(),
  notes: text(),
  skipReason: text({ enum: SKIP_REASONS }),
  sortOrder: integer().notNull(),
});

export const fixtureLines = sqliteTable('fixtureLines', {
  ...recordColumns,
  auditId: text().notNull(),
  spaceId: text().notNull(),
  technology: text({ enum: TECHNOLOGIES }).notNull(),
  style: text().notNull(),
  size: text().notNull(),
  lampsPerFixture: integer().notNull(),
  wattsPerFixture: real().notNull(),
  quantity: integer().notNull(),
  voltageOverride: integer(),
  hoursOverride: real(),
  mountHeight: real(),
  mountHeightUnit: text({ enum: HEIGHT_UNITS }).notNull(),
  condition: text({ enum: CONDITIONS }),
  colorTempK: integer(),
  ballast: text(),
  location: text(),
  hasBatteryBackup: integer({ mode: 'boolean' }).notNull(),
  notes: text(),
  createdAt: text().notNull(),
});

export const controls = sqliteTable('controls', {
  ...recordColumns,
  auditId: text().notNull(),
  spaceId: text().notNull(),
  kind: text({ enum: CONTROL_KINDS }).notNull(),
  controlType: text({ enum: CONTROL_TYPES }).notNull(),
  quantity: integer().notNull(),
  note: text(),
});

export const photos = sqliteTable('photos', {
  ...recordColumns,
  auditId: text().notNull(),
  spaceId: text().notNull(),
  fixtureLineId: text(),
  category: text({ enum: PHOTO_CATEGORIES }).notNull(),
  remotePath: text(),
  width: integer().notNull(),
  height: integer().notNull(),
  takenAt: text().notNull(),
  // Device-only columns. The defaults describe a photo that a pull inserted.
  localUri: text(),
  uploadState: text({ enum: UPLOAD_STATES }).notNull().default('uploaded'),
});
