import { clamp } from '../clamp'
import { computeStepDistanceM } from './distance'
import { forEachIndex } from '../tasks'
import { isSpeedGap } from './speedFilter'

const SHADE_COUNT = 18

/**
 * @typedef {object} SpeedSeries
 * @property {(number | null)[]} speedsMs One per point, within the range. All null if the track has no speeds.
 * @property {number | null} minSpeedMs
 * @property {number | null} maxSpeedMs
 */

function* findSpeedRange(count, getSpeedMs) {
  let range = null
  yield* forEachIndex(count, (index) => {
    const speedMs = getSpeedMs(index)
    if (speedMs === null) return
    range ??= { minSpeedMs: speedMs, maxSpeedMs: speedMs }
    range.minSpeedMs = Math.min(range.minSpeedMs, speedMs)
    range.maxSpeedMs = Math.max(range.maxSpeedMs, speedMs)
  })
  return range
}

/** A Task that returns the range of the 2 s speeds in `samples`, or null. Its maximum is the top speed. */
export function findWindowSpeedRange(samples) {
  return findSpeedRange(samples.count, samples.getWindowSpeedMs)
}

function computeGapSpeedMs(from, to) {
  if (from.segmentIndex !== to.segmentIndex || !isSpeedGap(from, to)) return null
  return (computeStepDistanceM(from, to) * 1000) / (to.t - from.t)
}

/** A Task that returns the SpeedSeries. A gap shows its mean speed, and a spike the speed before it. */
export function* buildSpeedSeries(pointCount, samples) {
  const { pointIndexes, getPoint, getWindowSpeedMs } = samples
  const getSpeedMs = (index) =>
    index === 0 ? null : (getWindowSpeedMs(index) ?? computeGapSpeedMs(getPoint(index - 1), getPoint(index)))
  const range = (yield* findWindowSpeedRange(samples)) ?? (yield* findSpeedRange(samples.count, getSpeedMs))
  const speedsMs = new Array(pointCount).fill(null)
  if (!range) return { speedsMs, minSpeedMs: null, maxSpeedMs: null }

  let firstSpeedMs = null
  yield* forEachIndex(samples.count, (index) => {
    const speedMs = getSpeedMs(index)
    if (speedMs === null) return
    speedsMs[pointIndexes[index]] = clamp(speedMs, range.minSpeedMs, range.maxSpeedMs)
    firstSpeedMs ??= speedsMs[pointIndexes[index]]
  })
  yield* forEachIndex(pointCount, (index) => {
    speedsMs[index] ??= speedsMs[index - 1] ?? firstSpeedMs
  })
  return { speedsMs, ...range }
}

/** Returns the shade, 0 to 17, of `speedMs` in a speed range. An empty range and a null speed use the first. */
export function getShadeIndex(speedMs, { minSpeedMs, maxSpeedMs }) {
  // Rounding noise in a constant speed is not a range.
  if (speedMs == null || !(maxSpeedMs - minSpeedMs > 1e-6)) return 0
  const shadeIndex = Math.floor((SHADE_COUNT * (speedMs - minSpeedMs)) / (maxSpeedMs - minSpeedMs))
  return clamp(shadeIndex, 0, SHADE_COUNT - 1)
}
