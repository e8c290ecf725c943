import { addListener } from '@reduxjs/toolkit'
import { waitFor } from '@testing-library/react-native'

import { flushPromises } from '../../../dev/test/flushPromises'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { selectIsTokenRevoked, signedOut } from '../auth/authSlice'
import { realtimeConnected, realtimeEventReceived } from './realtimeActions'

/** Every HTTP request gets a 401, so a token refresh finds the login revoked. */
async function startClient() {
  const sockets = []
  const transport = {
    sendRequest: async ({ url }) => ({ status: url.endsWith('/auth/refresh') ? 401 : 503, body: '{}' }),
    openSocket(url, handlers) {
      const emit = (type, payload = {}) => handlers.onMessage(JSON.stringify({ type, payload }))
      sockets.push({ url, emit, send: jest.fn(), close: jest.fn(), ...handlers })
      return sockets.at(-1)
    },
  }
  const { store, services } = await startTestRuntime({ services: { transport } })
  const actions = []
  store.dispatch(addListener({ predicate: () => true, effect: (action) => actions.push(action) }))
  await waitFor(() => expect(sockets).toHaveLength(1))
  return { store, clock: services.clock, sockets, actions }
}

async function startConnectedClient() {
  const client = await startClient()
  client.sockets[0].emit('ready')
  await flushPromises()
  return client
}

test('the token goes in the first frame and not in the URL', async () => {
  const [socket] = (await startClient()).sockets
  socket.onOpen()
  expect(socket.url).toBe('ws://localhost:9/api/socket')
  expect(JSON.parse(socket.send.mock.calls[0][0])).toEqual({ token: expect.any(String) })
})

test('the connection and each event become actions', async () => {
  const { sockets, actions } = await startConnectedClient()
  sockets[0].emit('example', { count: 1 })
  expect(actions).toContainEqual(realtimeConnected())
  expect(actions).toContainEqual(realtimeEventReceived({ type: 'example', payload: { count: 1 } }))
})

test('a heartbeat is answered', async () => {
  const [socket] = (await startConnectedClient()).sockets
  socket.emit('heartbeat')
  expect(socket.send).toHaveBeenCalledTimes(1)
})

test('a failed connection is retried only after the backoff', async () => {
  const { sockets, clock } = await startClient()
  sockets[0].onClose(1006)
  await flushPromises()
  expect(sockets).toHaveLength(1)
  clock.advance(2000)
  await waitFor(() => expect(sockets).toHaveLength(2))
})

test('a socket that is silent for a minute is replaced', async () => {
  const { sockets, clock } = await startConnectedClient()
  clock.advance(60_000)
  await waitFor(() => expect(sockets).toHaveLength(2))
  expect(sockets[0].close).toHaveBeenCalled()
})

test('a socket closed for a revoked login marks the token as revoked', async () => {
  const { store, sockets } = await startConnectedClient()
  sockets[0].onClose(4401)
  await waitFor(() => expect(selectIsTokenRevoked(store.getState())).toBe(true))
})

test('no event is dispatched after signing out', async () => {
  const { store, sockets, actions } = await startConnectedClient()
  store.dispatch(signedOut())
  sockets[0].emit('example')
  expect(actions.filter(realtimeEventReceived.match)).toEqual([])
})
