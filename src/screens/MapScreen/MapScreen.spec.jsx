import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton, pressByRole } from '../../../dev/test/pressControls'
import { recordRequests } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { TEST_USER } from '../../../dev/test/testRuntime'
import { TEST_API_URL, TEST_START_T } from '../../../dev/test/testServices'
import { navigationRef } from '../../navigation/RootNavigator'
import { selectMapPreferences } from '../../store/map/mapPreferencesSlice'
import { spotCacheApi } from '../../store/spots/spotCacheApi'

const api = setUpMockApi()

const HOME = { homeLat: 36.05, homeLon: -5.65, timeZone: 'Europe/Madrid', unitsWater: 'knots' }
const PREMIUM = { premiumUntil: '2030-01-01T00:00:00Z' }
const SPOT = { id: 'valdevaqueros', name: 'Valdevaqueros', region: 'Tarifa', lat: 36.07, lon: -5.69 }
const SOURCES = [{ name: 'GFS', runAt: '2026-07-15T09:00:00Z', isStale: false }]
const WIND_MAP = {
  bounds: [-6, 35, -5, 37],
  imagePath: '/api/wind-map/token.png',
  arrows: [{ lat: 36, lon: -5.6, windKn: 20, dirDeg: 90 }],
  lastAt: '2026-07-19T00:00:00Z',
  sources: SOURCES,
}

function buildStation(ageMinutes) {
  const measuredAt = new Date(TEST_START_T - ageMinutes * 60_000).toISOString()
  const latest = { measuredAt, windKn: 30, averageKn: 26, gustKn: 33, dirDeg: 90, tempC: 17 }
  return { id: 'harbour', name: 'Harbour', lat: 36.01, lon: -5.5, latest }
}

const getMapProps = () => screen.getByTestId('map').props

async function renderMap({ user, prepare } = {}) {
  const runtime = await renderApp({
    route: 'Tabs',
    params: { screen: 'Map' },
    user: { ...TEST_USER, ...HOME, ...user },
    prepare,
  })
  await screen.findByTestId('map')
  return runtime
}

beforeEach(() => api.respond('get', '/api/stations', { items: [buildStation(2)] }))

describe('spots', () => {
  beforeEach(() => api.respond('get', '/api/spot-markers', { spots: [SPOT], clusters: [] }))

  it('sets the forecast beside the measured wind of a selected spot', async () => {
    const hours = [{ at: new Date(TEST_START_T).toISOString(), windKn: 22, dirDeg: 90 }]
    api.respond('get', '/api/spots/valdevaqueros/forecast', { sources: SOURCES, hours })
    api.respond('get', '/api/stations/nearby', { items: [buildStation(2)] })
    await renderMap()
    await pressButton('Valdevaqueros')
    expect(await screen.findByText('22 kn E')).toBeVisible()
    expect(await screen.findByText('26 kn E')).toBeVisible()
  })

  it('zooms in on a cluster', async () => {
    api.respond('get', '/api/spot-markers', { spots: [SPOT], clusters: [{ lat: 36.07, lon: -5.7, spotCount: 4 }] })
    await renderMap()
    await pressButton('5 spots, zoom in')
    expect(getMapProps().camera).toEqual({ center: [-5.7, 36.07], zoom: 11 })
  })

  it('hides a layer that is switched off', async () => {
    await renderMap()
    await screen.findByRole('button', { name: 'Valdevaqueros' })
    await pressByRole('checkbox', 'Spots')
    expect(screen.queryByRole('button', { name: 'Valdevaqueros' })).toBeNull()
  })
})

it('shows cached spots offline', async () => {
  await renderMap({ prepare: ({ store }) => store.dispatch(spotCacheApi.endpoints.cacheSpots.initiate([SPOT])) })
  expect(await screen.findByText('Offline: showing saved spots')).toBeVisible()
  expect(await screen.findByRole('button', { name: 'Valdevaqueros' })).toBeVisible()
})

