import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { roundPosition } from '../../domain/geo'
import { spotCacheApi } from './spotCacheApi'
import { downloadSpotsAround } from './spotDownloads'

export const MAX_SUGGESTION_DISTANCE_M = 3000
const SPOT_COUNT = 20
const NO_SPOTS = []

/**
 * Returns the spots nearest to `position` (`{ lat, lon }` or null) from the offline cache, each with `distanceM`, and
 * refreshes the cache when the server can be reached. `suggestedSpot` is the nearest within 3 km, or null.
 */
export function useNearestSpots(position) {
  const dispatch = useDispatch()
  // Rounding keeps GPS noise from repeating the read (about 10 m) and the download (about 10 km).
  const search = position && { position: roundPosition(position, 4) }
  const { lat: areaLat, lon: areaLon } = position ? roundPosition(position, 1) : {}
  const { data, isLoading } = spotCacheApi.useListCachedSpotsQuery(
    search ? { ...search, limit: SPOT_COUNT } : skipToken,
  )
  useEffect(() => {
    if (areaLat != null) dispatch(downloadSpotsAround({ lat: areaLat, lon: areaLon }))
  }, [dispatch, areaLat, areaLon])

  const spots = (position && data) || NO_SPOTS
  return { spots, suggestedSpot: spots[0]?.distanceM <= MAX_SUGGESTION_DISTANCE_M ? spots[0] : null, isLoading }
}
