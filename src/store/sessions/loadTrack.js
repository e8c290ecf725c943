import { requestApi } from '../api/requestApi'
import { commitChanges } from './commitChanges'
import { convertColumnsToPoints } from './pointColumns'
import { createSessionError, readSession, requireSession } from './sessionQueries'
import { buildTrackCompletion, readTrack, writeIncompleteTrack } from './trackRows'

const DOWNLOAD_TIMEOUT_MS = 120_000

/** Returns the track of any session that the user may see, with its `trackId`. It is masked unless it is theirs. */
export async function downloadTrack({ dispatch, userId }, sessionId) {
  const request = { url: `/api/sessions/${sessionId}/track`, timeoutMs: DOWNLOAD_TIMEOUT_MS, userId }
  const { data, error } = await dispatch(requestApi(request))
  if (error) throw createSessionError(error.code, `download of the track of ${sessionId} failed: ${error.status}`)
  return { ...data, points: convertColumnsToPoints(data.points) }
}

/** Returns the track of one of the user's sessions, which is downloaded and stored if this phone lacks it. */
export async function loadTrack(context, session) {
  if (session.hasTrack) return readTrack(context, session)

  const { trackId, points } = await downloadTrack(context, session.id)
  checkTrackId(session, trackId)
  await writeIncompleteTrack(context, trackId, points)
  await commitChanges(context, async () => {
    const isStillUsed = (await readSession(context, session.id))?.trackId === trackId
    return { statements: isStillUsed ? [buildTrackCompletion(trackId)] : [] }
  })
  return { points, segments: session.segments, jumps: session.jumps }
}

/** Rereads `session`, and throws if its track has been replaced since. */
export async function requireSameTrack(context, session) {
  const currentSession = await requireSession(context, session.id)
  checkTrackId(currentSession, session.trackId)
  return currentSession
}

export function checkTrackId(session, expectedTrackId) {
  if (session.trackId === expectedTrackId) return
  throw createSessionError(
    'track_changed',
    `session ${session.id} has track ${session.trackId}, not ${expectedTrackId}`,
  )
}
