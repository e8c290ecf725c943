import {
  useGetReviewSummaryQuery,
  useGetSpotForecastQuery,
  useListNearbyStationsQuery,
} from '../../../store/spots/spotsApi'
import { Skeleton, StoredDataBanner, useStyles } from '../../../ui'
import { RidingNowCard } from '../../../ui/live/RidingNowCard'
import { MapPageLayout } from '../../../ui/map/MapPageLayout'
import { PhotoStrip } from '../../../ui/media/PhotoStrip'
import { useRefreshControl } from '../../../ui/useRefreshControl'
import { ForecastCard } from '../../../ui/wind/ForecastCard'
import { StationsCard } from '../../../ui/wind/StationsCard'
import { useWeatherQueryOptions } from '../../../ui/wind/useWeatherQueryOptions'
import { GuideCard, HazardsBanner } from './GuideCard'
import { LoadFailureBanner } from './LoadFailureBanner'
import { ReviewsCard } from './ReviewsCard'
import { SessionsSection } from './SessionsSection'
import { SpotActions } from './SpotActions'
import { SpotHeading } from './SpotHeading'
import { SpotMap } from './SpotMap'
import { TideCard } from './TideCard'
import { WindNowCard } from './WindNowCard'

export function SpotPage({ spot, spotQuery }) {
  const styles = useStyles(createStyles)
  const weatherOptions = useWeatherQueryOptions()
  const forecastQuery = useGetSpotForecastQuery({ spotId: spot.id }, weatherOptions)
  const stationsQuery = useListNearbyStationsQuery({ lat: spot.lat, lon: spot.lon }, weatherOptions)
  const reviewsQuery = useGetReviewSummaryQuery({ spotId: spot.id }, { refetchOnMountOrArgChange: true })
  const sectionQueries = [forecastQuery, stationsQuery, reviewsQuery]
  const refreshControl = useRefreshControl([spotQuery, ...sectionQueries])
  const [forecast, stations, reviews] = sectionQueries.map((query) => query.data)

  return (
    <MapPageLayout
      map={<SpotMap spot={spot} />}
      actions={<SpotActions spot={spot} />}
      refreshControl={refreshControl}
      contentStyle={styles.content}
    >
      <SpotHeading spot={spot} reviews={reviews} />
      <StoredDataBanner storedT={(forecast ?? spot).storedT} />
      <LoadFailureBanner queries={sectionQueries} />
      {forecastQuery.isLoading ? (
        <Skeleton heights={[170, 230]} />
      ) : (
        <WindNowCard spot={spot} forecast={forecast} stations={stations?.items ?? []} />
      )}
      <RidingNowCard spotId={spot.id} />
      {forecast && <ForecastCard isForSpot forecast={forecast} timeZone={spot.timeZone} />}
      {spot.hasTide && <TideCard spot={spot} />}
      <HazardsBanner hazards={spot.hazards} />
      <GuideCard spot={spot} />
      {stations && <StationsCard stations={stations.items} />}
      {reviews && <PhotoStrip photoIds={reviews.photoIds} />}
      {reviews && <ReviewsCard spot={spot} reviews={reviews} />}
      <SessionsSection spotId={spot.id} />
    </MapPageLayout>
  )
}

const createStyles = ({ maxContentWidth }) => ({
  content: { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
})
