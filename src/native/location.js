import BackgroundGeolocation, { SQLQueryOrder } from 'react-native-background-geolocation'

import { createFixTimeConverter } from './fixTimes'
import { LOCATION_CONFIG } from './locationConfig'
import { createLocationPermission } from './locationPermission'

const CURRENT_FIX_TIMEOUT_SEC = 10
const CURRENT_FIX_MAX_AGE_MS = 60_000
const STORED_PAGE_SIZE = 1000

/** Returns the Location service, plus `attachToActivity` and `handleHeadlessEvent` for `registerApp`. */
export function createLocation() {
  const { getPermission, requestPermission } = createLocationPermission()
  const listeners = new Set()
  const convertLocation = createLocationConverter()
  let appConfig = LOCATION_CONFIG.app
  let readiness = Promise.resolve()
  let lastFixT = null

  function emitLocation(location) {
    const fix = convertLocation(location)
    if (!fix || location.sample || fix.t === lastFixT) return
    lastFixT = fix.t
    for (const listener of [...listeners]) listener(fix)
  }

  function deferUntilReady(method) {
    return (...args) => readiness.then(() => method(...args))
  }

  async function getCurrentFix() {
    if (!['granted', 'approximate'].includes(await getPermission())) return null
    const request = { timeout: CURRENT_FIX_TIMEOUT_SEC, maximumAge: 5000, samples: 1, persist: false }
    // It rejects with a location error code, and a timeout can also resolve with an old location.
    const fix = await BackgroundGeolocation.getCurrentPosition(request).then(convertLocation, () => null)
    return fix && Date.now() - fix.t <= CURRENT_FIX_MAX_AGE_MS ? fix : null
  }

  async function startTracking({ title, text }) {
    appConfig = { ...appConfig, notification: { ...appConfig.notification, title, text } }
    await BackgroundGeolocation.setConfig({ app: appConfig })
    await BackgroundGeolocation.start()
    enterMovingState()
  }

  // Without the second callback, errors would reach the first. The recorder detects the missing fixes itself.
  BackgroundGeolocation.onLocation(emitLocation, () => {})

  return {
    getPermission: deferUntilReady(getPermission),
    requestPermission: deferUntilReady(requestPermission),
    getCurrentFix: deferUntilReady(getCurrentFix),
    startTracking: deferUntilReady(startTracking),
    stopTracking: deferUntilReady(async () => void (await BackgroundGeolocation.stop())),
    readStoredFixes: deferUntilReady(readStoredFixes),
    clearStoredFixes: deferUntilReady(async () => void (await BackgroundGeolocation.destroyLocations())),
    onFix(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },

    /** The library withholds events from a new Activity until `ready`, which the headless task must never call. */
    attachToActivity() {
      readiness = BackgroundGeolocation.ready({ ...LOCATION_CONFIG, app: appConfig }).then(
        ({ enabled }) => enabled && enterMovingState(),
        (error) => console.error('BackgroundGeolocation.ready failed', error),
      )
    },
    handleHeadlessEvent({ name, params }) {
      if (name === 'location') emitLocation(params)
    },
  }
}

// `start` enters the stationary state, with GPS off. Not awaited: `changePace` can wait for the first fix.
function enterMovingState() {
  BackgroundGeolocation.changePace(true).catch((error) => console.warn('changePace(true) failed', error))
}

async function readStoredFixes(afterT) {
  const convertLocation = createLocationConverter()
  const fixesByTime = new Map()
  for (let offset = 0; ; offset += STORED_PAGE_SIZE) {
    const page = await BackgroundGeolocation.getLocations({ limit: STORED_PAGE_SIZE, offset, order: SQLQueryOrder.Asc })
    for (const fix of page.map(convertLocation)) if (fix && fix.t > afterT) fixesByTime.set(fix.t, fix)
    if (page.length < STORED_PAGE_SIZE) return [...fixesByTime.values()].sort((a, b) => a.t - b.t)
  }
}

/** Returns a function from each location of a sequence to its fix, or to null for an invalid location. */
function createLocationConverter() {
  const convertFixTime = createFixTimeConverter()
  return ({ timestamp, recorded_at: recordedAt = timestamp, coords, battery }) => {
    if (!coords || coords.accuracy < 0) return null
    return {
      t: convertFixTime({ fixT: new Date(timestamp).getTime(), arrivalT: new Date(recordedAt).getTime() }),
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      altM: coords.altitude_accuracy < 0 ? null : (coords.altitude ?? null),
      speedMs: convertUnknownToNull(coords.speed),
      batteryLevel: convertUnknownToNull(battery?.level),
    }
  }
}

// The library reports an unknown value as -1.
function convertUnknownToNull(value) {
  return typeof value === 'number' && value >= 0 ? value : null
}
