/**
 * A message of the server, or one in the outbox, which has a `status` and no `sequence`.
 *
 * @typedef {import('../api/generated/schema').components['schemas']['MessageView']
 *   & { status?: 'sending' | 'failed', errorCode?: string }} Message
 */

const MAX_STORED_MESSAGE_COUNT = 200

/** Resolves to the stored messages, oldest first, followed by the outgoing ones. */
export async function readThread({ database, userId }, conversationId) {
  // One statement, so that a message on its way out of the outbox is read exactly once.
  const rows = await database.query(
    `SELECT 0 AS is_outgoing, sequence AS position, json, NULL AS error_code FROM messages
     WHERE user_id = ? AND conversation_id = ?
     UNION ALL
     SELECT 1, position, json, error_code FROM outgoing_messages WHERE user_id = ? AND conversation_id = ?
     ORDER BY is_outgoing, position`,
    [userId, conversationId, userId, conversationId],
  )
  return rows.map(({ is_outgoing: isOutgoing, json, error_code: errorCode }) => ({
    ...JSON.parse(json),
    ...(isOutgoing && { status: errorCode ? 'failed' : 'sending', errorCode }),
  }))
}

export function saveMessage({ database, userId }, message) {
  return database.executeBatch(buildSaveStatements(userId, message))
}

/** Replaces the stored messages in the range that `page` covers, which drops those that the server now withholds. */
export function saveMessagePage({ database, userId }, { conversationId, cursor, page }) {
  return database.executeBatch([
    [
      'DELETE FROM messages WHERE user_id = ? AND conversation_id = ? AND sequence > ? AND sequence <= ?',
      [userId, conversationId, page.nextCursor ?? 0, cursor ?? page.lastSequence],
    ],
    ...page.items.flatMap((message) => buildSaveStatements(userId, message)),
  ])
}

function buildSaveStatements(userId, message) {
  const values = [userId, message.conversationId, message.sequence, JSON.stringify(message)]
  return [
    ['INSERT OR REPLACE INTO messages VALUES (?, ?, ?, ?)', values],
    ['DELETE FROM outgoing_messages WHERE user_id = ? AND id = ?', [userId, message.id]],
  ]
}

export function deleteOldMessages(database) {
  return database.executeBatch([
    [
      `DELETE FROM messages WHERE sequence + ${MAX_STORED_MESSAGE_COUNT} <= (
        SELECT MAX(sequence) FROM messages AS other
        WHERE other.user_id = messages.user_id AND other.conversation_id = messages.conversation_id
      )`,
    ],
  ])
}

export function insertOutgoingMessage({ database, userId }, message) {
  return database.executeBatch([
    [
      'INSERT INTO outgoing_messages (user_id, id, conversation_id, json) VALUES (?, ?, ?, ?)',
      [userId, message.id, message.conversationId, JSON.stringify(message)],
    ],
  ])
}

/** Resolves to the messages that have not failed, in the order in which they were written. */
export async function listOutgoingMessages({ database, userId }) {
  const sql = 'SELECT json FROM outgoing_messages WHERE user_id = ? AND error_code IS NULL ORDER BY position'
  return (await database.query(sql, [userId])).map((row) => JSON.parse(row.json))
}

/** An `errorCode` of null queues the message again. */
export function setOutgoingError({ database }, id, errorCode) {
  return database.executeBatch([['UPDATE outgoing_messages SET error_code = ? WHERE id = ?', [errorCode, id]]])
}

export function deleteOutgoingMessage({ database }, id) {
  return database.executeBatch([['DELETE FROM outgoing_messages WHERE id = ?', [id]]])
}
