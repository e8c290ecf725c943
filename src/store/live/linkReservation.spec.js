import { waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { replaceTrackingLink, selectTrackingToken, setLiveSharing } from './liveSharing'

const mockApi = setUpMockApi()

function recordReservedTokens() {
  const tokens = []
  mockApi.respond('post', '/api/tracking-links', async ({ request }) => {
    tokens.push((await request.json()).token)
    return new HttpResponse(null, { status: 204 })
  })
  return tokens
}

test('a link that is switched on offline is reserved at the reconnection', async () => {
  const tokens = recordReservedTokens()
  const { store, services } = await startTestRuntime()
  services.networkStatus.setOnline(false)
  store.dispatch(setLiveSharing(true))

  services.networkStatus.setOnline(true)

  await waitFor(() => expect(tokens).toEqual([selectTrackingToken(store.getState())]))
})

test('a replacement link is reserved too', async () => {
  const tokens = recordReservedTokens()
  const { store } = await startTestRuntime()
  store.dispatch(setLiveSharing(true))
  await waitFor(() => expect(tokens).toHaveLength(1))

  store.dispatch(replaceTrackingLink())

  await waitFor(() => expect(tokens[1]).toBe(selectTrackingToken(store.getState())))
})
