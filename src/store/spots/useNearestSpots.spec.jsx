import { act, renderHook, waitFor } from '@testing-library/react-native'
import { Provider } from 'react-redux'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { useNearestSpots } from './useNearestSpots'

const mockApi = setUpMockApi()
const SPOTS = [
  { id: 'valdevaqueros', name: 'Valdevaqueros', region: 'Tarifa', lat: 36.0665, lon: -5.686 },
  { id: 'los-lances', name: 'Los Lances', region: 'Tarifa', lat: 36.03, lon: -5.6252 },
  { id: 'taveuni', name: 'Taveuni', region: 'Fiji', lat: -16.8, lon: -179.995 },
]

async function renderOfflineAfterOneLaunchOnline(position) {
  mockApi.respond('get', '/api/spots', { items: SPOTS })
  const { store, services } = await startTestRuntime()
  await waitFor(async () => expect(await services.database.query('SELECT id FROM spots')).toHaveLength(3))
  await act(async () => services.networkStatus.setOnline(false))
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>
  const { result } = renderHook(() => useNearestSpots(position), { wrapper })
  await waitFor(() => expect(result.current.spots).toHaveLength(3))
  return result.current
}

test('suggests the nearest spot offline', async () => {
  const { suggestedSpot } = await renderOfflineAfterOneLaunchOnline({ lat: 36.031, lon: -5.63 })

  expect(suggestedSpot.id).toBe('los-lances')
})

test('suggests no spot beyond 3 km', async () => {
  const { suggestedSpot } = await renderOfflineAfterOneLaunchOnline({ lat: 36.0, lon: -5.6252 })

  expect(suggestedSpot).toBeNull()
})

test('suggests a spot across the antimeridian', async () => {
  const { suggestedSpot } = await renderOfflineAfterOneLaunchOnline({ lat: -16.8, lon: 179.995 })

  expect(suggestedSpot.id).toBe('taveuni')
})
