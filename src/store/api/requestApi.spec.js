import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { selectIsTokenRevoked } from '../auth/authSlice'
import { completeSignIn } from '../auth/authThunks'
import { getAccessToken, requestApi } from './requestApi'

const REQUEST = { url: '/api/probe' }
const createTokens = (name) => ({ accessToken: name, accessTokenLifetimeSec: 900, refreshToken: `${name}-refresh` })
const createResponse = (status, json = {}) => ({ status, body: JSON.stringify(json) })

/** The server accepts only the access token 'new', which `refresh` issues by default. */
async function startWithExpiredToken() {
  const refresh = jest.fn(async () => createResponse(200, createTokens('new')))
  const probe = jest.fn(async (authorization) => createResponse(authorization === 'Bearer new' ? 200 : 401))
  const sendRequest = async ({ url, headers }) => {
    if (url.endsWith('/api/auth/refresh')) return refresh()
    if (url.endsWith(REQUEST.url)) return probe(headers.Authorization)
    throw new Error(`no handler for ${url}`)
  }
  const transport = { sendRequest, openSocket: () => ({ send() {}, close() {} }) }
  const runtime = await startTestRuntime({ user: null, services: { transport } })
  await runtime.store.dispatch(completeSignIn({ user: TEST_USER, tokens: createTokens('old') }))
  return { ...runtime, refresh, probe }
}

it('shares one refresh between concurrent requests', async () => {
  const { store, refresh } = await startWithExpiredToken()

  const results = await Promise.all([1, 2, 3].map(() => store.dispatch(requestApi(REQUEST))))

  expect(results).toEqual([{ data: {} }, { data: {} }, { data: {} }])
  expect(refresh).toHaveBeenCalledTimes(1)
})

it('refreshes an access token whose lifetime has passed before handing it out', async () => {
  const { store, services } = await startWithExpiredToken()

  services.clock.setTime(services.clock.now() + 900_000)

  expect(await store.dispatch(getAccessToken())).toBe('new')
})

it.each([
  ['is lost', () => Promise.reject(new Error('timeout'))],
  ['is a 503', async () => createResponse(503)],
  ['is a 403 from a proxy', async () => createResponse(403)],
])('stays signed in when the refresh response %s', async (_description, fail) => {
  const { store, refresh } = await startWithExpiredToken()
  refresh.mockImplementationOnce(fail)

  await store.dispatch(requestApi(REQUEST))

  expect(await store.dispatch(requestApi(REQUEST))).toEqual({ data: {} })
})

it('marks the token revoked when the refresh answers 401', async () => {
  const { store, refresh } = await startWithExpiredToken()
  refresh.mockResolvedValue(createResponse(401))

  await store.dispatch(requestApi(REQUEST))

  expect(selectIsTokenRevoked(store.getState())).toBe(true)
})

it('keeps a sign-in that happens while a refused refresh is in flight', async () => {
  const { store, refresh } = await startWithExpiredToken()
  refresh.mockImplementationOnce(async () => {
    await store.dispatch(completeSignIn({ user: TEST_USER, tokens: createTokens('new') }))
    return createResponse(401)
  })

  expect(await store.dispatch(requestApi(REQUEST))).toEqual({ data: {} })
})

it("never retries a request with another account's token", async () => {
  const { store, probe } = await startWithExpiredToken()
  probe.mockImplementationOnce(async () => {
    await store.dispatch(completeSignIn({ user: { ...TEST_USER, id: 'other' }, tokens: createTokens('new') }))
    return createResponse(401)
  })

  const { error } = await store.dispatch(requestApi(REQUEST))

  expect(error.code).toBe('signed_out')
  expect(probe.mock.calls).toEqual([['Bearer old']])
})

it('does not send a request whose userId is not signed in', async () => {
  const { store, probe } = await startWithExpiredToken()

  await store.dispatch(requestApi({ ...REQUEST, userId: 'other' }))

  expect(probe).not.toHaveBeenCalled()
})
