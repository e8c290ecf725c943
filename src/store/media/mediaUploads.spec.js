import { addListener } from '@reduxjs/toolkit'
import { waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { createFakeFileSystem } from '../../../dev/fakes/fakeStorage'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { buildPickedPhoto, respondToUpload } from '../../../dev/test/testMedia'
import { startTestRide } from '../../../dev/test/testRide'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { runSessionMutation } from '../../../dev/test/testSessions'
import { finishRecording } from '../recording/recordingThunks'
import { selectToastMessage, toastShown } from '../toast/toastSlice'
import { readMedia } from './mediaRows'
import { queueUpload } from './mediaUploads'

const mockApi = setUpMockApi()

const readOwnMedia = ({ services }, id) => readMedia({ services, userId: TEST_USER.id }, id)
const waitForState = (runtime, id, state) =>
  waitFor(async () => expect((await readOwnMedia(runtime, id)).state).toBe(state))

async function queueOfflineUploads(count) {
  const runtime = await startTestRuntime()
  runtime.services.networkStatus.setOnline(false)
  const ids = []
  while (ids.length < count) ids.push(await runtime.store.dispatch(queueUpload(buildPickedPhoto())))
  return { runtime, ids }
}

test('a queued photo is shown from its local file', async () => {
  const { runtime, ids } = await queueOfflineUploads(1)
  expect(await readOwnMedia(runtime, ids[0])).toMatchObject({ state: 'pending', thumbnailUri: buildPickedPhoto().uri })
})

test('a queued photo is uploaded after a restart, and its local file is deleted', async () => {
  const { runtime, ids } = await queueOfflineUploads(1)
  mockApi.respond('put', '/api/media/:id', respondToUpload)
  const { database, fileSystem } = runtime.services
  await waitForState(await startTestRuntime({ services: { database, fileSystem } }), ids[0], 'uploaded')
  await waitFor(() => expect(fileSystem.getStoredFileUri(`${ids[0]}.jpg`)).toBeUndefined())
})

test('a rejected upload is sent once, explained, and does not stop the queue', async () => {
  const { runtime, ids } = await queueOfflineUploads(2)
  const rejectUpload = jest.fn(() => HttpResponse.json({ code: 'photo_unreadable' }, { status: 422 }))
  mockApi.respond('put', '/api/media/:id', respondToUpload)
  mockApi.respond('put', `/api/media/${ids[0]}`, rejectUpload)
  runtime.services.networkStatus.setOnline(true)
  await waitForState(runtime, ids[1], 'uploaded')
  await waitForState(runtime, await runtime.store.dispatch(queueUpload(buildPickedPhoto())), 'uploaded')
  expect(rejectUpload).toHaveBeenCalledTimes(1)
  expect(selectToastMessage(runtime.store.getState())).toMatch(/damaged/)
})

describe('with the storage quota used up', () => {
  const QUOTA_MESSAGE = /photo and video storage is full/
  const rejectOverQuota = () => HttpResponse.json({ code: 'media_quota_exceeded' }, { status: 422 })

  /** Resolves, once `count` queued photos are rejected, to the runtime and a list that collects its toasts. */
  async function rejectQueuedUploads(count) {
    const { runtime, ids } = await queueOfflineUploads(count)
    const messages = []
    const effect = ({ payload }) => void messages.push(payload)
    runtime.store.dispatch(addListener({ actionCreator: toastShown, effect }))
    mockApi.respond('put', '/api/media/:id', rejectOverQuota)
    runtime.services.networkStatus.setOnline(true)
    for (const id of ids) await waitForState(runtime, id, 'rejected')
    return { runtime, messages }
  }

  test('the error is shown once for all queued files', async () => {
    const { messages } = await rejectQueuedUploads(3)
    expect(messages).toEqual([expect.stringMatching(QUOTA_MESSAGE)])
  })

  test('the error is shown again after picking another file', async () => {
    const { runtime, messages } = await rejectQueuedUploads(1)
    await runtime.store.dispatch(queueUpload(buildPickedPhoto()))
    await waitFor(() => expect(messages).toHaveLength(2))
  })
})

test.each([
  [{ byteCount: 10 * 1024 * 1024 + 1 }, 'A photo can be up to 10 MB.'],
  [{ kind: 'video', byteCount: 50 * 1024 * 1024 + 1 }, 'A video can be up to 50 MB.'],
  [{ kind: 'video', durationSec: 61 }, 'Videos can be up to 60 seconds long.'],
])('%j is refused before it is queued', async (changes, expectedMessage) => {
  const { store } = await startTestRuntime()
  expect(await store.dispatch(queueUpload(buildPickedPhoto(changes)))).toBeNull()
  expect(selectToastMessage(store.getState())).toBe(expectedMessage)
})

test('a photo that cannot be queued on a full disk shows an error, and leaves no file', async () => {
  const entries = new Map()
  const { store, services } = await startTestRuntime({ services: { fileSystem: createFakeFileSystem({ entries }) } })
  services.database.setDiskFull(true)
  await store.dispatch(queueUpload(buildPickedPhoto()))
  expect(selectToastMessage(store.getState())).toMatch(/could not save/)
  expect(entries.size).toBe(0)
})

describe('a photo of a draft', () => {
  async function queueDraftPhoto() {
    mockApi.respond('put', '/api/media/:id', respondToUpload)
    const runtime = await startTestRide()
    const draftId = await runtime.store.dispatch(finishRecording())
    const id = await runtime.store.dispatch(queueUpload(buildPickedPhoto(), { draftId }))
    // It is larger, so the queue reaches it after the draft's photo.
    const laterId = await runtime.store.dispatch(queueUpload(buildPickedPhoto({ byteCount: 4 })))
    await waitForState(runtime, laterId, 'uploaded')
    return { runtime, draftId, id }
  }

  test('stays on the phone, where no cleanup of unused files removes it', async () => {
    const { runtime, id } = await queueDraftPhoto()
    expect(await readOwnMedia(runtime, id)).toMatchObject({ state: 'pending' })
  })

  test('is uploaded once the draft is saved', async () => {
    const { runtime, draftId, id } = await queueDraftPhoto()
    await runSessionMutation(runtime.store, 'saveSession', { id: draftId, photoIds: [id] })
    await waitFor(async () => expect(await readOwnMedia(runtime, id)).toMatchObject({ state: 'uploaded' }))
  })
})
