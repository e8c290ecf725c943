import { assertProperty, buildPoints, trackArbitrary } from '../../../dev/test/buildTrack'
import { getSport } from '../sports'
import { PackedPoints } from './PackedPoints'
import { summarizeTrack } from './summarizeTrack'

const POINTS = buildPoints(5, (index) => ({ northM: index * 3 }))

function packPoints(points) {
  const packedPoints = new PackedPoints(points.length)
  points.forEach((point) => packedPoints.push(point))
  return packedPoints
}

test('points come back as they were added', () => {
  assertProperty(trackArbitrary, ({ points }) => {
    expect(packPoints(points).slice()).toEqual(points)
  })
})

test('a slice stops at the last point', () => {
  expect(packPoints(POINTS).slice(3, 100)).toEqual(POINTS.slice(3))
})

test('a point beyond the capacity is refused', () => {
  expect(() => packPoints(POINTS).push(POINTS[0])).toThrow(RangeError)
})

test.each(['windsurf', 'running'])('a packed %s track has the summary of the unpacked one', (sportId) => {
  assertProperty(trackArbitrary, (track) => {
    const packedTrack = { ...track, points: packPoints(track.points) }
    expect(summarizeTrack(packedTrack, getSport(sportId))).toEqual(summarizeTrack(track, getSport(sportId)))
  })
})
