import fc from 'fast-check'

import { getSport } from '../domain/sports'
import { summarizeTrack } from '../domain/track/summarizeTrack'
import { createRide } from './createRide'

const stepArbitrary = fc.record({
  action: fc.constantFrom('fix', 'fix', 'fix', 'fix', 'fix', 'pause', 'resume'),
  intervalMs: fc.constantFrom(0, 1000, 1000, 1000, 20_000),
  speedMs: fc.integer({ min: 0, max: 4 }),
  accuracyM: fc.constantFrom(4, 4, 30, 80),
})

function playSteps(steps) {
  const track = { points: [], segments: [{ startT: 0, endT: 0, manualDistanceM: null }], jumps: [] }
  const ride = createRide({ track, isPaused: false, lapDistanceM: 1000 })
  let t = 0
  let lat = 36
  for (const { action, intervalMs, speedMs, accuracyM } of steps) {
    t += intervalMs
    lat += (speedMs * intervalMs) / 1000 / 111_195
    ride.extendSegment(t)
    if (action === 'fix') ride.addFix({ t, lat, lon: -5, altM: speedMs, speedMs, accuracyM })
    else ride[action](t)
  }
  return ride
}

function assertForAnyRide(checkRide) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' })
  fc.assert(
    fc.property(stepsArbitrary, (steps) => checkRide(playSteps(steps))),
    { seed: 1 },
  )
}

test('the live totals equal those of the saved track', () => {
  assertForAnyRide((ride) => {
    const { movingSec, distanceM, elevGainM } = summarizeTrack(ride.track, getSport('running'))
    expect(ride.getTotals()).toMatchObject({
      movingSec,
      distanceM: expect.closeTo(distanceM, 1),
      elevGainM: expect.closeTo(elevGainM, 1),
    })
  })
})

test('every point lies within its segment', () => {
  assertForAnyRide(({ track: { points, segments } }) => {
    const isOutside = ({ t, segmentIndex }) => t < segments[segmentIndex].startT || t > segments[segmentIndex].endT
    expect(points.filter(isOutside)).toEqual([])
  })
})
