import { transport } from './transport'

const REQUEST = { method: 'POST', url: 'https://api.test/sessions', timeoutMs: 5000 }

function sendRequest(fields) {
  const request = { open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn() }
  global.XMLHttpRequest = jest.fn(() => request)
  return { response: transport.sendRequest({ ...REQUEST, ...fields }), request }
}

it('resolves an error status while JS timers are frozen', async () => {
  const { request, response } = sendRequest()
  Object.assign(request, { status: 503, response: 'busy' }).onload()
  expect(await response).toEqual({ status: 503, body: 'busy' })
})

it('sends the headers, the body and a native timeout', () => {
  const { request } = sendRequest({ headers: { Authorization: 'Bearer a' }, body: '{}' })
  expect(request.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer a')
  expect(request.send).toHaveBeenCalledWith('{}')
  expect(request.timeout).toBe(5000)
})

it('sends a form as multipart data', () => {
  const { request } = sendRequest({ form: { kind: 'photo' } })
  expect(request.send.mock.lastCall[0].get('kind')).toBe('photo')
})

it.each([
  ['onerror', 'network error'],
  ['ontimeout', 'timed out after 5000 ms'],
])('rejects on %s', async (handlerName, expectedMessage) => {
  const { request, response } = sendRequest()
  request[handlerName]()
  await expect(response).rejects.toThrow(expectedMessage)
})

it('passes on the text and the close code of socket events', () => {
  const socket = {}
  global.WebSocket = jest.fn(() => socket)
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() }
  transport.openSocket('wss://api.test/socket', handlers)
  socket.onmessage({ data: 'hello' })
  socket.onclose({ code: 1006 })
  expect([handlers.onMessage.mock.calls, handlers.onClose.mock.calls]).toEqual([[['hello']], [[1006]]])
})
