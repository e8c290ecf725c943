import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { ThemeProvider } from '../../styles/ThemeProvider'
import { IconButton, useIsScreenVisible, useStyles, useTheme } from '../../ui'
import { AppMap } from '../../ui/map/AppMap'
import { buildPositionMarker } from '../../ui/map/PositionMarker'
import { useLocatePhone } from '../../ui/useLocatePhone'
import { useMyPosition } from '../../ui/useMyPosition'
import { LayerChips } from './components/LayerChips'
import { MapNotice } from './components/MapNotice'
import { MapStyleSheet } from './components/MapStyleSheet'
import { SearchButton } from './components/SearchButton'
import { SpotSummary } from './components/SpotSummary'
import { StationSummary } from './components/StationSummary'
import { WindMapControls } from './components/WindMapControls'
import { useLiveRiderMarkers } from './useLiveRiderMarkers'
import { useMapCamera } from './useMapCamera'
import { useSpotMarkers } from './useSpotMarkers'
import { useStationMarkers } from './useStationMarkers'
import { useWindMap } from './useWindMap'

export function MapScreen() {
  const { t } = useTranslation()
  const { hasLightBackground } = useSelector(selectMapPreferences)
  const isDark = useTheme().isDark && !hasLightBackground
  const isScreenVisible = useIsScreenVisible()
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false)
  const [position, setPosition] = useMyPosition()
  const mapCamera = useMapCamera(position)
  const { locatePhone, isLocating, disclosureSheet } = useLocatePhone({
    onLocated: (fix) => {
      setPosition(fix)
      mapCamera.showPosition(fix)
    },
    failureMessage: t('explore.locateFailed'),
  })
  // Sheets render in the app's portal, so they stay outside the map's own theme.
  return (
    <>
      {isScreenVisible && hasLightBackground && <StatusBar barStyle="dark-content" />}
      <ThemeProvider scheme={isDark ? 'dark' : 'light'}>
        <LayeredMap
          position={position}
          mapCamera={mapCamera}
          isLocating={isLocating}
          onLocate={locatePhone}
          onStylePress={() => setIsStyleSheetOpen(true)}
        />
      </ThemeProvider>
      <MapStyleSheet isVisible={isStyleSheetOpen} onClose={() => setIsStyleSheetOpen(false)} />
      {disclosureSheet}
    </>
  )
}

function LayeredMap({ position, mapCamera, isLocating, onLocate, onStylePress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { camera, area, zoom, onViewportChange, showHome, zoomToCluster } = mapCamera
  // `{ spot }`, `{ station }` or null.
  const [selection, setSelection] = useState(null)

  const layerOptions = { area, zoom, selection, onSelect: setSelection }
  const spots = useSpotMarkers({ ...layerOptions, onClusterPress: zoomToCluster })
  const stations = useStationMarkers({ ...layerOptions, obstacles: spots.positions })
  const liveRiderMarkers = useLiveRiderMarkers({ area, zoom })
  const windMap = useWindMap({ area, zoom })
  const markers = [
    ...(position ? [buildPositionMarker(position)] : []),
    ...stations.markers,
    ...liveRiderMarkers,
    ...spots.markers,
  ]
  const hasSummary = Boolean(spots.selectedSpot ?? stations.selectedStation)

  return (
    <AppMap
      camera={camera}
      markers={markers}
      onViewportChange={onViewportChange}
      sources={windMap.sources}
      layers={windMap.layers}
      onPress={() => setSelection(null)}
      style={styles.map}
    >
      <View style={[styles.overlay, { top: insets.top, left: insets.left, right: insets.right }]}>
        <View style={styles.header}>
          <SearchButton />
          <LayerChips />
          <MapNotice queries={[spots.query, stations.query, windMap.query]} />
        </View>
        <View style={styles.footer}>
          <View style={[styles.buttons, windMap.isOn && styles.buttonRow]}>
            <IconButton
              variant="floating"
              icon="layers-outline"
              label={t('explore.style.title')}
              onPress={onStylePress}
            />
            <IconButton
              variant="floating"
              icon="crosshairs-gps"
              label={t('explore.myPosition')}
              disabled={isLocating}
              onPress={onLocate}
            />
          </View>
          {(hasSummary || windMap.isOn) && (
            <View style={styles.panel}>
              {spots.selectedSpot && <SpotSummary marker={spots.selectedSpot} isCompact={windMap.isOn} />}
              {stations.selectedStation && (
                <StationSummary station={stations.selectedStation} isCompact={windMap.isOn} />
              )}
              {windMap.isOn && <WindMapControls windMap={windMap} hasDivider={hasSummary} onTomorrow={showHome} />}
            </View>
          )}
        </View>
      </View>
    </AppMap>
  )
}

const MAX_CONTROL_WIDTH = 440
const ATTRIBUTION_HEIGHT = 20

const createStyles = ({ colors, spacing, radius, floatingShadow }) => ({
  map: { flex: 1 },
  overlay: {
    position: 'absolute',
    bottom: ATTRIBUTION_HEIGHT,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  header: {
    maxWidth: MAX_CONTROL_WIDTH + 2 * spacing.md,
    paddingTop: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  // The panel wraps below the buttons unless the map is wide enough for both.
  footer: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTROL_WIDTH,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
})
