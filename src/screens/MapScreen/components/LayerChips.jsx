import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { mapPreferencesChanged, selectMapPreferences } from '../../../store/map/mapPreferencesSlice'
import { Chip, useStyles } from '../../../ui'
import { useIsPremium } from '../../../ui/useIsPremium'
import { useIsWindMapOn } from '../useWindMap'

export function LayerChips() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const preferences = useSelector(selectMapPreferences)
  const isPremium = useIsPremium()
  const isWindMapOn = useIsWindMapOn()

  const getToggleProps = (key) => ({
    tone: 'surface',
    isSelected: preferences[key],
    onPress: () => dispatch(mapPreferencesChanged({ [key]: !preferences[key] })),
  })
  // A free rider's choice is stored too, so that the layer is on after a purchase.
  const toggleWindMap = () => {
    dispatch(mapPreferencesChanged({ showsWindMap: !isWindMapOn }))
    if (!isPremium) navigation.navigate('Paywall', { reason: 'windMap' })
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t('explore.layers.spots')} {...getToggleProps('showsSpots')} />
      <Chip label={t('explore.layers.stations')} {...getToggleProps('showsStations')} />
      <Chip label={t('live.mapLayer')} {...getToggleProps('showsLiveRiders')} />
      <Chip
        label={t('explore.layers.windMap')}
        icon={isPremium ? undefined : 'lock-outline'}
        tone="surface"
        isSelected={isWindMapOn}
        onPress={toggleWindMap}
      />
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: spacing.xs + 2, paddingHorizontal: spacing.md },
})
