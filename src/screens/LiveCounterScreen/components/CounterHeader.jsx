import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { isAccurateFix } from '../../../domain/track/isAccurateFix'
import { Icon, IconButton, Pill, useStyles } from '../../../ui'
import { LiveSharingButton } from '../../../ui/live/LiveSharingButton'
import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { SosButton } from '../../../ui/safety/SosButton'
import { useFormatters } from '../../../ui/useFormatters'
import { useIsNarrowWindow } from '../../../ui/useIsNarrowWindow'

// Below this window width, three pills and the SOS button do not fit on one line.
const MIN_THREE_PILL_WIDTH = 460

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
        <SportBadge sport={sport} />
        <GpsPill sport={sport} />
        <LiveSharingButton disabled={isLocked} />
      </View>
      <SosButton isLocked={isLocked} />
    </View>
  )
}

function SportBadge({ sport }) {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const isNarrow = useIsNarrowWindow()
  const name = t(`sports.${sport.id}`)
  if (isNarrow) return null
  if (width >= MIN_THREE_PILL_WIDTH) return <Pill icon={sport.icon} label={name} />
  return (
    <View accessible role="img" aria-label={name}>
      <Icon name={sport.icon} size={26} />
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
