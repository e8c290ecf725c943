import { computeDistanceM } from '../geo'
import { runTask } from '../tasks'
import { computeCumulativeDistancesM } from '../track/distance'
import { findFirstIndex } from '../track/findFirstIndex'
import { computePointTimes } from '../track/pointTimes'
import { computeSpeedSeries } from '../track/speedSeries'
import { createTimeline } from './timeline'

const BIN_COUNT = 200

/**
 * Prepares `track` for a chart over its timeline. `speedBinsMs` and `altitudeBinsM` are means over equal shares of
 * the timeline, and null where there is no value.
 *
 * @param {import('../track/types').Track} track
 */
export function buildTrackProfile(track) {
  const { points, segments } = track
  const timeline = createTimeline(segments)
  const series = computeSpeedSeries(points)
  const pointTimes = computePointTimes(track)
  const findIndexFrom = (t) => findFirstIndex(0, points.length, (index) => pointTimes[index] >= t)
  const isInManualSegment = (t) =>
    segments.some(({ startT, endT, manualDistanceM }) => manualDistanceM !== null && t > startT && t < endT)
  let distancesM = null

  /** Returns the index of the first point from the time `t` on, else of the last; -1 without points. */
  function findPointIndex(t) {
    return Math.min(findIndexFrom(t), points.length - 1)
  }

  /** Returns the distance covered by the time `t`. A manual segment's distance is spread evenly over its time. */
  function getDistanceM(t) {
    distancesM ??= runTask(computeCumulativeDistancesM(points))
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

  function computeBins(getValue) {
    return Array.from({ length: BIN_COUNT }, (_, binIndex) => {
      const [startT, middleT, endT] = [0, 0.5, 1].map((offset) => timeline.getTime((binIndex + offset) / BIN_COUNT))
      if (points.length === 0 || isInManualSegment(middleT)) return null
      const startIndex = findPointIndex(startT)
      return computeMean(startIndex, Math.max(startIndex + 1, findIndexFrom(endT)), getValue)
    })
  }

  return {
    points,
    timeline,
    series,
    pointTimes,
    findPointIndex,
    findNearestTime,
    getDistanceM,
    /** Returns the point at the time `t` with its filtered speed, or null where the track has no points. */
    findPoint(t) {
      const index = findPointIndex(t)
      return index < 0 || isInManualSegment(t) ? null : { ...points[index], speedMs: series.speedsMs[index] }
    },
    speedBinsMs: computeBins((index) => series.speedsMs[index]),
    altitudeBinsM: computeBins((index) => points[index].altM),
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
