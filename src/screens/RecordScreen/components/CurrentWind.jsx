import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { findCurrentHour } from '../../../domain/wind/forecast'
import { useGetSpotForecastQuery } from '../../../store/spots/spotsApi'
import { AppText } from '../../../ui'
import { useNow } from '../../../ui/useNow'
import { useWeatherQueryOptions } from '../../../ui/wind/useWeatherQueryOptions'
import { WindPill } from '../../../ui/wind/WindPill'

/** The spot's forecast for this hour. It renders nothing without one, since a ride does not need a forecast. */
export function CurrentWind({ spotId }) {
  const { t } = useTranslation()
  const { currentData: forecast } = useGetSpotForecastQuery({ spotId }, useWeatherQueryOptions())
  const hour = findCurrentHour(forecast?.hours ?? [], useNow())
  if (!hour) return null
  return (
    <View style={styles.wind}>
      <WindPill wind={hour} isStale={forecast.sources[0].isStale} />
      <AppText variant="footnote" color="textSecondary">
        {t('record.forecast')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ wind: { alignItems: 'center', gap: 1, marginVertical: -2 } })
