// About the size of the cell that the server rounds a position to.
const APPROXIMATE_MARGIN_DEG = 0.012
const EXACT_MARGIN_DEG = 0.003

/** Returns the Metric props of a live ride by name. Its speed reads as missing once the signal is lost. */
export function buildLiveMetrics({ ride, status, formatters, t }) {
  const { showsPace, formatSpeedOrPace } = formatters
  const buildMetric = (label, { value, unit }) => ({ label, value, unit })
  return {
    speed: buildMetric(
      t(showsPace ? 'counter.metrics.pace' : 'counter.metrics.speed'),
      formatSpeedOrPace(status === 'signalLost' ? null : ride.speedMs),
    ),
    distance: buildMetric(t('session.distance'), formatters.formatDistance(ride.distanceM)),
    movingTime: buildMetric(t('session.movingTime'), formatters.formatDuration(ride.movingSec)),
    topSpeed: buildMetric(t(showsPace ? 'session.bestPace' : 'session.topSpeed'), formatSpeedOrPace(ride.maxSpeedMs)),
    bestJump:
      ride.bestJumpHeightM !== null &&
      buildMetric(t('session.bestJump'), formatters.formatHeight(ride.bestJumpHeightM)),
  }
}

/**
 * Returns a session preview that ends at `position`. Its one-vertex lines draw nothing and set the smallest area shown.
 * A rounded trace is left out, since its straight lines between cells are not where the rider went.
 */
export function buildLivePreview({ trace = [], position, isExact }) {
  const lines = isExact ? trace : []
  if (!position) return lines
  const { lon, lat } = position
  const marginDeg = isExact ? EXACT_MARGIN_DEG : APPROXIMATE_MARGIN_DEG
  return [...lines, ...[-marginDeg, marginDeg, 0].map((offsetDeg) => [[lon + offsetDeg, lat + offsetDeg, 0]])]
}
