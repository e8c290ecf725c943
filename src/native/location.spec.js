import { flushPromises } from '../../dev/test/flushPromises'
import { setPlatform } from '../../dev/test/nativeLibraries'

import BackgroundGeolocation from 'react-native-background-geolocation'

import { HOUR_MS } from '../domain/durations'
import { createLocation } from './location'

const NOW_T = Date.UTC(2026, 6, 15, 12)
const NOTIFICATION = { title: 'Kitesurf', text: 'Recording' }

function buildLocation({ t = NOW_T, coords, ...fields } = {}) {
  return {
    timestamp: new Date(t).toISOString(),
    coords: { latitude: 36, longitude: -5.6, accuracy: 4, altitude: 2, altitude_accuracy: 3, speed: 9, ...coords },
    battery: { level: 0.8, is_charging: false },
    ...fields,
  }
}

function collectFixes(...locations) {
  const fixes = []
  createLocation().onFix((fix) => fixes.push(fix))
  const [onSuccess] = BackgroundGeolocation.onLocation.mock.lastCall
  locations.forEach((location) => onSuccess(location))
  return fixes
}

function setProviderState(state) {
  BackgroundGeolocation.getProviderState.mockResolvedValue({ enabled: true, accuracyAuthorization: 0, ...state })
}

beforeEach(() => {
  jest.setSystemTime(NOW_T)
  BackgroundGeolocation.ready.mockResolvedValue({ enabled: false })
  BackgroundGeolocation.changePace.mockResolvedValue()
})

describe('onFix', () => {
  it('converts a location to a fix', () => {
    expect(collectFixes(buildLocation())).toEqual([
      { t: NOW_T, lat: 36, lon: -5.6, accuracyM: 4, altM: 2, speedMs: 9, batteryLevel: 0.8 },
    ])
  })

  it('converts unknown values to null', () => {
    const location = buildLocation({ coords: { speed: -1, altitude_accuracy: -1 }, battery: { level: -1 } })
    expect(collectFixes(location)).toMatchObject([{ altM: null, speedMs: null, batteryLevel: null }])
  })

  it.each([
    ['a sample', buildLocation({ t: NOW_T + 1000, sample: true })],
    ['a negative accuracy', buildLocation({ t: NOW_T + 1000, coords: { accuracy: -1 } })],
    ['a repeated timestamp', buildLocation()],
  ])('drops %s', (_description, location) => {
    expect(collectFixes(buildLocation(), location)).toHaveLength(1)
  })
})

describe('fix times', () => {
  /** Each pair is a fix's timestamp and its arrival on the phone's clock. All times are relative to NOW_T. */
  function convertTimes(...pairs) {
    const locations = pairs.map(([fixMs, arrivalMs]) =>
      buildLocation({ t: NOW_T + fixMs, recorded_at: new Date(NOW_T + arrivalMs).toISOString() }),
    )
    return collectFixes(...locations).map(({ t }) => t - NOW_T)
  }

  it('keeps the timestamps of fixes with a normal delay', () => {
    expect(convertTimes([0, 300], [1000, 1900])).toEqual([0, 1000])
  })

  it('follows a phone clock that is an hour behind', () => {
    expect(convertTimes([HOUR_MS, 0], [HOUR_MS + 1000, 1200])).toEqual([0, 1000])
  })

  it('follows a phone clock that is an hour ahead, from the second fix', () => {
    const times = convertTimes([-HOUR_MS, 0], [1000 - HOUR_MS, 1000], [2000 - HOUR_MS, 2200])
    expect(times.slice(1)).toEqual([1000, 2000])
  })

  it('keeps the timestamp of a cached fix', () => {
    expect(convertTimes([-HOUR_MS, 0], [1000, 1000])).toEqual([-HOUR_MS, 1000])
  })

  it('keeps the timestamps of a delayed batch', () => {
    expect(convertTimes([0, 60_000], [1000, 60_001], [2000, 60_002])).toEqual([0, 1000, 2000])
  })
})

