import initSqlJs from 'sql.js';

/** The calls of expo-sqlite that the app makes, on SQLite compiled to WebAssembly. */
export async function openDatabaseAsync() {
  const database = new (await initSqlJs()).Database();

  async function getAllAsync(source, ...params) {
    const [{ columns, values } = { values: [] }] = database.exec(source, params.flat());
    return values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
  }
  const getFirstAsync = async (...query) => (await getAllAsync(...query))[0] ?? null;

  return {
    getAllAsync,
    getFirstAsync,
    execAsync: async (source) => void database.exec(source),
    async runAsync(...query) {
      await getAllAsync(...query);
      return getFirstAsync('select last_insert_rowid() as lastInsertRowId, changes() as changes');
    },
  };
}
