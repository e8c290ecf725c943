import { computeDistanceM } from '../geo'
import { forEachPoint } from './forEachPoint'
import { isLaterTime } from './speedFilter'

/** Returns the distance from `previous`, which may be absent, to `point`. A step never bridges segments. */
export function computeStepDistanceM(previous, point) {
  return previous?.segmentIndex === point.segmentIndex ? computeDistanceM(previous, point) : 0
}

// Some exporters start each segment with a copy of the one before. Only a time that fails to advance can be a copy.
function* findRepeatedStepIndexes(points) {
  const repeatedTimes = new Set()
  let latestT = null
  yield* forEachPoint(points, ({ t }) => {
    if (isLaterTime(t, latestT)) latestT = t
    else if (t !== null) repeatedTimes.add(t)
  })

  const stepKeys = new Set()
  const repeatedIndexes = new Set()
  if (repeatedTimes.size === 0) return repeatedIndexes
  yield* forEachPoint(points, (to, index, from) => {
    if (!repeatedTimes.has(to.t) || from?.segmentIndex !== to.segmentIndex) return
    const stepKey = [from.t, from.lat, from.lon, to.t, to.lat, to.lon].join()
    if (stepKeys.has(stepKey)) repeatedIndexes.add(index)
    stepKeys.add(stepKey)
  })
  return repeatedIndexes
}

/** A Task that returns the distance covered at each point. A step that exactly repeats an earlier one adds none. */
export function* computeCumulativeDistancesM(points) {
  const repeatedIndexes = yield* findRepeatedStepIndexes(points)
  const distancesM = new Float64Array(points.length)
  let distanceM = 0
  yield* forEachPoint(points, (point, index, previous) => {
    if (!repeatedIndexes.has(index)) distanceM += computeStepDistanceM(previous, point)
    distancesM[index] = distanceM
  })
  return distancesM
}
