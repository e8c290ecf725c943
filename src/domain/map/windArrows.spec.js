import { buildWindArrows } from './windArrows'

it.each([
  ['south in a north wind', 0, [0, -1]],
  ['west in an east wind', 90, [-1, 0]],
])('points %s', (_description, dirDeg, expectedDirection) => {
  const [[, tip]] = buildWindArrows([{ lat: 0, lon: 0, windKn: 20, dirDeg }], 9).geometry.coordinates
  const direction = tip.map((degrees) => degrees / Math.hypot(...tip))
  expect(direction).toEqual(expectedDirection.map((component) => expect.closeTo(component)))
})
