import { commitChanges } from '../sessions/commitChanges'
import { sendSyncRequest } from './sendSyncRequest'

/**
 * Stores what other devices and the server have changed, or with `isFull` everything that the server has. Each page
 * commits together with its change number.
 *
 * @returns {Promise<{ pulledIds: Set<string>, serverSessionCount: number }>}
 */
export async function pullChanges(context, { isFull = false } = {}) {
  const { database, userId } = context
  const [cursor] = await database.query('SELECT change_number FROM session_cursors WHERE user_id = ?', [userId])
  const pulledIds = new Set()
  let page = { changeNumber: isFull ? 0 : (cursor?.change_number ?? 0), hasMore: true }
  while (page.hasMore) {
    page = await sendSyncRequest(context, { url: '/api/session-changes', params: { after: page.changeNumber } })
    const { sessions, deletedIds, changeNumber } = page
    if (sessions.length === 0 && deletedIds.length === 0) break
    sessions.forEach(({ id }) => pulledIds.add(id))
    const statements = [['INSERT OR REPLACE INTO session_cursors VALUES (?, ?)', [userId, changeNumber]]]
    context.onChange(await commitChanges(context, () => ({ serverSessions: sessions, deletedIds, statements })))
  }
  return { pulledIds, serverSessionCount: page.sessionCount }
}
