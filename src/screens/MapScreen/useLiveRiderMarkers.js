import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { buildLiveRiderMarkers } from '../../ui/live/LiveRiderMarker'
import { useLiveMapRides } from '../../ui/live/useLiveRides'

export function useLiveRiderMarkers(area) {
  const navigation = useNavigation()
  const { showsLiveRiders } = useSelector(selectMapPreferences)
  const rides = useLiveMapRides(showsLiveRiders ? area : null)
  return buildLiveRiderMarkers(rides, ({ sessionId }) => navigation.navigate('LiveRide', { sessionId }))
}
