import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Touchable, useStyles } from '..'
import { RiderAvatar } from '../media/RiderAvatar'
import { useLiveRideStatus } from './useLiveRides'

const FAN_RADIUS = 20

/** Returns map markers for `rides`. Riders who share one rounded position fan out around it, so that each is visible. */
export function buildLiveRiderMarkers(rides, onPress) {
  const locatedRides = rides.filter((ride) => ride.position)
  return locatedRides.map((ride) => {
    const { lat, lon } = ride.position
    const group = locatedRides.filter(({ position }) => position.lat === lat && position.lon === lon)
    const angle = group.length > 1 ? (2 * Math.PI * group.indexOf(ride)) / group.length : null
    const element = <LiveRiderMarker ride={ride} angle={angle} onPress={() => onPress(ride)} />
    return { id: `live-${ride.sessionId}`, position: [lon, lat], anchor: 'center', element }
  })
}

function LiveRiderMarker({ ride, angle, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isSignalLost = useLiveRideStatus(ride) === 'signalLost'
  return (
    <View style={angle !== null && [styles.fanArea, computeFanPadding(angle)]}>
      <Touchable
        aria-label={t('live.ride.open', { name: ride.owner.displayName })}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.ring, isSignalLost && styles.staleRing]}>
          <RiderAvatar rider={ride.owner} size={30} />
        </View>
      </Touchable>
    </View>
  )
}

/** Padding moves the avatar without leaving the marker's bounds, outside which a native map delivers no touches. */
function computeFanPadding(angle) {
  const [x, y] = [Math.cos(angle) * FAN_RADIUS, Math.sin(angle) * FAN_RADIUS]
  return {
    paddingLeft: FAN_RADIUS + x,
    paddingRight: FAN_RADIUS - x,
    paddingTop: FAN_RADIUS + y,
    paddingBottom: FAN_RADIUS - y,
  }
}

const createStyles = ({ colors, radius, minTouchSize }) => ({
  fanArea: { pointerEvents: 'box-none' },
  target: { width: minTouchSize, height: minTouchSize, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radius.chip, backgroundColor: colors.live },
  staleRing: { backgroundColor: colors.textSecondary },
})
