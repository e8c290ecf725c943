import { addContact } from '../../dev/seed/seedContacts'
import { waitForMail } from './accountForms'
import { createApiRider, signIn } from './accounts'
import { expect } from './fixtures'
import { pressButton } from './pressButton'
import { advanceTime } from './rides'

export const MUM_PHONE_NUMBER = '+447700900123'

/** Signs in Léa, whose contacts are her mother's number and the app user Tomás. Returns both API clients. */
export async function signUpRiderWithContacts(phone) {
  const rider = await createApiRider(phone, { displayName: 'Léa Martin' })
  const contact = await createApiRider(phone, { displayName: 'Tomás Kessler' })
  await verifyEmailAddress(phone, contact)
  await addContact(rider, { name: 'Mum', phoneNumber: MUM_PHONE_NUMBER })
  await addContact(rider, { name: 'Tomás', riderId: contact.user.id })
  await signIn(phone, rider.user.email)
  await expect(phone.getByRole('tab', { name: 'Record' })).toBeVisible()
  await phone.waitForFunction((id) => window.gustline.store.getState().emergencyContacts[id]?.isLoaded, rider.user.id)
  return { rider, contact }
}

async function verifyEmailAddress(phone, rider) {
  const mailText = await waitForMail(phone, rider.user.email, /^Confirm your email/)
  await rider.request('POST', '/api/me/verification-links/redeem', { code: mailText.match(/verify-email\/(\S+)/)[1] })
}

export async function sendSos(phone) {
  await pressButton(phone, 'SOS')
  await advanceTime(phone, 5)
  await expect(phone.getByRole('heading', { name: 'SOS is on' })).toBeVisible()
}
