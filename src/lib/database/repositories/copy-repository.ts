import type { NumberRange } from '@/domain/limits';
import type { Control, FixtureLine, Space } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { RecordStore, RecordWriter } from '@/lib/database/record-store';
import { eq, inArray, sql } from 'drizzle-orm';
import { groupBy, omit, zip } from 'es-toolkit';
import { pickFixtureVariant } from '@/domain/fixture-type';
import { getNextUnusedNames } from '@/domain/name-sequence';
import { getLiveRecord, matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { controls, fixtureLines, spaces } from '@/lib/database/record-tables';
import { insertRecord, insertRecords, undoInsert } from '@/lib/database/record-writes';
import { listSiblings, reserveSortOrdersAfter } from '@/lib/database/sibling-order';

export const COPY_COUNT_RANGES = {
  space: { min: 1, max: 100, isInteger: true },
  floor: { min: 1, max: 20, isInteger: true },
} as const satisfies Record<string, NumberRange>;

export type DuplicableEntity = keyof typeof COPY_COUNT_RANGES;
type Duplication = { id: string; copyCount: number };
type CopiedFixtures = { lineIds: string[]; controlIds: string[] };

/** In insertion order, so that copies are listed in the order of their originals. */
async function readContents(reader: Reader, spaceIds: string[]) {
  return {
    lines: await reader.select().from(fixtureLines).where(matchLiveRows(fixtureLines, inArray(fixtureLines.spaceId, spaceIds))).orderBy(fixtureLines.createdAt, sql`rowid`),
    controls: await reader.select().from(controls).where(matchLiveRows(controls, inArray(controls.spaceId, spaceIds))).orderBy(sql`rowid`),
  };
}

function copyControl(control: Control, spaceId: string) {
  return { ...omit(control, ['id']), spaceId, note: null };
}

function copyLine(line: FixtureLine, spaceId: string) {
  return { ...omit(line, ['id']), spaceId, condition: null, notes: null };
}

/** Inserts each of `copies` with the lines and controls of the space whose `id` it still holds. */
async function insertSpaceCopies(writer: RecordWriter, copies: Space[]): Promise<void> {
  const contents = await readContents(writer.transaction, [...new Set(copies.map(copy => copy.id))]);
  const linesBySpaceId = groupBy(contents.lines, line => line.spaceId);
  const controlsBySpaceId = groupBy(contents.controls, control => control.spaceId);
  const copyIds = await insertRecords(writer, 'space', copies.map(copy => ({
    ...omit(copy, ['id']),
    lightLevel: null,
    notes: null,
    // A locked door says nothing about the copy.
    skipReason: copy.skipReason === 'no_access' ? null : copy.skipReason,
  })));
  const pairs = zip(copies, copyIds);
  await insertRecords(writer, 'fixtureLine', pairs.flatMap(([source, copyId]) => (linesBySpaceId[source.id] ?? []).map(line => copyLine(line, copyId))));
  await insertRecords(writer, 'control', pairs.flatMap(([source, copyId]) => (controlsBySpaceId[source.id] ?? []).map(control => copyControl(control, copyId))));
}

async function readSource(reader: Reader, entity: DuplicableEntity, id: string) {
  const record = await getLiveRecord(reader, entity, id);
  return { name: record.name, group: { entity, parentId: 'floorId' in record ? record.floorId : record.auditId } };
}

/** The names that up to the maximum number of copies would get, in order. */
export async function listCopyNames(reader: Reader, entity: DuplicableEntity, id: string): Promise<string[]> {
  const { name, group } = await readSource(reader, entity, id);
  const siblings = await listSiblings(reader, group);
  return getNextUnusedNames(name, COPY_COUNT_RANGES[entity].max, siblings.map(sibling => sibling.name));
}

/** Gives each copy its name and a position directly after the original. */
async function planCopies(writer: RecordWriter, entity: DuplicableEntity, { id, copyCount }: Duplication) {
  const { min, max } = COPY_COUNT_RANGES[entity];
  if (!Number.isInteger(copyCount) || copyCount < min || copyCount > max) {
    throw new RangeError(`copyCount must be an integer from ${min} to ${max}, received ${copyCount}`);
  }
  const { group } = await readSource(writer.transaction, entity, id);
  const names = await listCopyNames(writer.transaction, entity, id);
  const sortOrders = await reserveSortOrdersAfter(writer, group, id, copyCount);
  return zip(names.slice(0, copyCount), sortOrders).map(([name, sortOrder]) => ({ name, sortOrder }));
}

export function duplicateSpace(store: RecordStore, duplication: Duplication): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    const space = await getLiveRecord(writer.transaction, 'space', duplication.id);
    const plannedCopies = await planCopies(writer, 'space', duplication);
    await insertSpaceCopies(writer, plannedCopies.map(plannedCopy => ({ ...space, ...plannedCopy })));
  });
}

/** The copied spaces keep their names. */
export function duplicateFloor(store: RecordStore, duplication: Duplication): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    const { id, auditId } = await getLiveRecord(writer.transaction, 'floor', duplication.id);
    const floorSpaces = await writer.transaction.select().from(spaces).where(matchLiveRows(spaces, eq(spaces.floorId, id)));
    for (const plannedCopy of await planCopies(writer, 'floor', duplication)) {
      const floorId = await insertRecord(writer, 'floor', { auditId, ...plannedCopy });
      await insertSpaceCopies(writer, floorSpaces.map(space => ({ ...space, floorId })));
    }
  });
}

/**
 * Copies the types, watts and counts into an empty space, and the controls if it has none.
 * Returns null and writes nothing if the space has lines, as it does after the first tap of a double tap.
 */
export function copyFixtures(store: RecordStore, { sourceId, targetId }: { sourceId: string; targetId: string }): Promise<CopiedFixtures | null> {
  return writeLocalChange(store, async (writer) => {
    const target = await getLiveRecord(writer.transaction, 'space', targetId);
    const targetContents = await readContents(writer.transaction, [targetId]);
    if (targetContents.lines.length > 0) {
      return null;
    }
    const sourceContents = await readContents(writer.transaction, [sourceId]);
    const newLines = sourceContents.lines.map(line => ({ ...createBlankLine(target), ...pickFixtureVariant(line), quantity: line.quantity }));
    const newControls = targetContents.controls.length > 0 ? [] : sourceContents.controls.map(control => copyControl(control, targetId));
    return {
      lineIds: await insertRecords(writer, 'fixtureLine', newLines, { isUndoable: true }),
      controlIds: await insertRecords(writer, 'control', newControls, { isUndoable: true }),
    };
  });
}

function createBlankLine(space: Space) {
  return {
    auditId: space.auditId,
    spaceId: space.id,
    voltageOverride: null,
    hoursOverride: null,
    mountHeight: null,
    mountHeightUnit: space.heightUnit,
    condition: null,
    colorTempK: null,
    ballast: null,
    location: null,
    notes: null,
  };
}

export function undoCopyFixtures(store: RecordStore, { lineIds, controlIds }: CopiedFixtures): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    for (const id of lineIds) {
      await undoInsert(writer, 'fixtureLine', id);
    }
    for (const id of controlIds) {
      await undoInsert(writer, 'control', id);
    }
  });
}
