import loadSqlite from 'sql.js/dist/sql-wasm-inline.js';

/** The calls of expo-sqlite that the app makes, on a real SQLite in memory. */
export async function openDatabaseAsync() {
  const database = new (await loadSqlite()).Database();

  async function getAllAsync(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
