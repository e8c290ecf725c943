import { createEmitter } from './createEmitter'

const TICK_INTERVAL_MS = 1000

/** A clock that moves only through `advance`, which ticks once for each whole second. */
export function createFakeClock(startT) {
  const ticks = createEmitter()
  let currentT = startT
  let bootT = startT
  let wakeLockCount = 0
  return {
    now: () => currentT,
    getUptimeMs: () => currentT - bootT,
    onTick: ticks.subscribe,
    keepTicking() {
      wakeLockCount += 1
      return () => void (wakeLockCount -= 1)
    },

    isKeptTicking: () => wakeLockCount > 0,
    /** Moves the time without a tick, as if the process had been suspended. */
    setTime: (t) => void (currentT = t),
    /** Sets the phone's clock forward or back, while no time passes. */
    shiftTime(shiftMs) {
      currentT += shiftMs
      bootT += shiftMs
    },
    advance(durationMs) {
      const endT = currentT + durationMs
      while (currentT + TICK_INTERVAL_MS <= endT) {
        currentT += TICK_INTERVAL_MS
        ticks.emit()
      }
      currentT = endT
    },
  }
}
