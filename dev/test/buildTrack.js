import fc from 'fast-check'
import { METERS_PER_DEGREE } from '../../src/domain/geo'

export const TRACK_START_T = Date.UTC(2026, 5, 1, 10)

/** Returns a point `northM` and `eastM` from 0° N 0° E, `sec` after TRACK_START_T. `sec` may be null. */
export function buildPoint({ sec, northM = 0, eastM = 0, ...fields }) {
  return {
    segmentIndex: 0,
    t: sec === null ? null : TRACK_START_T + Math.round(sec * 1000),
    lat: northM / METERS_PER_DEGREE,
    lon: eastM / METERS_PER_DEGREE,
    altM: null,
    baroHpa: null,
    speedMs: null,
    accuracyM: null,
    isLowQuality: false,
    ...fields,
  }
}

/** Returns `count` points at 1 Hz, with the `buildPoint` fields that `getFields(index)` returns. */
export function buildPoints(count, getFields) {
  return Array.from({ length: count }, (_, index) => buildPoint({ sec: index, ...getFields(index) }))
}

/** Returns points at 1 Hz heading north, with one interval for each of `speedsMs`. */
export function buildPointsAtSpeeds(speedsMs) {
  let northM = 0
  return buildPoints(speedsMs.length + 1, (index) => ({ northM: (northM += speedsMs[index - 1] ?? 0) }))
}

/** Returns a track with one segment for each list of points. */
export function buildTrack(...pointLists) {
  return {
    points: pointLists.flatMap((points, segmentIndex) => points.map((point) => ({ ...point, segmentIndex }))),
    segments: pointLists.map((points) => ({ startT: points[0].t, endT: points.at(-1).t, manualDistanceM: null })),
    jumps: [],
  }
}

const stepArbitrary = fc.record({
  intervalSec: fc.constantFrom(1, 1, 1, 1, 2, 30),
  northM: fc.integer({ min: -3, max: 9 }),
  eastM: fc.integer({ min: -3, max: 3 }),
  altM: fc.option(fc.integer({ min: 0, max: 30 })),
  baroHpa: fc.option(fc.integer({ min: 10_100, max: 10_115 }).map((tenths) => tenths / 10)),
  speedMs: fc.option(fc.integer({ min: 3, max: 8 })),
  hasJump: fc.boolean(),
})
const segmentArbitrary = fc.record({
  pauseSec: fc.integer({ min: 1, max: 600 }),
  firstFixSec: fc.nat(5),
  manualDistanceM: fc.nat(5000),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
})

/** Recorded tracks with pauses, gaps, jumps, missing sensor values and manual segments. */
export const trackArbitrary = fc.array(segmentArbitrary, { minLength: 1, maxLength: 4 }).map((segmentPlans) => {
  const track = { points: [], segments: [], jumps: [] }
  const cursor = { sec: 0, northM: 0, eastM: 0 }
  const getCursorT = () => TRACK_START_T + cursor.sec * 1000
  segmentPlans.forEach(({ pauseSec, firstFixSec, manualDistanceM, steps }, segmentIndex) => {
    cursor.sec += pauseSec
    const startT = getCursorT()
    cursor.sec += firstFixSec + (steps.length === 0 ? 60 : 0)
    for (const { intervalSec, northM, eastM, hasJump, ...fields } of steps) {
      const point = buildPoint({ ...cursor, ...fields, segmentIndex })
      track.points.push(point)
      const jump = { takeoffT: point.t, heightM: 1.23, airtimeSec: 1, distanceM: 8, lat: point.lat, lon: point.lon }
      if (hasJump) track.jumps.push({ id: `jump-${point.t}`, ...jump })
      Object.assign(cursor, {
        sec: cursor.sec + intervalSec,
        northM: cursor.northM + northM,
        eastM: cursor.eastM + eastM,
      })
    }
    track.segments.push({ startT, endT: getCursorT(), manualDistanceM: steps.length === 0 ? manualDistanceM : null })
  })
  return track
})

/** Asserts a fast-check property with a fixed seed. Takes the arguments of `fc.property`. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20260601, numRuns: 200 })
}
