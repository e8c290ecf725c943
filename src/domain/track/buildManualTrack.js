/** @returns {import('./types').Track} A track of one segment, without points. */
export function buildManualTrack({ startT, durationMs, distanceM, jumps = [] }) {
  return { points: [], segments: [{ startT, endT: startT + durationMs, manualDistanceM: distanceM }], jumps }
}
