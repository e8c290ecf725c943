import '../../dev/test/nativeLibraries'

import LiveStatus from 'gustline-live-status'

import { createClock } from './clock'

beforeEach(() => void LiveStatus.onTick.mockReturnValue({ remove() {} }))

it('ticks on the native event, without a JS timer', () => {
  const listener = jest.fn()
  createClock().onTick(listener)
  LiveStatus.onTick.mock.lastCall[0]()
  expect([listener.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0])
})

it('runs one ticker from the first listener to the last', () => {
  const clock = createClock()
  const unsubscribeFirst = clock.onTick(() => {})
  const unsubscribeSecond = clock.onTick(() => {})
  unsubscribeFirst()
  expect([LiveStatus.startTicker.mock.calls, LiveStatus.stopTicker.mock.calls]).toEqual([[[1000]], []])
  unsubscribeSecond()
  expect(LiveStatus.stopTicker).toHaveBeenCalledTimes(1)
})

it('holds the wake lock until every holder releases it, even if one releases twice', () => {
  const clock = createClock()
  const [releaseFirst, releaseSecond] = [clock.keepTicking(), clock.keepTicking()]
  releaseFirst()
  releaseFirst()
  expect(LiveStatus.setWakeLock.mock.calls).toEqual([[true]])
  releaseSecond()
  expect(LiveStatus.setWakeLock.mock.calls).toEqual([[true], [false]])
})

it('reads the uptime from the native module', () => {
  LiveStatus.getUptimeMs.mockReturnValue(12_345)
  expect(createClock().getUptimeMs()).toBe(12_345)
})
