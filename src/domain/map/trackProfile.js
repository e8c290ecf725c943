import { computeDistanceM } from '../geo'
import { computeCumulativeDistancesM } from '../track/distance'
import { findFirstIndex } from '../track/findFirstIndex'
import { computePointTimes } from '../track/pointTimes'
import { createTimeline } from './timeline'
import { buildTrace } from './trace'

const BIN_COUNT = 200
// A point stands for the times this close to it, or further in a sparsely sampled track.
const MIN_TOLERANCE_MS = 15_000

/**
 * A Task that prepares `track` for a map, and for a chart over its timeline. `speedBinsMs` and `altitudeBinsM` are
 * means over equal shares of the timeline, and null where there is no value.
 *
 * @param {import('../track/types').Track} track
 */
export function* buildTrackProfile(track) {
  const { points, segments } = track
  const timeline = createTimeline(segments)
  const trace = yield* buildTrace(points)
  const { series } = trace
  const pointTimes = yield* computePointTimes(track)
  const distancesM = yield* computeCumulativeDistancesM(points)
  const findIndexFrom = (t) => findFirstIndex(0, points.length, (index) => pointTimes[index] >= t)
  const toleranceMs = Math.max(MIN_TOLERANCE_MS, (2 * timeline.durationMs) / points.length)

  /** Returns false in a GPS gap, in a manual segment, and in the part of a trace that is hidden from the viewer. */
  function hasPointNear(t) {
    return Math.abs(pointTimes[findPointIndex(t)] - t) <= toleranceMs
  }

  /** Returns the index of the point that is nearest to the time `t`, or -1 without points. */
  function findPointIndex(t) {
    const nextIndex = findIndexFrom(t)
    const isPreviousNearer = nextIndex === points.length || t - pointTimes[nextIndex - 1] < pointTimes[nextIndex] - t
    return isPreviousNearer ? nextIndex - 1 : nextIndex
  }

  /** Returns the distance covered by the time `t`. A manual segment's distance is spread evenly over its time. */
  function getDistanceM(t) {
    return segments.reduce(
      (sumM, segment) => sumM + (segment.manualDistanceM ?? 0) * createTimeline([segment]).getRatio(t),
      distancesM[findPointIndex(t)] ?? 0,
    )
  }

  /** Returns the time of the point that is nearest to a map position. */
  function findNearestTime([lon, lat]) {
    let nearest = { distanceM: Infinity }
    points.forEach((point, index) => {
      const distanceM = computeDistanceM(point, { lon, lat })
      if (distanceM < nearest.distanceM) nearest = { distanceM, t: pointTimes[index] }
    })
    return nearest.t
  }

  function computeBin(binIndex, getValue) {
    const [startT, middleT, endT] = [0, 0.5, 1].map((offset) => timeline.getTime((binIndex + offset) / BIN_COUNT))
    const [startIndex, endIndex] = [startT, endT].map(findIndexFrom)
    if (endIndex > startIndex) return computeMean(startIndex, endIndex, getValue)
    return hasPointNear(middleT) ? getValue(findPointIndex(middleT)) : null
  }

  function* computeBins(getValue) {
    const bins = []
    while (bins.length < BIN_COUNT) {
      bins.push(computeBin(bins.length, getValue))
      yield
    }
    return bins
  }

  return {
    track,
    trace,
    timeline,
    series,
    pointTimes,
    distancesM,
    findPointIndex,
    findNearestTime,
    getDistanceM,
    /** Returns the point at the time `t` with its filtered speed, or null where the track has no points. */
    findPoint(t) {
      const index = findPointIndex(t)
      return hasPointNear(t) ? { ...points[index], speedMs: series.speedsMs[index] } : null
    },
    speedBinsMs: yield* computeBins((index) => series.speedsMs[index]),
    altitudeBinsM: yield* computeBins((index) => points[index].altM),
  }
}

function computeMean(startIndex, endIndex, getValue) {
  let sum = 0
  let count = 0
  for (let index = startIndex; index < endIndex; index++) {
    const value = getValue(index)
    if (value === null) continue
    sum += value
    count += 1
  }
  return count > 0 ? sum / count : null
}
