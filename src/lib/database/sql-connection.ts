export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns each row as an array of column values. */
  executeSql: (source: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
};

export async function runSqlTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
  await connection.executeSql('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await connection.executeSql('COMMIT', []);
    return result;
  }
  catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not mask `error`.
    await connection.executeSql('ROLLBACK', []).catch(() => {});
    throw error;
  }
}
