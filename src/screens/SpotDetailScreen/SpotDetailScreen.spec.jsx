import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton, pressByRole } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { TEST_FORECAST, TEST_SPOT, TEST_STATION } from '../../../dev/test/testSpots'
import { HOUR_MS } from '../../domain/durations'

const api = setUpMockApi()
const REVIEWS = { averageRating: null, reviewCount: 0, own: null, latest: [], photoIds: [] }
const ALERTS = { freeLimit: 3, items: [{ spot: TEST_SPOT, minKn: 15, lastFiredAt: null, isPaused: false }] }

beforeEach(() => {
  api.respond('get', '/api/spots/bay', TEST_SPOT)
  api.respond('get', '/api/spots/bay/forecast', TEST_FORECAST)
  api.respond('get', '/api/spots/bay/review-summary', REVIEWS)
  api.respond('get', '/api/stations/nearby', { items: [TEST_STATION] })
  api.respond('get', '/api/spot-alerts', { freeLimit: 3, items: [] })
})

const openSpot = (options) => renderApp({ route: 'SpotDetail', params: { spotId: 'bay' }, ...options })

it('sets the forecast beside the measured wind', async () => {
  await openSpot()

  expect(await screen.findByLabelText('Forecast 24 kn')).toBeOnTheScreen()
  expect(await screen.findByLabelText('Measured 26 kn')).toBeOnTheScreen()
  expect(screen.getByText('Good until 17:00')).toBeOnTheScreen()
})

it("shows the station's average as the measured wind, as the map does", async () => {
  const latest = { ...TEST_STATION.latest, windKn: 30, averageKn: 22 }
  api.respond('get', '/api/stations/nearby', { items: [{ ...TEST_STATION, latest }] })

  await openSpot()

  expect(await screen.findByLabelText('Measured 22 kn')).toBeOnTheScreen()
})

it('gives the distance of a station on the beach with a decimal', async () => {
  api.respond('get', '/api/stations/nearby', { items: [{ ...TEST_STATION, distanceM: 400 }] })

  await openSpot()

  expect(await screen.findByText(/^Measured at .*\(0\.4\skm\)/)).toBeOnTheScreen()
})

it('shows no data, not zero, without a forecast', async () => {
  api.respond('get', '/api/spots/bay/forecast', { sources: [], hours: [] })
  await openSpot()

  expect(await screen.findByLabelText('Forecast No data')).toBeOnTheScreen()
})

it('says so when a tidal spot has no gauge', async () => {
  await openSpot()

  expect(await screen.findByText(/^Tidal, no gauge nearby/)).toBeOnTheScreen()
})

it('opens offline after a restart, with its age', async () => {
  const { services } = await openSpot()
  await screen.findByLabelText('Forecast 24 kn')
  screen.unmount()

  await openSpot({
    services: { database: services.database },
    prepare: ({ services: { clock, networkStatus } }) => {
      networkStatus.setOnline(false)
      clock.setTime(clock.now() + HOUR_MS)
    },
  })

  expect(await screen.findByLabelText('Forecast 22 kn')).toBeOnTheScreen()
  expect(screen.getByText('You are offline. Last updated: 1 h ago.')).toBeOnTheScreen()
})

it("saves a threshold in knots after a step in the rider's unit", async () => {
  api.respond('get', '/api/spot-alerts', ALERTS)
  const bodies = recordRequestBodies(api, 'put', '/api/spot-alerts/bay', ALERTS)
  await openSpot({ user: { unitsWater: 'kmh' } })

  await pressButton('Alert from 28 km/h, change')
  await pressButton('More wind')
  await pressButton('Save')

  await waitFor(() => expect(bodies).toEqual([{ minKn: expect.closeTo(29 / 1.852) }]))
})

it('asks for a rating before it posts a review', async () => {
  const bodies = recordRequestBodies(api, 'put', '/api/spots/bay/reviews/mine', REVIEWS)
  await openSpot()
  await pressButton('Add review')

  await pressButton('Post review')
  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen()
  await pressByRole('radio', '4 stars')
  await pressButton('Post review')

  await waitFor(() => expect(bodies).toEqual([{ rating: 4, text: '', photoIds: [] }]))
})

it('keeps the text of a review that could not be sent', async () => {
  await openSpot()
  await pressButton('Add review')
  await pressByRole('radio', '5 stars')
  fireEvent.changeText(screen.getByLabelText('What should riders know?'), 'Wide launch')

  await pressButton('Post review')

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Wide launch')).toBeOnTheScreen()
})
