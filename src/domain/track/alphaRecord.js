import { computeDistanceM } from '../geo'
import { forEachIndex } from '../tasks'
import { findFirstIndex } from './findFirstIndex'
import { accumulateStepsM, computeMeanSpeedMs } from './speedSamples'

const MIN_PATH_M = 250
const MAX_PATH_M = 500
const MAX_PROXIMITY_M = 50
// Gains below this (0.001 kn) are not searched for, which keeps hours at a constant speed from taking quadratic time.
const SPEED_RESOLUTION_MS = 0.0005

/** A Task that returns the fastest window of 250 to 500 m that ends within 50 m of its start, or null. */
export function* findBestAlpha(samples) {
  const { count, times, distancesM, rejectedCounts, getPoint } = samples
  const positionalPathsM = yield* accumulateStepsM(samples, computeDistanceM)
  let best = null
  let firstEnd = 0
  let endLimit = 0

  // Returns the next candidate end index. Every end that it skips is too slow or too far from the start.
  function tryWindow(start, end) {
    const speedMs = computeMeanSpeedMs(samples, start, end)
    const requiredSpeedMs = best ? best.speedMs + SPEED_RESOLUTION_MS : 0
    if (speedMs < requiredSpeedMs) {
      const durationSec = (times[end] - times[start]) / 1000
      const requiredDistanceM = distancesM[start] + requiredSpeedMs * durationSec
      if (requiredDistanceM > distancesM[endLimit - 1]) return endLimit
      return findFirstIndex(end + 1, endLimit, (index) => distancesM[index] >= requiredDistanceM)
    }
    const excessM = computeDistanceM(getPoint(start), getPoint(end)) - MAX_PROXIMITY_M
    if (excessM <= 0) best = { speedMs, start, end }
    return findFirstIndex(end + 1, endLimit, (index) => positionalPathsM[index] - positionalPathsM[end] >= excessM)
  }

  const isValidEnd = (start, end) =>
    distancesM[end] <= distancesM[start] + MAX_PATH_M && rejectedCounts[end] <= rejectedCounts[start]

  yield* forEachIndex(count, (start) => {
    while (firstEnd < count && distancesM[firstEnd] < distancesM[start] + MIN_PATH_M) firstEnd += 1
    while (endLimit < count && isValidEnd(start, endLimit)) endLimit += 1
    let end = firstEnd
    while (end < endLimit) end = tryWindow(start, end)
  })
  return best
}
