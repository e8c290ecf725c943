import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { chooseFilter, pressButton, pressByRole } from '../../../dev/test/pressControls'
import { recordRequests } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { TEST_USER } from '../../../dev/test/testRuntime'
import { TEST_FORECAST } from '../../../dev/test/testSpots'
import { navigationRef } from '../../navigation/RootNavigator'
import { spotCacheApi } from '../../store/spots/spotCacheApi'

const api = setUpMockApi()

const SPOT = {
  id: 'bolonia',
  name: 'Bolonia',
  region: 'Cádiz',
  lat: 36.08,
  lon: -5.77,
  timeZone: 'Europe/Madrid',
  waterType: 'chop',
  level: 'expert',
  openPeriods: [],
  distanceM: 12_000,
}
const WINTER_SPOT = { ...SPOT, id: 'lagoon', name: 'Lagoon', openPeriods: [{ fromMonth: 11, toMonth: 3 }] }

function renderFinder({ mode = 'search', user, prepare } = {}) {
  const home = { homeLat: 36.05, homeLon: -5.65 }
  return renderApp({ route: 'SpotFinder', params: { mode }, user: { ...TEST_USER, ...home, ...user }, prepare })
}

describe('search', () => {
  it('opens a result', async () => {
    api.respond('get', '/api/spots', { items: [SPOT] })
    await renderFinder()
    fireEvent.press(await screen.findByText('Bolonia'))
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'SpotDetail', params: { spotId: 'bolonia' } })
  })

  it('sends the text and the filters', async () => {
    const requests = recordRequests(api, '/api/spots', { items: [SPOT] })
    await renderFinder()
    fireEvent.changeText(screen.getByPlaceholderText('Spot or region'), ' bolo ')
    await chooseFilter('Any water', 'Waves')
    await chooseFilter('Any level', 'Beginner')
    await pressByRole('checkbox', 'Open now')
    const expectedQuery = { text: 'bolo', waterTypes: 'waves', levels: 'beginner', isOpenNow: 'true', lat: '36.05' }
    await waitFor(() => expect(requests.at(-1)).toMatchObject(expectedQuery))
  })

  it('offers to widen a search that finds nothing nearby', async () => {
    const requests = recordRequests(api, '/api/spots', { items: [] })
    await renderFinder()
    await chooseFilter('Anywhere', 'Within 25 km')
    await pressButton('Widen to 50 km')
    await waitFor(() => expect(requests.at(-1).maxDistanceKm).toBe('50'))
  })

  it('filters the cache offline', async () => {
    const prepare = ({ store }) => store.dispatch(spotCacheApi.endpoints.cacheSpots.initiate([SPOT, WINTER_SPOT]))
    await renderFinder({ prepare })
    await screen.findByText('Lagoon')
    await pressByRole('checkbox', 'Open now')
    expect(await screen.findByText('Bolonia')).toBeVisible()
    expect(screen.queryByText('Lagoon')).toBeNull()
  })
})

describe('best wind', () => {
  it("shows each day's good hours and peak wind", async () => {
    const day = {
      date: '2026-07-16',
      goodHourCount: 6,
      firstGoodAt: '2026-07-16T11:00:00Z',
      peak: { windKn: 24, dirDeg: 90 },
    }
    api.respond('get', '/api/best-wind', {
      sources: [],
      items: [{ spot: SPOT, hasAlert: true, goodHourCount: 6, days: [day] }],
    })
    await renderFinder({ mode: 'bestWind' })
    expect(await screen.findByRole('button', { name: /Bolonia/ })).toHaveTextContent(/Thu6 h24from (13|01):00/)
  })

  it('asks for a position when there is no home region', async () => {
    api.respond('get', '/api/best-wind', { sources: [], items: [] })
    await renderFinder({ mode: 'bestWind', user: { homeLat: null, homeLon: null } })
    expect(await screen.findByText('Where do you ride?')).toBeVisible()
  })

  it('loads on a retry after a failure', async () => {
    await renderFinder({ mode: 'bestWind' })
    await screen.findByText('That did not load')
    api.respond('get', '/api/best-wind', { sources: [], items: [] })
    await pressButton('Try again')
    expect(await screen.findByText('No spots nearby')).toBeVisible()
  })
})

describe('the local forecast', () => {
  it('is that of the home region', async () => {
    const requests = recordRequests(api, '/api/forecast', TEST_FORECAST)
    await renderFinder({ mode: 'forecast' })
    expect(await screen.findByLabelText(/^14:00, 24 kn/)).toBeVisible()
    expect(requests).toEqual([{ lat: '36.05', lon: '-5.65' }])
  })

  it('asks for a position when there is no home region', async () => {
    await renderFinder({ mode: 'forecast', user: { homeLat: null, homeLon: null } })
    expect(await screen.findByText('Where do you ride?')).toBeVisible()
  })

  it('offers a retry after a failure', async () => {
    await renderFinder({ mode: 'forecast' })
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible()
  })
})
