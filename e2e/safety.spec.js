import { signIn } from './support/accounts'
import { expect, getApiUrl, getOutputs, openScreen, restartApp, setAirplaneMode, test } from './support/fixtures'
import { pressButton } from './support/pressButton'
import { advanceTime, startRide, stopClock } from './support/rides'
import { MUM_PHONE_NUMBER, sendSos, signUpRiderWithContacts } from './support/safety'

const POLL_OPTIONS = { timeout: 20_000 }

async function countSosDeliveries(phone, contact) {
  const mail = await (await fetch(`${await getApiUrl(phone)}/dev/mail`)).json()
  const notifications = await contact.request('GET', '/api/notifications')
  return {
    mail: mail.filter(({ to, subject }) => to === contact.user.email && subject.startsWith('SOS')).length,
    notifications: notifications.items.filter(({ title }) => title.startsWith('SOS')).length,
  }
}

async function readLinkStatus(trackingUrl) {
  return (await (await fetch(`${trackingUrl}/state`)).json()).status
}

async function sendSosInAirplaneMode(phone) {
  const riders = await signUpRiderWithContacts(phone)
  await setAirplaneMode(phone, true)
  await startRide(phone)
  await advanceTime(phone, 10)
  await sendSos(phone)
  const [sms] = await getOutputs(phone, 'sms')
  return { ...riders, sms, trackingUrl: sms.body.match(/http\S+$/)[0] }
}

/** Restarts the app, leaves airplane mode, and waits until `contact` has the SOS. */
async function deliverSosAfterRestart(phone, contact) {
  await restartApp(phone)
  await setAirplaneMode(phone, false)
  await expect.poll(async () => (await countSosDeliveries(phone, contact)).mail, POLL_OPTIONS).toBeGreaterThan(0)
}

/** Returns a second phone, on which `contact` reads the conversation with `rider`. */
async function openConversation(openPhone, { contact, rider }) {
  const contactPhone = await openPhone()
  await signIn(contactPhone, contact.user.email)
  await openScreen(contactPhone, 'Conversation', { riderId: rider.user.id })
  return contactPhone
}

test.describe('an SOS in airplane mode', () => {
  test('opens an SMS with the position', async ({ phone }) => {
    const { sms } = await sendSosInAirplaneMode(phone)

    expect(sms.phoneNumbers).toEqual([MUM_PHONE_NUMBER])
    expect(sms.body).toMatch(/^SOS 36\.\d{5} N, 5\.\d{5} W\nPosition of .+, within \d+ m\n/)
  })

  test('says that the Gustline alert is not confirmed', async ({ phone }) => {
    await sendSosInAirplaneMode(phone)

    await expect(phone.getByText('Gustline alert not confirmed yet')).toBeVisible()
  })

  test('has a link that goes live after a restart and a reconnection', async ({ phone }) => {
    const { contact, trackingUrl } = await sendSosInAirplaneMode(phone)
    expect(await readLinkStatus(trackingUrl)).toBe('none')

    await deliverSosAfterRestart(phone, contact)

    await expect.poll(() => readLinkStatus(trackingUrl), POLL_OPTIONS).toBe('live')
  })

  test('alerts a contact once, even after a second restart', async ({ phone, openPhone }) => {
    const { rider, contact } = await sendSosInAirplaneMode(phone)
    await deliverSosAfterRestart(phone, contact)

    await restartApp(phone)
    await advanceTime(phone, 30)

    const contactPhone = await openConversation(openPhone, { contact, rider })
    await expect(contactPhone.getByText('Léa Martin needs help')).toHaveCount(1)
    expect(await countSosDeliveries(phone, contact)).toEqual({ mail: 1, notifications: 1 })
  })

  test("leads a contact to the SMS's link", async ({ phone, openPhone }) => {
    const { rider, contact, trackingUrl } = await sendSosInAirplaneMode(phone)
    await deliverSosAfterRestart(phone, contact)
    const contactPhone = await openConversation(openPhone, { contact, rider })

    await pressButton(contactPhone, 'See live position')

    expect(await getOutputs(contactPhone, 'openedUrl')).toEqual([{ type: 'openedUrl', url: trackingUrl }])
  })
})

test('a locked counter starts and cancels an SOS only by holding', async ({ phone }) => {
  await signUpRiderWithContacts(phone)
  await startRide(phone)
  await stopClock(phone)
  await phone.getByRole('button', { name: /^Lock/ }).click()
  const sosButton = phone.getByRole('button', { name: 'Hold for SOS' })
  const cancelButton = phone.getByRole('button', { name: 'Hold to cancel' })

  await sosButton.click()
  await expect(cancelButton).toBeHidden()
  await sosButton.click({ delay: 1500 })
  await cancelButton.click()
  await expect(cancelButton).toBeVisible()
  await cancelButton.click({ delay: 1500 })

  await expect(sosButton).toBeVisible()
  await advanceTime(phone, 10)
  expect(await getOutputs(phone, 'sms')).toEqual([])
})
