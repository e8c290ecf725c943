import { useTranslation } from 'react-i18next'

import { useGetSpotQuery } from '../../store/spots/spotsApi'
import { ErrorState, Screen, Skeleton } from '../../ui'
import { SpotPage } from './components/SpotPage'

export function SpotDetailScreen({ route }) {
  const { t } = useTranslation()
  const spotQuery = useGetSpotQuery({ spotId: route.params.spotId }, { refetchOnMountOrArgChange: true })
  const { currentData: spot, error, isFetching, refetch } = spotQuery
  if (spot) return <SpotPage key={spot.id} spot={spot} spotQuery={spotQuery} />
  return (
    <Screen title={t('spots.title')}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton heights={[110, 170, 230, 150]} />
      )}
    </Screen>
  )
}
