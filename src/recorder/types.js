/**
 * @typedef {{ id: string, userId: string, sportId: string, startT: number }} RecordingSession
 *
 * @typedef {object} TrackChanges Also has the properties of LiveTotals.
 * @property {'recording' | 'paused' | 'finished'} state
 * @property {import('../domain/track/types').Segment[]} segments All of them.
 * @property {number} clockOffsetMs The ride's time minus the phone's clock.
 * @property {number} firstPointIndex The index of `points[0]` in the track.
 * @property {import('../domain/track/types').Point[]} points Those that are not stored yet.
 * @property {import('../domain/track/types').Jump[]} [jumps] All of them, if they changed.
 *
 * @typedef {object} LiveTotals
 * @property {number} movingSec
 * @property {number} pointCount
 * @property {number} distanceM
 * @property {number} avgSpeedMs
 * @property {number | null} maxSpeedMs
 * @property {number} elevGainM
 * @property {import('../domain/track/laps').Lap[]} laps The complete ones.
 *
 * @typedef {object} RecorderSnapshot
 * @property {RecordingSession} session
 * @property {boolean} isPaused
 * @property {boolean} isGpsLost
 * @property {boolean} hasStorageError The last write failed, and the points since then are only in memory.
 * @property {import('../services/interfaces/positioning').Fix | null} lastFix Of any accuracy, paused or not.
 * @property {number | null} speedMs Null while GPS is lost.
 * @property {LiveTotals} totals
 * @property {import('../domain/track/types').Jump[]} jumps
 */

export {}
