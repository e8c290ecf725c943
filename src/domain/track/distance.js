import { computeDistanceM } from '../geo'
import { forEachIndex } from '../tasks'
import { isLaterTime } from './speedFilter'

/** Returns the distance from `previous`, which may be absent, to `point`. A step never bridges segments. */
export function computeStepDistanceM(previous, point) {
  return previous?.segmentIndex === point.segmentIndex ? computeDistanceM(previous, point) : 0
}

// Some exporters start each segment with a copy of the one before. Only a time that fails to advance can be a copy.
function* findRepeatedStepIndexes(points) {
  const repeatedTimes = new Set()
  let latestT = null
  yield* forEachIndex(points.length, (index) => {
    const { t } = points[index]
    if (isLaterTime(t, latestT)) latestT = t
    else if (t !== null) repeatedTimes.add(t)
  })

  const stepKeys = new Set()
  const repeatedIndexes = new Set()
  yield* forEachIndex(repeatedTimes.size > 0 ? points.length : 0, (index) => {
    const from = points[index - 1]
    const to = points[index]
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
  const distancesM = []
  let distanceM = 0
  yield* forEachIndex(points.length, (index) => {
    if (!repeatedIndexes.has(index)) distanceM += computeStepDistanceM(points[index - 1], points[index])
    distancesM.push(distanceM)
  })
  return distancesM
}
