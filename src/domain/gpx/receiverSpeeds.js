import { computeStepDistanceM } from '../track/distance'
import { forEachPoint } from '../track/forEachPoint'

const MIN_COMPARED_SPEED_MS = 2
const MIN_COMPARED_STEP_COUNT = 30
// Knots are 1.94, mph 2.24 and km/h 3.6 times the value in m/s.
const MAX_SPEED_RATIO = 1.7
const MAX_MISMATCH_FRACTION = 0.8

/** A Task that clears the speed values of PackedPoints if nearly all are zero in motion, or are not in m/s. */
export function* discardUnusableSpeeds(points) {
  let comparedCount = 0
  let mismatchCount = 0
  yield* forEachPoint(points, (to, _index, from) => {
    if (!from || to.speedMs === null || from.t === null || to.t <= from.t) return
    const positionalSpeedMs = (computeStepDistanceM(from, to) * 1000) / (to.t - from.t)
    if (positionalSpeedMs < MIN_COMPARED_SPEED_MS) return
    comparedCount += 1
    if (to.speedMs === 0 || to.speedMs > positionalSpeedMs * MAX_SPEED_RATIO) mismatchCount += 1
  })
  if (comparedCount < MIN_COMPARED_STEP_COUNT || mismatchCount <= comparedCount * MAX_MISMATCH_FRACTION) return
  points.fillField('speedMs', null)
}
