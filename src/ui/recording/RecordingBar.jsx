import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText, Icon, Touchable, useStyles } from '..'
import { getSport } from '../../domain/sports'
import { getRideStatus, selectRecordingSession } from '../../store/recording/recordingSlice'
import { useFormatters } from '../useFormatters'
import { RecoverySheet } from './RecoverySheet'
import { useLiveSelector } from './useLiveSelector'

/** Stands above the tabs during a ride, and leads back to the counter. */
export function RecordingBar() {
  const session = useSelector(selectRecordingSession)
  if (!session) return null
  const sport = getSport(session.sportId)
  return (
    <>
      <RideProgress sport={sport} />
      <RecoverySheet sport={sport} />
    </>
  )
}

function RideProgress({ sport }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { formatDuration, formatDistance } = useFormatters(sport)
  const { status, timeText, distanceText } = useLiveSelector((recording) => ({
    status: getRideStatus(recording),
    timeText: formatDuration(recording.totals.movingSec).text,
    distanceText: formatDistance(recording.totals.distanceM).text,
  }))
  return (
    <Touchable aria-label={t('counter.open')} onPress={() => navigation.navigate('LiveCounter')} style={styles.bar}>
      <Icon name={sport.icon} color="background" />
      <View style={styles.status}>
        {status === 'recording' && <View style={styles.dot} />}
        <AppText variant="bodyStrong" color="background" numberOfLines={1} style={styles.statusText}>
          {t(`counter.status.${status}`)}
        </AppText>
      </View>
      <AppText variant="figureSmall" color="background">
        {`${timeText} · ${distanceText}`}
      </AppText>
      <Icon name="chevron-up" color="background" />
    </Touchable>
  )
}

const createStyles = ({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.text,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.live },
})
