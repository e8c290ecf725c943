import { flushPromises } from '../../../dev/test/flushPromises'
import { addRideHelpers, startTestRide } from '../../../dev/test/testRide'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { runSessionMutation } from '../../../dev/test/testSessions'
import { createFakeLocation } from '../../../dev/fakes/fakePositioning'
import { HOUR_MS } from '../../domain/durations'
import { signedIn, signedOut } from '../auth/authSlice'
import { listUnsavedSessions } from '../sessions/sessionQueries'
import { selectToastMessage } from '../toast/toastSlice'
import { continueRecording, finishRecording, pauseRecording, startRecording } from './recordingThunks'

const OTHER_USER = { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' }

/** Kills the process of `phone`, and launches the app, without screens, `outageSec` later. */
async function relaunch(phone, { outageSec = 0, storedFixes = [] } = {}) {
  await phone.persistor.flush()
  const location = createFakeLocation({ permission: 'granted' })
  location.state.storedFixes = storedFixes
  const { database, clock } = phone.services
  const services = { database, location, startT: clock.now() + outageSec * 1000 }
  return addRideHelpers(await startTestRuntime({ user: null, services }))
}

test('a crash loses at most 5 s, even without stored fixes', async () => {
  const phone = await startTestRide()
  await phone.rider.move(299, 3)

  const { getRecording } = await relaunch(phone)

  expect(getRecording().isRecovered).toBe(true)
  expect(getRecording().totals.pointCount).toBeGreaterThanOrEqual(295)
})

test('tracking that outlived its ride stops at the next launch', async () => {
  const location = createFakeLocation({ permission: 'granted' })
  await location.startTracking()

  await startTestRuntime({ services: { location } })

  expect(location.state.isTracking).toBe(false)
})

test('recording goes on without any screen', async () => {
  const { rider, getRecording } = await relaunch(await startTestRide())
  const { pointCount } = getRecording().totals

  await rider.move(10, 3)

  expect(getRecording().totals).toMatchObject({ movingSec: 10, pointCount: pointCount + 10 })
})

test('fixes that the location library kept during the outage are replayed once', async () => {
  const phone = await startTestRide()
  await phone.rider.move(30, 3)
  const { storedFixes } = phone.services.location.state
  const lastFix = storedFixes.at(-1)
  const laterFixes = Array.from({ length: 60 }, (_, index) => ({ ...lastFix, t: lastFix.t + (index + 1) * 1000 }))

  const { getRecording } = await relaunch(phone, { outageSec: 60, storedFixes: [...storedFixes, ...laterFixes] })

  expect(getRecording().totals).toMatchObject({ pointCount: 91, movingSec: 90 })
})

test('an outage without fixes is not moving time', async () => {
  const phone = await startTestRide()
  await phone.rider.move(20, 3)
  const { rider, getRecording } = await relaunch(phone, { outageSec: 600 })

  await rider.move(10, 3)

  expect(getRecording().totals.movingSec).toBe(30)
})

test('after a night with a flat battery, the ride waits paused', async () => {
  const phone = await startTestRide()
  await phone.rider.move(20, 3)
  const { rider, getRecording } = await relaunch(phone, { outageSec: 12 * 3600 })

  await rider.move(10, 0)

  expect(getRecording()).toMatchObject({ isPaused: true, totals: { movingSec: 20 } })
})

test('after a reboot that reset the clock, the distance to the next fix does not count', async () => {
  const phone = await startTestRide()
  await phone.rider.move(20, 3)
  const { rider, getRecording } = await relaunch(phone, { outageSec: -365 * 24 * 3600 })

  await rider.move(10, 0, { lat: 36.5 })

  expect(getRecording()).toMatchObject({ isPaused: true, totals: { distanceM: expect.closeTo(60, 1) } })
})

test('a paused ride stays paused', async () => {
  const phone = await startTestRide()
  phone.store.dispatch(pauseRecording())
  await flushPromises()

  expect((await relaunch(phone)).getRecording().isPaused).toBe(true)
})

test('jumps survive a crash', async () => {
  const phone = await startTestRide()
  await phone.rider.move(5, 8)
  await phone.rider.jump(1)

  expect((await relaunch(phone)).getRecording().jumps).toMatchObject([{ airtimeSec: 1 }])
})

test('a finished ride stays a draft', async () => {
  const phone = await startTestRide()
  await phone.store.dispatch(finishRecording())

  const { getRecording, readUnsavedSessions } = await relaunch(phone)

  expect(getRecording().session).toBeNull()
  expect(await readUnsavedSessions()).toMatchObject([{ state: 'finished' }])
})

test("another account's sign-in leaves the ride as a draft of its owner", async () => {
  const { rider, store, services, getRecording, readUnsavedSessions } = await startTestRide()
  await rider.move(10, 3)

  store.dispatch(signedIn(OTHER_USER))
  await flushPromises()

  expect(getRecording().session).toBeNull()
  expect(await listUnsavedSessions({ database: services.database, userId: OTHER_USER.id })).toEqual([])
  expect(await readUnsavedSessions()).toMatchObject([{ state: 'finished', pointCount: 11 }])
})

describe('a sign-out on a full disk', () => {
  async function signOutOnFullDisk() {
    const phone = await startTestRide()
    phone.services.database.setDiskFull(true)
    await phone.rider.move(60, 3)
    phone.store.dispatch(signedOut())
    await flushPromises()
    return phone
  }

  test('shows an error', async () => {
    const { store } = await signOutOnFullDisk()

    expect(selectToastMessage(store.getState())).toMatch(/could not save/)
  })

  test('loses no point once the disk has free space', async () => {
    const { rider, services, readUnsavedSessions } = await signOutOnFullDisk()

    services.database.setDiskFull(false)
    await rider.wait(1)

    expect(await readUnsavedSessions()).toMatchObject([{ state: 'finished', pointCount: 61 }])
  })
})

/** Returns a signed-out phone that holds an interrupted ride, as after a kill during the sign-out. */
async function launchWithInterruptedRide() {
  const crashedPhone = await startTestRide()
  await crashedPhone.rider.move(10, 3)
  await crashedPhone.services.database.executeBatch([['DELETE FROM key_values']])
  return relaunch(crashedPhone)
}

/** Returns a phone on which the rider has just signed in, and whose interrupted ride is still being read. */
async function signInToInterruptedRide() {
  const phone = await launchWithInterruptedRide()
  phone.store.dispatch(signedIn(TEST_USER))
  return phone
}

test("an interrupted ride does not take the stored fixes of another account's later ride", async () => {
  const { store, services, rider, readUnsavedSessions } = await launchWithInterruptedRide()
  const [{ pointCount }] = await readUnsavedSessions()
  store.dispatch(signedIn(OTHER_USER))
  await store.dispatch(startRecording('running'))
  await rider.move(10, 3)
  services.location.stopTracking = () => new Promise(() => {})

  store.dispatch(signedIn(TEST_USER))
  await flushPromises()

  expect(await readUnsavedSessions()).toMatchObject([{ pointCount }])
})

test('Finish during a recovery finishes the recovered ride', async () => {
  const phone = await signInToInterruptedRide()

  await phone.store.dispatch(finishRecording())
  await flushPromises()

  expect(await phone.readUnsavedSessions()).toMatchObject([{ state: 'finished' }])
})

test('Start during a recovery opens no second ride', async () => {
  const phone = await signInToInterruptedRide()

  await phone.store.dispatch(startRecording('kitesurf'))
  await flushPromises()

  expect(await phone.readUnsavedSessions()).toHaveLength(1)
})

test('a ride in progress cannot be saved, since its later points would be lost', async () => {
  const { store, getRecording } = await startTestRide()

  const saving = runSessionMutation(store, 'saveSession', { id: getRecording().session.id })

  await expect(saving).rejects.toMatchObject({ code: 'ride_in_progress' })
})

test('a saved ride cannot be continued', async () => {
  const { store, getRecording } = await startTestRide()
  const id = await store.dispatch(finishRecording())
  await runSessionMutation(store, 'saveSession', { id })

  await expect(store.dispatch(continueRecording(id))).rejects.toThrow()

  expect(getRecording().session).toBeNull()
})

test('Continue between the check and the write of a save does not record into the saved session', async () => {
  const { store, services, getRecording } = await startTestRide()
  const id = await store.dispatch(finishRecording())
  const { query } = services.database
  services.database.query = async (sql, parameters) => {
    if (sql.includes('FROM base_sessions')) {
      services.database.query = query
      store.dispatch(continueRecording(id)).catch(() => {})
      await flushPromises()
    }
    return query(sql, parameters)
  }

  await runSessionMutation(store, 'saveSession', { id })
  await flushPromises()

  expect(getRecording().session).toBeNull()
})

test('a ride in progress cannot be deleted under its recorder', async () => {
  const { store, getRecording } = await startTestRide()

  const deletion = runSessionMutation(store, 'deleteSession', getRecording().session.id)

  await expect(deletion).rejects.toMatchObject({ code: 'ride_in_progress' })
})

test('an edit of an unsaved ride does not remove it', async () => {
  const { store, readUnsavedSessions } = await startTestRide()
  const id = await store.dispatch(finishRecording())

  const edit = runSessionMutation(store, 'updateSession', { id, visibility: 'public' })

  await expect(edit).rejects.toMatchObject({ code: 'ride_in_progress' })
  expect(await readUnsavedSessions()).toMatchObject([{ id, pointCount: 1 }])
})

test("a slow stop of the previous ride's tracking does not clear the next ride's stored fixes", async () => {
  const { store, services, rider } = await startTestRide()
  let endStop
  services.location.stopTracking = () => new Promise((resolve) => (endStop = resolve))
  await store.dispatch(finishRecording())

  store.dispatch(startRecording('kitesurf')).then(() => rider.emitFix())
  await flushPromises()
  endStop()
  await flushPromises()

  expect(services.location.state.storedFixes).toHaveLength(1)
})

test.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('a crash after the clock was set %s replays each stored fix once', async (_direction, shiftMs) => {
  const phone = await startTestRide()
  await phone.rider.move(30, 3)
  phone.services.clock.shiftTime(shiftMs)
  await phone.rider.move(33, 3)

  const { getRecording } = await relaunch(phone, { storedFixes: phone.services.location.state.storedFixes })

  expect(getRecording()).toMatchObject({ isPaused: false, totals: { pointCount: 64, movingSec: 63 } })
})
