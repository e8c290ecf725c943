import { flushPromises } from '../../../dev/test/flushPromises'
import { addRideHelpers, startRideOn } from '../../../dev/test/testRide'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { signedIn, signedOut, tokenRevoked } from '../auth/authSlice'
import { continueRecording, finishRecording, pauseRecording } from '../recording/recordingThunks'
import { sessionsApi } from '../sessions/sessionsApi'
import {
  enableTrackingLink,
  getTrackingUrl,
  replaceTrackingLink,
  selectHasDelayedChange,
  selectSharingStatus,
  selectTrackingToken,
  setLiveSharing,
  setShowsInFeed,
} from './liveSharing'

/** A transport that answers live requests without JS timers, as on a locked phone, and records their bodies. */
function createLiveServer() {
  const server = { isReachable: true, sequence: 0, bodies: [] }
  server.listReports = () => server.bodies.filter((body) => !body.points)
  server.transport = {
    async sendRequest({ url, body }) {
      if (!server.isReachable || !url.includes('/api/live/')) throw new Error('network request failed')
      server.bodies.push(JSON.parse(body))
      server.sequence = Math.max(server.sequence, server.bodies.at(-1).sequence ?? 0)
      return { status: 200, body: JSON.stringify({ sequence: server.sequence, receivedT: server.nowT }) }
    },
    openSocket: () => ({ send() {}, close() {} }),
  }
  return server
}

async function launchApp({ server = createLiveServer(), user, ...services } = {}) {
  const phone = addRideHelpers(await startTestRuntime({ user, services: { transport: server.transport, ...services } }))
  async function dispatch(action) {
    const result = await phone.store.dispatch(action)
    await flushPromises()
    return result
  }
  return { ...phone, server, dispatch, select: (selector) => selector(phone.store.getState()) }
}

async function startRide({ isSharing = true } = {}) {
  const phone = await launchApp()
  await phone.dispatch(setLiveSharing(isSharing))
  return startRideOn(phone)
}

async function relaunch({ persistor, server, services: { database, clock } }) {
  await persistor.flush()
  return launchApp({ server, user: null, database, startT: clock.now() })
}

describe('the link', () => {
  test('has a 22-character token before any request succeeds', async () => {
    const { dispatch } = await launchApp()

    expect(await dispatch(getTrackingUrl())).toMatch(/\/live\/[A-Za-z0-9]{22}$/)
  })

  test('binds to the next ride', async () => {
    const phone = await launchApp()
    await phone.dispatch(setLiveSharing(true))
    const token = phone.select(selectTrackingToken)

    await startRideOn(phone)

    expect(phone.server.listReports().at(-1).token).toBe(token)
  })

  test('is new for each ride', async () => {
    const { dispatch, select } = await startRide()
    const token = select(selectTrackingToken)

    await dispatch(finishRecording())

    expect(select(selectTrackingToken)).not.toBe(token)
  })

  test('stays the same when a finished ride is continued', async () => {
    const { dispatch, select, server } = await startRide()
    const token = select(selectTrackingToken)

    await dispatch(continueRecording(await dispatch(finishRecording())))

    expect(server.listReports().at(-1)).toMatchObject({ token, endT: null })
  })

  test('stays the same after a crash', async () => {
    const phone = await startRide()
    const { rider, server } = await relaunch(phone)
    server.bodies.length = 0

    await rider.move(10, 5)

    expect(server.listReports().at(-1)).toMatchObject({ token: phone.select(selectTrackingToken), endT: null })
  })

  test('is withdrawn when its session is discarded', async () => {
    const { dispatch, server } = await startRide()

    await dispatch(sessionsApi.endpoints.deleteSession.initiate(await dispatch(finishRecording())))

    expect(server.listReports().at(-1).token).toBeNull()
  })

  test('is not inherited by another account', async () => {
    const { dispatch, select } = await startRide()
    const token = select(selectTrackingToken)

    await dispatch(signedOut())
    await dispatch(signedIn({ ...TEST_USER, id: 'other-user' }))

    expect(select(selectTrackingToken)).not.toBe(token)
    expect(select(selectSharingStatus)).toBe('off')
  })
})

