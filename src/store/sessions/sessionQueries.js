import { querySessions } from './sessionRows'

const PAGE_SIZE = 30

export function createSessionError(code, message) {
  return Object.assign(new Error(message), { code })
}

/** Returns null if the user has no such session on this phone. */
export async function readSession(context, sessionId) {
  return (await querySessions(context, 'id = ?', [sessionId]))[0] ?? null
}

export async function requireSession(context, sessionId) {
  const session = await readSession(context, sessionId)
  if (!session) throw createSessionError('not_found', `session ${sessionId} does not exist`)
  return session
}

/** An operation on an unsaved session has no version to apply to, and would remove its row. */
export async function requireSavedSession(context, sessionId) {
  const session = await requireSession(context, sessionId)
  if (session.state !== 'saved') throw createRideInProgressError(session)
  return session
}

export function createRideInProgressError({ id, state }) {
  return createSessionError('ride_in_progress', `session ${id} is in the state ${state}`)
}

/** Returns the sessions that are recording, paused, or finished and not saved, newest first. */
export function listUnsavedSessions(context) {
  return querySessions(context, "state IN ('recording', 'paused', 'finished') ORDER BY start_at DESC")
}

/** Returns a page of saved sessions, newest first. `cursor` is the `nextCursor` of the previous page. */
export async function listSessions(context, { year, sportId, cursor } = {}) {
  const conditions = [
    ["state = 'saved'"],
    year && ['year = ?', year],
    sportId && ['sport_id = ?', sportId],
    cursor && ['start_at <= ? AND (start_at < ? OR id < ?)', cursor.startAt, cursor.startAt, cursor.id],
  ].filter(Boolean)
  const sessions = await querySessions(
    context,
    `${conditions.map(([sql]) => sql).join(' AND ')} ORDER BY start_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  )
  const items = sessions.slice(0, PAGE_SIZE)
  const lastItem = items.at(-1)
  return { items, nextCursor: sessions.length > PAGE_SIZE ? { startAt: lastItem.startAt, id: lastItem.id } : null }
}

/** Returns the saved sessions of the same sport just before and just after a session; either may be null. */
export async function readAdjacentSessions(context, sessionId) {
  const { sportId, startAt } = await requireSession(context, sessionId)
  const readFirstMatch = async (clause) => {
    const sql = `state = 'saved' AND sport_id = ? AND id <> ? AND ${clause} LIMIT 1`
    return (await querySessions(context, sql, [sportId, sessionId, startAt]))[0] ?? null
  }
  return {
    previous: await readFirstMatch('start_at < ? ORDER BY start_at DESC'),
    next: await readFirstMatch('start_at >= ? ORDER BY start_at'),
  }
}

/** Counts the sessions that exist only on this phone or have changes that the server lacks. */
export async function countUnsyncedSessions({ database, userId }) {
  const sql = "SELECT count(*) AS sessionCount FROM sessions WHERE user_id = ? AND sync_state = 'local'"
  return (await database.query(sql, [userId]))[0].sessionCount
}
