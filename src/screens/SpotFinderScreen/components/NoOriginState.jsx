import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '../../../ui'

/** For a rider who has neither a position nor a home region. */
export function NoOriginState({ onLocate }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState icon="weather-windy" title={t('finder.bestWind.noOriginTitle')} message={t('finder.bestWind.noOrigin')}>
      <Button icon="crosshairs-gps" label={t('finder.locate')} onPress={onLocate} />
      <Button
        variant="secondary"
        label={t('finder.bestWind.chooseHome')}
        onPress={() => navigation.navigate('HomeRegion')}
      />
    </EmptyState>
  )
}