it('requests nothing while another screen covers it', async () => {
  const requests = recordRequests(api, '/api/spot-markers', { spots: [SPOT], clusters: [] })
  await renderMap()
  await screen.findByRole('button', { name: 'Valdevaqueros' })
  const { onViewportChange } = getMapProps()
  await act(async () => navigationRef.navigate('About'))
  await act(async () => onViewportChange({ center: [3, 43], zoom: 9, bounds: [2.8, 42.8, 3.2, 43.2] }))
  await act(async () => onViewportChange({ center: [8, 54], zoom: 9, bounds: [7.8, 53.8, 8.2, 54.2] }))
  await act(async () => navigationRef.goBack())
  await waitFor(() => expect(requests.map(({ south }) => Math.floor(south))).toEqual([35, 53]))
})

describe('stations', () => {
  it('opens a station from its average wind', async () => {
    await renderMap()
    await pressButton('Harbour station: 26 kn, East')
    fireEvent.press(screen.getByText('Harbour'))
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'StationDetail', params: { stationId: 'harbour' } })
  })

  it('marks a reading of more than 30 minutes as old', async () => {
    api.respond('get', '/api/stations', { items: [buildStation(31)] })
    await renderMap()
    expect(await screen.findByRole('button', { name: /Harbour station, old reading/ })).toBeVisible()
  })

  it('stores and applies the marker style', async () => {
    const { store } = await renderMap()
    await pressButton('Map style')
    await pressByRole('radio', 'Gusts')
    expect(selectMapPreferences(store.getState()).stationStyle).toBe('gusts')
    expect(await screen.findByText('33', { includeHiddenElements: true })).toBeOnTheScreen()
  })
})

describe('wind map', () => {
  async function renderWindMap({ user, windMap = WIND_MAP } = {}) {
    const requests = recordRequests(api, '/api/wind-map', windMap)
    await renderMap({ user: { ...PREMIUM, ...user } })
    await pressByRole('checkbox', 'Wind map')
    await waitFor(() => expect(getMapProps().sources.windField).toBeDefined())
    return requests
  }

  it("loads from the map's notice after a failure", async () => {
    api.respond('get', '/api/spot-markers', { spots: [], clusters: [] })
    api.respond('get', '/api/wind-map', { code: 'internal_error' }, 500)
    await renderMap({ user: PREMIUM })
    await pressByRole('checkbox', 'Wind map')
    const notice = await screen.findByText('Part of the map did not load')
    api.respond('get', '/api/wind-map', WIND_MAP)

    fireEvent.press(notice)

    await waitFor(() => expect(getMapProps().sources.windField).toBeDefined())
  })

  it('opens the paywall for a free rider', async () => {
    await renderMap()
    await pressByRole('checkbox', 'Wind map')
    expect(await screen.findByText('See where it blows')).toBeVisible()
  })

  it('draws the field from an absolute URL, with its source and age', async () => {
    await renderWindMap()
    expect(getMapProps().sources.windField.url).toBe(TEST_API_URL + WIND_MAP.imagePath)
    expect(screen.getByText(/GFS · issued 3/)).toBeVisible()
  })

  it("labels the legend in the rider's unit", async () => {
    await renderWindMap({ user: { unitsWater: 'kmh' } })
    expect(screen.getByLabelText('Colours show speed, from 0 km/h to 70 km/h')).toBeVisible()
  })

  it('steps one hour for a screen reader', async () => {
    const requests = await renderWindMap()
    fireEvent(screen.getByLabelText('Forecast time'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
    await waitFor(() => expect(requests.at(-1).at).toBe('2026-07-15T13:00:00.000Z'))
  })

  it('opens tomorrow afternoon on the home region', async () => {
    const requests = await renderWindMap()
    await pressButton('Show my position')
    await pressButton('Tomorrow')
    await waitFor(() => expect(requests.at(-1).at).toBe('2026-07-16T12:00:00.000Z'))
    expect(getMapProps().camera.center).toEqual([HOME.homeLon, HOME.homeLat])
  })

  it('says when there is no forecast', async () => {
    await renderWindMap({ windMap: { ...WIND_MAP, arrows: [], sources: [] } })
    expect(screen.getByText('No forecast for this area at this time')).toBeVisible()
  })
})
