import { forEachIndex } from '../tasks'
import { computeStepDistanceM } from './distance'

// Faster than any sprinter: such a step is a position spike or a vehicle, and adds time but no distance.
const MAX_STEP_SPEED_MS = 12.5

function* findBestTimeSec(samples, distancesM, effortDistanceM) {
  let bestTimeSec = null
  let end = 0
  yield* forEachIndex(samples.length, (start) => {
    const targetM = distancesM[start] + effortDistanceM
    while (end < samples.length && distancesM[end] < targetM) end += 1
    if (end === samples.length) return
    const overshootFraction = (distancesM[end] - targetM) / (distancesM[end] - distancesM[end - 1])
    const endT = samples[end].point.t - overshootFraction * (samples[end].point.t - samples[end - 1].point.t)
    bestTimeSec = Math.min(bestTimeSec ?? Infinity, (endT - samples[start].point.t) / 1000)
  })
  return bestTimeSec
}

/** A Task that returns the shortest elapsed time, pauses included, over 1, 5 and 10 km. */
export function* findBestEffortsSec(samples) {
  const distancesM = new Float64Array(samples.length)
  yield* forEachIndex(samples.length - 1, (index) => {
    const from = samples[index].point
    const to = samples[index + 1].point
    const stepM = computeStepDistanceM(from, to)
    const isPlausible = stepM <= (MAX_STEP_SPEED_MS * (to.t - from.t)) / 1000
    distancesM[index + 1] = distancesM[index] + (isPlausible ? stepM : 0)
  })
  return {
    best1km: yield* findBestTimeSec(samples, distancesM, 1000),
    best5km: yield* findBestTimeSec(samples, distancesM, 5000),
    best10km: yield* findBestTimeSec(samples, distancesM, 10_000),
  }
}
