import { Platform } from 'react-native'
import BackgroundGeolocation, { Permission } from 'react-native-background-geolocation'
import { accelerometer, barometer, SensorTypes, setUpdateIntervalForType } from 'react-native-sensors'

import { GRAVITY_MS2 } from '../domain/jumps/createJumpDetector'

const ACCELERATION_INTERVAL_MS = 20
const PRESSURE_INTERVAL_MS = 1000

/** @type {import('../services/interfaces/positioning').Sensors} */
export const sensors = {
  onAcceleration(listener) {
    // The library passes on each platform's unit: m/s² on Android, and g on iOS.
    const unitsPerG = Platform.OS === 'android' ? GRAVITY_MS2 : 1
    setUpdateIntervalForType(SensorTypes.accelerometer, ACCELERATION_INTERVAL_MS)
    return subscribeToSensor(accelerometer, ({ x, y, z, timestamp }) =>
      listener({ t: timestamp, magnitudeG: Math.hypot(x, y, z) / unitsPerG }),
    )
  },

  onPressure(listener) {
    setUpdateIntervalForType(SensorTypes.barometer, PRESSURE_INTERVAL_MS)
    let isCancelled = false
    let unsubscribe = null
    requestMotionPermission().then(() => {
      if (isCancelled) return
      unsubscribe = subscribeToSensor(barometer, ({ pressure, timestamp }) =>
        listener({ t: timestamp, pressureHpa: pressure }),
      )
    })
    return () => {
      isCancelled = true
      unsubscribe?.()
    }
  },
}

function subscribeToSensor(sensor, next) {
  // A sensor that the phone lacks emits an error, which is thrown unless it has a handler.
  const subscription = sensor.subscribe({ next, error: () => {} })
  return () => subscription.unsubscribe()
}

// The iOS barometer needs this permission and does not always prompt. After a refusal it emits nothing.
async function requestMotionPermission() {
  if (Platform.OS === 'ios') await BackgroundGeolocation.requestPermission(Permission.Motion).catch(() => {})
}
