import { v4 as generateUuid } from 'uuid'

import { computeDistanceM } from '../domain/geo'
import { createJumpDetector } from '../domain/jumps/createJumpDetector'
import { createTrackAccumulator } from '../domain/track/createTrackAccumulator'
import { isAccurateFix } from '../domain/track/isAccurateFix'
import { createAutoResumeDetector } from './createAutoResumeDetector'

export const GPS_LOST_AFTER_MS = 15_000
const MAX_PRESSURE_AGE_MS = 3000

/**
 * The rules that turn fixes and sensor samples into a track. It has no clock and no storage, and appends to `track` in
 * place. Unless `isPaused`, the last of `track.segments` is open.
 *
 * @param {{ track: import('../domain/track/types').Track, isPaused: boolean, lapDistanceM: number }} options
 */
export function createRide({ track, isPaused, lapDistanceM }) {
  const accumulator = createTrackAccumulator({ lapDistanceM })
  track.points.forEach((point) => accumulator.addPoint(point))
  let earlierSegmentsMs = track.segments.slice(0, -1).reduce((sum, { startT, endT }) => sum + endT - startT, 0)
  let segment = track.segments.at(-1)
  let autoResumeDetector = createAutoResumeDetector()
  let jumpDetector = createJumpDetector()
  let lastAcceptedFix = track.points.at(-1) ?? null
  let lastPressure = null
  let speedMs = null

  function extendSegment(t) {
    if (!isPaused) segment.endT = Math.max(segment.endT, t)
  }

  function pause(t) {
    if (isPaused) return
    extendSegment(t)
    isPaused = true
    autoResumeDetector = createAutoResumeDetector()
  }

  function resume(t) {
    if (!isPaused) return
    earlierSegmentsMs += segment.endT - segment.startT
    const startT = Math.max(t, segment.endT)
    segment = { startT, endT: startT, manualDistanceM: null }
    track.segments.push(segment)
    isPaused = false
    jumpDetector = createJumpDetector()
  }

  /** Returns whether `fix` was accepted. An accepted fix becomes a point unless the ride is paused. */
  function addFix(fix) {
    const isStale = fix.t <= (lastAcceptedFix?.t ?? -Infinity) || fix.t < (isPaused ? segment.endT : segment.startT)
    if (isStale || !isAccurateFix(fix)) return false
    speedMs = fix.speedMs ?? computePositionalSpeedMs(lastAcceptedFix, fix)
    lastAcceptedFix = fix
    if (isPaused && autoResumeDetector.addSpeed(fix.t, speedMs)) resume(fix.t)
    if (!isPaused) appendPoint(fix)
    return true
  }

  function appendPoint({ t, lat, lon, altM, speedMs: receiverSpeedMs, accuracyM }) {
    const hasPressure = lastPressure !== null && Math.abs(t - lastPressure.t) <= MAX_PRESSURE_AGE_MS
    const point = {
      segmentIndex: track.segments.length - 1,
      t,
      lat,
      lon,
      altM,
      baroHpa: hasPressure ? lastPressure.pressureHpa : null,
      speedMs: receiverSpeedMs,
      accuracyM,
      isLowQuality: false,
    }
    track.points.push(point)
    accumulator.addPoint(point)
    extendSegment(t)
  }

  /** Returns whether `sample` completed a jump. Without a recent fix the jump has no position and no distance. */
  function addAcceleration(sample) {
    const flight = isPaused ? null : jumpDetector.addSample(sample)
    if (!flight) return false
    const fix = lastAcceptedFix && flight.takeoffT - lastAcceptedFix.t < GPS_LOST_AFTER_MS ? lastAcceptedFix : null
    const distanceM = fix ? (speedMs ?? 0) * flight.airtimeSec : 0
    const jump = { id: generateUuid(), ...flight, distanceM, lat: fix?.lat ?? null, lon: fix?.lon ?? null }
    // A new array, because the store freezes the one that it is given.
    track.jumps = [...track.jumps, jump]
    return true
  }

  /** @returns {import('./types').LiveTotals} */
  function getTotals() {
    const movingSec = (earlierSegmentsMs + segment.endT - segment.startT) / 1000
    const { distanceM, maxSpeedMs, elevGainM, laps } = accumulator.getTotals()
    const avgSpeedMs = movingSec > 0 ? distanceM / movingSec : 0
    return { movingSec, pointCount: track.points.length, distanceM, avgSpeedMs, maxSpeedMs, elevGainM, laps }
  }

  return {
    track,
    pause,
    resume,
    extendSegment,
    addFix,
    addAcceleration,
    addPressure: (sample) => void (lastPressure = sample),
    isPaused: () => isPaused,
    getEndT: () => segment.endT,
    getSpeedMs: () => speedMs,
    getTotals,
  }
}

function computePositionalSpeedMs(previousFix, fix) {
  return previousFix && computeDistanceM(previousFix, fix) / ((fix.t - previousFix.t) / 1000)
}
