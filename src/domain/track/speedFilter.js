import { computeDistanceM } from '../geo'
import { forEachPoint } from './forEachPoint'

// Absorbs timestamp jitter such as .999 against .000.
export const TIME_TOLERANCE_MS = 20
const MAX_INTERVAL_MS = 10_000
const TOP_SPEED_WINDOW_MS = 2000
const MAX_ACCELERATION_MS2 = { at1Hz: 4, at5Hz: 8, at10Hz: 15 }

/**
 * A point whose time is later than all before it, with the interval that ends at it.
 *
 * @typedef {object} SpeedSample
 * @property {import('./types').Point} point
 * @property {number} distanceM Cumulative speed times duration over the accepted intervals.
 * @property {number} rejectedCount Cumulative count of gaps and spikes. A window is valid if this is constant over it.
 * @property {number | null} windowSpeedMs The mean speed of the valid 2 s window that ends here.
 */

/** A Task that returns the acceleration limit for the median sampling interval of `points`. */
export function* findMaxAccelerationMs2(points) {
  const intervalCounts = { at1Hz: 0, at5Hz: 0, at10Hz: 0 }
  let latestT = null
  yield* forEachPoint(points, ({ t }) => {
    if (!isLaterTime(t, latestT)) return
    if (latestT !== null) intervalCounts[t - latestT > 500 ? 'at1Hz' : t - latestT > 150 ? 'at5Hz' : 'at10Hz'] += 1
    latestT = t
  })
  const { at1Hz, at5Hz, at10Hz } = intervalCounts
  if (at1Hz >= at5Hz + at10Hz) return MAX_ACCELERATION_MS2.at1Hz
  return at1Hz + at5Hz >= at10Hz ? MAX_ACCELERATION_MS2.at5Hz : MAX_ACCELERATION_MS2.at10Hz
}

/** Returns whether `t` is a time after `latestT`. Either may be null. */
export function isLaterTime(t, latestT) {
  return t !== null && (latestT === null || t > latestT)
}

export function isSpeedGap(from, to) {
  return to.t - from.t > MAX_INTERVAL_MS + TIME_TOLERANCE_MS || to.segmentIndex !== from.segmentIndex
}

function computeWindowSpeedMs(start, end) {
  return ((end.distanceM - start.distanceM) * 1000) / (end.point.t - start.point.t)
}

/** Returns `addPoint(point)`, which returns a SpeedSample, or null if the point's time is missing or not the latest. */
export function createSpeedFilter(maxAccelerationMs2 = MAX_ACCELERATION_MS2.at1Hz) {
  let previous = null
  let previousSpeedMs = null
  // The start of the previous interval, if that was a spike.
  let spikeOrigin = null
  let windowStarts = []

  function detectSpike(point, speedMs, durationSec) {
    const isPositional = point.speedMs == null
    // A first fix can be far off, and a long interval is a window by itself, so it is compared with a standstill.
    const initialSpeedMs = isPositional && durationSec * 1000 >= TOP_SPEED_WINDOW_MS - TIME_TOLERANCE_MS ? 0 : speedMs
    if (Math.abs(speedMs - (previousSpeedMs ?? initialSpeedMs)) / durationSec > maxAccelerationMs2) return true
    // The way back from a displaced fix is as fast as the way out, so it shows no acceleration.
    return isPositional && spikeOrigin !== null && computeDistanceM(spikeOrigin, point) < (speedMs * durationSec) / 2
  }

  function addInterval(sample) {
    const { point } = sample
    const durationSec = (point.t - previous.point.t) / 1000
    const speedMs = point.speedMs ?? computeDistanceM(previous.point, point) / durationSec
    const isSpike = detectSpike(point, speedMs, durationSec)
    const isRejected = isSpike || point.isLowQuality || isSpeedGap(previous.point, point)
    sample.distanceM = previous.distanceM + (isRejected ? 0 : speedMs * durationSec)
    sample.rejectedCount = previous.rejectedCount + (isRejected ? 1 : 0)
    previousSpeedMs = speedMs
    spikeOrigin = isSpike ? previous.point : null
    if (isRejected) windowStarts = []
  }

  function closeWindows(sample) {
    const latestStartT = sample.point.t - TOP_SPEED_WINDOW_MS + TIME_TOLERANCE_MS
    while (windowStarts.length > 0 && windowStarts[0].point.t <= latestStartT) {
      sample.windowSpeedMs = Math.max(sample.windowSpeedMs ?? 0, computeWindowSpeedMs(windowStarts.shift(), sample))
    }
  }

  return function addPoint(point) {
    if (!isLaterTime(point.t, previous && previous.point.t)) return null
    const sample = { point, distanceM: 0, rejectedCount: 0, windowSpeedMs: null }
    if (previous) addInterval(sample)
    closeWindows(sample)
    windowStarts.push(sample)
    previous = sample
    return sample
  }
}
