import { waitFor } from '@testing-library/react-native'

import { flushPromises } from '../../../dev/test/flushPromises'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRide } from '../../../dev/test/testRide'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { listOutputs, recordPutRequests } from '../../../dev/test/testSafety'
import { TEST_START_T } from '../../../dev/test/testServices'
import { HOUR_MS } from '../../domain/durations'
import { selectIsLinkOn } from '../live/liveSharing'
import { continueRecording, finishRecording } from '../recording/recordingThunks'
import { checkInActions, listCheckIns, selectCurrentCheckIn } from './checkInsSlice'
import { setCheckIn } from './checkInThunks'

const mockApi = setUpMockApi()
const DUE_T = TEST_START_T + HOUR_MS

async function startRideWithCheckIn() {
  const requests = recordPutRequests(mockApi, '/api/check-ins')
  const phone = await startTestRide()
  phone.store.dispatch(setCheckIn(DUE_T))
  await waitFor(() => expect(selectCurrentCheckIn(phone.store.getState()).deliveredDueT).toBe(DUE_T))
  return { ...phone, requests }
}

async function restartPhone({ persistor, services: { database } }) {
  await persistor.flush()
  return startTestRuntime({ user: null, services: { database } })
}

test('a check-in turns on the tracking link', async () => {
  const { store } = await startRideWithCheckIn()

  expect(selectIsLinkOn(store.getState())).toBe(true)
})

test('finishing cancels it with a higher revision', async () => {
  const { store, requests } = await startRideWithCheckIn()
  await store.dispatch(finishRecording())

  await waitFor(() => expect(listCheckIns(store.getState())).toEqual([]))
  expect(requests).toMatchObject([
    { revision: 1, dueT: DUE_T },
    { revision: 2, dueT: null },
  ])
})

test('the request has the time of the phone', async () => {
  const { requests } = await startRideWithCheckIn()

  expect(requests).toMatchObject([{ sentT: TEST_START_T }])
})

test('continuing a finished ride restores it', async () => {
  const { store, requests } = await startRideWithCheckIn()

  await store.dispatch(continueRecording(await store.dispatch(finishRecording())))

  await waitFor(() => expect(requests.at(-1)).toMatchObject({ revision: 3, dueT: DUE_T }))
})

test('continuing restores no return time that has passed', async () => {
  const { store, services } = await startRideWithCheckIn()
  const sessionId = await store.dispatch(finishRecording())
  services.clock.setTime(DUE_T + 1000)

  await store.dispatch(continueRecording(sessionId))

  expect(selectCurrentCheckIn(store.getState())).toBeNull()
})

test('the rider is warned until a cancellation reaches the server', async () => {
  const phone = await startRideWithCheckIn()
  phone.services.networkStatus.setOnline(false)
  await phone.store.dispatch(finishRecording())
  await flushPromises()
  phone.services.clock.advance(1000)
  expect(listOutputs(phone, 'alert')).toMatchObject([{ title: 'Check-in not cancelled yet', link: 'safety' }])

  phone.services.networkStatus.setOnline(true)
  await waitFor(() => expect(listCheckIns(phone.store.getState())).toEqual([]))
  phone.services.clock.advance(1000)

  expect(listOutputs(phone, 'alertDismissed')).toContainEqual({ type: 'alertDismissed', id: 'cancellationUnconfirmed' })
})

test('the phone reminds the rider once, offline too', async () => {
  const phone = await startRideWithCheckIn()
  phone.services.networkStatus.setOnline(false)
  phone.services.clock.setTime(DUE_T)
  phone.services.clock.advance(3000)

  expect(listOutputs(phone, 'alert').filter(({ id }) => id === 'checkInDue')).toHaveLength(1)
})

test('a crash during the ride leaves it running', async () => {
  const { store } = await restartPhone(await startRideWithCheckIn())

  expect(selectCurrentCheckIn(store.getState()).dueT).toBe(DUE_T)
})

test('a launch cancels the check-in of a ride that is over', async () => {
  const phone = await startTestRuntime()
  phone.services.networkStatus.setOnline(false)
  phone.store.dispatch(checkInActions.checkInChanged({ userId: TEST_USER.id, sessionId: 'saved-ride', dueT: DUE_T }))
  const requests = recordPutRequests(mockApi, '/api/check-ins')

  await restartPhone(phone)

  await waitFor(() => expect(requests).toMatchObject([{ id: 'saved-ride', dueT: null }]))
})
