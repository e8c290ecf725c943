import { skipToken } from '@reduxjs/toolkit/query'

import { useGetLocalForecastQuery, useListNearbyStationsQuery } from '../../../store/spots/spotsApi'
import { ErrorState, Skeleton, StoredDataBanner } from '../../../ui'
import { useRefreshControl } from '../../../ui/useRefreshControl'
import { ForecastCard } from '../../../ui/wind/ForecastCard'
import { StationsCard } from '../../../ui/wind/StationsCard'
import { useWeatherQueryOptions } from '../../../ui/wind/useWeatherQueryOptions'
import { NoOriginState } from './NoOriginState'
import { ResultList } from './ResultList'

/** The forecast and the stations at `origin`, whether or not the guide has a spot there. */
export function LocalForecast({ origin, onLocate }) {
  const queryOptions = useWeatherQueryOptions()
  const forecastQuery = useGetLocalForecastQuery(origin ?? skipToken, queryOptions)
  const stationsQuery = useListNearbyStationsQuery(origin ?? skipToken, queryOptions)
  const refreshControl = useRefreshControl([forecastQuery, stationsQuery])
  const { currentData: forecast, error, refetch } = forecastQuery
  const stations = stationsQuery.currentData?.items

  const renderContent = () => {
    if (!origin) return <NoOriginState onLocate={onLocate} />
    if (!forecast) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[260, 170]} />
    return (
      <>
        <StoredDataBanner storedT={forecast.storedT} />
        <ForecastCard forecast={forecast} />
        {stations && <StationsCard stations={stations} />}
      </>
    )
  }

  return <ResultList refreshControl={refreshControl}>{renderContent()}</ResultList>
}
