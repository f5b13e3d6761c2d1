import { openNodeSqlConnection } from '@dev/fakes/node-sql-connection';
import { seedAudit } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import { openDatabase } from './database';
import { applyMigrations } from './migrate';
import * as recordTables from './record-tables';
import { audits } from './record-tables';
import * as syncTables from './sync-tables';

async function deleteAuditsAndFail(transaction) {
  await transaction.delete(audits);
  throw new Error('simulated failure');
}

describe('transactions', () => {
  it('rolls back every statement of a failed transaction', async () => {
    const store = await createTestStore();
    await seedAudit(store);
    await expect(store.database.runTransaction('local', deleteAuditsAndFail)).rejects.toThrow('simulated failure');
    expect(await store.database.reader.$count(audits)).toBe(1);
  });

  it('keeps a concurrent write when another transaction rolls back', async () => {
    const store = await createTestStore();
    await Promise.allSettled([store.database.runTransaction('local', deleteAuditsAndFail), seedAudit(store)]);
    expect(await store.database.reader.$count(audits)).toBe(1);
  });

  it('runs a local write before queued sync transactions', async () => {
    const { database } = await createTestStore();
    const order = [];
    await Promise.all(['sync', 'sync', 'local'].map(origin => database.runTransaction(origin, async () => order.push(origin))));
    expect(order).toEqual(['sync', 'local', 'sync']);
  });

  it('reports the written tables after a commit', async () => {
    const store = await createTestStore();
    const listener = jest.fn();
    store.database.subscribe(listener);
    await seedAudit(store);
    expect(listener.mock.calls).toEqual([[{ origin: 'local', tableNames: new Set(['audits', 'outboxItems']) }]]);
  });

  it('reports no change after a rollback', async () => {
    const { database } = await createTestStore();
    const listener = jest.fn();
    database.subscribe(listener);
    await database.runTransaction('local', deleteAuditsAndFail).catch(() => {});
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('migrations', () => {
  const firstMigration = ['CREATE TABLE samples (value INTEGER)', 'INSERT INTO samples VALUES (1)'];
  const tables = Object.values({ ...recordTables, ...syncTables }).filter(isTable).map(table => [getTableName(table), table]);

  it.each(tables)('creates the columns that the %s table declares', async (tableName, table) => {
    const connection = openNodeSqlConnection(':memory:');
    await openDatabase(connection);
    const actualColumns = await connection.executeSql('SELECT name, lower(type), "notnull" FROM pragma_table_info(?)', [tableName]);
    const expectedColumns = Object.values(getTableColumns(table)).map(column => [column.name, column.getSQLType(), Number(column.notNull)]);
    expect(actualColumns.sort()).toEqual(expectedColumns.sort());
  });

  it('applies only the pending migrations', async () => {
    const connection = openNodeSqlConnection(':memory:');
    await applyMigrations(connection, [firstMigration]);
    await applyMigrations(connection, [firstMigration, ['INSERT INTO samples VALUES (2)']]);
    expect(await connection.executeSql('SELECT value FROM samples', [])).toEqual([[1], [2]]);
  });

  it('leaves the data unchanged when a migration fails', async () => {
    const connection = openNodeSqlConnection(':memory:');
    await expect(applyMigrations(connection, [firstMigration, ['DELETE FROM samples', 'INVALID']])).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await connection.executeSql('SELECT value FROM samples', [])).toEqual([[1]]);
  });

  it('refuses a database from a later release', async () => {
    const connection = openNodeSqlConnection(':memory:');
    await applyMigrations(connection, [firstMigration]);
    await expect(applyMigrations(connection, [])).rejects.toThrow('user_version 1 is newer than the supported version 0');
  });
});
