import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { buildMediaResponse } from '../../../dev/test/testMedia'
import { buildMessage, serveConversation } from '../../../dev/test/testMessages'
import { realtimeEventReceived } from '../../store/realtime/realtimeActions'

const mockApi = setUpMockApi()

async function openConversation(options) {
  const server = serveConversation(mockApi, options)
  const runtime = await renderApp({ route: 'Conversation', params: { conversationId: 'direct' } })
  await screen.findByLabelText('Message')
  return { ...runtime, server }
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text)
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))
}

test('opening a conversation marks it as read', async () => {
  const { server } = await openConversation()
  await waitFor(() => expect(server.membership.lastReadSequence).toBe(1))
})

test('a refused message is marked, and goes out on a retry', async () => {
  await openConversation()
  mockApi.respond('put', '/api/conversations/direct/messages/:id', { code: 'invalid_input' }, 422)
  sendText('Hello')
  await pressButton('Not sent')
  const { messages } = serveConversation(mockApi)
  fireEvent.press(await screen.findByText('Try again'))
  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull())
  await waitFor(() => expect(messages.at(-1).text).toBe('Hello'))
})

test('a text over the limit stays in the field, with the reason', async () => {
  await openConversation()
  sendText('x'.repeat(4001))
  expect(await screen.findByText('Use at most 4000 characters.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Message').props.value).toHaveLength(4001)
})

test('a message that the server withholds disappears', async () => {
  const { store } = await openConversation()
  await screen.findByText('Message 1')
  mockApi.respond('get', '/api/conversations/direct/messages', { items: [], nextCursor: null, lastSequence: 1 })
  await act(async () => {
    store.dispatch(realtimeEventReceived({ type: 'conversation.update', payload: { conversationId: 'direct' } }))
  })
  await waitFor(() => expect(screen.queryByText('Message 1')).toBeNull())
})

test('a shared session that the viewer may not see says so', async () => {
  mockApi.respond('get', '/api/sessions/secret', { code: 'not_found' }, 404)
  await openConversation({ messages: [buildMessage(1, { kind: 'session', text: null, sessionId: 'secret' })] })
  expect(await screen.findByText('Not visible to you')).toBeOnTheScreen()
})

test('a web address in a message opens from its menu', async () => {
  const { services } = await openConversation({
    messages: [buildMessage(1, { text: 'See https://example.com/wind.' })],
  })
  await pressButton(/^See https/)
  fireEvent.press(await screen.findByText('Open link'))
  expect(services.outputs).toContainEqual({ type: 'openedUrl', url: 'https://example.com/wind' })
})

test('a video opens in the player', async () => {
  mockApi.respond('get', '/api/media/clip', buildMediaResponse('clip', { kind: 'video' }))
  await openConversation({ messages: [buildMessage(1, { kind: 'video', text: null, mediaId: 'clip' })] })
  await pressButton('Video')
  expect((await screen.findByTestId('video-player')).props.uri).toBe('http://localhost:9/api/media/clip/file')
})
