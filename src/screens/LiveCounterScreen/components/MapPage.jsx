import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { computeDistanceM } from '../../../domain/geo'
import { isAccurateFix } from '../../../domain/track/isAccurateFix'
import { getLiveTrack } from '../../../store/recording/recordingThunks'
import { Card, Metric, useIsNarrowWindow } from '../../../ui'
import { LiveTraceMap } from '../../../ui/map/LiveTraceMap'
import { LiveMetricRow } from '../../../ui/recording/LiveMetric'
import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { useFormatters } from '../../../ui/useFormatters'

const OVERLAY_HEIGHT = 88

export function MapPage({ sport }) {
  const dispatch = useDispatch()
  const { showsPace } = useFormatters(sport)
  const size = useIsNarrowWindow() ? 'small' : 'medium'
  const [{ points }] = useState(() => dispatch(getLiveTrack()))
  return (
    <Card isFlush style={styles.fill}>
      <RideMap sport={sport} points={points} />
      <Card style={styles.overlay}>
        <LiveMetricRow sport={sport} names={[showsPace ? 'pace' : 'speed', 'distance']} size={size}>
          <DistanceToStart sport={sport} points={points} size={size} />
        </LiveMetricRow>
      </Card>
    </Card>
  )
}

function RideMap({ sport, points }) {
  const ride = useLiveSelector(({ lastFix, jumps }) => ({
    position: lastFix && isAccurateFix(lastFix) ? lastFix : points.at(-1),
    jumps,
  }))
  return <LiveTraceMap {...ride} sport={sport} points={points} bottomInset={OVERLAY_HEIGHT} style={styles.fill} />
}

function DistanceToStart({ sport, points, size }) {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters(sport)
  const { value, unit } = useLiveSelector(({ lastFix }) =>
    formatDistance(lastFix && points.length > 0 ? computeDistanceM(points[0], lastFix) : null),
  )
  return <Metric label={t('counter.metrics.toStart')} value={value} unit={unit} size={size} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: 4,
  },
})
