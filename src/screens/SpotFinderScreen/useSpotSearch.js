import { skipToken } from '@reduxjs/toolkit/query'

import { useSearchSpotsQuery } from '../../store/api/generated/api'
import { spotCacheApi } from '../../store/spots/spotCacheApi'
import { useNow } from '../../ui/useNow'
import { matchesFilters } from './matchesFilters'

export const MAX_RESULT_COUNT = 50
const CACHED_SPOT_COUNT = 1000

/** Searches the server, or the offline cache when that fails. `spots` is undefined while there is nothing to show. */
export function useSpotSearch({ origin, text, filters }) {
  const nowT = useNow()
  const { waterType, level, isOpenNow, maxDistanceKm } = filters
  const query = useSearchSpotsQuery({
    ...origin,
    text,
    isOpenNow,
    maxDistanceKm: maxDistanceKm ?? undefined,
    waterTypes: waterType ? [waterType] : undefined,
    levels: level ? [level] : undefined,
    limit: MAX_RESULT_COUNT,
  })
  const cache = spotCacheApi.useListCachedSpotsQuery(
    query.isError ? { position: origin, text, limit: CACHED_SPOT_COUNT } : skipToken,
  )
  if (!query.isError) {
    // Earlier results stay during a request, but "nothing found" must describe the current search.
    const isPending = !query.currentData && !query.data?.items.length
    return { spots: isPending ? undefined : query.data.items }
  }
  const cachedSpots = cache.isError ? [] : cache.data
  const spots = cachedSpots?.filter((spot) => matchesFilters(spot, filters, nowT)).slice(0, MAX_RESULT_COUNT)
  return { spots, error: query.error, retrySearch: query.refetch }
}
