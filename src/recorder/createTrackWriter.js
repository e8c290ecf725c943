// With one tick of delay, a point is on disk within 5 s.
const COMMIT_INTERVAL_MS = 4000

/**
 * Commits what `ride` has gained since the last successful write, one write at a time. After a failure the points stay
 * in the ride, so the next write includes them.
 *
 * @param {object} options
 * @param {number} options.storedPointCount How many of the ride's points are already on disk.
 * @param {{ now: () => number }} options.clock Monotonic.
 * @param {(changes: import('./types').TrackChanges) => Promise<void>} options.writeChanges
 * @param {(hasFailed: boolean) => void} options.onResult
 */
export function createTrackWriter({ ride, storedPointCount, clock, writeChanges, onResult }) {
  let storedJumps = null
  let lastCommitT = clock.now()
  let lastWrite = Promise.resolve()

  async function writePendingChanges(state) {
    const { segments, jumps } = ride.track
    const points = ride.track.points.slice(storedPointCount)
    try {
      await writeChanges({
        ...ride.getTotals(),
        state,
        segments,
        firstPointIndex: storedPointCount,
        points,
        jumps: jumps === storedJumps ? undefined : jumps,
      })
    } catch {
      onResult(true)
      return false
    }
    storedPointCount += points.length
    storedJumps = jumps
    onResult(false)
    return true
  }

  return {
    hasIntervalElapsed: () => clock.now() - lastCommitT >= COMMIT_INTERVAL_MS,
    /** Resolves with whether the write succeeded. */
    commit(state) {
      lastCommitT = clock.now()
      lastWrite = lastWrite.then(() => writePendingChanges(state))
      return lastWrite
    },
  }
}
