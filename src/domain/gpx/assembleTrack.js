import { forEachIndex } from '../tasks'
import { PackedPoints } from '../track/PackedPoints'

function* measureSegment(points, { startIndex, pointCount, declared }) {
  if (declared) return { startIndex, pointCount, ...declared }
  const segment = { startIndex, pointCount, startT: null, endT: null, manualDistanceM: null }
  yield* forEachIndex(pointCount, (offset) => {
    const { t } = points.at(startIndex + offset)
    if (t === null) return
    segment.startT ??= t
    segment.endT = Math.max(segment.endT ?? t, t)
  })
  return segment
}

// An untimed segment follows its predecessor.
function* sortSegments(points, parsedSegments) {
  const segments = []
  let sortT = null
  for (const parsedSegment of parsedSegments) {
    const segment = yield* measureSegment(points, parsedSegment)
    sortT = segment.startT ?? sortT
    segments.push({ ...segment, sortT, fileIndex: segments.length })
  }
  return segments.sort((first, second) => first.sortT - second.sortT || first.fileIndex - second.fileIndex)
}

function* sortPoints(points, sortedSegments) {
  if (sortedSegments.every(({ fileIndex }, index) => fileIndex === index)) return points
  const sortedPoints = new PackedPoints(points.length)
  for (const { startIndex, pointCount } of sortedSegments) {
    yield* forEachIndex(pointCount, (offset) => sortedPoints.push(points.at(startIndex + offset)))
  }
  return sortedPoints
}

/**
 * A Task that returns the `points` and `segments` of `contents`, a result of `parseGpx`, with the segments in time order
 * and without overlap. An untimed segment takes no time.
 */
export function* assembleTrack(contents) {
  const parsedSegments = contents.segments.filter(({ pointCount, declared }) => pointCount > 0 || declared)
  const sortedSegments = yield* sortSegments(contents.points, parsedSegments)
  const points = yield* sortPoints(contents.points, sortedSegments)

  const segments = []
  let previousEndT = sortedSegments.find((segment) => segment.startT !== null)?.startT ?? 0
  let startIndex = 0
  for (const segment of sortedSegments) {
    const startT = Math.max(previousEndT, segment.startT ?? 0)
    previousEndT = Math.max(startT, segment.endT ?? 0)
    points.fillField('segmentIndex', segments.length, startIndex, startIndex + segment.pointCount)
    startIndex += segment.pointCount
    segments.push({ startT, endT: previousEndT, manualDistanceM: segment.manualDistanceM })
  }
  return { points, segments }
}
