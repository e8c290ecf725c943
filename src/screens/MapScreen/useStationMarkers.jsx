import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { layOutStations } from '../../domain/map/markerLayout'
import { isInArea } from '../../domain/map/viewport'
import { getAverageWind, isReadingStale } from '../../domain/wind/wind'
import { useListStationsQuery } from '../../store/api/generated/api'
import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { useIsScreenVisible } from '../../ui'
import { useNow } from '../../ui/useNow'
import { useWeatherQueryOptions } from '../../ui/wind/useWeatherQueryOptions'
import { useWindText } from '../../ui/wind/useWindText'
import { buildPressableMarker } from './buildPressableMarker'
import { StationMarker } from './components/StationMarker'

/** Returns the markers of the stations in `area`, clear of `obstacles`. Fresh readings have priority. */
export function useStationMarkers({ area, zoom, obstacles, selection, onSelect }) {
  const { t } = useTranslation()
  const { describeWind } = useWindText()
  const nowT = useNow()
  const { showsStations, stationStyle } = useSelector(selectMapPreferences)
  const isActive = useIsScreenVisible() && showsStations
  const query = useListStationsQuery(isActive ? area : skipToken, useWeatherQueryOptions())
  const stations = query.data?.items
  const selectedId = showsStations ? selection?.station?.id : undefined

  const layout = useMemo(() => {
    if (!isActive || !stations) return []
    const getRank = ({ id, latest }) => {
      if (id === selectedId) return 0
      return latest && !isReadingStale(latest, nowT) ? 1 : 2
    }
    const rankedStations = stations.filter((station) => isInArea(station, area)).sort((a, b) => getRank(a) - getRank(b))
    return layOutStations(rankedStations, obstacles, zoom)
  }, [isActive, stations, selectedId, nowT, area, obstacles, zoom])

  const markers = layout.map(({ station, ...position }) => {
    const wind = getAverageWind(station)
    const isStale = !wind || isReadingStale(wind, nowT)
    const values = { name: station.name, wind: wind ? describeWind(wind) : t('wind.noData') }
    return buildPressableMarker(position, {
      id: `station-${station.id}`,
      label: wind && isStale ? t('explore.staleStation', values) : t('explore.station', values),
      element: (
        <StationMarker
          wind={wind}
          isStale={isStale}
          stationStyle={stationStyle}
          isSelected={station.id === selectedId}
        />
      ),
      onPress: () => onSelect({ station }),
    })
  })
  const selectedStation = selectedId ? (stations?.find(({ id }) => id === selectedId) ?? selection.station) : null
  return { query, markers, selectedStation }
}