describe('permission', () => {
  it.each([
    ['ios', { status: 0 }, 'undetermined'],
    ['ios', { status: 1 }, 'denied'],
    ['ios', { status: 2 }, 'denied'],
    ['ios', { status: 4 }, 'granted'],
    ['ios', { status: 4, accuracyAuthorization: 1 }, 'approximate'],
    ['android', { status: 2 }, 'undetermined'],
    ['android', { status: 3 }, 'granted'],
    ['android', { status: 3, enabled: false }, 'disabled'],
  ])('on %s, reads %j as %s', async (os, state, expected) => {
    setPlatform(os)
    setProviderState(state)
    expect(await createLocation().getPermission()).toBe(expected)
  })

  it.each(['ios', 'android'])('on %s, resolves a refusal as denied', async (os) => {
    setPlatform(os)
    setProviderState({ status: 2 })
    BackgroundGeolocation.requestPermission.mockRejectedValue(2)
    expect(await createLocation().requestPermission()).toBe('denied')
  })
})

describe('tracking', () => {
  it('enters the moving state after starting', async () => {
    await createLocation().startTracking(NOTIFICATION)
    const { start, changePace } = BackgroundGeolocation
    expect(changePace).toHaveBeenCalledWith(true)
    expect(changePace.mock.invocationCallOrder[0]).toBeGreaterThan(start.mock.invocationCallOrder[0])
  })

  it('configures unfiltered fixes at 1 Hz without stop detection', () => {
    createLocation().attachToActivity()
    expect(BackgroundGeolocation.ready.mock.lastCall[0]).toMatchObject({
      geolocation: { distanceFilter: 0, locationUpdateInterval: 1000, filter: { policy: 0, useKalman: false } },
      activity: { disableStopDetection: true },
      app: { stopOnTerminate: false, enableHeadless: true },
    })
  })

  it('waits for ready before starting', async () => {
    BackgroundGeolocation.ready.mockReturnValue(new Promise(() => {}))
    const location = createLocation()
    location.attachToActivity()
    location.startTracking(NOTIFICATION)
    await flushPromises()
    expect(BackgroundGeolocation.start).not.toHaveBeenCalled()
  })

  it('keeps the notification text when a new Activity resets the configuration', async () => {
    const location = createLocation()
    await location.startTracking(NOTIFICATION)
    location.attachToActivity()
    expect(BackgroundGeolocation.ready.mock.lastCall[0].app.notification).toMatchObject(NOTIFICATION)
  })

  it('reads stored fixes after afterT across pages', async () => {
    const stored = Array.from({ length: 2500 }, (_, index) => buildLocation({ t: NOW_T + index * 1000 }))
    BackgroundGeolocation.getLocations.mockImplementation(async ({ offset, limit }) =>
      stored.slice(offset, offset + limit),
    )
    const fixes = await createLocation().readStoredFixes(NOW_T + 99_000)
    expect([fixes.length, fixes[0].t]).toEqual([2400, NOW_T + 100_000])
  })
})

describe('getCurrentFix', () => {
  beforeEach(() => setProviderState({ status: 4 }))

  it('returns a recent location', async () => {
    BackgroundGeolocation.getCurrentPosition.mockResolvedValue(buildLocation())
    expect(await createLocation().getCurrentFix()).toMatchObject({ t: NOW_T, lat: 36 })
  })

  it('returns null for an old location', async () => {
    BackgroundGeolocation.getCurrentPosition.mockResolvedValue(buildLocation({ t: NOW_T - 600_000 }))
    expect(await createLocation().getCurrentFix()).toBeNull()
  })

  it('returns null on a timeout', async () => {
    BackgroundGeolocation.getCurrentPosition.mockRejectedValue(408)
    expect(await createLocation().getCurrentFix()).toBeNull()
  })

  it('does not prompt for permission', async () => {
    setProviderState({ status: 0 })
    await createLocation().getCurrentFix()
    expect(BackgroundGeolocation.getCurrentPosition).not.toHaveBeenCalled()
  })
})
