import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { summarizeTrack } from '../../../domain/track/summarizeTrack'
import { Card } from '../../../ui'
import { SessionMetricGrid } from '../../../ui/session/SessionMetricGrid'
import { TraceMap } from '../../../ui/map/TraceMap'
import { listDetailMetrics } from '../../../ui/session/sessionMetrics'
import { useFormatters } from '../../../ui/useFormatters'

const MAX_METRIC_COUNT = 3
const MAP_PADDING = { top: 16, right: 24, bottom: 36, left: 24 }

/** The draft holds the recorder's totals, so only a trimmed `track` is summarized. */
export function RideSummary({ session, track, isTrimmed, sport }) {
  const { t } = useTranslation()
  const formatters = useFormatters(sport)
  const summary = useMemo(() => (isTrimmed ? summarizeTrack(track, sport) : null), [track, isTrimmed, sport])
  const metrics = listDetailMetrics({ session: { ...session, ...summary }, sport, formatters, t })
  return (
    <Card isFlush>
      {track.points.length > 0 && (
        <TraceMap points={track.points} sport={sport} padding={MAP_PADDING} isInteractive={false} style={styles.map} />
      )}
      <View style={styles.metrics}>
        <SessionMetricGrid metrics={metrics.slice(0, MAX_METRIC_COUNT)} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  map: { height: 250 },
  metrics: { paddingHorizontal: 16, paddingVertical: 12 },
})
