import { forEachIndex } from '../tasks'
import { computeStepDistanceM } from './distance'
import { accumulateStepsM } from './speedSamples'

// Faster than any sprinter: such a step is a position spike or a vehicle, and adds time but no distance.
const MAX_STEP_SPEED_MS = 12.5

function measurePlausibleStepM(from, to) {
  const stepM = computeStepDistanceM(from, to)
  return stepM <= (MAX_STEP_SPEED_MS * (to.t - from.t)) / 1000 ? stepM : 0
}

function* findBestTimeSec({ count, times }, distancesM, effortDistanceM) {
  let bestTimeSec = null
  let end = 0
  yield* forEachIndex(count, (start) => {
    const targetM = distancesM[start] + effortDistanceM
    while (end < count && distancesM[end] < targetM) end += 1
    if (end === count) return
    const overshootFraction = (distancesM[end] - targetM) / (distancesM[end] - distancesM[end - 1])
    const endT = times[end] - overshootFraction * (times[end] - times[end - 1])
    bestTimeSec = Math.min(bestTimeSec ?? Infinity, (endT - times[start]) / 1000)
  })
  return bestTimeSec
}

/** A Task that returns the shortest elapsed time, pauses included, over 1, 5 and 10 km. */
export function* findBestEffortsSec(samples) {
  const distancesM = yield* accumulateStepsM(samples, measurePlausibleStepM)
  return {
    best1km: yield* findBestTimeSec(samples, distancesM, 1000),
    best5km: yield* findBestTimeSec(samples, distancesM, 5000),
    best10km: yield* findBestTimeSec(samples, distancesM, 10_000),
  }
}
