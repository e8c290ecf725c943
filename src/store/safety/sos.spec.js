import { waitFor } from '@testing-library/react-native'

import { flushPromises } from '../../../dev/test/flushPromises'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRide } from '../../../dev/test/testRide'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import {
  APP_CONTACT,
  buildSosReceipt,
  listOutputs,
  PHONE_CONTACT,
  recordPutRequests,
  storeContacts,
} from '../../../dev/test/testSafety'
import { TEST_START_T } from '../../../dev/test/testServices'
import { HOUR_MS } from '../../domain/durations'
import { signedIn, tokenRevoked } from '../auth/authSlice'
import { getTrackingUrl, selectIsLinkOn } from '../live/liveSharing'
import { selectIsShownInFeed } from '../live/liveSharingSlice'
import { selectLatestSos } from './sosSlice'
import { cancelSosCountdown, declareSafe, startSosCountdown } from './sosThunks'

const mockApi = setUpMockApi()
const FIX = { t: TEST_START_T, lat: 36.0412, lon: -5.6931, accuracyM: 5 }
const RECEIPT = buildSosReceipt()

const acceptSos = () => recordPutRequests(mockApi, '/api/sos', RECEIPT)
const getSos = (phone) => selectLatestSos(phone.store.getState())

async function startPhone({ fix = FIX, contacts } = {}) {
  const phone = await startTestRuntime()
  Object.assign(phone.services.location.state, { permission: 'granted', currentFix: fix })
  storeContacts(phone, contacts)
  return phone
}

async function sendSos(phone) {
  phone.store.dispatch(startSosCountdown())
  await flushPromises()
  phone.services.clock.advance(5000)
  await flushPromises()
}

afterEach(() => jest.restoreAllMocks())

test('the countdown vibrates each second, and sends nothing for 5 s', async () => {
  const phone = await startPhone()
  phone.store.dispatch(startSosCountdown())
  phone.services.clock.advance(4000)

  expect(listOutputs(phone, 'vibration')).toHaveLength(5)
  expect(listOutputs(phone, 'sms')).toEqual([])
  expect(phone.services.clock.isKeptTicking()).toBe(true)
})

test('a cancelled countdown leaves no SOS', async () => {
  const phone = await startPhone()
  phone.store.dispatch(startSosCountdown())
  phone.store.dispatch(cancelSosCountdown())
  phone.services.clock.advance(10_000)

  expect(getSos(phone)).toBeNull()
  expect(listOutputs(phone, 'sms')).toEqual([])
})

test('offline, the SMS has the position first and the link last', async () => {
  const phone = await startTestRide()
  storeContacts(phone)
  phone.services.networkStatus.setOnline(false)
  phone.services.location.emitFix({ ...FIX, altM: null, speedMs: 0, batteryLevel: 1 })
  await sendSos(phone)

  const [{ phoneNumbers, body }] = listOutputs(phone, 'sms')
  expect(phoneNumbers).toEqual([PHONE_CONTACT.phoneNumber])
  expect(body).toMatch(/^SOS 36\.04120 N, 5\.69310 W\nPosition of .*2026.*, within 5 m\n/)
  expect(body.endsWith(phone.store.dispatch(getTrackingUrl()))).toBe(true)
})

test('an SOS that is delivered late has the newest position', async () => {
  const requests = acceptSos()
  const phone = await startTestRide()
  phone.services.networkStatus.setOnline(false)
  await sendSos(phone)
  await phone.rider.move(60, 2)

  phone.services.networkStatus.setOnline(true)

  await waitFor(() => expect(requests).toMatchObject([{ position: { t: phone.services.clock.now() } }]))
})

test('an SOS turns on the tracking link and not the feed', async () => {
  const phone = await startTestRide()
  await sendSos(phone)

  expect(selectIsLinkOn(phone.store.getState())).toBe(true)
  expect(selectIsShownInFeed(phone.store.getState())).toBe(false)
})

test('outside a ride, an inaccurate fix is labelled and there is no link', async () => {
  const phone = await startPhone({ fix: { ...FIX, accuracyM: 400 } })
  await sendSos(phone)

  const [{ body }] = listOutputs(phone, 'sms')
  expect(body).toMatch(/Approximate position of .*within 400 m/)
  expect(body).not.toContain('http')
})

