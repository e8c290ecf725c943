import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { findCurrentHour } from '../../../domain/wind/forecast'
import { findReportingStation, getAverageWind, isReadingStale } from '../../../domain/wind/wind'
import { useGetSpotForecastQuery, useGetSpotQuery, useListNearbyStationsQuery } from '../../../store/spots/spotsApi'
import { AppText, Skeleton, useStyles } from '../../../ui'
import { useRidesOnWater } from '../../../ui/live/useLiveRides'
import { useFormatters } from '../../../ui/useFormatters'
import { useNow } from '../../../ui/useNow'
import { OutlookPill } from '../../../ui/wind/OutlookPill'
import { useWeatherQueryOptions } from '../../../ui/wind/useWeatherQueryOptions'
import { WindPill } from '../../../ui/wind/WindPill'
import { SummaryButton } from './SummaryButton'

/** The selected spot, with its forecast beside the measured wind unless `isCompact`. */
export function SpotSummary({ marker: { id: spotId, name, lat, lon }, isCompact }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { formatAge } = useFormatters()
  const nowT = useNow()
  const queryOptions = useWeatherQueryOptions()
  const { currentData: spot } = useGetSpotQuery({ spotId })
  const forecastQuery = useGetSpotForecastQuery({ spotId }, queryOptions)
  const stationsQuery = useListNearbyStationsQuery({ lat, lon }, queryOptions)
  const riderCount = useRidesOnWater(spotId).length
  const forecast = forecastQuery.currentData
  const source = forecast?.sources[0]
  const station = findReportingStation(stationsQuery.currentData?.items ?? [], nowT)

  return (
    <SummaryButton
      title={name}
      subtitle={spot ? describeSpot(spot, riderCount, t) : t('spots.title')}
      accessory={spot && <OutlookPill forecast={forecast} timeZone={spot.timeZone} />}
      onPress={() => navigation.navigate('SpotDetail', { spotId })}
    >
      {!isCompact && (
        <View style={styles.columns}>
          <WindColumn
            title={t('wind.forecast')}
            query={forecastQuery}
            wind={findCurrentHour(forecast?.hours ?? [], nowT)}
            isStale={source?.isStale}
            sourceName={source?.name}
            age={source && formatAge(source.runAt)}
          />
          <WindColumn
            title={t('wind.measured')}
            query={stationsQuery}
            wind={station && getAverageWind(station)}
            isStale={station && isReadingStale(station.latest, nowT)}
            sourceName={station?.name}
            age={station && formatAge(station.latest.measuredAt)}
          />
        </View>
      )}
    </SummaryButton>
  )
}

function describeSpot({ waterType, level }, riderCount, t) {
  const ridingNow = riderCount > 0 && t('live.ridingNow', { count: riderCount })
  return [ridingNow, t(`spots.waterTypes.${waterType}`), t(`spots.levels.${level}`)].filter(Boolean).join(' · ')
}

function WindColumn({ title, query, wind, isStale, sourceName, age }) {
  const styles = useStyles(createStyles)
  if (query.isFetching && !query.currentData) return <Skeleton heights={[69]} style={styles.column} />
  return (
    <View style={styles.column}>
      <AppText variant="label">{title}</AppText>
      <WindPill wind={wind} isStale={isStale} style={styles.pill} />
      {wind && (
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {`${age} · ${sourceName}`}
        </AppText>
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
  pill: { alignSelf: 'flex-start' },
})
