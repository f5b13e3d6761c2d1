import type { SqlConnection, SqlValue } from '@/lib/database/sql-connection';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openExpoSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    async executeSql(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      }
      finally {
        // sqlite3_finalize only repeats the error of a failed step, and its rejection would mask the original one.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    close: () => database.closeAsync(),
  };
}
