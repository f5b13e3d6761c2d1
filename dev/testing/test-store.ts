import type { RecordStore } from '@/lib/database/record-store';
import { randomUUID } from 'node:crypto';
import { openNodeSqlConnection } from '@dev/fakes/node-sql-connection';
import { systemClock } from '@/lib/clock';
import { openDatabase } from '@/lib/database/database';

/** A migrated in-memory database, with the system clock and random ids unless `overrides` replaces them. */
export async function createTestStore(overrides: Partial<RecordStore> = {}): Promise<RecordStore> {
  const database = overrides.database ?? await openDatabase(openNodeSqlConnection(':memory:'));
  return { clock: systemClock, createId: randomUUID, ...overrides, database };
}
