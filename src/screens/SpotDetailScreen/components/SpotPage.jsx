import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import {
  useGetReviewSummaryQuery,
  useGetSpotForecastQuery,
  useListNearbyStationsQuery,
} from '../../../store/spots/spotsApi'
import { BackButton, Skeleton, useStyles } from '../../../ui'
import { RidingNowCard } from '../../../ui/live/RidingNowCard'
import { PhotoStrip } from '../../../ui/media/PhotoStrip'
import { StoredDataBanner } from '../../../ui/StoredDataBanner'
import { ForecastCard } from '../../../ui/wind/ForecastCard'
import { useRefreshControl } from '../../../ui/wind/useRefreshControl'
import { useWeatherQueryOptions } from '../../../ui/wind/useWeatherQueryOptions'
import { GuideCard, HazardsBanner } from './GuideCard'
import { LoadFailureBanner } from './LoadFailureBanner'
import { ReviewsCard } from './ReviewsCard'
import { SessionsSection } from './SessionsSection'
import { SpotActions } from './SpotActions'
import { SpotHeading } from './SpotHeading'
import { SHEET_OVERLAP, SpotMap } from './SpotMap'
import { StationsCard } from './StationsCard'
import { TideCard } from './TideCard'
import { WindNowCard } from './WindNowCard'

export function SpotPage({ spot, spotQuery }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const weatherOptions = useWeatherQueryOptions()
  const forecastQuery = useGetSpotForecastQuery({ spotId: spot.id }, weatherOptions)
  const stationsQuery = useListNearbyStationsQuery({ lat: spot.lat, lon: spot.lon }, weatherOptions)
  const reviewsQuery = useGetReviewSummaryQuery({ spotId: spot.id }, { refetchOnMountOrArgChange: true })
  const sectionQueries = [forecastQuery, stationsQuery, reviewsQuery]
  const refreshControl = useRefreshControl([spotQuery, ...sectionQueries])
  const [forecast, stations, reviews] = sectionQueries.map((query) => query.data)

  return (
    <View style={styles.page}>
      <SpotMap spot={spot} />
      <View style={[styles.toolbar, { top: insets.top, left: insets.left, right: insets.right }]}>
        <BackButton variant="floating" />
        <SpotActions spot={spot} />
      </View>
      <View style={styles.sheet}>
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <View style={styles.content}>
            <SpotHeading spot={spot} reviews={reviews} />
            <StoredDataBanner storedT={(forecast ?? spot).storedT} />
            <LoadFailureBanner queries={sectionQueries} />
            {forecastQuery.isLoading ? (
              <Skeleton heights={[170, 230]} />
            ) : (
              <WindNowCard spot={spot} forecast={forecast} stations={stations?.items ?? []} />
            )}
            <RidingNowCard spotId={spot.id} />
            {forecast && <ForecastCard forecast={forecast} timeZone={spot.timeZone} />}
            {spot.hasTide && <TideCard spot={spot} />}
            <HazardsBanner hazards={spot.hazards} />
            <GuideCard spot={spot} />
            {stations && <StationsCard stations={stations.items} />}
            {reviews && <PhotoStrip photoIds={reviews.photoIds} />}
            {reviews && <ReviewsCard spot={spot} reviews={reviews} />}
            <SessionsSection spotId={spot.id} />
          </View>
        </ScrollView>
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, maxContentWidth }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  sheet: {
    flex: 1,
    marginTop: -SHEET_OVERLAP,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  content: { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center', gap: spacing.md, padding: spacing.lg },
})
