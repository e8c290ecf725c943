import { computeDistanceM } from '../geo'
import { forEachIndex } from '../tasks'
import { findFirstIndex } from './findFirstIndex'
import { computeWindowSpeedMs } from './speedFilter'

const MIN_PATH_M = 250
const MAX_PATH_M = 500
const MAX_PROXIMITY_M = 50
// Gains below this (0.001 kn) are not searched for, which keeps hours at a constant speed from taking quadratic time.
const SPEED_RESOLUTION_MS = 0.0005

/** A Task that returns the fastest window of 250 to 500 m that ends within 50 m of its start, or null. */
export function* findBestAlpha(samples) {
  const positionalPathsM = new Float64Array(samples.length)
  yield* forEachIndex(samples.length - 1, (index) => {
    const stepM = computeDistanceM(samples[index].point, samples[index + 1].point)
    positionalPathsM[index + 1] = positionalPathsM[index] + stepM
  })

  let best = null
  let firstEnd = 0
  let endLimit = 0

  // Returns the next candidate end index. Every end that it skips is too slow or too far from the start.
  function tryWindow(start, end) {
    const speedMs = computeWindowSpeedMs(samples[start], samples[end])
    const requiredSpeedMs = best ? best.speedMs + SPEED_RESOLUTION_MS : 0
    if (speedMs < requiredSpeedMs) {
      const durationSec = (samples[end].point.t - samples[start].point.t) / 1000
      const requiredDistanceM = samples[start].distanceM + requiredSpeedMs * durationSec
      if (requiredDistanceM > samples[endLimit - 1].distanceM) return endLimit
      return findFirstIndex(end + 1, endLimit, (index) => samples[index].distanceM >= requiredDistanceM)
    }
    const excessM = computeDistanceM(samples[start].point, samples[end].point) - MAX_PROXIMITY_M
    if (excessM <= 0) best = { speedMs, start, end }
    return findFirstIndex(end + 1, endLimit, (index) => positionalPathsM[index] - positionalPathsM[end] >= excessM)
  }

  yield* forEachIndex(samples.length, (start) => {
    const { distanceM, rejectedCount } = samples[start]
    while (samples[firstEnd]?.distanceM < distanceM + MIN_PATH_M) firstEnd += 1
    while (samples[endLimit]?.distanceM <= distanceM + MAX_PATH_M && samples[endLimit].rejectedCount <= rejectedCount) {
      endLimit += 1
    }
    let end = firstEnd
    while (end < endLimit) end = tryWindow(start, end)
  })
  return best
}
