import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../domain/sports'
import { AppText, Banner, Button, Card, EmptyState, ErrorState, Screen, Skeleton, useStyles } from '../../ui'
import { buildLiveMetrics } from '../../ui/live/liveRideDisplay'
import { LiveRideHeader } from '../../ui/live/LiveRideHeader'
import { useLiveRideDetail, useLiveRideStatus } from '../../ui/live/useLiveRides'
import { SessionMetricGrid } from '../../ui/session/SessionMetricGrid'
import { useFormatters } from '../../ui/useFormatters'
import { LiveRideMap } from './components/LiveRideMap'

export function LiveRideScreen({ route, navigation }) {
  const { t } = useTranslation()
  const { currentData: ride, error, refetch } = useLiveRideDetail(route.params.sessionId)

  function renderContent() {
    if (error?.status === 404) {
      return (
        <EmptyState icon="access-point-off" title={t('live.ride.endedTitle')} message={t('live.ride.endedMessage')}>
          <Button variant="secondary" label={t('live.ride.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )
    }
    if (ride) return <RideContent ride={ride} isOutdated={Boolean(error)} />
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[440, 150]} />
  }

  return <Screen title={t('live.ride.title')}>{renderContent()}</Screen>
}

function RideContent({ ride, isOutdated }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const sport = getSport(ride.sportId)
  const status = useLiveRideStatus(ride)
  const metrics = buildLiveMetrics({ ride, status, formatters: useFormatters(sport), t })
  return (
    <>
      {isOutdated && <Banner icon="cloud-off-outline" message={t('live.ride.outdated')} />}
      <Card isFlush style={styles.mapCard}>
        <LiveRideHeader ride={ride} />
        <LiveRideMap ride={ride} sport={sport} isSignalLost={status === 'signalLost'} />
        {!(ride.position && ride.isExact) && (
          <View style={styles.note}>
            <AppText variant="caption" color="textSecondary">
              {t(ride.position ? 'live.ride.approximateNote' : 'live.ride.hiddenNote')}
            </AppText>
          </View>
        )}
      </Card>
      <Card>
        <SessionMetricGrid metrics={Object.values(metrics).filter(Boolean)} />
      </Card>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  mapCard: { flexGrow: 1 },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
