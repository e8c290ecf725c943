import { flushPromises } from '../../dev/test/flushPromises'
import { setPlatform } from '../../dev/test/nativeLibraries'

import BackgroundGeolocation from 'react-native-background-geolocation'
import { accelerometer, barometer, setUpdateIntervalForType } from 'react-native-sensors'

import { sensors } from './sensors'

// The rider refuses the motion permission, which must not prevent the subscription.
beforeEach(() => void BackgroundGeolocation.requestPermission.mockRejectedValue(2))

it.each([
  ['ios', { x: 0, y: -0.6, z: -0.8 }],
  ['android', { x: 0, y: 5.88399, z: 7.84532 }],
])('on %s, a phone at rest reads 1 g', (os, axes) => {
  setPlatform(os)
  const listener = jest.fn()
  sensors.onAcceleration(listener)
  accelerometer.subscribe.mock.lastCall[0].next({ ...axes, timestamp: 1000 })
  expect(listener).toHaveBeenCalledWith({ t: 1000, magnitudeG: expect.closeTo(1, 5) })
})

it('samples acceleration at 50 Hz', () => {
  sensors.onAcceleration(() => {})
  expect(setUpdateIntervalForType).toHaveBeenCalledWith('accelerometer', 20)
})

it('handles the error of a missing sensor', () => {
  sensors.onAcceleration(() => {})
  expect(() => accelerometer.subscribe.mock.lastCall[0].error('Sensor accelerometer is not available')).not.toThrow()
})

it.each([
  ['ios', [['motion']]],
  ['android', []],
])('on %s, reports pressure in hPa after the permission requests %j', async (os, expectedRequests) => {
  setPlatform(os)
  const listener = jest.fn()
  sensors.onPressure(listener)
  await flushPromises()
  barometer.subscribe.mock.lastCall[0].next({ pressure: 1013.2, timestamp: 1000 })
  expect(listener).toHaveBeenCalledWith({ t: 1000, pressureHpa: 1013.2 })
  expect(BackgroundGeolocation.requestPermission.mock.calls).toEqual(expectedRequests)
})

it('does not start the barometer after an unsubscribe during the prompt', async () => {
  sensors.onPressure(() => {})()
  await flushPromises()
  expect(barometer.subscribe).not.toHaveBeenCalled()
})
