import { HOUR_MS } from '../durations'
import { forEachIndex } from '../tasks'
import { METERS_PER_NAUTICAL_MILE } from '../units/units'
import { findBestAlpha } from './alphaRecord'
import { TIME_TOLERANCE_MS } from './speedFilter'
import { computeMeanSpeedMs } from './speedSamples'

const AVERAGED_WINDOW_COUNT = 5

/**
 * `runs` are inclusive ranges of point indexes: five for `best5x10s`, else one.
 *
 * @typedef {{ speedMs: number, runs: { startIndex: number, endIndex: number }[] }} SpeedRecord
 */

const lastsAtLeast =
  ({ times }, durationMs) =>
  (start, end) =>
    times[end] - times[start] >= durationMs - TIME_TOLERANCE_MS
const coversAtLeast =
  ({ distancesM }, distanceM) =>
  (start, end) =>
    distancesM[end] >= distancesM[start] + distanceM

// Tries the shortest valid window from each start that satisfies `isLongEnough` and overlaps no excluded window.
function* findBestWindow(samples, isLongEnough, excludedWindows = []) {
  const { count, rejectedCounts } = samples
  let best = null
  let end = 0
  const overlapsExcluded = (start) => excludedWindows.some((other) => end > other.start && start < other.end)
  yield* forEachIndex(count, (start) => {
    while (end < count && !isLongEnough(start, end)) end += 1
    if (end === count || rejectedCounts[end] !== rejectedCounts[start]) return
    const speedMs = computeMeanSpeedMs(samples, start, end)
    if ((!best || speedMs > best.speedMs) && !overlapsExcluded(start)) best = { speedMs, start, end }
  })
  return best
}

function* findBest10sWindows(samples) {
  const windows = []
  while (windows.length < AVERAGED_WINDOW_COUNT) {
    const nextWindow = yield* findBestWindow(samples, lastsAtLeast(samples, 10_000), windows)
    if (!nextWindow) break
    windows.push(nextWindow)
  }
  return windows
}

// Unlike the other windows, the hour may span stops, gaps and spikes, which add time and no distance.
function* findBestHour({ count, times, distancesM }) {
  if (count === 0 || times[count - 1] - times[0] < HOUR_MS) return null
  let best = null
  let end = 0
  yield* forEachIndex(count, (start) => {
    while (end + 1 < count && times[end + 1] <= times[start] + HOUR_MS + TIME_TOLERANCE_MS) end += 1
    const speedMs = (distancesM[end] - distancesM[start]) / (HOUR_MS / 1000)
    if (speedMs > (best?.speedMs ?? 0)) best = { speedMs, start, end }
  })
  return best
}

/** A Task that returns a SpeedRecord, or null if no window qualifies, for each speedsurfing category. */
export function* findSpeedRecords(samples) {
  const { pointIndexes } = samples
  function createRecord(...windows) {
    if (!windows[0]) return null
    return {
      speedMs: windows.reduce((sum, { speedMs }) => sum + speedMs, 0) / windows.length,
      runs: windows.map(({ start, end }) => ({ startIndex: pointIndexes[start], endIndex: pointIndexes[end] })),
    }
  }
  const windows10s = yield* findBest10sWindows(samples)
  return {
    best2s: createRecord(yield* findBestWindow(samples, lastsAtLeast(samples, 2000))),
    best10s: createRecord(windows10s[0]),
    best5x10s: windows10s.length === AVERAGED_WINDOW_COUNT ? createRecord(...windows10s) : null,
    best500m: createRecord(yield* findBestWindow(samples, coversAtLeast(samples, 500))),
    bestNauticalMile: createRecord(yield* findBestWindow(samples, coversAtLeast(samples, METERS_PER_NAUTICAL_MILE))),
    best1h: createRecord(yield* findBestHour(samples)),
    alpha500: createRecord(yield* findBestAlpha(samples)),
  }
}