test('without a fix the SOS goes out, and the first fix follows it', async () => {
  const requests = acceptSos()
  const phone = await startPhone({ fix: null })
  await sendSos(phone)
  await waitFor(() => expect(requests).toHaveLength(1))
  phone.services.location.state.currentFix = FIX
  phone.services.clock.advance(1000)

  expect(listOutputs(phone, 'sms')[0].body).toMatch(/^SOS\. My phone has no position\./)
  await waitFor(() => expect(requests.map(({ position }) => position)).toEqual([null, FIX]))
})

test('without contacts the composer opens unaddressed', async () => {
  const phone = await startPhone({ contacts: [] })
  await sendSos(phone)

  expect(listOutputs(phone, 'sms')).toMatchObject([{ phoneNumbers: [] }])
})

test('a contact who declined gets no SMS', async () => {
  const decliner = { ...APP_CONTACT, phoneNumber: '+447700900999', appStatus: 'declined' }
  const phone = await startPhone({ contacts: [PHONE_CONTACT, decliner] })
  await sendSos(phone)

  expect(listOutputs(phone, 'sms')[0].phoneNumbers).toEqual([PHONE_CONTACT.phoneNumber])
})

test('after a 401 the SMS opens at once, and the request follows the next sign-in', async () => {
  const requests = acceptSos()
  const phone = await startPhone()
  phone.store.dispatch(tokenRevoked())
  await sendSos(phone)
  expect(listOutputs(phone, 'sms')).toHaveLength(1)
  expect(getSos(phone).recipients).toBeNull()

  phone.store.dispatch(signedIn(TEST_USER))

  await waitFor(() => expect(requests).toMatchObject([{ occurredT: TEST_START_T }]))
})

test('an unsent SOS keeps its id and time across a restart', async () => {
  const phone = await startPhone()
  phone.services.networkStatus.setOnline(false)
  await sendSos(phone)
  await phone.persistor.flush()
  const requests = acceptSos()

  await startTestRuntime({
    user: null,
    services: { database: phone.services.database, startT: TEST_START_T + HOUR_MS },
  })

  await waitFor(() => expect(requests).toMatchObject([{ id: getSos(phone).id, occurredT: TEST_START_T }]))
})

test('with frozen JS timers, a failed request is repeated within 10 s until it is confirmed', async () => {
  const phone = await startPhone()
  let isReachable = false
  jest.spyOn(phone.services.transport, 'sendRequest').mockImplementation(async ({ url }) => {
    if (!isReachable || !url.includes('/api/sos/')) throw new Error('network request failed')
    return { status: 200, body: JSON.stringify(RECEIPT) }
  })
  jest.spyOn(global, 'setTimeout').mockImplementation(() => 0)
  jest.spyOn(global, 'setInterval').mockImplementation(() => 0)
  const advanceSeconds = async (count) => {
    for (let second = 0; second < count; second += 1) {
      phone.services.clock.advance(1000)
      await new Promise(setImmediate)
    }
  }
  phone.store.dispatch(startSosCountdown())
  await advanceSeconds(300)
  expect(phone.services.clock.isKeptTicking()).toBe(true)

  isReachable = true
  await advanceSeconds(10)

  expect(getSos(phone).recipients).toEqual(RECEIPT.recipients)
  expect(phone.services.clock.isKeptTicking()).toBe(false)
})

test('with the screen locked, the request goes out and the composer waits for the unlock', async () => {
  const requests = acceptSos()
  const phone = await startPhone()
  phone.services.linking.isAppActive = () => false
  await sendSos(phone)
  await waitFor(() => expect(requests).toHaveLength(1))
  expect(listOutputs(phone, 'sms')).toEqual([])
  expect(listOutputs(phone, 'alert')).toMatchObject([{ title: 'Your SOS text is not sent', link: 'sos' }])

  phone.services.linking.isAppActive = () => true
  phone.services.clock.advance(3000)

  expect(listOutputs(phone, 'sms')).toHaveLength(1)
})

test('a new SOS is sent even if the last one was never ended', async () => {
  const requests = acceptSos()
  const phone = await startPhone()
  await sendSos(phone)
  await sendSos(phone)

  await waitFor(() => expect(new Set(requests.map(({ id }) => id)).size).toBe(2))
})

test('"I am safe" replaces an SOS that was never sent', async () => {
  const requests = acceptSos()
  const phone = await startPhone()
  phone.services.networkStatus.setOnline(false)
  await sendSos(phone)
  phone.store.dispatch(declareSafe())
  phone.services.networkStatus.setOnline(true)

  await waitFor(() => expect(requests).toMatchObject([{ isSafe: true }]))
})
