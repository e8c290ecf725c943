import { emitJump } from '../../../dev/fakes/emitJump'
import { startTestRide } from '../../../dev/test/testRide'
import { HOUR_MS } from '../../domain/durations'
import { continueRecording, finishRecording, getLiveTrack } from './recordingThunks'

describe.each([
  ['forward by an hour', HOUR_MS],
  ['forward by 5 s', 5000],
  ['back by 5 s', -5000],
  ['back by an hour', -HOUR_MS],
])('a clock that is set %s', (_title, shiftMs) => {
  async function shiftClockInMidRide() {
    const phone = await startTestRide()
    await phone.rider.move(10, 3)
    phone.services.clock.shiftTime(shiftMs)
    return phone
  }

  test('changes neither time nor distance', async () => {
    const { rider, getRecording } = await shiftClockInMidRide()

    await rider.move(10, 3)

    expect(getRecording().totals).toMatchObject({ movingSec: 20, pointCount: 21, distanceM: expect.closeTo(60, 1) })
  })

  test('raises no GPS alert', async () => {
    const { rider, getRecording } = await shiftClockInMidRide()

    await rider.wait(1)

    expect(getRecording().isGpsLost).toBe(false)
  })

  test('keeps a fix that is stamped with the earlier time', async () => {
    const { rider, services, getRecording } = await shiftClockInMidRide()

    await rider.wait(1, () => rider.emitFix({ t: services.clock.now() - shiftMs }))
    await rider.move(9, 3)

    expect(getRecording().totals).toMatchObject({ movingSec: 20, pointCount: 21 })
  })

  test('keeps a jump at its time in the ride', async () => {
    const { rider, getRecording } = await shiftClockInMidRide()
    await rider.move(10, 3)

    await rider.jump(1)

    const { jumps, session } = getRecording()
    expect(jumps).toMatchObject([{ takeoffT: session.startT + 18_900, distanceM: 3 }])
  })

  test('keeps the length of the break before a draft is continued', async () => {
    const { rider, store } = await shiftClockInMidRide()
    const sessionId = await store.dispatch(finishRecording())
    await rider.wait(60)

    await store.dispatch(continueRecording(sessionId))

    const [first, second] = store.dispatch(getLiveTrack()).segments
    expect(second.startT - first.endT).toBe(60_000)
  })
})

test('time during which the process was suspended counts', async () => {
  const { rider, services, getRecording } = await startTestRide()

  services.clock.setTime(services.clock.now() + 60_000)
  await rider.move(1, 3)

  expect(getRecording().totals.movingSec).toBe(61)
})

describe('after a correction of the clock by 3 s', () => {
  async function correctClockInMidRide() {
    const phone = await startTestRide()
    await phone.rider.move(10, 3)
    phone.services.clock.shiftTime(3000)
    await phone.rider.move(10, 3)
    return phone
  }

  test('fixes that arrive 2 s late are all kept', async () => {
    const { rider, services, getRecording } = await correctClockInMidRide()
    await rider.wait(3)

    for (const delayMs of [2000, 1000, 0]) rider.emitFix({ t: services.clock.now() - delayMs })

    expect(getRecording().totals).toMatchObject({ movingSec: 23, pointCount: 24 })
  })

  test('a jump whose samples arrive late keeps its air time', async () => {
    const { rider, services, getRecording } = await correctClockInMidRide()
    services.sensors.emitAcceleration({ t: services.clock.now(), magnitudeG: 1 })
    await rider.move(5, 3)

    emitJump(services.sensors, { endT: services.clock.now() - 1000, airtimeSec: 1 })

    expect(getRecording().jumps).toMatchObject([{ airtimeSec: 1 }])
  })
})
