/** Each function takes `{ session, sport, formatters, t }` and returns a list of Metric props. */

/** The three figures of a card. */
export function listCardMetrics(context) {
  const { distance, movingTime, topSpeed, average, bestJump } = buildMetrics(context)
  const candidates = [distance, topSpeed, bestJump, context.formatters.showsPace && average, movingTime, average]
  return [...new Set(candidates.filter(Boolean))].slice(0, 3)
}

/** The figures of a row have no labels. Runners and cyclists read a speed there as the average, as everyone does a pace. */
export function listRowMetrics(context) {
  const showsAverage = context.formatters.showsPace || ['foot', 'wheel'].includes(context.sport.family)
  if (!showsAverage) return listCardMetrics(context)
  const { distance, movingTime, average } = buildMetrics(context)
  return [distance, movingTime, average]
}

/** The figures of the session page, which depend on the sport's family. */
export function listDetailMetrics(context) {
  const metrics = buildMetrics(context)
  const speeds = context.sport.family === 'foot' ? ['average', 'topSpeed'] : ['topSpeed', 'average']
  return ['distance', 'movingTime', ...speeds, 'averageSpeed', 'jumpCount', 'bestJump', 'elevationGain', 'elapsedTime']
    .map((name) => metrics[name])
    .filter(Boolean)
}

export function getSessionTitle(session, t) {
  return session.title || t(`sports.${session.sportId}`)
}

const MIN_REPORTED_PAUSE_SEC = 60

/** Returns the metrics by name. One that does not apply to the session is falsy. */
function buildMetrics({ session, sport, formatters, t }) {
  const { showsPace, showsSpeedBeneathPace, formatSpeedOrPace, formatDuration } = formatters
  const buildMetric = (label, { value, unit }) => ({ label, value, unit })
  const hasTrace = session.pointCount > 0
  const elapsedSec = (Date.parse(session.endAt) - Date.parse(session.startAt)) / 1000
  return {
    distance: buildMetric(t('session.distance'), formatters.formatDistance(session.distanceM)),
    movingTime: buildMetric(t('session.movingTime'), formatDuration(session.movingSec)),
    average: buildMetric(
      t(showsPace ? 'session.averagePace' : 'session.average'),
      formatSpeedOrPace(session.avgSpeedMs),
    ),
    averageSpeed:
      showsSpeedBeneathPace && buildMetric(t('session.average'), formatters.formatSpeed(session.avgSpeedMs)),
    topSpeed:
      session.maxSpeedMs != null &&
      buildMetric(t(showsPace ? 'session.bestPace' : 'session.topSpeed'), formatSpeedOrPace(session.maxSpeedMs)),
    jumpCount: hasTrace && sport.detectsJumps && buildMetric(t('session.jumps'), { value: String(session.jumpCount) }),
    bestJump:
      session.jumpCount > 0 && buildMetric(t('session.bestJump'), formatters.formatHeight(session.bestJumpHeightM)),
    elevationGain:
      hasTrace &&
      sport.surface !== 'water' &&
      buildMetric(t('session.elevationGain'), formatters.formatElevation(session.elevGainM)),
    elapsedTime:
      elapsedSec - session.movingSec >= MIN_REPORTED_PAUSE_SEC &&
      buildMetric(t('session.elapsedTime'), formatDuration(elapsedSec)),
  }
}
