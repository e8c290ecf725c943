import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { computePreviewBounds } from '../../../domain/geo'
import { EmptyState, IconButton } from '../../../ui'
import { buildLivePreview } from '../../../ui/live/liveRideDisplay'
import { buildPositionMarker } from '../../../ui/map/PositionMarker'
import { buildFittingCamera, TraceMap } from '../../../ui/map/TraceMap'

const PADDING = { top: 40, right: 32, bottom: 40, left: 32 }

/** Follows the ride until the viewer moves the map. */
export function LiveRideMap({ ride: { trace, position, isExact }, sport, isSignalLost }) {
  const { t } = useTranslation()
  const [pinnedCamera, setPinnedCamera] = useState(null)
  const preview = useMemo(() => buildLivePreview({ trace, position, isExact }), [trace, position, isExact])
  const followingCamera = useMemo(() => {
    const bounds = computePreviewBounds(preview)
    return bounds && buildFittingCamera(bounds, PADDING)
  }, [preview])
  const camera = pinnedCamera ?? followingCamera
  if (!camera) return <EmptyState icon="map-marker-off-outline" message={t('live.ride.hidden')} />
  return (
    <TraceMap
      preview={preview}
      sport={sport}
      camera={camera}
      markers={position ? [buildPositionMarker(position, { color: isSignalLost ? 'textSecondary' : 'live' })] : []}
      onViewportChange={({ isUserGesture }) => isUserGesture && setPinnedCamera(camera)}
      style={styles.map}
    >
      {pinnedCamera && (
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          label={t('live.ride.recenter')}
          onPress={() => setPinnedCamera(null)}
          style={styles.recenterButton}
        />
      )}
    </TraceMap>
  )
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 260 },
  recenterButton: { position: 'absolute', top: 12, right: 12 },
})
