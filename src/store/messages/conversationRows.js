export async function listStoredConversations({ database, userId }) {
  const rows = await database.query('SELECT json FROM conversations WHERE user_id = ?', [userId])
  return rows.map((row) => ({ ...JSON.parse(row.json), isOnline: false }))
}

/** Stores the difference between two states of `conversationsById`. Removing a conversation deletes its messages. */
export function saveConversationChanges({ database, userId }, previousById, currentById) {
  const changed = Object.values(currentById).filter((conversation) => conversation !== previousById[conversation.id])
  const removedIds = Object.keys(previousById).filter((id) => !currentById[id])
  const statements = [
    ...changed.map((conversation) => [
      'INSERT OR REPLACE INTO conversations VALUES (?, ?, ?)',
      [userId, conversation.id, JSON.stringify(conversation)],
    ]),
    ...removedIds.flatMap((id) => [
      ['DELETE FROM conversations WHERE user_id = ? AND id = ?', [userId, id]],
      ['DELETE FROM messages WHERE user_id = ? AND conversation_id = ?', [userId, id]],
    ]),
  ]
  return database.executeBatch(statements)
}
