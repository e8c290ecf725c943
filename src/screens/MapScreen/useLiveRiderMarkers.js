import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { buildLiveRiderMarkers } from '../../ui/live/LiveRiderMarker'
import { useLiveMapRides } from '../../ui/live/useLiveRides'

export function useLiveRiderMarkers({ area, zoom }) {
  const navigation = useNavigation()
  const { showsLiveRiders } = useSelector(selectMapPreferences)
  const rides = useLiveMapRides(showsLiveRiders ? area : null)
  const onPress = ({ sessionId }) => navigation.navigate('LiveRide', { sessionId })
  return buildLiveRiderMarkers(rides, { zoom, onPress })
}
