import { v4 as generateUuid } from 'uuid'

import { commitChanges } from './commitChanges'
import { createSessionError, requireSession } from './sessionQueries'
import { buildDraftUpdate, buildSessionInsert } from './sessionRows'
import { buildPointInserts, buildTrackInsert } from './trackRows'

const EMPTY_DRAFT = {
  state: 'recording',
  source: 'gps',
  title: '',
  syncState: 'local',
  clockOffsetMs: 0,
  pointCount: 0,
  movingSec: 0,
  distanceM: 0,
  avgSpeedMs: 0,
  elevGainM: 0,
  jumpCount: 0,
  photoIds: [],
  jumps: [],
  preview: [],
}

// A phone has at most one open session, of any account: the one to which the location library's stored fixes belong.
const FINISH_OPEN_SESSIONS = ["UPDATE sessions SET state = 'finished' WHERE state IN ('recording', 'paused')"]

/** Creates a session in the state `recording`, with one empty segment, and returns it. */
export async function openSession(
  { database, userId },
  { id = generateUuid(), sportId, visibility, timeZone, startT },
) {
  const startAt = new Date(startT).toISOString()
  const session = {
    ...EMPTY_DRAFT,
    id,
    userId,
    sportId,
    visibility,
    timeZone,
    startAt,
    endAt: startAt,
    trackId: generateUuid(),
    segments: [{ startT, endT: startT, manualDistanceM: null }],
  }
  await database.executeBatch([
    FINISH_OPEN_SESSIONS,
    buildTrackInsert(userId, session.trackId, { isComplete: true }),
    buildSessionInsert(session),
  ])
  return session
}

/** Puts a draft in the state `paused`, in which it cannot be saved or deleted, and returns it. */
export async function reopenSession(context, sessionId) {
  await commitChanges(context, async () => {
    const { state } = await requireSession(context, sessionId)
    if (state === 'saved') throw createSessionError('not_found', `session ${sessionId} is already saved`)
    return { statements: [FINISH_OPEN_SESSIONS, buildDraftUpdate(sessionId, { state: 'paused' })] }
  })
  return requireSession(context, sessionId)
}

/**
 * Appends `points` to an unsaved session and writes `changes`, such as `state`, `segments` and `jumps` (whole lists),
 * in one transaction. It rejects if the write fails, and can then be repeated.
 */
export function appendToSession({ database }, { id, trackId }, { firstPointIndex, points, ...changes }) {
  const endT = changes.segments?.at(-1)?.endT
  return database.executeBatch([
    ...buildPointInserts(trackId, firstPointIndex, points),
    buildDraftUpdate(id, {
      endAt: endT && new Date(endT).toISOString(),
      ...changes,
      pointCount: firstPointIndex + points.length,
    }),
  ])
}
