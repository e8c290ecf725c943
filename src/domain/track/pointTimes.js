import { forEachIndex } from '../tasks'

/**
 * A Task that returns a time for every point, in non-decreasing order and inside the point's segment. A point whose own
 * time is missing or out of order gets one interpolated between its neighbors, so that any track can be cut by time.
 */
export function* computePointTimes({ points, segments }) {
  const times = []
  let anchor = null

  function interpolateUntil(index, t) {
    while (times.length <= index) {
      const fraction = index === anchor.index ? 1 : (times.length - anchor.index) / (index - anchor.index)
      times.push(Math.round(anchor.t + fraction * (t - anchor.t)))
    }
    anchor = { index, t }
  }

  yield* forEachIndex(points.length, (index) => {
    const { t, segmentIndex } = points[index]
    const { startT, endT } = segments[segmentIndex]
    if (points[index - 1]?.segmentIndex !== segmentIndex) anchor = { index, t: startT }
    if (t !== null && t >= anchor.t && t <= endT) interpolateUntil(index, t)
    else if (points[index + 1]?.segmentIndex !== segmentIndex) interpolateUntil(index, endT)
  })
  return times
}
