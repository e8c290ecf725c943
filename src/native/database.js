import SQLite from 'react-native-sqlite-storage'

import { memoizeSuccess } from './memoizeSuccess'

/** @returns {import('../services/interfaces/storage').Database} */
export function createDatabase() {
  SQLite.enablePromise(true)
  const openDatabase = memoizeSuccess(() => SQLite.openDatabase({ name: 'gustline.db', location: 'default' }))
  const runOperation = (operation) => openDatabase().then(operation).catch(throwAsError)
  return {
    async query(sql, parameters = []) {
      const [result] = await runOperation((database) => database.executeSql(sql, parameters))
      return result.rows.raw()
    },
    // `sqlBatch` is atomic. The library's `transaction` commits early when its callback is asynchronous.
    async executeBatch(statements) {
      await runOperation((database) => database.sqlBatch(statements.map(([sql, parameters = []]) => [sql, parameters])))
    },
  }
}

// The library rejects with strings and with plain `{ message, code }` objects.
function throwAsError(reason) {
  const error = reason instanceof Error ? reason : new Error(reason.message ?? String(reason))
  throw Object.assign(error, { code: 'storage' })
}
