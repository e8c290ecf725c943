import { commitChanges } from '../sessions/commitChanges'
import { describeTrack } from '../sessions/describeTrack'
import { buildCreation } from '../sessions/sessionCreation'
import { readSession } from '../sessions/sessionQueries'
import { readTrack } from '../sessions/trackRows'
import { pullChanges } from './pullChanges'
import { setUploadedBatchCount } from './uploadPoints'

/** Counts the sessions that the server has confirmed, with or without queued operations. */
export async function countConfirmedSessions({ database, userId }) {
  const [{ sessionCount }] = await database.query(
    `SELECT (SELECT count(*) FROM sessions WHERE user_id = ? AND sync_state = 'synced')
      + (SELECT count(*) FROM base_sessions WHERE user_id = ?) AS sessionCount`,
    [userId, userId],
  )
  return sessionCount
}

/** Queues the upload of each synced session that the server no longer has, as after a restore from a backup. */
export async function queueLostSessions(context) {
  const { database, userId } = context
  const { pulledIds } = await pullChanges(context, { isFull: true })
  const rows = await database.query("SELECT id FROM sessions WHERE user_id = ? AND sync_state = 'synced'", [userId])
  for (const { id } of rows.filter((row) => !pulledIds.has(row.id))) {
    context.onChange(await commitChanges(context, () => planUpload(context, id)))
  }
}

async function planUpload(context, sessionId) {
  const session = await readSession(context, sessionId)
  if (session?.syncState !== 'synced' || !session.hasTrack) return {}
  const { trackId, sportId, source } = session
  // Not in time slices: those wait for a timer, which Android stops while the screen is locked.
  const description = { ...describeTrack(await readTrack(context, session), { sportId, source }), trackId }
  await setUploadedBatchCount(context, trackId, 0)
  return { addedOperation: buildCreation(sessionId, session, description) }
}
