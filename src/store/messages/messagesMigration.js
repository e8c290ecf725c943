/** Each `json` column holds the server's view of the record, or for an outgoing message the same shape made locally. */
export const messagesMigration = {
  name: 'messages',
  statements: [
    'CREATE TABLE conversations (user_id TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (user_id, id))',
    `CREATE TABLE messages (
      user_id TEXT NOT NULL, conversation_id TEXT NOT NULL, sequence INTEGER NOT NULL, json TEXT NOT NULL,
      PRIMARY KEY (user_id, conversation_id, sequence)
    )`,
    `CREATE TABLE outgoing_messages (
      position INTEGER PRIMARY KEY AUTOINCREMENT, user_id TEXT NOT NULL, id TEXT NOT NULL UNIQUE,
      conversation_id TEXT NOT NULL, json TEXT NOT NULL, error_code TEXT
    )`,
  ],
}
