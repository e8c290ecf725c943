import { createTimeline } from './timeline'

const timeline = createTimeline([
  { startT: 1000, endT: 2000 },
  { startT: 9000, endT: 12_000 },
])

test('a pause takes no width', () => {
  expect([2000, 5000, 9000].map(timeline.getRatio)).toEqual([0.25, 0.25, 0.25])
})

test('a ratio maps to a time inside a segment', () => {
  expect([0.125, 0.5].map(timeline.getTime)).toEqual([1500, 10_000])
})

test('a ratio outside 0..1 is clamped', () => {
  expect([-1, 2].map(timeline.getTime)).toEqual([1000, 12_000])
})

test('shifting a time skips a pause', () => {
  expect(timeline.shiftTime(1500, 1000)).toBe(9500)
})
