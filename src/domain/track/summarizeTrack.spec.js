import {
  assertProperty,
  buildPoint,
  buildPoints,
  buildPointsAtSpeeds,
  buildTrack,
  trackArbitrary,
} from '../../../dev/test/buildTrack'
import { buildTrace } from '../map/trace'
import { buildTrackProfile } from '../map/trackProfile'
import { getSport } from '../sports'
import { runTask } from '../tasks'
import { createTrackAccumulator } from './createTrackAccumulator'
import { computeLaps } from './laps'
import { getShadeIndex } from './speedSeries'
import { summarizeTrack } from './summarizeTrack'

const computeSpeedSeries = (points) => runTask(buildTrace(points)).series
const summarizeRun = (...pointLists) => summarizeTrack(buildTrack(...pointLists), getSport('running'))
const repeatValue = (count, value) => Array(count).fill(value)
const SPIKED_WALK = buildPoints(60, (index) => ({ northM: index * 1.5 + (index === 30 ? 100 : 0) }))

describe('speed and distance', () => {
  test('a position spike does not become the top speed', () => {
    expect(summarizeRun(SPIKED_WALK).maxSpeedMs).toBeCloseTo(1.5)
  })

  test.each([0, 30])(
    'a displaced fix at index %i of a track sampled every 5 s does not become the top speed',
    (spikeIndex) => {
      const points = buildPoints(60, (index) => ({
        sec: index * 5,
        northM: index * 7.5,
        eastM: index === spikeIndex ? 400 : 0,
      }))
      expect(summarizeRun(points).maxSpeedMs).toBeCloseTo(1.5)
    },
  )

  test('a short real sprint is the top speed', () => {
    const speedsMs = [
      ...repeatValue(300, 5),
      7,
      9,
      11,
      13,
      ...repeatValue(10, 15),
      13,
      11,
      9,
      7,
      ...repeatValue(282, 5),
    ]
    expect(summarizeRun(buildPointsAtSpeeds(speedsMs)).maxSpeedMs).toBeCloseTo(15)
  })

  test("the receiver's speed takes precedence over positions", () => {
    expect(summarizeRun(buildPoints(10, (index) => ({ northM: index * 3, speedMs: 4 }))).maxSpeedMs).toBeCloseTo(4)
  })

  test('low-quality fixes take no part in the top speed', () => {
    const points = buildPoints(20, (index) => ({ speedMs: index < 10 ? 4 : 6, isLowQuality: index >= 10 }))
    expect(summarizeRun(points).maxSpeedMs).toBeCloseTo(4)
  })

  test('nothing bridges two segments', () => {
    const summary = summarizeRun(
      buildPoints(11, (index) => ({ northM: index * 3 })),
      buildPoints(11, (index) => ({ sec: 3600 + index, northM: 7000 + index * 3 })),
    )
    expect(summary).toMatchObject({ distanceM: expect.closeTo(60), movingSec: 20, maxSpeedMs: expect.closeTo(3) })
  })

  test('a step across the antimeridian is short', () => {
    const points = [buildPoint({ sec: 0, lon: 179.9999 }), buildPoint({ sec: 5, lon: -179.9999 })]
    expect(summarizeRun(points).distanceM).toBeCloseTo(22.24)
  })

  test('a manual segment has an average speed and no top speed', () => {
    const track = { points: [], jumps: [], segments: [{ startT: 0, endT: 1_000_000, manualDistanceM: 5000 }] }
    expect(summarizeTrack(track, getSport('kitesurf'))).toMatchObject({
      distanceM: 5000,
      avgSpeedMs: 5,
      maxSpeedMs: null,
    })
  })
})

