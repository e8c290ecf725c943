import { forEachIndex } from '../tasks'
import { forEachPoint } from './forEachPoint'
import { packNumber, unpackNumber } from './PackedPoints'
import { createSpeedFilter, findMaxAccelerationMs2 } from './speedFilter'

/**
 * The SpeedSamples of a track, in one typed array per field, indexed by sample.
 *
 * @typedef {object} SpeedSamples
 * @property {number} count
 * @property {Uint32Array} pointIndexes
 * @property {Float64Array} times
 * @property {Float64Array} distancesM
 * @property {Uint32Array} rejectedCounts
 * @property {(index: number) => number | null} getWindowSpeedMs
 * @property {(index: number) => import('./types').Point} getPoint
 */

/** A Task that returns the SpeedSamples of the PointList `points`. */
export function* computeSpeedSamples(points) {
  const addPoint = createSpeedFilter(yield* findMaxAccelerationMs2(points))
  const pointIndexes = new Uint32Array(points.length)
  const times = new Float64Array(points.length)
  const distancesM = new Float64Array(points.length)
  const rejectedCounts = new Uint32Array(points.length)
  const windowSpeedsMs = new Float64Array(points.length)
  let count = 0
  yield* forEachPoint(points, (point, pointIndex) => {
    const sample = addPoint(point)
    if (!sample) return
    pointIndexes[count] = pointIndex
    times[count] = point.t
    distancesM[count] = sample.distanceM
    rejectedCounts[count] = sample.rejectedCount
    windowSpeedsMs[count] = packNumber(sample.windowSpeedMs)
    count += 1
  })
  return {
    count,
    pointIndexes: pointIndexes.subarray(0, count),
    times: times.subarray(0, count),
    distancesM: distancesM.subarray(0, count),
    rejectedCounts: rejectedCounts.subarray(0, count),
    getWindowSpeedMs: (index) => unpackNumber(windowSpeedsMs[index]),
    getPoint: (index) => points.at(pointIndexes[index]),
  }
}

/** Returns the mean speed between the samples at the indexes `start` and `end`. */
export function computeMeanSpeedMs({ times, distancesM }, start, end) {
  return ((distancesM[end] - distancesM[start]) * 1000) / (times[end] - times[start])
}

/** A Task that returns, at each sample, the sum of `measureStepM(from, to)` over the steps between their points. */
export function* accumulateStepsM(samples, measureStepM) {
  const sumsM = new Float64Array(samples.count)
  let previous = null
  yield* forEachIndex(samples.count, (index) => {
    const point = samples.getPoint(index)
    if (previous) sumsM[index] = sumsM[index - 1] + measureStepM(previous, point)
    previous = point
  })
  return sumsM
}
