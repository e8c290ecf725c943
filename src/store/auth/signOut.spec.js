import { waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { api as serverApi } from '../api/generated/api'
import { signOut } from './signOut'

const api = setUpMockApi()

it('revokes the login on the server once the phone is back online', async () => {
  const revokedTokens = []
  api.respond('post', '/api/auth/sign-out', async ({ request }) => {
    revokedTokens.push((await request.json()).refreshToken)
    return new HttpResponse(null, { status: 204 })
  })
  const { store, services } = await startTestRuntime()
  services.networkStatus.setOnline(false)
  await store.dispatch(signOut())

  services.networkStatus.setOnline(true)

  await waitFor(() => expect(revokedTokens).toContain('test-refresh-token'))
})

it("drops the account's cached responses", async () => {
  api.respond('get', '/api/sports', { sports: [] })
  const { store } = await startTestRuntime()
  await store.dispatch(serverApi.endpoints.listSports.initiate())

  await store.dispatch(signOut())

  expect(serverApi.endpoints.listSports.select()(store.getState()).data).toBeUndefined()
})
