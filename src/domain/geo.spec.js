import { computeBounds, computeDistanceM } from './geo'

test('a ten-thousandth of a degree of latitude is 11.12 m', () => {
  expect(computeDistanceM({ lat: 45, lon: 7 }, { lat: 45.0001, lon: 7 })).toBeCloseTo(11.12)
})

test('bounds across the antimeridian stay narrow', () => {
  const positions = [
    { lat: -17, lon: -179 },
    { lat: -16, lon: 179 },
  ]
  expect(computeBounds(positions)).toEqual({ west: 179, east: 181, south: -17, north: -16 })
})
