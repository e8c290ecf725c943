import { act, screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { renderApp } from '../../../dev/test/renderApp'
import { realtimeEventReceived } from '../../store/realtime/realtimeActions'

const mockApi = setUpMockApi()
const RIDE_PATH = '/api/live/rides/ride-1'
const RIDE = {
  sessionId: 'ride-1',
  owner: { id: 'rider-2', displayName: 'Tomás Kessler', avatarMediaId: null },
  sportId: 'kitesurf',
  spotName: 'Los Lances',
  isPaused: false,
  isExact: true,
  position: { lat: 36.02, lon: -5.63 },
  trace: [],
  lastAt: '2026-07-15T12:00:00Z',
  ageSec: 0,
  speedMs: 10,
  movingSec: 600,
  distanceM: 5000,
  maxSpeedMs: 12,
  bestJumpHeightM: null,
}

async function renderRide(changes) {
  mockApi.respond('get', RIDE_PATH, { ...RIDE, ...changes })
  const runtime = await renderApp({ route: 'LiveRide', params: { sessionId: RIDE.sessionId } })
  await screen.findByText('Tomás Kessler')
  const receiveEvent = (type, payload) =>
    act(async () => runtime.store.dispatch(realtimeEventReceived({ type, payload })))
  return { ...runtime, receiveEvent }
}

test('an event updates the figures', async () => {
  const { receiveEvent } = await renderRide()

  await receiveEvent('live.position', { ...RIDE, lastAt: '2026-07-15T12:00:10Z', distanceM: 5100 })

  expect(await screen.findByLabelText('Distance 5.10 km')).toBeOnTheScreen()
})

test('an event that arrives out of order is ignored', async () => {
  const { receiveEvent } = await renderRide()

  await receiveEvent('live.position', { ...RIDE, lastAt: '2026-07-15T11:59:50Z', distanceM: 4000 })

  expect(screen.getByLabelText('Distance 5.00 km')).toBeOnTheScreen()
})

test('the badge stops saying LIVE when the last position turns 5 min old', async () => {
  const { services } = await renderRide({ ageSec: 299 })
  expect(screen.getByText('LIVE')).toBeOnTheScreen()

  await act(async () => services.clock.advance(2000))

  expect(screen.getByText('No signal')).toBeOnTheScreen()
})

test('a masked ride explains why it has no position', async () => {
  await renderRide({ sportId: 'running', position: null })

  expect(screen.getByText(/hidden near the start/)).toBeOnTheScreen()
})

test('a ride that ends leaves the screen', async () => {
  const { receiveEvent } = await renderRide()
  mockApi.respond('get', RIDE_PATH, { code: 'not_live' }, 404)

  await receiveEvent('live.ended', { sessionId: RIDE.sessionId })

  expect(await screen.findByText('Not live any more')).toBeOnTheScreen()
})
