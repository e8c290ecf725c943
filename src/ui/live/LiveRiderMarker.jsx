import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { groupByDistance } from '../../domain/map/markerLayout'
import { Touchable, useStyles } from '..'
import { RiderAvatar } from '../media/RiderAvatar'
import { useLiveRideStatus } from './useLiveRides'

const ROW_SPACING = 30
const MAX_ROW_LENGTH = 5

/** Returns map markers for `rides`. Up to MAX_ROW_LENGTH riders who would overlap at `zoom` stand side by side. */
export function buildLiveRiderMarkers(rides, { zoom, onPress }) {
  return groupOverlappingRides(rides, zoom).flatMap((row) =>
    row.map((ride, index) => {
      const offset = (index - (row.length - 1) / 2) * ROW_SPACING
      const handlePress = () => onPress(ride)
      return {
        id: `live-${ride.sessionId}`,
        position: [ride.position.lon, ride.position.lat],
        anchor: 'bottom',
        element: <LiveRiderMarker ride={ride} offset={offset} onPress={handlePress} />,
        onPress: handlePress,
      }
    }),
  )
}

function groupOverlappingRides(rides, zoom) {
  const items = rides.filter(({ position }) => position).map((ride) => ({ ...ride.position, ride }))
  return groupByDistance(items, { zoom, radiusDp: ROW_SPACING }).map((group) =>
    group.slice(0, MAX_ROW_LENGTH).map(({ ride }) => ride),
  )
}

/** A pin, so that the avatar shows above the marker of the rider's spot. */
function LiveRiderMarker({ ride, offset, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const colorStyle = useLiveRideStatus(ride) === 'signalLost' ? styles.signalLost : styles.live
  // Padding keeps the pin inside the marker's bounds, outside which a native map delivers no touches.
  const padding = { paddingLeft: Math.max(0, 2 * offset), paddingRight: Math.max(0, -2 * offset) }
  return (
    <View style={[styles.marker, padding]}>
      <Touchable
        aria-label={t('live.ride.open', { name: ride.owner.displayName })}
        onPress={onPress}
        style={styles.pin}
      >
        <View style={[styles.stem, colorStyle]} />
        <View style={[styles.ring, colorStyle]}>
          <RiderAvatar rider={ride.owner} size={32} />
        </View>
      </Touchable>
    </View>
  )
}

const createStyles = ({ colors, radius, minTouchSize }) => ({
  marker: { pointerEvents: 'box-none' },
  pin: { width: minTouchSize, height: 62, alignItems: 'center' },
  ring: { padding: 3, borderRadius: radius.chip },
  stem: { position: 'absolute', top: 30, bottom: 0, width: 3, borderRadius: radius.chip },
  live: { backgroundColor: colors.live },
  signalLost: { backgroundColor: colors.textSecondary },
})
