import { HOUR_MS } from '../durations'
import { runTask } from '../tasks'
import { findFirstIndex } from './findFirstIndex'
import { computePointTimes } from './pointTimes'

const MAX_MERGE_GAP_MS = 6 * HOUR_MS

const hasDuration = (track) => track.segments.some(({ startT, endT }) => endT > startT)

function shiftSegmentIndexes(points, offset) {
  return offset === 0 ? points : points.map((point) => ({ ...point, segmentIndex: point.segmentIndex + offset }))
}

function sliceSegment(segment, fromT, toT) {
  const startT = Math.max(segment.startT, fromT)
  const endT = Math.min(segment.endT, toT)
  const fraction = segment.endT > segment.startT ? (endT - startT) / (segment.endT - segment.startT) : 1
  const manualDistanceM = segment.manualDistanceM === null ? null : segment.manualDistanceM * fraction
  return { ...segment, startT, endT, manualDistanceM }
}

// A cut at `t` inside a segment moves to that segment's nearest point, whose `pointIndex` both sides keep.
function locateCut({ points, segments }, pointTimes, t) {
  const segmentIndex = segments.findIndex(({ startT, endT }) => t > startT && t < endT)
  const nextIndex = findFirstIndex(0, points.length, (index) => pointTimes[index] >= t)
  const [pointIndex] = [nextIndex - 1, nextIndex]
    .filter((index) => points[index]?.segmentIndex === segmentIndex)
    .sort((first, second) => Math.abs(pointTimes[first] - t) - Math.abs(pointTimes[second] - t))
  const cutT = pointTimes[pointIndex] ?? Math.round(t)
  const isInsideSegment =
    pointIndex !== undefined && cutT > segments[segmentIndex].startT && cutT < segments[segmentIndex].endT
  return { t: cutT, pointIndex: isInsideSegment ? pointIndex : null }
}

function sliceTrack({ points, segments, jumps }, from, to) {
  const isKept = ({ startT, endT }) => startT < to.t && (endT > from.t || startT >= from.t)
  const firstSegmentIndex = segments.findIndex(isKept)
  const keptSegments = segments.filter(isKept).map((segment) => sliceSegment(segment, from.t, to.t))
  if (keptSegments[0]?.isMergeBoundary) keptSegments[0].isMergeBoundary = false
  const findSegmentStart = (segmentIndex) =>
    findFirstIndex(0, points.length, (index) => points[index].segmentIndex >= segmentIndex)
  const keptPoints = points.slice(
    Math.max(from.pointIndex ?? 0, findSegmentStart(firstSegmentIndex)),
    Math.min((to.pointIndex ?? points.length) + 1, findSegmentStart(firstSegmentIndex + keptSegments.length)),
  )
  return {
    segments: keptSegments,
    points: shiftSegmentIndexes(keptPoints, -firstSegmentIndex),
    jumps: jumps.filter(({ takeoffT }) => takeoffT >= from.t && takeoffT < to.t),
  }
}

/**
 * Returns the two tracks before and after the time `splitT`, or null if either would have no duration. A screen passes
 * the `pointTimes` that it has, here and to `trimTrack`, since computing them for a long track blocks the UI.
 */
export function splitTrack(track, splitT, pointTimes = runTask(computePointTimes(track))) {
  const cut = locateCut(track, pointTimes, splitT)
  const halves = [sliceTrack(track, { t: -Infinity }, cut), sliceTrack(track, cut, { t: Infinity })]
  return halves.every(hasDuration) ? halves : null
}

/** Returns the part of `track` from `startT` to `endT`, or null if it would have no duration. */
export function trimTrack(
  track,
  { startT = -Infinity, endT = Infinity },
  pointTimes = runTask(computePointTimes(track)),
) {
  const from = locateCut(track, pointTimes, startT)
  const to =
    endT >= track.segments[track.segments.length - 1].endT ? { t: Infinity } : locateCut(track, pointTimes, endT)
  const trimmedTrack = sliceTrack(track, from, to)
  return hasDuration(trimmedTrack) ? trimmedTrack : null
}

/** Returns the time to propose for a split: a merge boundary, else the longest pause, else the middle. */
export function getDefaultSplitT({ segments }) {
  const [boundary] = segments
    .slice(1)
    .map((segment, index) => ({ ...segment, pauseMs: segment.startT - segments[index].endT }))
    .sort((first, second) => !!second.isMergeBoundary - !!first.isMergeBoundary || second.pauseMs - first.pauseMs)
  return boundary?.startT ?? Math.round((segments[0].startT + segments[0].endT) / 2)
}

/** Returns one track with the segments of both, which must not overlap, in time order. */
export function mergeTracks(firstTrack, secondTrack) {
  const [earlier, later] = [firstTrack, secondTrack].sort((a, b) => a.segments[0].startT - b.segments[0].startT)
  return {
    points: earlier.points.concat(shiftSegmentIndexes(later.points, earlier.segments.length)),
    segments: [...earlier.segments, { ...later.segments[0], isMergeBoundary: true }, ...later.segments.slice(1)],
    jumps: earlier.jumps.concat(later.jumps),
  }
}

/**
 * Returns why two sessions cannot be merged, or null if they can.
 *
 * @returns {'different_rider' | 'different_sport' | 'overlap' | 'gap_too_long' | null}
 */
export function findMergeRefusal(firstSession, secondSession) {
  if (firstSession.userId !== secondSession.userId) return 'different_rider'
  if (firstSession.sportId !== secondSession.sportId) return 'different_sport'
  const getTimes = (key) => [firstSession, secondSession].map((session) => new Date(session[key]).getTime())
  const gapMs = Math.max(...getTimes('startAt')) - Math.min(...getTimes('endAt'))
  if (gapMs < 0) return 'overlap'
  return gapMs < MAX_MERGE_GAP_MS ? null : 'gap_too_long'
}
