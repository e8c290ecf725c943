import { act, fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { startRideOn } from '../../../dev/test/testRide'
import { tokenRevoked } from '../../store/auth/authSlice'

async function renderCounter({ sportId, ...options } = {}) {
  let phone
  const prepare = async (runtime) => (phone = await startRideOn(runtime, sportId))
  await renderApp({ route: 'LiveCounter', prepare, ...options })
  return phone
}

test('a water sport shows the speed in the water unit', async () => {
  const { rider } = await renderCounter()

  await act(() => rider.move(5, 10))

  expect(screen.getByLabelText('Speed 19.4 kn')).toBeOnTheScreen()
})

test('a ride on wheels shows the speed beneath a pace', async () => {
  const { rider } = await renderCounter({ sportId: 'cycling', user: { unitsLand: 'pace_km' } })

  await act(() => rider.move(5, 10))

  expect(screen.getByLabelText('Pace 1:40 min/km 36.0 km/h')).toBeOnTheScreen()
})

test('GPS loss shows a banner and a dash for the speed', async () => {
  const { rider } = await renderCounter()

  await act(() => rider.wait(15))

  expect(screen.getByText('GPS signal lost')).toBeOnTheScreen()
  expect(screen.getByLabelText('Speed – kn')).toBeOnTheScreen()
})

test('a revoked token shows a banner over the running counter', async () => {
  const { store } = await renderCounter()

  await act(async () => store.dispatch(tokenRevoked()))

  expect(screen.getByText('You were signed out')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('the hidden map does not render as fixes arrive', async () => {
  const MapView = jest.fn(() => <View />)
  const { rider } = await renderCounter({ services: { MapView } })
  await act(() => rider.move(2, 10))
  MapView.mockClear()

  await act(() => rider.move(30, 10))

  expect(MapView).not.toHaveBeenCalled()
})

test('the touch lock ignores a tap and opens on a hold', async () => {
  await renderCounter()
  await pressButton('Lock the screen')

  await pressButton('Hold to unlock')
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull()

  fireEvent(screen.getByRole('button', { name: 'Hold to unlock' }), 'longPress')
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('Finish asks before it ends the ride', async () => {
  const { getRecording } = await renderCounter()

  await pressButton('Finish')

  expect(screen.getByText('Finish this session?')).toBeOnTheScreen()
  expect(getRecording().session).not.toBeNull()
})

test('the screen stays on only while the counter is open', async () => {
  const { services } = await renderCounter()
  expect(services.keepAwake.isActive).toBe(true)

  await pressButton('Hide the counter and keep recording')

  expect(services.keepAwake.isActive).toBe(false)
  expect(screen.getByRole('button', { name: 'Back to the counter' })).toBeOnTheScreen()
})