describe('elevation gain', () => {
  const measureGainM = (count, getFields) => summarizeRun(buildPoints(count, getFields)).elevGainM

  test('altitude noise adds none', () => {
    expect(measureGainM(600, (index) => ({ altM: index % 2 ? 101.5 : 100 }))).toBe(0)
  })

  test('a lift taken while paused adds none', () => {
    const valley = buildPoints(30, () => ({ altM: 1000 }))
    const summit = buildPoints(30, (index) => ({ sec: 31 + index, altM: 1600 }))
    expect(summarizeRun(valley, summit).elevGainM).toBe(0)
  })

  test('a slow climb counts in full', () => {
    expect(measureGainM(200, (index) => ({ altM: Math.min(index, 101) * 0.1 }))).toBeCloseTo(10.1)
  })

  test('a dip under 2 m does not count the same climb twice', () => {
    const altitudesM = [0, 5, 3.5, 6, 3, 4.5]
    expect(measureGainM(6, (index) => ({ sec: index * 10, altM: altitudesM[index] }))).toBeCloseTo(6)
  })

  test('the barometer takes precedence over GPS altitude', () => {
    // In the standard atmosphere, 1001.29 hPa is 100 m.
    expect(measureGainM(101, (index) => ({ altM: 0, baroHpa: 1013.25 - index * 0.1196 }))).toBeCloseTo(100, 0)
  })

  test('immersion of the barometer adds none', () => {
    const getPressureHpa = (index) => (index >= 20 && index < 50 ? 1030 + (index % 2) : 1013)
    expect(measureGainM(80, (index) => ({ altM: 50, baroHpa: getPressureHpa(index) }))).toBe(0)
  })
})

describe('best efforts', () => {
  test('the best kilometer is the fastest stretch', () => {
    const points = buildPointsAtSpeeds([...repeatValue(500, 3), ...repeatValue(260, 4), ...repeatValue(900, 3)])
    expect(summarizeRun(points).bestEffortsSec).toMatchObject({ best1km: expect.closeTo(250), best10km: null })
  })

  test('a position spike does not shorten the best kilometer', () => {
    const points = buildPoints(600, (index) => ({ northM: index * 4 + (index === 300 ? 400 : 0) }))
    expect(summarizeRun(points).bestEffortsSec.best1km).toBeCloseTo(250)
  })
})

describe('shades and preview', () => {
  test('a position spike does not stretch the shade range', () => {
    expect(computeSpeedSeries(SPIKED_WALK).maxSpeedMs).toBeCloseTo(1.5)
  })

  test('the range is split into 18 equal bands', () => {
    const shades = [2, 2.99, 3, 19.5, 20].map((speedMs) => getShadeIndex(speedMs, { minSpeedMs: 2, maxSpeedMs: 20 }))
    expect(shades).toEqual([0, 0, 1, 17, 17])
  })

  test('a zero range uses the first shade', () => {
    expect(getShadeIndex(5, { minSpeedMs: 5, maxSpeedMs: 5 })).toBe(0)
  })

  test('a track sampled once a minute is shaded by its mean speeds', () => {
    const points = [0, 60, 180].map((northM, index) => buildPoint({ sec: index * 60, northM }))
    expect(computeSpeedSeries(points).speedsMs).toEqual([expect.closeTo(1), expect.closeTo(1), expect.closeTo(2)])
  })

  test('the preview of a long track has 600 vertices', () => {
    const points = buildPoints(10_000, (index) => ({ northM: index * 5, eastM: 400 * Math.sin(index / 30) }))
    expect(summarizeRun(points).preview.flat()).toHaveLength(600)
  })
})

describe('laps and live totals', () => {
  test('laps end at interpolated times, and the remainder comes last', () => {
    const profile = runTask(buildTrackProfile(buildTrack(buildPointsAtSpeeds(repeatValue(500, 3)))))
    const laps = runTask(computeLaps(profile, 1000))
    expect(laps).toMatchObject([
      { number: 1, distanceM: 1000, movingSec: expect.closeTo(333.33) },
      { number: 2, distanceM: expect.closeTo(500), movingSec: expect.closeTo(166.67) },
    ])
  })

  test('the live totals equal the summary', () => {
    assertProperty(trackArbitrary, ({ points }) => {
      const accumulator = createTrackAccumulator()
      points.forEach(accumulator.addPoint)
      const { distanceM, maxSpeedMs, elevGainM } = summarizeTrack(
        { points, segments: [], jumps: [] },
        getSport('kitesurf'),
      )
      expect(accumulator.getTotals()).toMatchObject({ distanceM, maxSpeedMs, elevGainM })
    })
  })
})
