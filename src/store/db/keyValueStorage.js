export const keyValueMigration = {
  name: 'key_values',
  statements: ['CREATE TABLE key_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)'],
}

/**
 * Returns a string store with the interface that redux-persist expects. A failed write is retried on each tick, and
 * `onWriteFailure` is called at the first failure after a success.
 */
export function createKeyValueStorage({ database, clock }, { onWriteFailure }) {
  const latestValuesByKey = new Map()
  const failedKeys = new Set()

  async function setItem(key, value) {
    latestValuesByKey.set(key, value)
    try {
      await database.executeBatch([['INSERT OR REPLACE INTO key_values VALUES (?, ?)', [key, value]]])
      failedKeys.delete(key)
    } catch {
      if (failedKeys.size === 0) onWriteFailure()
      failedKeys.add(key)
    }
  }

  clock.onTick(() => failedKeys.forEach((key) => setItem(key, latestValuesByKey.get(key))))

  return {
    getItem: async (key) => (await database.query('SELECT value FROM key_values WHERE key = ?', [key]))[0]?.value,
    setItem,
    removeItem: (key) => database.executeBatch([['DELETE FROM key_values WHERE key = ?', [key]]]),
  }
}
