/**
 * Lays `segments` end to end, so that a chart spends no width on pauses. A ratio runs from 0 to 1 along them.
 *
 * @param {import('../track/types').Segment[]} segments
 */
export function createTimeline(segments) {
  const durationMs = segments.reduce((sum, { startT, endT }) => sum + endT - startT, 0)

  /** A time within a pause has the ratio of that pause. */
  function getRatio(t) {
    const elapsedMs = segments.reduce((sum, { startT, endT }) => sum + Math.max(0, Math.min(t, endT) - startT), 0)
    return durationMs > 0 ? elapsedMs / durationMs : 0
  }

  /** `ratio` is clamped to 0..1. */
  function getTime(ratio) {
    let remainingMs = Math.round(Math.max(0, ratio) * durationMs)
    for (const { startT, endT } of segments) {
      if (remainingMs <= endT - startT) return startT + remainingMs
      remainingMs -= endT - startT
    }
    return segments.at(-1).endT
  }

  return { durationMs, getRatio, getTime, shiftTime: (t, offsetMs) => getTime(getRatio(t) + offsetMs / durationMs) }
}
