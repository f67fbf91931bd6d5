import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** An in-memory SQLite database behind the app's `SqlDatabase` interface. Closing keeps its data. */
export async function createSqlJsDatabase() {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
    closeAsync: async () => undefined,
  };
}
