import { signIn } from './support/accounts'
import { expect, getApiUrl, getOutputs, openScreen, restartApp, setAirplaneMode, test } from './support/fixtures'
import { pressButton } from './support/pressButton'
import { advanceTime, startRide, stopClock } from './support/rides'
import { MUM_PHONE_NUMBER, sendSos, signUpRiderWithContacts } from './support/safety'

async function countSosDeliveries(phone, contact) {
  const mail = await (await fetch(`${await getApiUrl(phone)}/dev/mail`)).json()
  const notifications = await contact.request('GET', '/api/notifications')
  return {
    mail: mail.filter(({ to, subject }) => to === contact.user.email && subject.startsWith('SOS')).length,
    notifications: notifications.items.filter(({ title }) => title.startsWith('SOS')).length,
  }
}

test('an SOS in airplane mode opens the SMS, and alerts contacts once after a restart and a reconnection', async ({
  phone,
  openPhone,
}) => {
  const { rider, contact } = await signUpRiderWithContacts(phone)
  await setAirplaneMode(phone, true)
  await startRide(phone)
  await advanceTime(phone, 10)
  await sendSos(phone)

  const [sms] = await getOutputs(phone, 'sms')
  const trackingUrl = sms.body.match(/http\S+$/)[0]
  const readLinkStatus = async () => (await (await fetch(`${trackingUrl}/state`)).json()).status
  expect(sms.phoneNumbers).toEqual([MUM_PHONE_NUMBER])
  expect(sms.body).toMatch(/^SOS 36\.\d{5} N, 5\.\d{5} W\nPosition of .+, within \d+ m\n/)
  await expect(phone.getByText('Gustline alert not confirmed yet')).toBeVisible()
  expect(await readLinkStatus()).toBe('none')

  await restartApp(phone)
  await setAirplaneMode(phone, false)
  await expect.poll(readLinkStatus, { timeout: 20_000 }).toBe('live')
  await expect
    .poll(() => countSosDeliveries(phone, contact), { timeout: 20_000 })
    .toEqual({ mail: 1, notifications: 1 })
  await restartApp(phone)
  await advanceTime(phone, 30)

  const contactPhone = await openPhone()
  await signIn(contactPhone, contact.user.email)
  await openScreen(contactPhone, 'Conversation', { riderId: rider.user.id })
  await expect(contactPhone.getByText('Léa Martin needs help')).toHaveCount(1)
  await pressButton(contactPhone, 'See live position')
  expect(await getOutputs(contactPhone, 'openedUrl')).toEqual([{ type: 'openedUrl', url: trackingUrl }])
  expect(await countSosDeliveries(phone, contact)).toEqual({ mail: 1, notifications: 1 })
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
