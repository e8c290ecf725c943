import { fireEvent, screen } from '@testing-library/react-native'

import { createFakeLocation } from '../../../dev/fakes/fakePositioning'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { startRideOn } from '../../../dev/test/testRide'
import { finishRecording } from '../../store/recording/recordingThunks'

function renderRecordTab(locationOptions, options) {
  const services = { location: createFakeLocation(locationOptions) }
  return renderApp({ route: 'Tabs', params: { screen: 'Record' }, services, ...options })
}

test("the disclosure comes before the system's prompt", async () => {
  const { services } = await renderRecordTab({ permission: 'undetermined' })

  await pressButton('Start')

  expect(await screen.findByText('Gustline needs your location')).toBeOnTheScreen()
  expect(services.location.state.permission).toBe('undetermined')
})

test('accepting the disclosure and the prompt opens the counter', async () => {
  await renderRecordTab({ permission: 'undetermined' })

  await pressButton('Start')
  await pressButton('Continue')

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test.each([
  ['denied', 'Location is not allowed'],
  ['approximate', 'Precise location is off'],
  ['disabled', 'Location is off for this phone'],
])('Start with the permission %s explains why nothing is recorded', async (permission, expectedTitle) => {
  const { services } = await renderRecordTab({ permission })

  await pressButton('Start')

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  expect(services.location.state.isTracking).toBe(false)
})

test('an unsaved ride leads back to Session save', async () => {
  const prepare = async (runtime) => (await startRideOn(runtime)).store.dispatch(finishRecording())
  await renderRecordTab({ permission: 'granted' }, { prepare })

  fireEvent.press(await screen.findByText('Unsaved session: Kitesurf'))

  expect(await screen.findByRole('button', { name: 'Save session' })).toBeOnTheScreen()
})

test('the sport search ignores case and accents', async () => {
  await renderRecordTab({ permission: 'granted' })
  await pressButton('All sports')

  fireEvent.changeText(await screen.findByRole('searchbox'), 'KÁYAK')
  fireEvent.press(screen.getByRole('radio', { name: 'Kayak' }))

  expect(screen.getAllByRole('radio', { name: 'Kayak', checked: true })).not.toHaveLength(0)
})
