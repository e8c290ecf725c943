import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useListBestWindQuery } from '../../../store/api/generated/api'
import { AppText, ErrorState, FilterChip, Skeleton, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useRefreshControl } from '../../../ui/useRefreshControl'
import { SourceNote } from '../../../ui/wind/SourceNote'
import { useWeatherQueryOptions } from '../../../ui/wind/useWeatherQueryOptions'
import { useSearchRadius } from '../useSearchRadius'
import { NoOriginState } from './NoOriginState'
import { RankedSpotCard } from './RankedSpotCard'
import { ResultList } from './ResultList'
import { WidenSearchState } from './WidenSearchState'

const INITIAL_RADIUS = 100
const HALF_EQUATOR_KM = 20_040

export function BestWind({ origin, onLocate }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatWind } = useFormatters()
  const radius = useSearchRadius({ origin, initialRadius: INITIAL_RADIUS })
  const query = useListBestWindQuery(
    { ...origin, maxDistanceKm: radius.maxDistanceKm ?? HALF_EQUATOR_KM },
    useWeatherQueryOptions(),
  )
  const refreshControl = useRefreshControl([query])
  const ranking = query.currentData

  const renderRanking = () => {
    if (!ranking && query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (!ranking) return <Skeleton heights={[170, 170, 170]} />
    if (ranking.items.length > 0) {
      return (
        <>
          {ranking.items.map((item, index) => (
            <RankedSpotCard key={item.spot.id} {...item} rank={index + 1} />
          ))}
          <SourceNote sources={ranking.sources} />
        </>
      )
    }
    if (radius.maxDistanceKm) return <WidenSearchState radius={radius} />
    return <NoOriginState onLocate={onLocate} />
  }

  return (
    <ResultList refreshControl={refreshControl}>
      <View style={styles.intro}>
        <AppText variant="caption" color="textSecondary" style={styles.introText}>
          {t('finder.bestWind.intro', { unit: formatWind(0).unit })}
        </AppText>
        {origin && <FilterChip {...radius.chipProps} />}
      </View>
      {renderRanking()}
    </ResultList>
  )
}

const createStyles = ({ spacing }) => ({
  intro: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs },
  introText: { flexGrow: 1, flexBasis: 190 },
})
