import { useMemo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppMap } from '../../../ui/map/AppMap'
import { SHEET_OVERLAP } from '../../../ui/map/MapPageLayout'
import { SpotMarker } from '../../../ui/spots/SpotMarker'

const MAP_HEIGHT = 150
const ZOOM = 11.3

export function SpotMap({ spot: { lat, lon } }) {
  const { top } = useSafeAreaInsets()
  const camera = useMemo(() => ({ center: [lon, lat], zoom: ZOOM }), [lat, lon])
  const markers = [{ id: 'spot', position: camera.center, anchor: 'center', element: <SpotMarker /> }]
  return <AppMap camera={camera} markers={markers} bottomInset={SHEET_OVERLAP} style={{ height: top + MAP_HEIGHT }} />
}
