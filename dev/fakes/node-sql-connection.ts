import type { SqlConnection, SqlValue } from '@/lib/database/sql-connection';
import Sqlite from 'better-sqlite3';

/** Real SQLite for Node. Pass `:memory:` as `filePath` for a database that ends with its connection. */
export function openNodeSqlConnection(filePath: string): SqlConnection {
  const sqlite = new Sqlite(filePath);
  return {
    async executeSql(source, parameters) {
      const statement = sqlite.prepare<SqlValue[], SqlValue[]>(source);
      if (statement.reader) {
        // Copied, because under Jest an array from a native module fails the Firebase SDK's `instanceof Array`.
        return Array.from(statement.raw().all(...parameters));
      }
      statement.run(...parameters);
      return [];
    },
    async close() {
      sqlite.close();
    },
  };
}
