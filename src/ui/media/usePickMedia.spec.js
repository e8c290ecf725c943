import { screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPickedPhoto } from '../../../dev/test/testMedia'
import { serveConversation } from '../../../dev/test/testMessages'

const mockApi = setUpMockApi()

async function renderWithPicker(route, params) {
  const mediaPicker = {
    pickMedia: jest.fn(async () => []),
    captureMedia: jest.fn(async () => [buildPickedPhoto()]),
  }
  await renderApp({ route, params, services: { mediaPicker } })
  return mediaPicker
}

test('a photo from the camera is added to the form', async () => {
  await renderWithPicker('ManualSession')

  await pressButton('Add photos')
  await pressButton('Take a photo')

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen()
})

test('a form for photos offers no video', async () => {
  await renderWithPicker('ManualSession')

  await pressButton('Add photos')

  await screen.findByText('Take a photo')
  expect(screen.queryByText('Record a video')).toBeNull()
})

test('a conversation records a video of at most 60 s', async () => {
  serveConversation(mockApi)
  const { captureMedia } = await renderWithPicker('Conversation', { conversationId: 'direct' })

  await pressButton('Send a photo or video')
  await pressButton('Record a video')

  expect(captureMedia).toHaveBeenCalledWith({ kind: 'video', maxDurationSec: 60 })
})

test('a camera that does not open is reported', async () => {
  const { captureMedia } = await renderWithPicker('EditProfile')
  captureMedia.mockRejectedValue(new Error('camera_unavailable'))

  await pressButton('Add a photo')
  await pressButton('Take a photo')

  expect(await screen.findByText(/The camera could not be used/)).toBeOnTheScreen()
})

test('a bug report opens the library at once', async () => {
  const { pickMedia } = await renderWithPicker('BugReport')

  await pressButton('Add screenshots')

  await waitFor(() => expect(pickMedia).toHaveBeenCalled())
})
