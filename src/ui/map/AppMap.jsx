import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { buildGrid, findCenterTile } from '../../domain/map/grid'
import { useServices } from '../../services/ServicesContext'
import { useGetBasemapUrlsQuery, useGetTileMetadataQuery } from '../../store/map/mapApi'
import { useOpenUrl } from '../useOpenUrl'
import { AppText, Touchable, useTheme } from '..'
import { buildGridLayer, buildMapStyle } from './buildMapStyle'
import { freezeWhileHidden } from './freezeWhileHidden'

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright'
// That of the archive which ships with the server. It applies until the server has answered.
const DEFAULT_MAX_ZOOM = 13
const NO_ITEMS = []

/**
 * The basemap, with the props of MapViewProps but `mapStyle`; memoise `camera`, `sources` and `layers`.
 * `children` lie over the map. `bottomInset` lifts the attribution above whatever covers the map's lower edge.
 */
export const AppMap = freezeWhileHidden(function AppMap({
  camera,
  sources,
  layers = NO_ITEMS,
  markers = NO_ITEMS,
  isInteractive = true,
  bottomInset = 0,
  onPress,
  onViewportChange,
  style,
  children,
}) {
  const { MapView } = useServices()
  const { colors } = useTheme()
  const mapStyle = useMapStyle(colors)
  const [gridTile, setGridTile] = useState(() => findCenterTile(estimateViewport(camera)))
  const grid = useMemo(() => ({ type: 'geojson', data: buildGrid(gridTile) }), [gridTile])
  const allSources = useMemo(() => ({ grid, ...sources }), [grid, sources])
  const allLayers = useMemo(() => [buildGridLayer(colors), ...layers], [colors, layers])

  const handleViewportChange = (viewport) => {
    const tile = findCenterTile(viewport)
    if (!shallowEqual(tile, gridTile)) setGridTile(tile)
    onViewportChange?.(viewport)
  }

  return (
    <View style={[styles.map, { backgroundColor: colors.mapWater }, style]}>
      {mapStyle && (
        <MapView
          mapStyle={mapStyle}
          markers={markers}
          camera={camera}
          isInteractive={isInteractive}
          onPress={onPress}
          sources={allSources}
          layers={allLayers}
          onViewportChange={handleViewportChange}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Attribution color={colors.textSecondary} bottomInset={bottomInset} />
      {children}
    </View>
  )
})

function Attribution({ color, bottomInset }) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  return (
    <Touchable role="link" onPress={() => openUrl(COPYRIGHT_URL)} style={[styles.attribution, { bottom: bottomInset }]}>
      <AppText variant="footnote" allowFontScaling={false} style={[styles.attributionText, { color }]}>
        {t('map.attribution')}
      </AppText>
    </Touchable>
  )
}

function useMapStyle(colors) {
  const { apiUrl } = useServices().config
  const { data: urls } = useGetBasemapUrlsQuery()
  const maxZoom = useGetTileMetadataQuery().data?.maxZoom ?? DEFAULT_MAX_ZOOM
  return useMemo(
    () => urls && buildMapStyle({ ...urls, colors, maxZoom, tileUrl: `${apiUrl}/api/tiles/{z}/{x}/{y}.mvt` }),
    [urls, colors, maxZoom, apiUrl],
  )
}

/** Returns roughly what `camera` shows, for the grid of a map that has not yet reported its viewport. */
function estimateViewport({ center, zoom = DEFAULT_MAX_ZOOM, bounds, maxZoom }) {
  if (!bounds) return { center, zoom }
  const [west, south, east, north] = bounds
  const fittingZoom = Math.log2(180 / Math.max(east - west, north - south))
  return { center: [(west + east) / 2, (south + north) / 2], zoom: Math.min(maxZoom, fittingZoom) }
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  attribution: { position: 'absolute', right: 0, minHeight: 44, justifyContent: 'flex-end', paddingHorizontal: 12 },
  attributionText: { fontSize: 9, marginBottom: 3 },
})
