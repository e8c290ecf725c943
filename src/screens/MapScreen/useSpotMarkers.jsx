import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { clusterSpots } from '../../domain/map/markerLayout'
import { isInArea } from '../../domain/map/viewport'
import { useListSpotMarkersQuery } from '../../store/api/generated/api'
import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { spotCacheApi } from '../../store/spots/spotCacheApi'
import { useIsScreenVisible } from '../../ui'
import { SpotMarker } from '../../ui/spots/SpotMarker'
import { buildPressableMarker } from './buildPressableMarker'
import { SpotDot } from './components/SpotDot'

const CACHED_SPOT_COUNT = 300

/** Returns the markers of the spots in `area`, from the offline cache when the server does not answer. */
export function useSpotMarkers({ area, zoom, selection, onSelect, onClusterPress }) {
  const { t } = useTranslation()
  const { showsSpots } = useSelector(selectMapPreferences)
  const isActive = useIsScreenVisible() && showsSpots
  const query = useListSpotMarkersQuery(isActive ? area : skipToken)
  const needsCache = query.isError || !query.data
  const center = { lat: (area.south + area.north) / 2, lon: (area.west + area.east) / 2 }
  const { data: cachedSpots } = spotCacheApi.useListCachedSpotsQuery(
    isActive && needsCache ? { position: center, limit: CACHED_SPOT_COUNT } : skipToken,
  )
  const selectedSpot = (showsSpots && selection?.spot) || null

  const positions = useMemo(() => {
    if (!showsSpots) return []
    const items = needsCache ? (cachedSpots ?? []) : [...query.data.clusters, ...query.data.spots]
    const otherItems = items.filter((item) => isInArea(item, area) && (!item.id || item.id !== selectedSpot?.id))
    const selectedGroups = selectedSpot ? clusterSpots([selectedSpot], zoom) : []
    return [...clusterSpots(otherItems, zoom), ...selectedGroups]
  }, [showsSpots, needsCache, cachedSpots, query.data, area, zoom, selectedSpot])

  const markers = positions.map((group) => {
    const { spot, spotCount } = group
    if (!spot) {
      return buildPressableMarker(group, {
        id: `cluster-${group.lat}-${group.lon}`,
        label: t('explore.cluster', { count: spotCount }),
        element: <SpotDot spotCount={spotCount} />,
        onPress: () => onClusterPress(group),
      })
    }
    return buildPressableMarker(group, {
      id: `spot-${spot.id}`,
      label: spot.name,
      element: spot === selectedSpot ? <SpotMarker /> : <SpotDot />,
      onPress: () => onSelect({ spot }),
    })
  })
  return { query, markers, positions, selectedSpot }
}
