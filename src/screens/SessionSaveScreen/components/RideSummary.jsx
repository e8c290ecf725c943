import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card, Skeleton } from '../../../ui'
import { SessionMetricGrid } from '../../../ui/session/SessionMetricGrid'
import { TraceMap } from '../../../ui/map/TraceMap'
import { listDetailMetrics } from '../../../ui/session/sessionMetrics'
import { useFormatters } from '../../../ui/useFormatters'

const MAX_METRIC_COUNT = 3
const MAP_HEIGHT = 250
// The bottom padding clears the speed legend.
const MAP_PADDING = { top: 16, right: 24, bottom: 54, left: 24 }

/** `trace` is null while it is being computed. `summary` replaces the recorder's totals for a trimmed ride. */
export function RideSummary({ session, trace, summary, sport }) {
  const { t } = useTranslation()
  const formatters = useFormatters(sport)
  const metrics = listDetailMetrics({ session: { ...session, ...summary }, sport, formatters, t })
  return (
    <Card isFlush>
      {!trace && <Skeleton heights={[MAP_HEIGHT]} />}
      {trace?.points.length > 0 && (
        <TraceMap trace={trace} sport={sport} padding={MAP_PADDING} isInteractive={false} style={styles.map} />
      )}
      <View style={styles.metrics}>
        <SessionMetricGrid metrics={metrics.slice(0, MAX_METRIC_COUNT)} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  metrics: { paddingHorizontal: 16, paddingVertical: 12 },
})
