import { waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { buildConversation, buildMessage, createMessageEvent, serveConversation } from '../../../dev/test/testMessages'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { signedIn } from '../auth/authSlice'
import { realtimeConnected } from '../realtime/realtimeActions'
import { refreshConversations } from './conversationSync'
import {
  conversationRead,
  conversationReceived,
  selectConversation,
  selectUnreadMessageCount,
} from './conversationsSlice'
import { readThread } from './messageRows'

const mockApi = setUpMockApi()

/** Starts with one conversation that has one unread message. */
async function startSyncedRuntime() {
  const server = serveConversation(mockApi)
  const { store, services } = await startTestRuntime()
  await store.dispatch(refreshConversations())
  return { store, services, server, getUnreadCount: () => selectUnreadMessageCount(store.getState()) }
}

test('a message that arrives twice is counted once', async () => {
  const { store, getUnreadCount } = await startSyncedRuntime()
  store.dispatch(createMessageEvent(buildMessage(2)))
  store.dispatch(createMessageEvent(buildMessage(2)))
  expect(getUnreadCount()).toBe(2)
})

test('a gap in the sequence fetches the true count', async () => {
  const { store, server, getUnreadCount } = await startSyncedRuntime()
  server.messages.push(buildMessage(2), buildMessage(3))
  store.dispatch(createMessageEvent(buildMessage(3)))
  await waitFor(() => expect(getUnreadCount()).toBe(3))
})

test('a reconnection fetches what was missed', async () => {
  const { store, server, getUnreadCount } = await startSyncedRuntime()
  server.messages.push(buildMessage(2))
  store.dispatch(realtimeConnected())
  await waitFor(() => expect(getUnreadCount()).toBe(2))
})

test('a response older than an event does not undo it', async () => {
  const { store } = await startSyncedRuntime()
  store.dispatch(createMessageEvent(buildMessage(2)))
  store.dispatch(conversationReceived(buildConversation()))
  expect(selectConversation(store.getState(), 'direct').lastMessage.sequence).toBe(2)
})

test('a muted conversation stays out of the badge', async () => {
  const { store, getUnreadCount } = await startSyncedRuntime()
  store.dispatch(conversationReceived(buildConversation({ isMuted: true, lastReadSequence: 0, unreadCount: 1 })))
  expect(getUnreadCount()).toBe(0)
})

test('a conversation read offline is reported after a restart', async () => {
  const { store, services, server } = await startSyncedRuntime()
  services.networkStatus.setOnline(false)
  store.dispatch(conversationRead({ id: 'direct', sequence: 1 }))
  await startTestRuntime({ services: { database: services.database } })
  await waitFor(() => expect(server.membership.lastReadSequence).toBe(1))
})

test('a conversation that the server no longer lists is deleted with its messages', async () => {
  const { store, services } = await startSyncedRuntime()
  store.dispatch(createMessageEvent(buildMessage(2)))
  mockApi.respond('get', '/api/conversations', { items: [], nextCursor: null })
  await store.dispatch(refreshConversations())
  expect(await readThread({ database: services.database, userId: TEST_USER.id }, 'direct')).toEqual([])
})

test("another account on the phone sees none of the first account's conversations", async () => {
  const { store, services } = await startSyncedRuntime()
  services.networkStatus.setOnline(false)
  store.dispatch(signedIn({ ...TEST_USER, id: 'other-user' }))
  await store.dispatch(refreshConversations())
  expect(selectConversation(store.getState(), 'direct')).toBeUndefined()
})
