import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../domain/sports'
import { Card, Pill, Touchable, useStyles } from '..'
import { TraceThumbnail } from '../map/TraceThumbnail'
import { SessionMetricGrid } from '../session/SessionMetricGrid'
import { useFormatters } from '../useFormatters'
import { buildLiveMetrics, buildLivePreview } from './liveRideDisplay'
import { LiveRideHeader } from './LiveRideHeader'
import { useLiveRideDetail, useLiveRideStatus } from './useLiveRides'

export function LiveFeedCard({ ride }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { sessionId, position, isExact } = ride
  const sport = getSport(ride.sportId)
  const status = useLiveRideStatus(ride)
  const markerColor = status === 'signalLost' ? 'textSecondary' : 'live'
  const metrics = buildLiveMetrics({ ride, status, formatters: useFormatters(sport), t })
  const trace = useLiveRideDetail(sessionId).currentData?.trace
  const preview = useMemo(() => buildLivePreview({ trace, position, isExact }), [trace, position, isExact])
  return (
    <Card isFlush>
      <LiveRideHeader ride={ride} />
      <Touchable
        aria-label={t('live.ride.open', { name: ride.owner.displayName })}
        onPress={() => navigation.navigate('LiveRide', { sessionId })}
      >
        <TraceThumbnail preview={preview} sport={sport} markerColor={position && markerColor} style={styles.trace}>
          {!(position && isExact) && (
            <Pill
              tone="surface"
              label={t(position ? 'live.ride.approximate' : 'live.ride.hidden')}
              style={styles.pill}
            />
          )}
        </TraceThumbnail>
        <View style={styles.metrics}>
          <SessionMetricGrid metrics={[metrics.distance, metrics.topSpeed, metrics.bestJump || metrics.movingTime]} />
        </View>
      </Touchable>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  trace: { height: 170 },
  pill: { position: 'absolute', top: spacing.md, left: spacing.md },
  metrics: { paddingHorizontal: 14, paddingVertical: spacing.md },
})
