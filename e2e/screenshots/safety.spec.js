import { addContact } from '../../dev/seed/seedContacts'
import { createApiRider, revokeTokens, signIn, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, setAirplaneMode, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import { advanceTime, finishRide, openRecordTab, setLocationPermission, startRide, stopClock } from '../support/rides'
import { sendSos, signUpRiderWithContacts } from '../support/safety'

const waitForText = (phone, text) => expect(phone.getByText(text).filter({ visible: true }).first()).toBeVisible()

test('a rider without contacts or a position', async ({ phone }) => {
  await signUpRider(phone)
  await setLocationPermission(phone, 'denied')
  await openScreen(phone, 'Safety')
  await waitForText(phone, 'Who should know')
  await captureScreen(phone, 'safety-empty')
  await sendSos(phone)
  await waitForText(phone, 'Nobody was alerted')
  await captureScreen(phone, 'sos-no-contacts')
  await openScreen(phone, 'EmergencyContact')
  await pressButton(phone, 'Save contact')
  await captureScreen(phone, 'safety-contact-form')
})

test('contacts, and an SOS after a 401', async ({ phone }) => {
  const { rider, contact } = await signUpRiderWithContacts(phone)
  const decliner = await createApiRider(phone, { displayName: 'Maximiliane von Hohenberg-Castellanos' })
  await addContact(rider, { name: decliner.user.displayName, riderId: decliner.user.id })
  await decliner.request('PUT', `/api/contact-roles/${rider.user.id}`, { isDeclined: true })
  await addContact(contact, { name: 'Léa', riderId: rider.user.id })
  await openScreen(phone, 'Safety')
  await waitForText(phone, 'No alerts')
  await captureScreen(phone, 'safety')
  await startRide(phone)
  await revokeTokens(phone)
  await sendSos(phone)
  await waitForText(phone, 'Sign in to send it')
  await captureScreen(phone, 'sos-signed-out')
})

test('an SOS during a ride, on both phones', async ({ phone, openPhone }) => {
  const { rider, contact } = await signUpRiderWithContacts(phone)
  await startRide(phone)
  await stopClock(phone)
  await setAirplaneMode(phone, true)
  await pressButton(phone, 'SOS')
  await advanceTime(phone, 1)
  await captureScreen(phone, 'sos-countdown')
  await advanceTime(phone, 4)
  await waitForText(phone, 'keeps trying')
  await captureScreen(phone, 'sos-offline')
  await setAirplaneMode(phone, false)
  await waitForText(phone, 'Gustline message sent')
  await captureScreen(phone, 'sos-sent')

  const contactPhone = await openPhone()
  await signIn(contactPhone, contact.user.email)
  await openScreen(contactPhone, 'Conversation', { riderId: rider.user.id })
  await waitForText(contactPhone, 'See live position')
  await captureScreen(contactPhone, 'sos-card')
  await pressButton(phone, 'I am safe')
  await pressButton(phone, 'Yes, I am safe')
  await waitForText(phone, 'sent on Gustline')
  await captureScreen(phone, 'sos-ended')
  await waitForText(contactPhone, 'SOS from Léa Martin')
  await captureScreen(contactPhone, 'sos-card-ended')
})

test('a check-in', async ({ phone }) => {
  await signUpRiderWithContacts(phone)
  await openRecordTab(phone)
  await phone.getByRole('button', { name: /^Check-in/ }).click()
  await captureScreen(phone, 'check-in-sheet')
  await phone.getByRole('button', { name: /\+1 h/ }).click()
  await captureScreen(phone, 'check-in-planned')
  await startRide(phone)
  await waitForText(phone, 'The server has the timer')
  await advanceTime(phone, 30)
  await captureScreen(phone, 'check-in-running')
  await setAirplaneMode(phone, true)
  await finishRide(phone)
  await waitForText(phone, 'Check-in not cancelled yet')
  await captureScreen(phone, 'check-in-not-cancelled')
})
