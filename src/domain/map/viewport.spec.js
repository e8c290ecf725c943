import { computeQueryArea, isInArea } from './viewport'

it('requests the same area after a small pan', () => {
  const area = computeQueryArea({ bounds: [-5.8, 35.8, -5.5, 36.3], zoom: 9 })
  expect(computeQueryArea({ bounds: [-5.799, 35.801, -5.499, 36.301], zoom: 9 })).toEqual(area)
})

it.each([
  ['east', [179, -18, 181, -16]],
  ['west', [-181, -18, -179, -16]],
])('covers both sides of the antimeridian after a pan to the %s', (_direction, bounds) => {
  const area = computeQueryArea({ bounds, zoom: 7 })
  expect([179.5, -179.5, 0].map((lon) => isInArea({ lat: -17, lon }, area))).toEqual([true, true, false])
  expect(area.west).toBeGreaterThan(178)
})

it('requests the world once when the viewport is wider', () => {
  const area = computeQueryArea({ bounds: [-400, -89, 400, 89], zoom: -0.5 })
  expect(area).toEqual({ west: -180, south: expect.closeTo(-85.05), east: 180, north: expect.closeTo(85.05) })
})
