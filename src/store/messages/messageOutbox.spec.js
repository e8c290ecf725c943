import { waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { buildPickedPhoto, respondToUpload } from '../../../dev/test/testMedia'
import { serveConversation } from '../../../dev/test/testMessages'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { signedIn } from '../auth/authSlice'
import { queueUpload } from '../media/mediaUploads'
import { selectToastMessage } from '../toast/toastSlice'
import { discardMessage, queueMessage, retryMessage } from './messageOutbox'
import { readThread } from './messageRows'

const mockApi = setUpMockApi()

const wakeOutbox = (store) => store.dispatch((_dispatch, _getState, { messageOutbox }) => messageOutbox.wake())
const readOwnThread = ({ database }) => readThread({ database, userId: TEST_USER.id }, 'direct')

async function queueOffline(...texts) {
  const server = serveConversation(mockApi, { messages: [] })
  const { store, services } = await startTestRuntime()
  services.networkStatus.setOnline(false)
  for (const text of texts) await store.dispatch(queueMessage({ conversationId: 'direct', text }))
  return { store, services, server }
}

async function queuePhotoThenText(store) {
  const mediaId = await store.dispatch(queueUpload(buildPickedPhoto()))
  await store.dispatch(queueMessage({ conversationId: 'direct', mediaId }))
  await store.dispatch(queueMessage({ conversationId: 'direct', text: 'after' }))
  return mediaId
}

test('messages written offline go out in order after a restart', async () => {
  const { services, server } = await queueOffline('one', 'two', 'three')
  await startTestRuntime({ services: { database: services.database } })
  await waitFor(() => expect(server.messages.map(({ text }) => text)).toEqual(['one', 'two', 'three']))
})

test('a message whose response was lost is repeated under the same id, ahead of later ones', async () => {
  const { store, services } = await queueOffline('one', 'two')
  const requestedIds = []
  mockApi.respond('put', '/api/conversations/direct/messages/:id', ({ params }) => {
    requestedIds.push(params.id)
    return HttpResponse.error()
  })
  services.networkStatus.setOnline(true)
  await wakeOutbox(store)
  await wakeOutbox(store)
  const [first] = await readOwnThread(services)
  expect(requestedIds).toEqual([first.id, first.id])
})

test('a text waits for the upload of the photo written before it', async () => {
  const { store, services, server } = await queueOffline()
  mockApi.respond('put', '/api/media/:id', respondToUpload)
  const mediaId = await queuePhotoThenText(store)
  services.networkStatus.setOnline(true)
  await waitFor(() => expect(server.messages).toMatchObject([{ mediaId }, { text: 'after' }]))
})

test('a rejected photo fails its own message only', async () => {
  const { store, services } = await queueOffline()
  mockApi.respond('put', '/api/media/:id', { code: 'photo_unreadable' }, 422)
  await queuePhotoThenText(store)
  services.networkStatus.setOnline(true)
  await waitFor(async () =>
    expect(await readOwnThread(services)).toMatchObject([
      { text: 'after', sequence: 1 },
      { status: 'failed', errorCode: 'photo_unreadable' },
    ]),
  )
})

test("another account on the phone does not send the first account's messages", async () => {
  const { store, services, server } = await queueOffline('one')
  store.dispatch(signedIn({ ...TEST_USER, id: 'other-user' }))
  services.networkStatus.setOnline(true)
  await wakeOutbox(store)
  expect(server.messages).toEqual([])
})

test.each([
  ['sending', queueMessage],
  ['retrying', retryMessage],
  ['discarding', discardMessage],
])('%s a message on a full disk shows an error', async (_action, createThunk) => {
  const { store, services } = await queueOffline('one')
  const [message] = await readOwnThread(services)
  services.database.setDiskFull(true)

  await store.dispatch(createThunk(message))

  expect(selectToastMessage(store.getState())).toMatch(/could not save/)
})
