import { Platform } from 'react-native'
import BackgroundGeolocation, {
  AccuracyAuthorization,
  AuthorizationStatus,
  Permission,
} from 'react-native-background-geolocation'

const GRANTED_STATUSES = [AuthorizationStatus.Always, AuthorizationStatus.WhenInUse]

export function createLocationPermission() {
  let hasPrompted = false

  async function getPermission() {
    const { enabled, status, accuracyAuthorization } = await BackgroundGeolocation.getProviderState()
    if (!enabled) return 'disabled'
    if (GRANTED_STATUSES.includes(status)) {
      return accuracyAuthorization === AccuracyAuthorization.Reduced ? 'approximate' : 'granted'
    }
    // Android does not distinguish a refusal from a permission that was never requested.
    const canPrompt = Platform.OS === 'android' ? !hasPrompted : status === AuthorizationStatus.NotDetermined
    return canPrompt ? 'undetermined' : 'denied'
  }

  async function requestPermission() {
    try {
      await BackgroundGeolocation.requestPermission(Permission.Location)
    } catch (reason) {
      // A refusal rejects with the bare AuthorizationStatus.
      if (typeof reason !== 'number') throw reason
    }
    hasPrompted = true
    return getPermission()
  }

  return { getPermission, requestPermission }
}
