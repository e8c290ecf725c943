const MAX_IGNORED_OFFSET_MS = 10_000

/**
 * Android can stamp a fix with satellite time, while segments and sensor samples use the phone's clock, which may be
 * set wrong. Returns a function from `{ fixT, arrivalT }` of each consecutive fix to its time on the phone's clock.
 */
export function createFixTimeConverter() {
  let offsetMs = 0
  let previous = null

  // A cached fix and a batch of fixes arrive late too, but not at the intervals at which they were taken.
  function isArrivingInRealTime({ fixT, arrivalT }) {
    if (!previous) return false
    const fixIntervalMs = fixT - previous.fixT
    return Math.abs(arrivalT - previous.arrivalT - fixIntervalMs) < fixIntervalMs / 2
  }

  return (times) => {
    const delayMs = times.arrivalT - (times.fixT + offsetMs)
    const isFromFuture = delayMs < -MAX_IGNORED_OFFSET_MS
    if (isFromFuture || (delayMs > MAX_IGNORED_OFFSET_MS && isArrivingInRealTime(times))) offsetMs += delayMs
    previous = times
    return times.fixT + offsetMs
  }
}
