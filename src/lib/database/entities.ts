import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import type { EntityName } from '@/domain/records';
import { auditSchema, controlSchema, fixtureLineSchema, floorSchema, photoSchema, spaceSchema } from '@/domain/records';
import { audits, controls, fixtureLines, floors, photos, spaces } from './record-tables';

export type RecordTable = SQLiteTable & Record<'id' | 'updatedAt' | 'deleted', SQLiteColumn>;

type ParentLink = { entity: EntityName; column: SQLiteColumn };

type EntityDescriptor = {
  /** The table's name is also the name of the Firestore collection. */
  table: RecordTable;
  /** Validates the synced fields and strips all others. */
  schema: z.ZodObject;
  auditIdColumn: SQLiteColumn;
  /** A photo has two: its space and, unless that column is null, its fixture line. */
  parentLinks: ParentLink[];
};

/** Ordered parents first. */
export const ENTITY_NAMES: EntityName[] = ['audit', 'floor', 'space', 'fixtureLine', 'control', 'photo'];

export const ENTITIES: Record<EntityName, EntityDescriptor> = {
  audit: { table: audits, schema: auditSchema, auditIdColumn: audits.id, parentLinks: [] },
  floor: {
    table: floors,
    schema: floorSchema,
    auditIdColumn: floors.auditId,
    parentLinks: [{ entity: 'audit', column: floors.auditId }],
  },
  space: {
    table: spaces,
    schema: spaceSchema,
    auditIdColumn: spaces.auditId,
    parentLinks: [{ entity: 'floor', column: spaces.floorId }],
  },
  fixtureLine: {
    table: fixtureLines,
    schema: fixtureLineSchema,
    auditIdColumn: fixtureLines.auditId,
    parentLinks: [{ entity: 'space', column: fixtureLines.spaceId }],
  },
  control: {
    table: controls,
    schema: controlSchema,
    auditIdColumn: controls.auditId,
    parentLinks: [{ entity: 'space', column: controls.spaceId }],
  },
  photo: {
    table: photos,
    schema: photoSchema,
    auditIdColumn: photos.auditId,
    parentLinks: [{ entity: 'space', column: photos.spaceId }, { entity: 'fixtureLine', column: photos.fixtureLineId }],
  },
};

/** The links that point at `parentEntity`, each with the entity that holds it. */
export function getChildLinks(parentEntity: EntityName): { entity: EntityName; column: SQLiteColumn }[] {
  return ENTITY_NAMES.flatMap(entity => ENTITIES[entity].parentLinks
    .filter(link => link.entity === parentEntity)
    .map(link => ({ entity, column: link.column })));
}
