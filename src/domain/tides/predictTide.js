import { createTidePredictor } from '@neaps/tide-predictor'

const STEP_SEC = 600

/**
 * Returns the water level in metres above the station's chart datum, every 10 minutes, and its highs and lows.
 * Those are derived from the curve, since the library's own search is inexact under the Hermes optimiser.
 *
 * @returns {{ curve: { t: number, levelM: number }[], extremes: { t: number, levelM: number, isHigh: boolean }[] }}
 */
export function predictTide({ constituents, datumOffsetM }, startT, endT) {
  const curve = createTidePredictor(constituents, { offset: datumOffsetM })
    .getTimelinePrediction({ start: new Date(startT), end: new Date(endT), timeFidelity: STEP_SEC })
    .map(({ time, level }) => ({ t: time.getTime(), levelM: level }))
  const extremes = curve.slice(1, -1).flatMap((point, index) => {
    const riseBeforeM = point.levelM - curve[index].levelM
    const riseAfterM = curve[index + 2].levelM - point.levelM
    if (riseBeforeM > 0 === riseAfterM > 0) return []
    // The vertex of the parabola through the three points.
    const offsetSteps = (riseBeforeM + riseAfterM) / (2 * (riseBeforeM - riseAfterM))
    return [{ t: point.t + offsetSteps * STEP_SEC * 1000, levelM: point.levelM, isHigh: riseBeforeM > 0 }]
  })
  return { curve, extremes }
}
