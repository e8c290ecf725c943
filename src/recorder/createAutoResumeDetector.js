const MIN_SPEED_MS = 1.5
const MIN_DURATION_MS = 3000
// Fixes arrive once a second, so a longer interval means that one is missing.
const MAX_FIX_INTERVAL_MS = 1900

/** Watches the fixes of one pause for sustained movement. */
export function createAutoResumeDetector() {
  let movingSinceT = null
  let previousT = -Infinity

  return {
    /** Returns whether the rider has been faster than MIN_SPEED_MS for MIN_DURATION_MS. `speedMs` may be null. */
    addSpeed(t, speedMs) {
      const isMoving = speedMs > MIN_SPEED_MS
      if (!isMoving) movingSinceT = null
      else if (movingSinceT === null || t - previousT > MAX_FIX_INTERVAL_MS) movingSinceT = t
      previousT = t
      return isMoving && t - movingSinceT >= MIN_DURATION_MS
    },
  }
}
