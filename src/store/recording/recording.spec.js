import { flushPromises } from '../../../dev/test/flushPromises'
import { startTestRide } from '../../../dev/test/testRide'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import {
  continueRecording,
  finishRecording,
  getLiveTrack,
  pauseRecording,
  resumeRecording,
  startRecording,
} from './recordingThunks'

describe('fixes', () => {
  test.each([
    [30, 6],
    [30.1, 1],
  ])('five more fixes with an accuracy of %d m leave %d points', async (accuracyM, expectedCount) => {
    const { rider, getRecording } = await startTestRide()

    await rider.move(5, 3, { accuracyM })

    expect(getRecording().totals.pointCount).toBe(expectedCount)
  })

  test('a dropped fix is still the last fix', async () => {
    const { rider, getRecording } = await startTestRide()

    await rider.move(1, 3, { accuracyM: 200 })

    expect(getRecording().lastFix.accuracyM).toBe(200)
  })

  test('a repeated timestamp adds no point', async () => {
    const { rider, getRecording } = await startTestRide()

    rider.emitFix()

    expect(getRecording().totals.pointCount).toBe(1)
  })

  test("the speed is positional without the receiver's", async () => {
    const { rider, getRecording } = await startTestRide()

    await rider.move(3, 4, { speedMs: null })

    expect(getRecording().speedMs).toBeCloseTo(4, 2)
  })

  test('the barometer gives the elevation gain when GPS altitude is flat', async () => {
    const { rider, services, getRecording } = await startTestRide({ sportId: 'hiking' })

    // 1.2 hPa is 10 m at sea level.
    await rider.wait(13, (second) => {
      services.sensors.emitPressure({ t: services.clock.now(), pressureHpa: 1013.35 - second * 0.1 })
      rider.emitFix()
    })

    expect(getRecording().totals.elevGainM).toBeCloseTo(10, 1)
  })

  test('a stale pressure is not attached to a point', async () => {
    const { rider, services, store } = await startTestRide()
    services.sensors.emitPressure({ t: services.clock.now(), pressureHpa: 1013 })

    await rider.move(4, 3)

    expect(store.dispatch(getLiveTrack()).points.at(-1).baroHpa).toBeNull()
  })

  test('laps follow the distance unit of the rider', async () => {
    const { rider, getRecording } = await startTestRide({ sportId: 'cycling', user: { unitsLand: 'mph' } })

    await rider.move(170, 10)

    expect(getRecording().totals.laps).toMatchObject([{ distanceM: 1609.344 }])
  })
})

describe('pause', () => {
  test('time and movement during a pause are not added', async () => {
    const { rider, store, getRecording } = await startTestRide()
    await rider.move(60, 3)

    store.dispatch(pauseRecording())
    await rider.move(99, 1)
    await rider.wait(1)
    store.dispatch(resumeRecording())
    rider.emitFix()
    await rider.move(60, 3)

    expect(getRecording().totals).toMatchObject({ distanceM: expect.closeTo(360, 1), movingSec: 120 })
  })

  test('standing still never pauses', async () => {
    const { rider, getRecording } = await startTestRide()

    await rider.move(120, 0)

    expect(getRecording()).toMatchObject({ isPaused: false, totals: { movingSec: 120 } })
  })

  test.each([
    ['1.6 m/s over 3 s resumes', 4, 1.6, false],
    ['1.6 m/s over 2 s stays paused', 3, 1.6, true],
    ['exactly 1.5 m/s stays paused', 10, 1.5, true],
  ])('%s', async (_title, fixCount, speedMs, expectedIsPaused) => {
    const { rider, store, getRecording } = await startTestRide()
    await rider.move(10, 5)
    store.dispatch(pauseRecording())

    await rider.move(fixCount, speedMs)

    expect(getRecording().isPaused).toBe(expectedIsPaused)
  })

  test('a missing fix restarts the count towards auto-resume', async () => {
    const { rider, store, getRecording } = await startTestRide()
    store.dispatch(pauseRecording())

    await rider.move(3, 2)
    await rider.wait(1)
    await rider.move(3, 2)

    expect(getRecording().isPaused).toBe(true)
  })
})

describe('jumps', () => {
  test('a jump has the distance covered during its air time', async () => {
    const { rider, getRecording } = await startTestRide()
    await rider.move(10, 8)

    await rider.jump(1.5)

    expect(getRecording().jumps).toMatchObject([{ airtimeSec: 1.5, distanceM: 12, lon: -5.686 }])
  })

  test('a jump without GPS is kept, without a position', async () => {
    const { rider, getRecording } = await startTestRide()
    await rider.wait(30)

    await rider.jump(1)

    expect(getRecording().jumps).toMatchObject([{ airtimeSec: 1, distanceM: 0, lat: null }])
  })

  test('none is detected while paused', async () => {
    const { rider, store, getRecording } = await startTestRide()
    store.dispatch(pauseRecording())

    await rider.jump(1)

    expect(getRecording().jumps).toEqual([])
  })

  test('none is detected outside the board family', async () => {
    const { rider, getRecording } = await startTestRide({ sportId: 'running' })

    await rider.jump(1)

    expect(getRecording().jumps).toEqual([])
  })
})

describe('start and finish', () => {
  test('two presses of Start open one session', async () => {
    const { store, services } = await startTestRuntime()

    await Promise.all([store.dispatch(startRecording('kitesurf')), store.dispatch(startRecording('kitesurf'))])

    expect(await services.database.query('SELECT id FROM sessions')).toHaveLength(1)
  })

  test('a start on a full disk is refused, and leaves GPS off', async () => {
    const { store, services, persistor } = await startTestRuntime()
    await persistor.flush()
    services.database.setDiskFull(true)

    await expect(store.dispatch(startRecording('kitesurf'))).rejects.toMatchObject({ code: 'storage' })

    expect(services.location.state.isTracking).toBe(false)
  })

  test('finishing leaves a draft with every point', async () => {
    const { rider, store, readUnsavedSessions } = await startTestRide()
    await rider.move(10, 3)

    await store.dispatch(finishRecording())

    expect(await readUnsavedSessions()).toMatchObject([{ state: 'finished', pointCount: 11, movingSec: 10 }])
  })

  test("finishing releases GPS, the wake lock, the lock screen and the library's stored fixes", async () => {
    const { store, services } = await startTestRide()
    expect(services.clock.isKeptTicking()).toBe(true)

    await store.dispatch(finishRecording())
    await flushPromises()

    expect(services.location.state).toMatchObject({ isTracking: false, storedFixes: [] })
    expect(services.clock.isKeptTicking()).toBe(false)
    expect(services.liveStatus.content).toBeNull()
  })

  test('a draft continues in a new segment', async () => {
    const { rider, store, getRecording } = await startTestRide()
    await rider.move(10, 3)
    const sessionId = await store.dispatch(finishRecording())
    await rider.move(100, 3)

    await store.dispatch(continueRecording(sessionId))
    await rider.move(11, 3)

    expect(getRecording().totals).toMatchObject({ movingSec: 21, distanceM: expect.closeTo(60, 1) })
  })
})
