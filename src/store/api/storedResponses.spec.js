import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { TEST_START_T } from '../../../dev/test/testServices'
import { signedIn } from '../auth/authSlice'
import { requestOrReadStored } from './storedResponses'

const mockApi = setUpMockApi()
const requestPage = (store) => store.dispatch(requestOrReadStored({ url: '/api/page' }))

async function startWithStoredPage() {
  const runtime = await startTestRuntime()
  mockApi.respond('get', '/api/page', { name: 'Tarifa' })
  await requestPage(runtime.store)
  return runtime
}

test('a page seen once opens offline, with the time of its response', async () => {
  const { store, services } = await startWithStoredPage()

  services.networkStatus.setOnline(false)

  expect(await requestPage(store)).toEqual({ data: { name: 'Tarifa', storedT: TEST_START_T } })
})

test('another account does not get the stored page', async () => {
  const { store, services } = await startWithStoredPage()

  services.networkStatus.setOnline(false)
  store.dispatch(signedIn({ ...TEST_USER, id: 'another' }))

  expect(await requestPage(store)).toHaveProperty('error')
})

test('a page that the server now refuses is deleted', async () => {
  const { store, services } = await startWithStoredPage()
  mockApi.respond('get', '/api/page', { code: 'not_found' }, 404)
  await requestPage(store)

  services.networkStatus.setOnline(false)

  expect(await requestPage(store)).toHaveProperty('error')
})
