import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isAccurateFix } from '../../../domain/track/isAccurateFix'
import { IconButton, Pill, useStyles } from '../../../ui'
import { LiveSharingButton } from '../../../ui/live/LiveSharingButton'
import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { SosButton } from '../../../ui/safety/SosButton'
import { useFormatters } from '../../../ui/useFormatters'

export function CounterHeader({ sport, isLocked }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={t('counter.leave')}
        disabled={isLocked}
        onPress={() => navigation.popTo('Tabs')}
      />
      <View style={styles.pills}>
        <Pill icon={sport.icon} label={t(`sports.${sport.id}`)} />
        <GpsPill sport={sport} />
        <LiveSharingButton disabled={isLocked} />
      </View>
      <SosButton isLocked={isLocked} />
    </View>
  )
}

function GpsPill({ sport }) {
  const { t } = useTranslation()
  const { formatHeight } = useFormatters(sport)
  const pillProps = useLiveSelector(({ lastFix, isGpsLost }) => {
    if (isGpsLost) return { label: t('counter.status.noGps') }
    if (!lastFix) return { label: t('record.gps.searching') }
    const label = t('counter.gpsAccuracy', { accuracy: formatHeight(lastFix.accuracyM, 0).text })
    return { label, tone: isAccurateFix(lastFix) ? 'success' : 'warning' }
  })
  return <Pill icon="crosshairs-gps" {...pillProps} />
}

const createStyles = ({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: spacing.xs },
})
