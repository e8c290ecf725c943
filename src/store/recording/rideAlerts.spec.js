// Jest's fake timers are never advanced here, so every JS timer is frozen, as on a locked Android phone.
import { startTestRide } from '../../../dev/test/testRide'
import { createTestRider } from '../../../dev/test/testRider'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { HOUR_MS } from '../../domain/durations'
import { tokenRevoked } from '../auth/authSlice'
import { selectIsGpsLost } from './recordingSlice'
import { finishRecording, pauseRecording, startRecording } from './recordingThunks'

const listOutputs = (services, type) => services.outputs.filter((output) => output.type === type)

describe('GPS lost', () => {
  test.each([
    [14, false],
    [15, true],
  ])('after %d s without a fix it is %s', async (durationSec, expected) => {
    const { rider, getRecording } = await startTestRide()

    await rider.wait(durationSec)

    expect(getRecording().isGpsLost).toBe(expected)
  })

  test('inaccurate fixes do not delay it', async () => {
    const { rider, getRecording } = await startTestRide()

    await rider.move(15, 3, { accuracyM: 50 })

    expect(getRecording()).toMatchObject({ isGpsLost: true, speedMs: null })
  })

  test('fixes from before the start do not delay it', async () => {
    const { store, services } = await startTestRuntime()
    const rider = createTestRider(services)
    await store.dispatch(startRecording('kitesurf'))

    await rider.wait(15, () => rider.emitFix({ t: services.clock.now() - HOUR_MS }))

    expect(selectIsGpsLost(store.getState())).toBe(true)
  })

  test('a two-minute outage alerts and vibrates once', async () => {
    const { rider, services } = await startTestRide()

    await rider.wait(120)

    expect(listOutputs(services, 'alert')).toMatchObject([{ id: 'gpsLost', title: 'GPS signal lost', link: 'counter' }])
    expect(listOutputs(services, 'vibration')).toHaveLength(1)
  })

  test('the next good fix clears it, in the same session and segment', async () => {
    const { rider, services, readUnsavedSessions, getRecording } = await startTestRide()
    await rider.move(10, 3)
    await rider.wait(120)

    await rider.move(1, 3)

    expect(getRecording().isGpsLost).toBe(false)
    expect(listOutputs(services, 'alertDismissed')).toMatchObject([{ id: 'gpsLost' }])
    expect(await readUnsavedSessions()).toMatchObject([{ segments: [expect.anything()] }])
  })
})

test('auto-resume vibrates', async () => {
  const { rider, store, services } = await startTestRide()
  store.dispatch(pauseRecording())

  await rider.move(4, 2)

  expect(listOutputs(services, 'vibration')).toHaveLength(1)
})

test('a long ride uploads its points while it is recording', async () => {
  const sendRequest = jest.fn(async ({ url }) => {
    const body = url.includes('/api/session-changes')
      ? { sessions: [], deletedIds: [], changeNumber: 0, hasMore: false, sessionCount: 0 }
      : { items: [] }
    return { status: 200, body: JSON.stringify(body) }
  })
  const { rider } = await startTestRide({
    services: { transport: { sendRequest, openSocket: () => ({ close() {} }) } },
  })

  await rider.move(1070, 3)

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ method: 'PUT', url: expect.stringMatching(/batches\/0$/) }),
  )
})

test('a revoked token alerts the rider while recording goes on', async () => {
  const { rider, store, services, getRecording } = await startTestRide()

  store.dispatch(tokenRevoked())
  await rider.move(10, 3)

  expect(listOutputs(services, 'alert')).toMatchObject([{ id: 'signedOut' }])
  expect(getRecording().totals.pointCount).toBe(11)
})

describe('a full disk', () => {
  async function startRideOnFullDisk() {
    const phone = await startTestRide()
    await phone.persistor.flush()
    phone.services.database.setDiskFull(true)
    return phone
  }

  test('alerts at the first failed write', async () => {
    const { rider, services } = await startRideOnFullDisk()

    await rider.move(4, 3)

    expect(listOutputs(services, 'alert')).toMatchObject([{ id: 'storageError' }])
  })

  test('loses no point once the disk has free space', async () => {
    const { rider, services, readUnsavedSessions, getRecording } = await startRideOnFullDisk()
    await rider.move(60, 3)

    services.database.setDiskFull(false)
    await rider.wait(4)

    expect(await readUnsavedSessions()).toMatchObject([{ pointCount: 61 }])
    expect(getRecording().hasStorageError).toBe(false)
  })

  test('keeps the ride paused instead of finishing it', async () => {
    const { rider, store, getRecording } = await startRideOnFullDisk()
    await rider.move(10, 3)

    expect(await store.dispatch(finishRecording())).toBeNull()

    expect(getRecording()).toMatchObject({ isPaused: true, totals: { pointCount: 11 } })
  })
})

describe('the lock screen', () => {
  test.each([
    ['kitesurf', { sportName: 'Kitesurf', speedLabel: 'Speed', speedText: '7.8 kn', distanceText: '0.04 km' }],
    ['running', { sportName: 'Running', speedLabel: 'Pace', speedText: '6:42 min/mi', distanceText: '0.02 mi' }],
  ])("shows %s in the rider's units", async (sportId, expectedContent) => {
    const { rider, services } = await startTestRide({ sportId, user: { unitsLand: 'pace_mi' } })

    await rider.move(10, 4)

    expect(services.liveStatus.content).toMatchObject(expectedContent)
  })

  test('is updated every 5 s', async () => {
    const { rider, services } = await startTestRide()
    const show = jest.spyOn(services.liveStatus, 'show')

    await rider.move(60, 4)

    expect(show).toHaveBeenCalledTimes(12)
  })

  test('shows a pause at once', async () => {
    const { store, services } = await startTestRide()

    store.dispatch(pauseRecording())

    expect(services.liveStatus.content).toMatchObject({ isPaused: true, stateText: 'Paused' })
  })
})
