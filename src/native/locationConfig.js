import { DesiredAccuracy, LocationFilterPolicy } from 'react-native-background-geolocation'

const FIX_INTERVAL_MS = 1000

/** Unfiltered fixes at 1 Hz that continue while the rider stands still. The recorder applies the accuracy rule. */
export const LOCATION_CONFIG = {
  geolocation: {
    desiredAccuracy: DesiredAccuracy.High,
    // Android ignores the intervals unless distanceFilter is 0. iOS has no interval setting.
    distanceFilter: 0,
    locationUpdateInterval: FIX_INTERVAL_MS,
    fastestLocationUpdateInterval: FIX_INTERVAL_MS,
    allowIdenticalLocations: true,
    disableElasticity: true,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    // PassThrough alone leaves the Kalman filter and the accuracy threshold active.
    filter: { policy: LocationFilterPolicy.PassThrough, useKalman: false, trackingAccuracyThreshold: 0 },
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: { stopOnTerminate: false, enableHeadless: true, notification: { smallIcon: 'drawable/ic_live_status' } },
  persistence: { maxDaysToPersist: 7, disableProviderChangeRecord: true },
}
