import { buildPlaceholders } from './sessionRows'

/**
 * A change that the server has not confirmed.
 *
 * @typedef {object} Operation
 * @property {string} id Its idempotency key, and the revision of the sessions that it changes.
 * @property {'create' | 'update' | 'delete' | 'split' | 'merge'} kind
 * @property {string} sessionId
 * @property {string | null} otherSessionId The second half of a split, or the later session of a merge.
 * @property {object} body The request body.
 * @property {import('../api/sendApiRequest').ApiError | null} error Set once the server has rejected it.
 */

export function getSessionIds({ sessionId, otherSessionId }) {
  return otherSessionId ? [sessionId, otherSessionId] : [sessionId]
}

/** Returns the tracks that an operation adds, each with the id of its session. */
export function getNewTracks({ sessionId, otherSessionId, body }) {
  return [
    body.track && { ...body.track, sessionId },
    body.otherTrack && { ...body.otherTrack, sessionId: otherSessionId },
  ].filter(Boolean)
}

/** @returns {Promise<Operation[]>} */
export async function queryOperations({ database, userId }, condition, parameters) {
  const rows = await database.query(
    `SELECT id, kind, session_id AS sessionId, other_session_id AS otherSessionId, error, body
    FROM session_operations WHERE user_id = ? AND (${condition}) ORDER BY sequence_number`,
    [userId, ...parameters],
  )
  return rows.map((row) => ({ ...row, error: JSON.parse(row.error), body: JSON.parse(row.body) }))
}

/** Lists the whole queue in order, without the bodies. */
export function listOperationHeaders({ database, userId }) {
  return database.query(
    `SELECT id, session_id AS sessionId, other_session_id AS otherSessionId, error IS NOT NULL AS isRejected
    FROM session_operations WHERE user_id = ? ORDER BY sequence_number`,
    [userId],
  )
}

export function listSessionOperations(context, sessionIds) {
  const placeholders = buildPlaceholders(sessionIds)
  const condition = `session_id IN (${placeholders}) OR other_session_id IN (${placeholders})`
  return queryOperations(context, condition, [...sessionIds, ...sessionIds])
}

export function buildOperationInsert(userId, { id, kind, sessionId, otherSessionId, body }) {
  return [
    'INSERT INTO session_operations (id, user_id, kind, session_id, other_session_id, body) VALUES (?, ?, ?, ?, ?, ?)',
    [id, userId, kind, sessionId, otherSessionId ?? null, JSON.stringify(body)],
  ]
}

/** Returns the server's version of those of `sessionIds` that have queued operations. */
export async function readBaseSessions({ database, userId }, sessionIds) {
  const sql = `SELECT session FROM base_sessions WHERE user_id = ? AND id IN (${buildPlaceholders(sessionIds)})`
  return (await database.query(sql, [userId, ...sessionIds])).map((row) => JSON.parse(row.session))
}
