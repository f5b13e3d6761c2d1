import type { SqlConnection } from './sql-connection';
import { runSqlTransaction } from './sql-connection';

/** Applies each pending migration in its own transaction. */
export async function applyMigrations(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const rows = await connection.executeSql('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} is newer than the supported version ${migrations.length}`);
  }

  for (const [index, statements] of migrations.slice(storedVersion).entries()) {
    await runSqlTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.executeSql(statement, []);
      }
      await connection.executeSql(`PRAGMA user_version = ${storedVersion + index + 1}`, []);
    });
  }
}