describe('reports', () => {
  test('nothing is sent while sharing is off', async () => {
    const { rider, server, dispatch } = await startRide({ isSharing: false })

    await rider.move(30, 5)
    await dispatch(finishRecording())

    expect(server.bodies).toEqual([])
  })

  test('a paused ride is reported every 10 s, with the battery level', async () => {
    const { rider, server, dispatch } = await startRide()
    await dispatch(pauseRecording())
    server.bodies.length = 0

    await rider.move(30, 0, { batteryLevel: 0.4 })

    expect(server.bodies).toMatchObject(Array(3).fill({ isPaused: true, fix: { batteryLevel: 0.4 } }))
  })

  test('without GPS the last fix is repeated with its age', async () => {
    const { rider, server } = await startRide()

    await rider.wait(60)

    expect(server.listReports().at(-1).fix.ageSec).toBe(60)
  })

  test('a phone whose clock is wrong reports the offset that it measured', async () => {
    const { rider, server, services } = await startRide()
    server.nowT = services.clock.now() + 10_000 + 3_600_000

    await rider.move(20, 5)

    expect(server.listReports().at(-1).clockOffsetMs).toBe(3_600_000)
  })

  test('a poor fix does not replace a recent accurate one', async () => {
    const { rider, server } = await startRide()

    await rider.move(20, 5, { accuracyM: 900 })

    expect(server.listReports().at(-1).fix.accuracyM).toBe(5)
  })

  test('after an outage the newest position goes before the backlog', async () => {
    const { rider, server, services } = await startRide()
    server.isReachable = false
    await rider.move(129, 5)
    Object.assign(server, { isReachable: true, bodies: [] })

    await rider.move(1, 5)

    const [report, backlog] = server.bodies
    expect(report.fix.t).toBe(services.clock.now())
    expect(backlog.points).toHaveLength(12)
  })

  test('the status is unreachable while reports fail', async () => {
    const { rider, server, select } = await startRide()
    expect(select(selectSharingStatus)).toBe('live')
    server.isReachable = false

    await rider.move(10, 5)

    expect(select(selectSharingStatus)).toBe('unreachable')
  })

  test('reports resume when the account signs in after a 401', async () => {
    const { rider, server, dispatch, select } = await startRide()
    await dispatch(tokenRevoked())
    server.bodies.length = 0
    await rider.move(30, 5)
    expect([select(selectSharingStatus), server.bodies]).toEqual(['unreachable', []])

    await dispatch(signedIn(TEST_USER))

    expect(server.listReports()).toHaveLength(1)
  })

  test('a change that the server ignored for its sequence is sent again', async () => {
    const { rider, server, dispatch } = await startRide()
    const serverSequence = (server.sequence += 3_600_000)

    await dispatch(setLiveSharing(false))
    await rider.wait(2)

    expect(server.listReports().at(-1)).toMatchObject({ token: null, sequence: serverSequence + 1 })
  })
})

describe('switches', () => {
  test('sharing shows the ride to the default audience', async () => {
    const { server } = await startRide()

    expect(server.listReports().at(-1).visibility).toBe('followers')
  })

  test('the second switch keeps the ride out of the feed', async () => {
    const { server, dispatch } = await startRide()

    await dispatch(setShowsInFeed(false))

    expect(server.listReports().at(-1)).toMatchObject({ visibility: 'private', token: expect.any(String) })
  })

  test('enableTrackingLink shares neither with the feed nor the next ride', async () => {
    const { server, dispatch, select } = await startRide({ isSharing: false })

    await dispatch(enableTrackingLink())
    expect(server.bodies).toMatchObject([{ visibility: 'private', token: select(selectTrackingToken) }])

    await dispatch(finishRecording())
    expect(select(selectSharingStatus)).toBe('off')
  })

  test('switching off withdraws the link of a finished ride', async () => {
    const { server, dispatch } = await startRide()
    await dispatch(finishRecording())

    await dispatch(setLiveSharing(false))

    expect(server.listReports().at(-1).token).toBeNull()
  })
})

describe('offline changes', () => {
  test.each([
    ['switching off', () => setLiveSharing(false), () => ({ token: null })],
    ['replacing the link', replaceTrackingLink, ({ select }) => ({ token: select(selectTrackingToken) })],
    ['finishing', finishRecording, ({ services }) => ({ endT: services.clock.now(), fix: { accuracyM: 5 } })],
  ])('%s reaches the server after a restart', async (_name, createChange, buildExpectedReport) => {
    const phone = await startRide()
    phone.server.isReachable = false
    await phone.dispatch(createChange())
    expect(phone.select(selectHasDelayedChange)).toBe(true)
    Object.assign(phone.server, { isReachable: true, bodies: [] })

    await relaunch(phone)
    await flushPromises()

    expect(phone.server.listReports()[0]).toMatchObject(buildExpectedReport(phone))
  })
})
