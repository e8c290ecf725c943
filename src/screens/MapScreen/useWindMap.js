import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { clamp } from '../../domain/clamp'
import { HOUR_MS } from '../../domain/durations'
import { getWorldSizeDp } from '../../domain/map/viewport'
import { buildWindArrows } from '../../domain/map/windArrows'
import { useServices } from '../../services/ServicesContext'
import { useGetWindMapQuery } from '../../store/api/generated/api'
import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { useIsScreenVisible, useTheme } from '../../ui'
import { useDebouncedValue } from '../../ui/useDebouncedValue'
import { useIsPremium } from '../../ui/useIsPremium'
import { useNow } from '../../ui/useNow'
import { useWeatherQueryOptions } from '../../ui/wind/useWeatherQueryOptions'

const MAX_FORECAST_DURATION_MS = 72 * HOUR_MS
const ARROW_SPACING_DP = 46
const MAX_ARROW_COLUMN_COUNT = 30
const LOWEST_SHORE_LAYER_ID = 'detail-shallows'
const LOWEST_LABEL_LAYER_ID = 'world-seas'
const NO_CONTENT = { sources: {}, layers: [] }

export function useIsWindMapOn() {
  const isPremium = useIsPremium()
  return useSelector(selectMapPreferences).showsWindMap && isPremium
}

/** Returns the map content of the wind forecast at `selectedT`, which `setSelectedT` moves from `firstT` to `lastT`. */
export function useWindMap({ area, zoom }) {
  const { apiUrl } = useServices().config
  const isOn = useIsWindMapOn()
  const isActive = useIsScreenVisible() && isOn
  const theme = useTheme()
  const firstT = Math.floor(useNow() / HOUR_MS) * HOUR_MS
  const [requestedT, setSelectedT] = useState(0)
  const selectedT = Math.max(firstT, requestedT)
  const at = new Date(useDebouncedValue(selectedT)).toISOString()
  const query = useGetWindMapQuery(
    isActive ? { ...area, at, arrowColumnCount: countArrowColumns(area, zoom) } : skipToken,
    useWeatherQueryOptions(),
  )
  // After a failure, `data` is that of another hour or area, and would be misread as the selected one.
  const windMap = isOn ? (query.isError ? query.currentData : query.data) : undefined

  const content = useMemo(
    () => (windMap ? buildContent(windMap, { apiUrl, zoom, theme }) : NO_CONTENT),
    [windMap, apiUrl, zoom, theme],
  )
  const forecastEndT = query.data?.lastAt ? Date.parse(query.data.lastAt) : Infinity
  const lastT = Math.max(selectedT, firstT + HOUR_MS, Math.min(forecastEndT, firstT + MAX_FORECAST_DURATION_MS))
  return { ...content, isOn, query, firstT, lastT, selectedT, setSelectedT }
}

function countArrowColumns({ west, east }, zoom) {
  const widthDp = ((east - west) / 360) * getWorldSizeDp(zoom)
  return clamp(Math.round(widthDp / ARROW_SPACING_DP), 2, MAX_ARROW_COLUMN_COUNT)
}

function buildContent({ bounds: [west, south, east, north], imagePath, arrows }, { apiUrl, zoom, theme }) {
  const { colors, isDark } = theme
  const coordinates = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ]
  return {
    sources: {
      windField: { type: 'image', url: apiUrl + imagePath, coordinates },
      windArrows: { type: 'geojson', data: buildWindArrows(arrows, zoom) },
    },
    layers: [
      // The field is drawn twice, and the land covers the lower copy, which keeps the coastline visible.
      buildFieldLayer({ id: 'windFieldSea', beforeId: LOWEST_SHORE_LAYER_ID, opacity: isDark ? 0.25 : 0.5 }),
      buildFieldLayer({ id: 'windField', beforeId: LOWEST_LABEL_LAYER_ID, opacity: isDark ? 0.3 : 0.36 }),
      {
        id: 'windArrows',
        type: 'line',
        source: 'windArrows',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors.text, 'line-opacity': isDark ? 0.6 : 0.42, 'line-width': 1.3 },
      },
    ],
  }
}

function buildFieldLayer({ id, beforeId, opacity }) {
  return {
    id,
    beforeId,
    type: 'raster',
    source: 'windField',
    paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 },
  }
}
