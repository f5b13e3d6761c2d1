import type { SQL } from 'drizzle-orm';
import type { Reader } from './database';
import type { RecordTable } from './entities';
import type { EntityName, RecordByEntity } from '@/domain/records';
import { eq, sql } from 'drizzle-orm';
import { ENTITIES } from './entities';

export class RecordNotFoundError extends Error {
  constructor(entity: EntityName, id: string) {
    super(`${entity} with id ${id} is deleted or does not exist`);
    this.name = 'RecordNotFoundError';
  }
}

/** Matches the rows of `table` that are not tombstones and that satisfy `where`. */
export function matchLiveRows(table: RecordTable, where: SQL): SQL {
  return sql`(${where} and ${table.deleted} = 0)`;
}

export async function findLiveRecord<Entity extends EntityName>(reader: Reader, entity: Entity, id: string): Promise<RecordByEntity[Entity] | null> {
  const { table } = ENTITIES[entity];
  const [row] = await reader.select().from(table).where(matchLiveRows(table, eq(table.id, id)));
  return (row as RecordByEntity[Entity] | undefined) ?? null;
}

export async function getLiveRecord<Entity extends EntityName>(reader: Reader, entity: Entity, id: string): Promise<RecordByEntity[Entity]> {
  const record = await findLiveRecord(reader, entity, id);
  if (record === null) {
    throw new RecordNotFoundError(entity, id);
  }
  return record;
}
