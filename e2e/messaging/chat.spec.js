import { openDirectConversation, sendMessages } from '../../dev/seed/messagingRequests'
import { uploadSession } from '../../dev/seed/uploadSession'
import { createApiRider, signUpRider } from '../support/accounts'
import { expect, openScreen, restartApp, setAirplaneMode, test } from '../support/fixtures'
import { createPhotoFile, createVideoFile, getBubble, getImageWidth, sendText } from '../support/messages'
import { pickFromLibrary } from '../support/pickFiles'
import { pressButton } from '../support/pressButton'

async function openChat(phone, otherPhone) {
  const ana = await signUpRider(phone, { displayName: 'Ana Ruiz' })
  const ben = await signUpRider(otherPhone, { displayName: 'Ben Holt' })
  const conversationId = await openDirectConversation(ana, ben)
  for (const device of [phone, otherPhone]) await openScreen(device, 'Conversation', { conversationId })
  return { ana, ben, conversationId }
}

/** Opens Ana's conversation with Ben, who has no phone and acts through the API. */
async function openChatWithApiRider(phone, earlierTexts = []) {
  const [ana, ben] = [await signUpRider(phone), await createApiRider(phone, { displayName: 'Ben Holt' })]
  const conversationId = await openDirectConversation(ana, ben)
  const sendAsBen = (texts) =>
    sendMessages(
      conversationId,
      texts.map((text) => [ben, text]),
    )
  await sendAsBen(earlierTexts)
  await openScreen(phone, 'Conversation', { conversationId })
  return { conversationId, sendAsBen }
}

test("a message written from a rider's profile reaches their list of conversations", async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  await signUpRider(phone, { displayName: 'Ana Ruiz' })
  const ben = await signUpRider(otherPhone)
  await otherPhone.getByRole('tab', { name: 'Messages' }).click()

  await openScreen(phone, 'RiderProfile', { riderId: ben.user.id })
  await pressButton(phone, 'Message')
  await sendText(phone, 'Wind is up')

  await expect(otherPhone.getByRole('button', { name: /Ana Ruiz.*Wind is up/ })).toBeVisible()
})

test('the Messages tab counts a message until it is read', async ({ phone }) => {
  const [ana, ben] = [await signUpRider(phone), await createApiRider(phone, { displayName: 'Ben Holt' })]
  await sendMessages(await openDirectConversation(ben, ana), [[ben, 'Wind is up']])
  const messagesTab = phone.getByRole('tab', { name: 'Messages' })
  await expect(messagesTab).toContainText('1')

  await messagesTab.click()
  await pressButton(phone, /Ben Holt.*Wind is up/)
  await expect(getBubble(phone, 'Wind is up')).toBeVisible()
  await pressButton(phone, 'Back')

  await expect(messagesTab).not.toContainText('1')
})

test('a rider who has written shows as online', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  await openChat(phone, otherPhone)

  await sendText(otherPhone, 'On my way')

  await expect(phone.getByText('Online', { exact: true })).toBeVisible()
})

test('messages written offline survive a restart and arrive once, in order', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  const { conversationId } = await openChat(phone, otherPhone)
  await expect(phone.getByRole('textbox', { name: 'Message' })).toBeVisible()
  await setAirplaneMode(phone, true)
  for (const text of ['Note one', 'Note two', 'Note three']) await sendText(phone, text)
  await expect(phone.getByText('Waiting for signal')).toHaveCount(3)
  await restartApp(phone)
  await openScreen(phone, 'Conversation', { conversationId })

  await setAirplaneMode(phone, false)

  await expect(getBubble(otherPhone, 'Note')).toHaveText([/Note one/, /Note two/, /Note three/])
  await expect(getBubble(phone, 'Note')).toHaveCount(3)
})

