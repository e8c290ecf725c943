import { HOUR_MS } from '../durations'
import { listAxisTicks, splitAtOutages } from './history'

test('an outage splits the readings, and an hourly station does not', () => {
  const readings = [0, 1, 2, 5, 6].map((hour) => ({ t: hour * HOUR_MS }))

  expect(splitAtOutages(readings).map((group) => group.length)).toEqual([3, 2])
})

test.each([
  [0, [0, 1]],
  [17, [0, 5, 10, 15, 20]],
  [33, [0, 10, 20, 30, 40]],
])('the axis for a maximum of %d has round ticks above it', (maxValue, ticks) => {
  expect(listAxisTicks(maxValue)).toEqual(ticks)
})
