import { randomUUID } from 'node:crypto'

import { signInDemoRider } from './apiClient'

// From the range that Ofcom reserves for fiction, so that no SMS reaches anyone.
const DEMO_PHONE_NUMBER = '+447700900123'

export async function seedContacts(apiUrl) {
  const [lea, tomas] = await Promise.all(['lea', 'tomas'].map((name) => signInDemoRider(apiUrl, `${name}@example.com`)))
  if ((await lea.request('GET', '/api/emergency-contacts')).contacts.length > 0) return
  await addContact(lea, { name: 'Mum', phoneNumber: DEMO_PHONE_NUMBER })
  await addContact(lea, { name: tomas.user.displayName, riderId: tomas.user.id })
  await addContact(tomas, { name: lea.user.displayName, riderId: lea.user.id })
}

export function addContact(client, fields) {
  return client.request('PUT', `/api/emergency-contacts/${randomUUID()}`, fields)
}
