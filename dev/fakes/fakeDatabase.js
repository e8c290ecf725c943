const TYPED_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/i
// sql.js is a recent SQLite; Android 7 has version 3.9, which lacks these.
const UNSUPPORTED_SQL =
  /\bON CONFLICT\b.*\bDO\b|\bRETURNING\b|\bOVER\s*\(|\bjson_\w+\(|->>|\b(RENAME|DROP) COLUMN\b|\b(TRUE|FALSE)\b|\bNULLS (FIRST|LAST)\b|\bIIF\(|\bFILTER\s*\(|\)\s*(<|>|<=|>=|=|IN)\s*\(\s*\?\s*,/is
const MAX_PARAMETER_COUNT = 999

/** Wraps a sql.js database, with the limits and the parameter binding of Android's SQLite. */
export function createFakeDatabase(sqlite, { onCommit } = {}) {
  let isDiskFull = false

  function runStatement(sql, parameters = []) {
    if (UNSUPPORTED_SQL.test(sql)) throw new Error(`SQLite 3.9 does not support this statement: ${sql}`)
    if (parameters.length > MAX_PARAMETER_COUNT)
      throw new Error(`${parameters.length} parameters exceed the limit of 999`)
    const boundParameters = TYPED_STATEMENT.test(sql) ? parameters : parameters.map((value) => String(value ?? ''))
    const statement = sqlite.prepare(sql, boundParameters)
    try {
      const rows = []
      while (statement.step()) rows.push(statement.getAsObject())
      return rows
    } finally {
      statement.free()
    }
  }

  return {
    query: async (sql, parameters) => runStatement(sql, parameters),
    async executeBatch(statements) {
      if (isDiskFull) throw Object.assign(new Error('database or disk is full'), { code: 'storage' })
      sqlite.run('BEGIN')
      try {
        statements.forEach(([sql, parameters]) => runStatement(sql, parameters))
      } catch (error) {
        sqlite.run('ROLLBACK')
        throw error
      }
      sqlite.run('COMMIT')
      onCommit?.()
    },

    setDiskFull: (isFull) => void (isDiskFull = isFull),
  }
}
