import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from './sql-connection';
import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { runSqlTransaction } from './sql-connection';

export type Transaction = Omit<SqliteRemoteDatabase, 'transaction'>;
export type Reader = Pick<Transaction, 'select' | 'selectDistinct' | 'all' | '$count'>;

/** `local` is a change that the auditor made. `sync` is a pull, an acknowledgement or a photo transfer. */
export type ChangeOrigin = 'local' | 'sync';
export type TableChange = { origin: ChangeOrigin; tableNames: ReadonlySet<string> };

export type Database = {
  reader: Reader;
  /** Inside `work`, use only `transaction`: `reader` waits for the transaction to end, which deadlocks. */
  runTransaction: <Result>(origin: ChangeOrigin, work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit that ran a write statement. Returns the unsubscribe function. */
  subscribe: (listener: (change: TableChange) => void) => () => void;
  close: () => Promise<void>;
};

// The totals of a large audit read more index pages than the default of 2,000 KiB holds, after every write.
const PAGE_CACHE_KIB = 16_000;

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

// The auditor's writes and the screens' reads go ahead of queued sync transactions.
const LOCK_PRIORITIES = { local: 2, read: 1, sync: 0 };

function createQueryBuilder(executeSql: SqlConnection['executeSql']): SqliteRemoteDatabase {
  return drizzle(async (source, parameters, method) => {
    const rows = await executeSql(source, parameters);
    // For `get`, sqlite-proxy expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? rows[0] as unknown[] : rows };
  });
}

/**
 * Migrates the connection and serializes all access behind one mutex. Without the mutex, a
 * transaction captures unrelated concurrent writes, and its rollback discards them.
 */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeSql('PRAGMA journal_mode = WAL', []);
  await connection.executeSql(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`, []);
  await applyMigrations(connection, MIGRATIONS);

  const mutex = new Mutex();
  const listeners = new Set<(change: TableChange) => void>();

  async function runTransaction<Result>(origin: ChangeOrigin, work: (transaction: Transaction) => Promise<Result>) {
    const tableNames = new Set<string>();
    const transaction = createQueryBuilder((source, parameters) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(source)?.[1];
      if (tableName !== undefined) {
        tableNames.add(tableName);
      }
      return connection.executeSql(source, parameters);
    });

    const result = await mutex.runExclusive(() => runSqlTransaction(connection, () => work(transaction)), LOCK_PRIORITIES[origin]);
    if (tableNames.size > 0) {
      listeners.forEach(listener => listener({ origin, tableNames }));
    }
    return result;
  }

  return {
    reader: createQueryBuilder((source, parameters) =>
      mutex.runExclusive(() => connection.executeSql(source, parameters), LOCK_PRIORITIES.read)),
    runTransaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close(), LOCK_PRIORITIES.sync),
  };
}
