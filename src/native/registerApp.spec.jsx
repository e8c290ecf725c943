import '../../dev/test/nativeLibraries'

import { render } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import BackgroundGeolocation from 'react-native-background-geolocation'

import { createLocation } from './location'
import { registerApp } from './registerApp'

const LOCATION_EVENT = {
  name: 'location',
  params: { timestamp: '2026-07-15T12:00:00.000Z', coords: { latitude: 36, longitude: -5.6, accuracy: 4 } },
}

function registerTestApp(startRuntime = async () => {}) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation()
  registerApp({ App: () => null, startRuntime, services: { location: createLocation() } })
  return {
    Root: registerComponent.mock.lastCall[1](),
    runHeadlessTask: BackgroundGeolocation.registerHeadlessTask.mock.lastCall[0],
  }
}

it('delivers a headless location to a listener that the runtime adds while starting', async () => {
  const listener = jest.fn()
  const { runHeadlessTask } = registerTestApp(async (services) => {
    await Promise.resolve()
    services.location.onFix(listener)
  })
  await runHeadlessTask(LOCATION_EVENT)
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 36 }))
})

it('does not call ready from the headless task', async () => {
  await registerTestApp().runHeadlessTask(LOCATION_EVENT)
  expect(BackgroundGeolocation.ready).not.toHaveBeenCalled()
})

it('calls ready at every mount of the root component', () => {
  BackgroundGeolocation.ready.mockResolvedValue({ enabled: false })
  const { Root } = registerTestApp()
  render(<Root />).unmount()
  render(<Root />)
  expect(BackgroundGeolocation.ready).toHaveBeenCalledTimes(2)
})
