import { flushPromises } from '../../dev/test/flushPromises'
import { startTestRuntime } from '../../dev/test/testRuntime'
import { selectIsTokenRevoked, tokenRevoked } from './auth/authSlice'

test('a change of the persisted state is stored with every JS timer frozen', async () => {
  const { store, services } = await startTestRuntime()

  store.dispatch(tokenRevoked())
  await flushPromises()

  const relaunchedRuntime = await startTestRuntime({ user: null, services: { database: services.database } })
  expect(selectIsTokenRevoked(relaunchedRuntime.store.getState())).toBe(true)
})
