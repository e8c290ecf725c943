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

test('two riders chat, with an unread badge and presence', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  await signUpRider(phone, { displayName: 'Ana Ruiz' })
  const ben = await signUpRider(otherPhone, { displayName: 'Ben Holt' })
  await openScreen(phone, 'RiderProfile', { riderId: ben.user.id })
  await pressButton(phone, 'Message')
  await sendText(phone, 'Wind is up')

  const messagesTab = otherPhone.getByRole('tab', { name: 'Messages' })
  await expect(messagesTab).toContainText('1')
  await messagesTab.click()
  await otherPhone.getByRole('button', { name: /Ana Ruiz/ }).click()
  await sendText(otherPhone, 'On my way')
  await expect(getBubble(phone, 'On my way')).toBeVisible()
  await expect(phone.getByText('Online', { exact: true })).toBeVisible()

  await otherPhone.getByRole('button', { name: 'Back' }).click()
  await expect(messagesTab).not.toContainText('1')
})

test('messages written offline survive a restart and arrive once, in order', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  const { conversationId } = await openChat(phone, otherPhone)
  await sendText(otherPhone, 'Before')
  await expect(getBubble(phone, 'Before')).toBeVisible()

  await setAirplaneMode(phone, true)
  await sendText(otherPhone, 'Missed')
  await expect(getBubble(otherPhone, 'Missed')).toContainText(/\d:\d\d/)
  for (const text of ['Note one', 'Note two', 'Note three']) await sendText(phone, text)
  await expect(phone.getByText('Waiting for signal')).toHaveCount(3)
  await restartApp(phone)
  await openScreen(phone, 'Conversation', { conversationId })
  await expect(getBubble(phone, 'Before')).toBeVisible()

  await setAirplaneMode(phone, false)
  await expect(getBubble(otherPhone, 'Note')).toHaveText([/Note one/, /Note two/, /Note three/])
  await expect(getBubble(phone, 'Missed')).toBeVisible()
  await expect(getBubble(phone, 'Note')).toHaveCount(3)
})

test('a photo and a video reach the other rider, past a damaged file', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone()
  await openChat(phone, otherPhone)
  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') }
  await pickFromLibrary(phone, 'Send a photo or video', [damagedFile, createPhotoFile(), createVideoFile()])
  await expect(phone.getByText(/That file is damaged/)).toBeVisible()
  await expect(phone.getByRole('button', { name: 'Not sent' })).toHaveCount(1)

  await expect.poll(() => getImageWidth(getBubble(otherPhone, 'Photo'))).toBe(720)
  await getBubble(otherPhone, 'Video').click()
  await expect.poll(() => otherPhone.locator('video').evaluate((video) => video.videoWidth)).toBe(720)
})

test('a long history opens at its end and pages back to its start', async ({ phone }) => {
  const [ana, ben] = [await signUpRider(phone), await createApiRider(phone)]
  const conversationId = await openDirectConversation(ana, ben)
  await sendMessages(
    conversationId,
    Array.from({ length: 90 }, (_, index) => [ben, `Line ${index}.`]),
  )
  await openScreen(phone, 'Conversation', { conversationId })
  await expect(getBubble(phone, 'Line 89\\.')).toBeInViewport()
  await sendMessages(conversationId, [[ben, 'Newest']])
  await expect(getBubble(phone, 'Newest')).toBeInViewport()

  await phone.mouse.move(200, 400)
  await expect(async () => {
    await phone.mouse.wheel(0, -1500)
    await expect(getBubble(phone, 'Line 0\\.')).toBeInViewport({ timeout: 500 })
  }).toPass({ intervals: [100] })
  await sendText(phone, 'Reply')
  await expect(getBubble(phone, 'Reply')).toBeInViewport()
})

test('a rider creates, renames, extends and leaves a group', async ({ phone }) => {
  await signUpRider(phone)
  const friend = await createApiRider(phone, { displayName: 'Quirin Zeller' })
  await createApiRider(phone, { displayName: 'Xenia Yates' })
  const pressLastButton = (name) => phone.getByRole('button', { name, exact: true }).last().click()
  const selectRider = async (name) => {
    await phone.getByRole('searchbox').fill(name)
    await phone.getByRole('checkbox', { name }).first().click()
  }
  await phone.getByRole('tab', { name: 'Messages' }).click()
  await pressLastButton('New message')
  await pressLastButton('New group')
  await phone.getByRole('textbox', { name: 'Group name' }).fill('Dawn patrol')
  await selectRider('Quirin Zeller')
  await pressLastButton('Create group')
  await pressLastButton('Conversation details')
  await pressLastButton('Rename group')
  await phone.getByRole('textbox', { name: 'Group name' }).fill('Dusk patrol')
  await pressLastButton('Save')
  await pressLastButton('Add riders')
  await selectRider('Xenia Yates')
  await pressLastButton('Add to group')
  await pressLastButton('Leave group')
  await phone.getByRole('dialog').getByRole('button', { name: 'Leave group' }).click()

  await expect(phone.getByRole('button', { name: 'Find riders' })).toBeVisible()
  const { items } = await friend.request('GET', '/api/conversations')
  expect(items).toMatchObject([{ title: 'Dusk patrol', otherMembers: [{ displayName: 'Xenia Yates' }] }])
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
