import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { roundToKilometer } from '../../domain/geo'
import { selectHomePosition } from '../../store/spots/spotDownloads'
import { IconButton, Screen, SegmentedControl, useStyles } from '../../ui'
import { useLocatePhone } from '../../ui/useLocatePhone'
import { useMyPosition } from '../../ui/useMyPosition'
import { BestWind } from './components/BestWind'
import { LocalForecast } from './components/LocalForecast'
import { SpotSearch } from './components/SpotSearch'

const COMPONENTS_BY_MODE = { search: SpotSearch, bestWind: BestWind, forecast: LocalForecast }

export function SpotFinderScreen({ route }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const mode = route.params?.mode ?? 'search'
  const home = useSelector(selectHomePosition)
  const [position, setPosition] = useMyPosition()
  const { locatePhone, isLocating, disclosureSheet } = useLocatePhone({
    onLocated: setPosition,
    failureMessage: t('explore.locateFailed'),
  })
  const origin = position ? roundToKilometer(position) : home
  const Content = COMPONENTS_BY_MODE[mode]

  return (
    <Screen
      title={t('finder.title')}
      subtitle={origin && (position ? t('finder.fromPosition') : t('finder.fromHome'))}
      isScrollable={false}
      actions={
        <IconButton icon="crosshairs-gps" label={t('finder.locate')} disabled={isLocating} onPress={locatePhone} />
      }
    >
      <SegmentedControl
        label={t('finder.title')}
        options={Object.keys(COMPONENTS_BY_MODE).map((value) => ({ value, label: t(`finder.modes.${value}`) }))}
        value={mode}
        onChange={(newMode) => navigation.setParams({ mode: newMode })}
        style={styles.modes}
      />
      <Content origin={origin} onLocate={locatePhone} />
      {disclosureSheet}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  modes: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
})
