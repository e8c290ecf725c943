import fc from 'fast-check'

import { assertProperty, buildPoints, buildPointsAtSpeeds } from '../../../dev/test/buildTrack'
import { computeDistanceM } from '../geo'
import { runTask } from '../tasks'
import { findSpeedRecords } from './speedRecords'
import { computeSpeedSamples } from './speedSamples'

const computeSpeedRecords = (points) => runTask(findSpeedRecords(runTask(computeSpeedSamples(points))))
const repeatValue = (count, value) => Array(count).fill(value)

test('the best 10 s names the points of its run', () => {
  const points = buildPointsAtSpeeds([...repeatValue(20, 10), ...repeatValue(10, 13), ...repeatValue(20, 10)])
  expect(computeSpeedRecords(points).best10s).toEqual({
    speedMs: expect.closeTo(13),
    runs: [{ startIndex: 20, endIndex: 30 }],
  })
})

test('5 x 10 s averages five windows that do not overlap', () => {
  const speedsMs = [13, 12.5, 12, 11.5, 11, 10.5].flatMap((speedMs) => [
    ...repeatValue(10, speedMs),
    ...repeatValue(15, 9.5),
  ])
  expect(computeSpeedRecords(buildPointsAtSpeeds(speedsMs)).best5x10s.speedMs).toBeCloseTo(12)
})

test('a short straight run has no long records and no alpha', () => {
  const records = computeSpeedRecords(buildPointsAtSpeeds(repeatValue(45, 12)))
  expect(records).toMatchObject({
    best500m: { speedMs: expect.closeTo(12) },
    best5x10s: null,
    bestNauticalMile: null,
    best1h: null,
    alpha500: null,
  })
})

test('a window does not span a GPS gap', () => {
  const points = buildPoints(60, (index) => ({ sec: index < 30 ? index : index + 20, speedMs: 10 }))
  expect(computeSpeedRecords(points).best500m).toBeNull()
})

test('stops count in the best hour', () => {
  const points = buildPoints(3601, (index) => ({ speedMs: index <= 1800 ? 4 : 0 }))
  expect(computeSpeedRecords(points).best1h.speedMs).toBeCloseTo(2)
})

test('10 Hz data may accelerate faster than 1 Hz data', () => {
  const points = buildPoints(50, (index) => ({ sec: index / 10, speedMs: 10 + (index % 2) }))
  expect(computeSpeedRecords(points).best2s.speedMs).toBeCloseTo(10.5)
})

function findAlphaByBruteForce(points) {
  let bestSpeedMs = 0
  points.forEach((start, startIndex) => {
    let pathM = 0
    for (const end of points.slice(startIndex + 1)) {
      pathM += end.speedMs
      if (pathM > 500) break
      const isAlpha = pathM >= 250 && computeDistanceM(start, end) <= 50
      if (isAlpha) bestSpeedMs = Math.max(bestSpeedMs, (pathM * 1000) / (end.t - start.t))
    }
  })
  return bestSpeedMs
}

test('alpha 500 equals a brute-force search', () => {
  const stepArbitrary = fc.record({
    speedMs: fc.integer({ min: 9, max: 12 }),
    turnDeg: fc.integer({ min: -10, max: 30 }),
  })
  assertProperty(fc.array(stepArbitrary, { minLength: 100, maxLength: 150 }), (steps) => {
    const cursor = { northM: 0, eastM: 0, courseRad: 0 }
    const points = buildPoints(steps.length, (index) => {
      const { speedMs, turnDeg } = steps[index]
      cursor.courseRad += (turnDeg * Math.PI) / 180
      cursor.northM += speedMs * Math.cos(cursor.courseRad)
      cursor.eastM += speedMs * Math.sin(cursor.courseRad)
      return { northM: cursor.northM, eastM: cursor.eastM, speedMs }
    })
    expect(computeSpeedRecords(points).alpha500?.speedMs ?? 0).toBeCloseTo(findAlphaByBruteForce(points), 2)
  })
})
