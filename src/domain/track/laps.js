import { forEachIndex } from '../tasks'
import { isLaterTime } from './speedFilter'

// A position spike can add thousands of kilometers. The last lap takes whatever is beyond this count.
const MAX_LAP_COUNT = 2000

/** @typedef {{ number: number, distanceM: number, movingSec: number, avgSpeedMs: number | null }} Lap */

function createLap(number, distanceM, movingSec) {
  return { number, distanceM, movingSec, avgSpeedMs: movingSec > 0 ? distanceM / movingSec : null }
}

/** `addPoint` takes a point and the cumulative distance at it. The time of a lap's end is interpolated. */
export function createLapCounter(lapDistanceM) {
  let laps = []
  let lapStartSec = 0
  let distanceM = 0
  let movingSec = 0
  let latestTimedPoint = null

  function measureStepSec(point) {
    const previous = latestTimedPoint
    if (!isLaterTime(point.t, previous && previous.t)) return 0
    latestTimedPoint = point
    return previous?.segmentIndex === point.segmentIndex ? (point.t - previous.t) / 1000 : 0
  }

  function addPoint(point, nextDistanceM) {
    const stepSec = measureStepSec(point)
    while (nextDistanceM >= (laps.length + 1) * lapDistanceM && laps.length < MAX_LAP_COUNT) {
      const stepFraction = ((laps.length + 1) * lapDistanceM - distanceM) / (nextDistanceM - distanceM)
      const lapEndSec = movingSec + stepSec * stepFraction
      laps = [...laps, createLap(laps.length + 1, lapDistanceM, lapEndSec - lapStartSec)]
      lapStartSec = lapEndSec
    }
    distanceM = nextDistanceM
    movingSec += stepSec
  }

  return {
    addPoint,
    getCompleteLaps: () => laps,
    getCurrentLap: () => createLap(laps.length + 1, distanceM - laps.length * lapDistanceM, movingSec - lapStartSec),
  }
}

/** A Task that returns the complete Laps of a track profile, then the remainder if it is at least a meter. */
export function* computeLaps({ track, distancesM }, lapDistanceM) {
  const counter = createLapCounter(lapDistanceM)
  yield* forEachIndex(distancesM.length, (index) => counter.addPoint(track.points[index], distancesM[index]))
  const remainder = counter.getCurrentLap()
  return remainder.distanceM >= 1 ? [...counter.getCompleteLaps(), remainder] : counter.getCompleteLaps()
}
