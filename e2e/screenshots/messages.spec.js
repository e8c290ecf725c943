import { createGroup, sendMessages, uploadPhoto } from '../../dev/seed/messagingRequests'
import { uploadSession } from '../../dev/seed/uploadSession'
import { createApiRider, signInDemoRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, setAirplaneMode, test } from '../support/fixtures'
import { createVideoFile, getBubble, getImageWidth, sendText } from '../support/messages'
import { pickFromLibrary } from '../support/pickFiles'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'

const pressLastButton = (phone, name) => phone.getByRole('button', { name }).last().click()

test('conversations', async ({ phone }) => {
  await signInDemoRider(phone)
  await phone.getByRole('tab', { name: 'Messages' }).click()
  await expect(phone.getByRole('button', { name: /Tarifa crew/ })).toBeVisible()
  await captureScreen(phone, 'messages')

  await pressLastButton(phone, /Tarifa crew/)
  await expect(phone.getByRole('button', { name: /Tomás Kessler/ }).last()).toBeVisible()
  await expect(phone.getByText('Shared session')).toHaveCount(0)
  await captureScreen(phone, 'conversation-group')
  await pressLastButton(phone, 'Conversation details')
  await captureScreen(phone, 'conversation-details')
  await pressLastButton(phone, 'Rename group')
  await captureScreen(phone, 'conversation-rename')
  await pressLastButton(phone, 'Close')
  await pressLastButton(phone, 'Add riders')
  await phone.getByRole('checkbox').last().click()
  await captureScreen(phone, 'group-add-members')
  await pressLastButton(phone, 'Back')
  await pressLastButton(phone, 'Back')
  await pressLastButton(phone, 'Back')

  await pressLastButton(phone, /Mia Jensen.*First jump/)
  await expect.poll(() => getImageWidth(getBubble(phone, 'Photo'))).toBeGreaterThan(0)
  await captureScreen(phone, 'conversation-direct')
  await pressLastButton(phone, 'Back')
  await pressLastButton(phone, 'New message')
  await expect(phone.getByRole('button', { name: 'Jonas Weber' })).toBeVisible()
  await captureScreen(phone, 'message-new')
  await pressLastButton(phone, 'New group')
  await phone.getByRole('checkbox', { name: 'Noah de Vries' }).click()
  await captureScreen(phone, 'group-new')
})

test('empty, failed and offline states on a small phone', async ({ phone }) => {
  await resizeToSmallPhone(phone, 700)
  const rider = await signUpRider(phone)
  await phone.getByRole('tab', { name: 'Messages' }).click()
  await expect(phone.getByRole('button', { name: 'Find riders' })).toBeVisible()
  await captureScreen(phone, 'messages-empty')

  const friend = await createApiRider(phone, { displayName: 'Maximiliane von Hohenzollern-Sigmaringen' })
  const conversationId = await createGroup(friend, 'Saturday downwinder from Valdevaqueros to Los Lances', [rider])
  const { id: sessionId } = await uploadSession(friend, {}, { visibility: 'private' })
  await sendMessages(conversationId, [
    [friend, { sessionId }],
    [friend, 'Meet at https://example.com/a-long-address-without-any-spaces-in-it-at-all'],
  ])
  await pressLastButton(phone, /Saturday downwinder/)
  await expect(phone.getByText('Not visible to you')).toBeVisible()
  await captureScreen(phone, 'conversation-long-text')
  await pressLastButton(phone, 'Send a photo or video')
  await captureScreen(phone, 'media-source')
  await pressLastButton(phone, 'Close')

  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') }
  await pickFromLibrary(phone, 'Send a photo or video', [createVideoFile(), damagedFile])
  await pressLastButton(phone, 'Not sent')
  await captureScreen(phone, 'message-failed')
  await pressLastButton(phone, 'Delete message')
  await expect(phone.getByText(/That file is damaged/)).toHaveCount(0)
  await setAirplaneMode(phone, true)
  await sendText(phone, 'Leaving now, keep a place for me')
  await captureScreen(phone, 'conversation-unsent')
})

test('photos and sharing', async ({ phone }) => {
  const rider = await signUpRider(phone)
  await createGroup(rider, 'Dawn patrol', [await createApiRider(phone)])
  const photoIds = [await uploadPhoto(rider, 'sunset'), await uploadPhoto(rider, 'noon')]
  const { id: sessionId } = await uploadSession(rider, {}, { photoIds, visibility: 'followers' })
  await openScreen(phone, 'SessionDetail', { sessionId })
  await pressLastButton(phone, 'Share')
  await pressLastButton(phone, 'Send in a message')
  await captureScreen(phone, 'session-send')
  await pressLastButton(phone, 'Close')
  await pressLastButton(phone, 'Open photo 1 of 2')
  await expect.poll(() => getImageWidth(phone.getByRole('img', { name: 'Photo' }))).toBeGreaterThan(0)
  await captureScreen(phone, 'media-viewer')
})
