import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../../services/ServicesContext'
import { useGetSpotForecastQuery } from '../../../store/api/generated/api'
import { AppText } from '../../../ui'
import { WindPill } from '../../../ui/wind/WindPill'

const HOUR_MS = 3_600_000

/** The spot's forecast for this hour. It renders nothing without one, since a ride can start all the same. */
export function CurrentWind({ spotId }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { currentData: forecast } = useGetSpotForecastQuery({ spotId }, { refetchOnMountOrArgChange: true })
  const hourStartT = Math.floor(clock.now() / HOUR_MS) * HOUR_MS
  const hour = forecast?.hours.find(({ at }) => Date.parse(at) === hourStartT)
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
