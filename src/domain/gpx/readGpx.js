import { forEachPoint } from '../track/forEachPoint'
import { assembleTrack } from './assembleTrack'
import { findSportId } from './findSportId'
import { GpxError } from './GpxError'
import { parseGpx } from './parseGpx'
import { discardUnusableSpeeds } from './receiverSpeeds'

const MAX_BYTE_COUNT = 50 * 1024 * 1024
const MIN_MOVING_MS = 1000

/**
 * @typedef {object} GpxFile
 * @property {import('../track/types').Track} track Its points are PackedPoints, and its jumps have no ids. Without
 *   `hasTimes`, see `assignTrackTimes`.
 * @property {boolean} hasTimes
 * @property {string} title
 * @property {string | null} sportId
 * @property {number} skippedPointCount Points without a valid position.
 * @property {number} untimedPointCount
 */

/** @throws {GpxError} If a file of `byteCount` bytes cannot be imported. A null count passes. */
export function checkGpxByteCount(byteCount) {
  if (byteCount === 0) throw new GpxError('gpx_empty', 'byteCount is 0')
  if (byteCount > MAX_BYTE_COUNT)
    throw new GpxError('gpx_too_large', `byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`)
}

function createNoPointsError({ hasRoute, waypointJumps, skippedPointCount }) {
  if (skippedPointCount > 0) return new GpxError('gpx_invalid_positions', 'No trkpt has a valid lat and lon')
  if (hasRoute || waypointJumps.length > 0) return new GpxError('gpx_route_only', 'The file has only rte or wpt')
  return new GpxError('gpx_empty', 'The file has no trkpt')
}

/**
 * A Task that returns the GpxFile in `bytes`. It yields its progress.
 *
 * @throws {GpxError}
 */
export function* readGpx(bytes) {
  checkGpxByteCount(bytes.length)
  const contents = yield* parseGpx(bytes)
  const { points, segments } = yield* assembleTrack(contents)
  if (points.length === 0) throw createNoPointsError(contents)
  yield* discardUnusableSpeeds(points)

  const hasTimes = segments.reduce((sum, { startT, endT }) => sum + endT - startT, 0) >= MIN_MOVING_MS
  if (!hasTimes) points.fillField('t', null)
  let untimedPointCount = 0
  yield* forEachPoint(points, ({ t }) => {
    if (t === null) untimedPointCount += 1
  })
  const { trk, metadata, gpx } = contents.namesByParent
  return {
    track: { points, segments, jumps: hasTimes ? contents.waypointJumps.filter(Boolean) : [] },
    hasTimes,
    title: (trk || metadata || gpx || '').replace(/\s+/g, ' ').trim(),
    sportId: findSportId(contents.activityType ?? ''),
    skippedPointCount: contents.skippedPointCount,
    untimedPointCount,
  }
}

/** Returns the untimed `track` with `durationSec` shared among its segments by point count. Its points stay untimed. */
export function assignTrackTimes(track, { startT, durationSec }) {
  const pointCounts = track.segments.map(() => 0)
  for (let index = 0; index < track.points.length; index += 1) pointCounts[track.points.at(index).segmentIndex] += 1
  const getT = (pointCount) => startT + Math.round((durationSec * 1000 * pointCount) / track.points.length)
  let precedingCount = 0
  const segments = track.segments.map((segment, index) => {
    precedingCount += pointCounts[index]
    return { ...segment, startT: getT(precedingCount - pointCounts[index]), endT: getT(precedingCount) }
  })
  return { ...track, segments }
}
