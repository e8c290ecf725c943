import { waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { selectUser } from '../auth/authSlice'
import { mergeAccountChanges, selectAccountChanges } from './accountChangesSlice'
import { changeAccount } from './accountSync'

const api = setUpMockApi()
let serverUser
let onPatch

beforeEach(() => {
  serverUser = TEST_USER
  onPatch = jest.fn()
  api.respond('get', '/api/me', () => HttpResponse.json(serverUser))
  api.respond('patch', '/api/me', async ({ request }) => {
    const changes = await request.json()
    const refusal = onPatch(changes)
    if (!refusal) serverUser = mergeAccountChanges(serverUser, changes)
    return refusal ?? HttpResponse.json(serverUser)
  })
})

const waitUntilSettled = (store) =>
  waitFor(() => expect(selectAccountChanges(store.getState(), TEST_USER.id)).toBeUndefined())

it('sends a change made offline after a restart', async () => {
  const { store, services, persistor } = await startTestRuntime()
  services.networkStatus.setOnline(false)
  store.dispatch(changeAccount({ unitsLand: 'pace_km' }))
  await persistor.flush()

  await startTestRuntime({ user: null, services: { database: services.database } })

  await waitFor(() => expect(serverUser.unitsLand).toBe('pace_km'))
})

it("combines a change made offline with another device's change", async () => {
  const { store, services } = await startTestRuntime()
  services.networkStatus.setOnline(false)
  store.dispatch(changeAccount({ notifyPrefs: { like: false } }))
  serverUser = { ...TEST_USER, appearance: 'dark', notifyPrefs: { mail: false } }

  services.networkStatus.setOnline(true)

  await waitUntilSettled(store)
  expect(selectUser(store.getState())).toMatchObject({ appearance: 'dark', notifyPrefs: { like: false, mail: false } })
})

it('keeps a change that is made while an earlier one is in flight', async () => {
  const { store } = await startTestRuntime()
  onPatch.mockImplementationOnce(() => void store.dispatch(changeAccount({ unitsWater: 'ms' })))

  store.dispatch(changeAccount({ unitsWater: 'mph' }))

  await waitUntilSettled(store)
  expect([serverUser.unitsWater, selectUser(store.getState()).unitsWater]).toEqual(['ms', 'ms'])
})

it('discards only the field that the server refuses', async () => {
  const { store, services } = await startTestRuntime()
  onPatch.mockReturnValueOnce(
    HttpResponse.json({ code: 'invalid_input', fields: { displayName: 'x' } }, { status: 422 }),
  )

  store.dispatch(changeAccount({ displayName: 'A\nB', defaultVisibility: 'private' }))

  await waitFor(() => {
    services.clock.advance(2000)
    expect(selectUser(store.getState()).displayName).toBe(TEST_USER.displayName)
  })
  expect(serverUser.defaultVisibility).toBe('private')
})

it("reports the phone's time zone", async () => {
  serverUser = { ...TEST_USER, timeZone: 'UTC' }

  await startTestRuntime()

  await waitFor(() => expect(serverUser.timeZone).toBe('Europe/Madrid'))
})

it("uses the phone's language before sign-in", async () => {
  const locale = { getLanguageTags: () => ['nl-NL', 'de-DE'], getTimeZone: () => 'UTC', usesMetricSystem: () => true }

  const { i18n } = await startTestRuntime({ user: null, services: { locale } })

  expect(i18n.language).toBe('de')
})

it("switches to the rider's language", async () => {
  const { store, i18n } = await startTestRuntime()

  store.dispatch(changeAccount({ language: 'fr' }))

  expect(i18n.language).toBe('fr')
  await waitUntilSettled(store)
})
