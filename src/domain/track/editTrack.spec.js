import fc from 'fast-check'

import {
  assertProperty,
  buildPoints,
  buildPointsAtSpeeds,
  buildTrack,
  TRACK_START_T,
  trackArbitrary,
} from '../../../dev/test/buildTrack'
import { getSport } from '../sports'
import { runTask } from '../tasks'
import { findMergeRefusal, getDefaultSplitT, mergeTracks, splitTrack, trimTrack } from './editTrack'
import { findImplausibleEnd } from './findImplausibleEnd'
import { computeSpeedSamples } from './speedSamples'
import { summarizeTrack } from './summarizeTrack'

const RUNNING = getSport('running')
const getT = (sec) => TRACK_START_T + sec * 1000
const summarizeRun = (track) => summarizeTrack(track, RUNNING)
const buildRunPoints = (startSec) => buildPoints(101, (index) => ({ sec: startSec + index, northM: index * 3 }))
const buildManualTrack = (startSec, manualDistanceM) => ({
  points: [],
  jumps: [],
  segments: [{ startT: getT(startSec), endT: getT(startSec + 1000), manualDistanceM }],
})

describe('split and merge', () => {
  const removeTimes = (track) => ({ ...track, points: track.points.map((point) => ({ ...point, t: null })) })

  test.each([
    ['timed', trackArbitrary],
    ['untimed', trackArbitrary.map(removeTimes)],
  ])('split then merge keeps the distance, time and jumps of a %s track', (_kind, arbitrary) => {
    assertProperty(arbitrary, fc.nat(1000), (track, permille) => {
      const movingTimes = track.segments.flatMap(({ startT, endT }) => [
        startT,
        startT + ((endT - startT) * permille) / 1000,
      ])
      const halves = splitTrack(track, movingTimes[permille % movingTimes.length])
      fc.pre(halves !== null)
      const { distanceM, movingSec } = summarizeRun(track)
      const mergedTrack = mergeTracks(...halves)
      expect(summarizeRun(mergedTrack)).toMatchObject({ distanceM: expect.closeTo(distanceM, 6), movingSec })
      expect(mergedTrack.jumps).toEqual(track.jumps)
    })
  })

  test('the halves of a segment share the cut point', () => {
    const [first, second] = splitTrack(buildTrack(buildRunPoints(0)), getT(40.2))
    expect([first.points.at(-1).t, second.points[0].t]).toEqual([getT(40), getT(40)])
  })

  test.each([-5, 0, 0.2, 100, 200])('a split at %d s, which leaves an empty half, is refused', (sec) => {
    expect(splitTrack(buildTrack(buildRunPoints(0)), getT(sec))).toBeNull()
  })

  test('a manual session splits its distance in proportion to time', () => {
    const halves = splitTrack(buildManualTrack(0, 8000), getT(250))
    expect(halves.map((half) => summarizeRun(half).distanceM)).toEqual([2000, 6000])
  })

  test('a merge sums a recorded and a manual session, given in any order', () => {
    const mergedTrack = mergeTracks(buildTrack(buildRunPoints(4600)), buildManualTrack(0, 8000))
    expect(summarizeRun(mergedTrack)).toMatchObject({ distanceM: expect.closeTo(8300), movingSec: 1100 })
  })

  test('the default split undoes a merge, even beside a longer pause', () => {
    const mergedTrack = mergeTracks(buildTrack(buildRunPoints(0), buildRunPoints(5000)), buildManualTrack(5200, 800))
    expect(getDefaultSplitT(mergedTrack)).toBe(getT(5200))
  })

  test.each([
    [null, { startAt: '2026-06-01T11:00:00Z' }],
    [null, { startAt: '2026-06-01T16:59:59Z' }],
    ['gap_too_long', { startAt: '2026-06-01T17:00:00Z' }],
    ['overlap', { startAt: '2026-06-01T10:59:00Z' }],
    ['different_sport', { sportId: 'wingfoil' }],
    ['different_rider', { userId: 'other' }],
  ])('the merge refusal is %s for %j', (expectedRefusal, changes) => {
    const session = {
      userId: 'rider',
      sportId: 'kitesurf',
      startAt: '2026-06-01T10:00:00Z',
      endAt: '2026-06-01T11:00:00Z',
    }
    expect(findMergeRefusal({ ...session, endAt: '2026-06-01T20:00:00Z', ...changes }, session)).toBe(expectedRefusal)
  })
})

describe('trim', () => {
  test('it keeps the part between the handles', () => {
    const trimmedTrack = trimTrack(buildTrack(buildRunPoints(0), buildRunPoints(200)), {
      startT: getT(90),
      endT: getT(230),
    })
    expect(summarizeRun(trimmedTrack)).toMatchObject({ distanceM: expect.closeTo(120), movingSec: 40 })
  })

  test('it changes nothing with the handles at the ends', () => {
    assertProperty(trackArbitrary, (track) => {
      expect(trimTrack(track, { startT: track.segments[0].startT, endT: track.segments.at(-1).endT })).toEqual(track)
    })
  })

  test('it refuses to leave nothing', () => {
    expect(trimTrack(buildTrack(buildRunPoints(0)), { startT: getT(50), endT: getT(50) })).toBeNull()
  })
})

describe('implausible end', () => {
  const buildDrive = (durationSec) => [5, 7, 9, 11, ...Array(durationSec).fill(14), 11, 9, 7, 5]
  const findEndT = (...speedLists) =>
    findImplausibleEnd(runTask(computeSpeedSamples(buildPointsAtSpeeds(speedLists.flat()))), RUNNING)

  test('a drive with a stop is cut where it accelerates', () => {
    expect(findEndT(Array(600).fill(3), buildDrive(40), Array(30).fill(2), buildDrive(40))).toBe(getT(600))
  })

  test('less than a minute is kept', () => {
    expect(findEndT(Array(600).fill(3), buildDrive(40))).toBeNull()
  })

  test('a fast stretch long before the end is kept', () => {
    expect(findEndT(Array(60).fill(3), buildDrive(90), Array(600).fill(3))).toBeNull()
  })

  test('a session that is implausible throughout has nothing to keep', () => {
    expect(findEndT(Array(200).fill(14))).toBeNull()
  })
})
