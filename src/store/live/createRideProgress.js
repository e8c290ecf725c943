import { isAccurateFix } from '../../domain/track/isAccurateFix'

// One hour of reports, which is as much trace as the server keeps.
const MAX_BACKLOG_POINT_COUNT = 360
const MAX_PREFERRED_FIX_AGE_MS = 60_000

/** Keeps what there is to report of one ride, from the recorder's snapshots. */
export function createRideProgress(clock) {
  let snapshot = null
  let fix = null
  let firstPoint
  let backlog = []

  /** A poor fix replaces an accurate one only once that is MAX_PREFERRED_FIX_AGE_MS old. */
  function isPreferredFix(newFix) {
    return !fix || isAccurateFix(newFix) || !isAccurateFix(fix) || newFix.t - fix.t > MAX_PREFERRED_FIX_AGE_MS
  }

  return {
    /** `track` is null for the first snapshot, which the recorder publishes while it starts. */
    addSnapshot(newSnapshot, track) {
      firstPoint ??= track?.points[0]
      const { lastFix } = newSnapshot
      if (lastFix && lastFix !== snapshot?.lastFix && isPreferredFix(lastFix)) {
        const speedMs = isAccurateFix(lastFix) ? newSnapshot.speedMs : null
        fix = { ...lastFix, speedMs, receivedT: clock.now() }
      }
      snapshot = newSnapshot
    },
    hasFix: () => fix !== null,
    /** Returns plain data, which can be stored until the server is reachable. */
    getProgress() {
      const { movingSec, distanceM, maxSpeedMs } = snapshot.totals
      const bestJumpHeightM = snapshot.jumps.length ? Math.max(...snapshot.jumps.map((jump) => jump.heightM)) : null
      return {
        fix,
        isPaused: snapshot.isPaused,
        origin: firstPoint && { lat: firstPoint.lat, lon: firstPoint.lon },
        totals: { movingSec, distanceM, maxSpeedMs, bestJumpHeightM },
      }
    },
    addFixToBacklog() {
      if (!fix || !isAccurateFix(fix) || backlog.at(-1)?.t === fix.t) return
      backlog = [...backlog, { t: fix.t, lat: fix.lat, lon: fix.lon, speedMs: fix.speedMs }].slice(
        -MAX_BACKLOG_POINT_COUNT,
      )
    },
    listBacklogBefore: (t) => backlog.filter((point) => point.t < t),
    removeBacklogUntil: (t) => void (backlog = backlog.filter((point) => point.t > t)),
  }
}
