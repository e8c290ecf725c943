import { HttpResponse } from 'msw'

import { contactActions } from '../../src/store/safety/contactsSlice'
import { TEST_USER } from './testRuntime'

const CONTACT_DEFAULTS = { phoneNumber: null, riderId: null, avatarMediaId: null, appStatus: 'none' }

export const PHONE_CONTACT = { ...CONTACT_DEFAULTS, id: 'mum', name: 'Mum', phoneNumber: '+447700900123' }
export const APP_CONTACT = {
  ...CONTACT_DEFAULTS,
  id: 'tomas',
  name: 'Tomás',
  riderId: 'rider-2',
  appStatus: 'reachable',
}

/** The server's answer to an open SOS that has reached APP_CONTACT by every channel. */
export function buildSosReceipt(fields) {
  const recipients = [{ riderId: APP_CONTACT.riderId, hasPush: true, mailStatus: 'queued' }]
  return { recipients, isEnded: false, allClearRiderIds: [], laterSos: null, ...fields }
}

/** Puts `contacts` on the phone, as an earlier sync would have. */
export function storeContacts({ store }, contacts = [PHONE_CONTACT, APP_CONTACT]) {
  store.dispatch(contactActions.contactsReceived({ userId: TEST_USER.id, contacts, roles: [] }))
}

/** Answers each PUT to `path` with `response`, or with 204. Returns the growing list of `{ id, ...body }`. */
export function recordPutRequests(mockApi, path, response) {
  const requests = []
  mockApi.respond('put', `${path}/:id`, async ({ request, params }) => {
    requests.push({ id: params.id, ...(await request.json()) })
    return response ? HttpResponse.json(response) : new HttpResponse(null, { status: 204 })
  })
  return requests
}

export function listOutputs({ services }, type) {
  return services.outputs.filter((output) => output.type === type)
}