test('a conversation opens offline after a restart', async ({ phone }) => {
  const { conversationId } = await openChatWithApiRider(phone, ['Before'])
  await expect(getBubble(phone, 'Before')).toBeVisible()
  await setAirplaneMode(phone, true)

  await restartApp(phone)
  await openScreen(phone, 'Conversation', { conversationId })

  await expect(getBubble(phone, 'Before')).toBeVisible()
})

test('a message that was sent while the phone was offline arrives on reconnection', async ({ phone }) => {
  const { sendAsBen } = await openChatWithApiRider(phone, ['Before'])
  await expect(getBubble(phone, 'Before')).toBeVisible()
  await setAirplaneMode(phone, true)
  await sendAsBen(['Missed'])

  await setAirplaneMode(phone, false)

  await expect(getBubble(phone, 'Missed')).toBeVisible()
})

test('a photo and a video reach the other rider', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  await openChat(phone, otherPhone)

  await pickFromLibrary(phone, 'Send a photo or video', [createPhotoFile(), createVideoFile()])

  await expect.poll(() => getImageWidth(getBubble(otherPhone, 'Photo'))).toBe(720)
  await getBubble(otherPhone, 'Video').click()
  await expect.poll(() => otherPhone.locator('video').evaluate((video) => video.videoWidth)).toBe(720)
})

test('a damaged file is refused, and does not hold back the next one', async ({ phone }) => {
  await openChatWithApiRider(phone)
  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') }

  await pickFromLibrary(phone, 'Send a photo or video', [damagedFile, createPhotoFile()])

  await expect(phone.getByText(/That file is damaged/)).toBeVisible()
  await expect(phone.getByRole('button', { name: 'Not sent' })).toHaveCount(1)
  await expect(getBubble(phone, 'Photo').locator('img[src*="/api/media/"]')).toHaveCount(1)
  await expect(phone.getByText('Sending')).toHaveCount(0)
})

test.describe('a long history', () => {
  const LINES = Array.from({ length: 90 }, (_, index) => `Line ${index}.`)

  async function openAtLastLine(phone) {
    const chat = await openChatWithApiRider(phone, LINES)
    await expect(getBubble(phone, 'Line 89\\.')).toBeInViewport()
    return chat
  }

  async function scrollUpTo(phone, text) {
    await phone.mouse.move(200, 400)
    await expect(async () => {
      await phone.mouse.wheel(0, -1500)
      await expect(getBubble(phone, text)).toBeInViewport({ timeout: 500 })
    }).toPass({ intervals: [100] })
  }

  test('stays at its end when a message arrives', async ({ phone }) => {
    const { sendAsBen } = await openAtLastLine(phone)

    await sendAsBen(['Newest'])

    await expect(getBubble(phone, 'Newest')).toBeInViewport()
  })

  test('returns to its end when the rider replies from its first page', async ({ phone }) => {
    await openAtLastLine(phone)
    await scrollUpTo(phone, 'Line 0\\.')

    await sendText(phone, 'Reply')

    await expect(getBubble(phone, 'Reply')).toBeInViewport()
  })
})

test('a session sent from its page opens for the other rider', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  const { ana } = await openChat(phone, otherPhone)
  await sendText(phone, 'Look')
  await openScreen(phone, 'SessionDetail', { sessionId: (await uploadSession(ana, {}, { title: 'Big day' })).id })
  await pressButton(phone, 'Share')
  await phone.getByRole('button', { name: 'Send in a message' }).click()
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /Ben Holt/ })
    .click()
  await otherPhone.getByRole('button', { name: /Big day/ }).click()
  await expect(otherPhone.getByRole('heading', { name: 'Big day' })).toBeVisible()
})

test('a block closes the open conversation of the blocked rider', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  const { ana, ben } = await openChat(phone, otherPhone)
  await sendText(phone, 'Hello')
  await expect(getBubble(otherPhone, 'Hello')).toBeVisible()
  await ana.request('PUT', `/api/blocks/${ben.user.id}`)
  await expect(otherPhone.getByText('This conversation is no longer available.')).toBeVisible()
})
