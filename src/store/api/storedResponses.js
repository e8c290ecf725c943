import { selectUserId } from '../auth/authSlice'
import { requestApi } from './requestApi'
import { isRetryableError } from './sendApiRequest'

const MAX_STORED_RESPONSE_COUNT = 200

export const storedResponsesMigration = {
  name: 'stored_responses',
  statements: [
    `CREATE TABLE stored_responses (
      user_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, stored_t INTEGER NOT NULL, PRIMARY KEY (user_id, key)
    )`,
  ],
}

/**
 * Like `requestApi`, for a GET whose response is an object. It keeps the response in SQLite. If the server cannot
 * answer, it resolves to the kept one, with `storedT`, the time at which that was received.
 */
export function requestOrReadStored(request) {
  return async (dispatch, getState, { services: { clock, database } }) => {
    const rowKey = [selectUserId(getState()), JSON.stringify([request.url, request.params])]
    const result = await dispatch(requestApi(request))
    if (result.error && isRetryableError(result.error)) {
      const [row] = await database.query('SELECT * FROM stored_responses WHERE user_id = ? AND key = ?', rowKey)
      return row ? { data: { ...JSON.parse(row.json), storedT: row.stored_t } } : result
    }
    const statements = result.error
      ? [['DELETE FROM stored_responses WHERE user_id = ? AND key = ?', rowKey]]
      : buildStoreStatements([...rowKey, JSON.stringify(result.data), clock.now()])
    await database.executeBatch(statements).catch((error) => console.warn('storing a response failed:', error))
    return result
  }
}

/** Makes a generated query answer offline with its last response, which then has `storedT`. */
export function storeForOfflineUse(definition) {
  const buildRequest = definition.query
  delete definition.query
  definition.queryFn = (queryArg, { dispatch }) => dispatch(requestOrReadStored(buildRequest(queryArg)))
}

function buildStoreStatements(values) {
  return [
    ['INSERT OR REPLACE INTO stored_responses VALUES (?, ?, ?, ?)', values],
    [
      `DELETE FROM stored_responses WHERE rowid NOT IN (
        SELECT rowid FROM stored_responses ORDER BY stored_t DESC LIMIT ${MAX_STORED_RESPONSE_COUNT}
      )`,
    ],
  ]
}
