import { layOutThumbnail } from './thumbnail'

const SIZE = { width: 200, height: 100 }
const createPreview = (...lons) => [lons.map((lon) => [lon, 0, 3])]

test('a trace is centred inside the padding', () => {
  expect(layOutThumbnail(createPreview(10, 10.1), SIZE).shadePaths[3]).toBe('M10.0,50.0L190.0,50.0')
})

test('a trace across the antimeridian runs eastwards', () => {
  expect(layOutThumbnail(createPreview(179.95, -179.95), SIZE).shadePaths[3]).toBe('M10.0,50.0L190.0,50.0')
})

test('a single position is drawn in the centre', () => {
  const [x, y] = layOutThumbnail(createPreview(10), SIZE).endPosition

  expect([Math.round(x), Math.round(y)]).toEqual([100, 50])
})

test('the coastline block covers the whole picture', () => {
  const { blockOrigin, blockScale } = layOutThumbnail(createPreview(-5.7, -5.68), SIZE)

  expect(Math.max(...blockOrigin)).toBeLessThanOrEqual(0)
  expect(Math.min(...blockOrigin) + 4096 * blockScale).toBeGreaterThanOrEqual(SIZE.width)
})
