import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { METERS_PER_DEGREE } from '../geo'
import { runTask } from '../tasks'
import { buildTrackProfile } from './trackProfile'

const MANUAL_SEGMENT = { startT: 900_000, endT: 1_000_000, manualDistanceM: 3000 }

/** 100 s northwards at 10 m/s, then `extraSegments`. */
function createProfile(...extraSegments) {
  const points = Array.from({ length: 101 }, (_, second) => ({
    segmentIndex: 0,
    t: second * 1000,
    lat: (second * 10) / METERS_PER_DEGREE,
    lon: 0,
    altM: second,
    speedMs: 10,
  }))
  return runTask(
    buildTrackProfile({
      points,
      segments: [{ startT: 0, endT: 100_000, manualDistanceM: null }, ...extraSegments],
    }),
  )
}

test('the point at a time has its position and speed', () => {
  expect(createProfile().findPoint(40_000)).toMatchObject({ altM: 40, speedMs: 10 })
})

test('a track with fewer points than bins leaves no bin empty', () => {
  expect(new Set(createProfile().speedBinsMs)).toEqual(new Set([10]))
})

test('a manual segment has no speed on the chart', () => {
  expect(new Set(createProfile(MANUAL_SEGMENT).speedBinsMs.slice(101))).toEqual(new Set([null]))
})

test('a manual segment has no position', () => {
  expect(createProfile(MANUAL_SEGMENT).findPoint(950_000)).toBeNull()
})

test('the distance at a time includes the elapsed share of a manual segment', () => {
  expect(createProfile(MANUAL_SEGMENT).getDistanceM(950_000)).toBeCloseTo(2500, 0)
})

test('a position beside the trace gives the time of the nearest point', () => {
  expect(createProfile().findNearestTime([0.001, 703 / METERS_PER_DEGREE])).toBe(70_000)
})

test('a GPS gap has no speed on the chart', () => {
  const track = buildTrack(buildPointsAtSpeeds(Array(600).fill(5)))
  track.points.splice(200, 200)

  expect(runTask(buildTrackProfile(track)).speedBinsMs[100]).toBeNull()
})
