import { useTranslation } from 'react-i18next'

import { isReadingStale } from '../../domain/wind/wind'
import { useGetStationQuery } from '../../store/spots/spotsApi'
import { AppText, Card, ErrorState, MetricGrid, Screen, Skeleton, StoredDataBanner } from '../../ui'
import { useFormatters } from '../../ui/useFormatters'
import { useNow } from '../../ui/useNow'
import { useRefreshControl } from '../../ui/useRefreshControl'
import { useWeatherQueryOptions } from '../../ui/wind/useWeatherQueryOptions'
import { CurrentWindCard } from './components/CurrentWindCard'
import { HistoryCard } from './components/HistoryCard'
import { NearbySpotsCard } from './components/NearbySpotsCard'

export function StationDetailScreen({ route }) {
  const { t } = useTranslation()
  const query = useGetStationQuery({ stationId: route.params.stationId }, useWeatherQueryOptions())
  const refreshControl = useRefreshControl([query])
  const { currentData: station, error, isFetching, refetch } = query
  return (
    <Screen title={station?.name ?? t('stations.title')} refreshControl={refreshControl}>
      {station && <StationCards key={station.id} station={station} />}
      {!station &&
        (error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[150, 80, 310]} />)}
    </Screen>
  )
}

function StationCards({ station }) {
  const { t } = useTranslation()
  const { formatElevation, formatTemperature, formatWind } = useFormatters()
  const nowT = useNow()
  const color = station.latest && isReadingStale(station.latest, nowT) ? 'textSecondary' : 'text'
  const metrics = [
    { label: t('stations.gusts'), color, ...formatWind(station.latest?.gustKn) },
    { label: t('stations.temperature'), color, ...formatTemperature(station.latest?.tempC) },
    { label: t('stations.altitude'), ...formatElevation(station.altitudeM) },
  ]
  return (
    <>
      <StoredDataBanner storedT={station.storedT} />
      <CurrentWindCard reading={station.latest} />
      <Card>
        <MetricGrid metrics={metrics} />
      </Card>
      <HistoryCard station={station} />
      <NearbySpotsCard station={station} />
      <AppText variant="footnote" color="textSecondary">
        {t('stations.source', { source: station.source })}
      </AppText>
    </>
  )
}
