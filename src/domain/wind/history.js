import { MINUTE_MS } from '../durations'

// Each reading has `t`, in epoch milliseconds, and lists are oldest first.

const MAX_CONNECTED_GAP_MS = 75 * MINUTE_MS
const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100]
const MAX_TICK_INTERVAL_COUNT = 5

/** Splits `readings` where the station was silent, so that a chart does not draw a line across an outage. */
export function splitAtOutages(readings) {
  const groups = []
  readings.forEach((reading, index) => {
    if (index === 0 || reading.t - readings[index - 1].t > MAX_CONNECTED_GAP_MS) groups.push([])
    groups.at(-1).push(reading)
  })
  return groups
}

/** `readings` must not be empty. */
export function findNearestReading(readings, t) {
  return readings.reduce((nearest, reading) => (Math.abs(reading.t - t) < Math.abs(nearest.t - t) ? reading : nearest))
}

/** Returns round axis values from 0 to just above `maxValue`. */
export function listAxisTicks(maxValue) {
  const step = TICK_STEPS.find((candidate) => maxValue < candidate * MAX_TICK_INTERVAL_COUNT) ?? TICK_STEPS.at(-1)
  return Array.from({ length: Math.floor(maxValue / step) + 2 }, (_, index) => index * step)
}
