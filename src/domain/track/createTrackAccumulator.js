import { computeStepDistanceM } from './distance'
import { createElevationCounter } from './elevation'
import { createLapCounter } from './laps'
import { createSpeedFilter } from './speedFilter'

/**
 * @typedef {object} TrackTotals
 * @property {number} pointCount
 * @property {number} distanceM
 * @property {number | null} speedMs The receiver's latest speed, else the latest filtered positional speed.
 * @property {number | null} maxSpeedMs
 * @property {number} elevGainM
 * @property {import('./laps').Lap[]} laps The complete laps. The array is replaced only when a lap completes.
 * @property {import('./laps').Lap} currentLap
 */

/** Keeps the totals of a recording in constant time per point. They equal those of `summarizeTrack`. */
export function createTrackAccumulator({ lapDistanceM = 1000 } = {}) {
  const filterSpeed = createSpeedFilter()
  const measureGainM = createElevationCounter()
  const lapCounter = createLapCounter(lapDistanceM)
  const totals = { pointCount: 0, distanceM: 0, speedMs: null, maxSpeedMs: null, elevGainM: 0 }
  let previousPoint = null

  function addPoint(point) {
    const windowSpeedMs = filterSpeed(point)?.windowSpeedMs ?? null
    if (windowSpeedMs !== null) totals.maxSpeedMs = Math.max(totals.maxSpeedMs ?? 0, windowSpeedMs)
    const isSameSegment = previousPoint?.segmentIndex === point.segmentIndex
    totals.speedMs = point.speedMs ?? windowSpeedMs ?? (isSameSegment ? totals.speedMs : null)
    totals.pointCount += 1
    totals.distanceM += computeStepDistanceM(previousPoint, point)
    totals.elevGainM += measureGainM(point)
    lapCounter.addPoint(point, totals.distanceM)
    previousPoint = point
  }

  return {
    addPoint,
    /** @returns {TrackTotals} */
    getTotals: () => ({ ...totals, laps: lapCounter.getCompleteLaps(), currentLap: lapCounter.getCurrentLap() }),
  }
}
