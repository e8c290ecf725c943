import { runTask } from '../tasks'
import { buildTraceGeoJson } from './traceGeoJson'

const createPoint = (lon, second, segmentIndex = 0) => ({ lon, lat: 36, t: second * 1000, segmentIndex })

function listLines(points, getPointShade = () => 0) {
  return runTask(buildTraceGeoJson(points, getPointShade, points[0].lon)).features.flatMap(({ properties, geometry }) =>
    geometry.coordinates.map((line) => ({ ...properties, lons: line.map(([lon]) => lon) })),
  )
}

test('each step takes the shade of the point that ends it', () => {
  const points = [0, 1, 2, 3].map((index) => createPoint(index, index))

  expect(listLines(points, (index) => (index < 3 ? 4 : 17))).toEqual([
    { shadeIndex: 4, isGap: false, lons: [0, 1, 2] },
    { shadeIndex: 17, isGap: false, lons: [2, 3] },
  ])
})

test('nothing joins two segments', () => {
  const points = [createPoint(0, 0), createPoint(1, 1), createPoint(5, 60, 1), createPoint(6, 61, 1)]

  expect(listLines(points).map(({ lons }) => lons)).toEqual([
    [0, 1],
    [5, 6],
  ])
})

test('more than 15 s without a fix is a gap', () => {
  const points = [createPoint(0, 0), createPoint(1, 15), createPoint(2, 31)]

  expect(listLines(points).filter(({ isGap }) => isGap)).toMatchObject([{ lons: [1, 2] }])
})

test('a line crosses the antimeridian by the short way', () => {
  expect(listLines([createPoint(179.5, 0), createPoint(-179.5, 1)])[0].lons).toEqual([179.5, 180.5])
})

test('a 40 h trace is thinned, and keeps its last point', () => {
  const points = Array.from({ length: 144_000 }, (_, index) => createPoint(index / 1e5, index))

  const [{ lons }] = listLines(points)

  expect(lons.length).toBeLessThanOrEqual(12_001)
  expect(lons.at(-1)).toBe(points.at(-1).lon)
})
