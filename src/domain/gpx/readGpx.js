import { forEachIndex } from '../tasks'
import { findSportId } from './findSportId'
import { GpxError } from './GpxError'
import { parseGpx } from './parseGpx'
import { discardUnusableSpeeds } from './receiverSpeeds'

const MAX_BYTE_COUNT = 50 * 1024 * 1024
const MIN_MOVING_MS = 1000

/**
 * @typedef {object} GpxFile
 * @property {import('../track/types').Track} track Its jumps have no ids. Without `hasTimes`, see `assignTrackTimes`.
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

function* measureSegment({ points, declared }) {
  if (declared) return { points, ...declared }
  const segment = { points, startT: null, endT: null, manualDistanceM: null }
  yield* forEachIndex(points.length, (index) => {
    const { t } = points[index]
    if (t === null) return
    segment.startT ??= t
    segment.endT = Math.max(segment.endT ?? t, t)
  })
  return segment
}

// Puts the segments in time order, without overlap. An untimed segment takes no time and follows its predecessor.
function* assembleTrack(parsedSegments) {
  const measuredSegments = []
  let sortT = null
  for (const parsedSegment of parsedSegments) {
    const segment = yield* measureSegment(parsedSegment)
    sortT = segment.startT ?? sortT
    measuredSegments.push({ ...segment, sortT, fileIndex: measuredSegments.length })
  }
  measuredSegments.sort((first, second) => first.sortT - second.sortT || first.fileIndex - second.fileIndex)

  const track = { points: [], segments: [] }
  let previousEndT = measuredSegments.find((segment) => segment.startT !== null)?.startT ?? 0
  for (const segment of measuredSegments) {
    const startT = Math.max(previousEndT, segment.startT ?? 0)
    previousEndT = Math.max(startT, segment.endT ?? 0)
    yield* forEachIndex(segment.points.length, (index) => {
      segment.points[index].segmentIndex = track.segments.length
      track.points.push(segment.points[index])
    })
    track.segments.push({ startT, endT: previousEndT, manualDistanceM: segment.manualDistanceM })
  }
  return track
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
  const { points, segments } = yield* assembleTrack(
    contents.segments.filter((segment) => segment.points.length > 0 || segment.declared),
  )
  if (points.length === 0) throw createNoPointsError(contents)
  yield* discardUnusableSpeeds(points)

  const hasTimes = segments.reduce((sum, { startT, endT }) => sum + endT - startT, 0) >= MIN_MOVING_MS
  let untimedPointCount = 0
  yield* forEachIndex(points.length, (index) => {
    if (!hasTimes) points[index].t = null
    if (points[index].t === null) untimedPointCount += 1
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
  for (const point of track.points) pointCounts[point.segmentIndex] += 1
  const getT = (pointCount) => startT + Math.round((durationSec * 1000 * pointCount) / track.points.length)
  let precedingCount = 0
  const segments = track.segments.map((segment, index) => {
    precedingCount += pointCounts[index]
    return { ...segment, startT: getT(precedingCount - pointCounts[index]), endT: getT(precedingCount) }
  })
  return { ...track, segments }
}
