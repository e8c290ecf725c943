export const keyValueMigration = {
  name: 'key_values',
  statements: ['CREATE TABLE key_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)'],
}

/** Returns a string store with the interface that redux-persist expects. */
export function createKeyValueStorage(database) {
  return {
    getItem: async (key) => (await database.query('SELECT value FROM key_values WHERE key = ?', [key]))[0]?.value,
    setItem: (key, value) => database.executeBatch([['INSERT OR REPLACE INTO key_values VALUES (?, ?)', [key, value]]]),
    removeItem: (key) => database.executeBatch([['DELETE FROM key_values WHERE key = ?', [key]]]),
  }
}
