import { v4 as generateUuid } from 'uuid'

import { roundPosition } from '../../domain/geo'
import { GpxError } from '../../domain/gpx/GpxError'
import { assignTrackTimes, checkGpxByteCount, readGpx } from '../../domain/gpx/readGpx'
import { getSport } from '../../domain/sports'
import { runTaskInSlices } from '../../domain/tasks'
import { buildTrackSummary } from '../../domain/track/summarizeTrack'
import { createLocalContext } from '../db/localApi'
import { createSession } from '../sessions/sessionCreation'
import { buildChangeTags, sessionsApi } from '../sessions/sessionsApi'
import { downloadSpotsAround } from '../spots/spotDownloads'
import { readSpots } from '../spots/spotRows'
import { MAX_SUGGESTION_DISTANCE_M } from '../spots/useNearestSpots'

// Other apps round times to whole seconds, and coordinates to a few digits.
const DUPLICATE_TIME_TOLERANCE_MS = 2000
const DUPLICATE_DISTANCE_TOLERANCE = 0.01
const UNTIMED_DUPLICATE_TOLERANCE_M = 1

/**
 * @typedef {object} ImportResult
 * @property {'imported' | 'duplicate' | 'missingTimes'} status
 * @property {string} [sessionId] The new session, or the one that the file duplicates.
 */

/** Resolves with the GpxFile in the PickedFile `file`, or null once `signal` aborts. Rejects with a GpxError. */
export function readGpxFile(file, { signal, onProgress }) {
  return async (_dispatch, _getState, { services }) => {
    checkGpxByteCount(file.byteCount)
    const bytes = await services.fileSystem.readBytes(file).catch((error) => {
      throw new GpxError('gpx_unreadable', error.message)
    })
    return runTaskInSlices(readGpx(bytes), { signal, onProgress })
  }
}

async function findDuplicateId({ database, userId }, { track, hasTimes }, { distanceM, pointCount }) {
  const formatBound = (sign) => new Date(track.segments[0].startT + sign * DUPLICATE_TIME_TOLERANCE_MS).toISOString()
  const [condition, ...parameters] = hasTimes
    ? ['start_at BETWEEN ? AND ?', formatBound(-1), formatBound(1)]
    : ['point_count = ?', pointCount]
  const toleranceM = hasTimes ? distanceM * DUPLICATE_DISTANCE_TOLERANCE : UNTIMED_DUPLICATE_TOLERANCE_M
  const sessions = await database.query(
    `SELECT id, distance_m AS distanceM FROM sessions WHERE user_id = ? AND state = 'saved' AND ${condition}`,
    [userId, ...parameters],
  )
  return sessions.find((session) => Math.abs(session.distanceM - distanceM) <= toleranceM)?.id
}

async function findNearestSpot(context, { lat, lon }) {
  const readNearestSpot = async () => {
    const [spot] = await readSpots(context, { position: { lat, lon }, limit: 1 })
    return spot?.distanceM <= MAX_SUGGESTION_DISTANCE_M ? spot : null
  }
  const cachedSpot = await readNearestSpot()
  if (cachedSpot) return cachedSpot
  // The request names an area of about 10 km, never the start, which may be the rider's home.
  await context.dispatch(downloadSpotsAround(roundPosition({ lat, lon }, 1)))
  return readNearestSpot()
}

/**
 * Saves the GpxFile `gpx` as a session, unless it duplicates one. A file without times requires `times`, which is
 * `{ startT, durationSec }`. Resolves with an ImportResult, or null once `signal` aborts.
 */
export function importGpx(gpx, { sportId, visibility, times, signal }) {
  return async (dispatch, getState, { services }) => {
    const context = createLocalContext({ services, dispatch, getState })
    const timedTrack = times ? assignTrackTimes(gpx.track, times) : gpx.track
    const track = { ...timedTrack, jumps: timedTrack.jumps.map((jump) => ({ ...jump, id: generateUuid() })) }
    const summary = await runTaskInSlices(buildTrackSummary(track, getSport(sportId)), { signal })
    if (!summary) return null

    const duplicateId = await findDuplicateId(context, gpx, summary)
    if (duplicateId) return { status: 'duplicate', sessionId: duplicateId }
    if (!gpx.hasTimes && !times) return { status: 'missingTimes' }

    const spot = await findNearestSpot(context, track.points.at(0))
    if (signal.aborted) return null
    const details = {
      title: gpx.title,
      visibility,
      timeZone: services.locale.getTimeZone(),
      spotId: spot?.id,
      spotName: spot?.name,
    }
    const sessionId = await createSession(context, { source: 'gpx', sportId, track, summary, ...details })
    dispatch(sessionsApi.util.invalidateTags(buildChangeTags([sessionId])))
    return { status: 'imported', sessionId }
  }
}
