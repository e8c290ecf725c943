import { clusterSpots, layOutStations, MAX_SPOT_MARKER_COUNT, MAX_STATION_MARKER_COUNT } from './markerLayout'

const NEIGHBOURS = [
  { id: 'a', lat: 36, lon: -5.6 },
  { id: 'b', lat: 36, lon: -5.61 },
]
const GRID = Array.from({ length: 400 }, (_, index) => ({ id: index, lat: Math.floor(index / 20), lon: index % 20 }))

const listSpotCounts = (groups) => groups.map((group) => group.spotCount)

it('groups spots that would overlap', () => {
  expect(listSpotCounts(clusterSpots(NEIGHBOURS, 9))).toEqual([2])
})

it('separates them at a higher zoom', () => {
  expect(clusterSpots(NEIGHBOURS, 13).map((group) => group.spot)).toEqual(NEIGHBOURS)
})

it('groups spots across the antimeridian', () => {
  const spots = [179.99, -179.99].map((lon) => ({ lat: -17, lon }))
  expect(listSpotCounts(clusterSpots(spots, 8))).toEqual([2])
})

it('limits the number of spot markers without losing a spot', () => {
  const spotCounts = listSpotCounts(clusterSpots(GRID, 7))
  expect(spotCounts.length).toBeLessThanOrEqual(MAX_SPOT_MARKER_COUNT)
  expect(spotCounts.reduce((sum, spotCount) => sum + spotCount)).toBe(GRID.length)
})

it('limits the number of station markers', () => {
  expect(layOutStations(GRID, [], 7).length).toBeLessThanOrEqual(MAX_STATION_MARKER_COUNT)
})

it('keeps the first of two stations that overlap', () => {
  expect(layOutStations(NEIGHBOURS, [], 9).map(({ station }) => station.id)).toEqual(['a'])
})

it('moves a station that would cover a spot to the side on which it lies', () => {
  const [spot] = NEIGHBOURS
  const station = { lat: 36, lon: -5.63 }
  expect(layOutStations([station], [spot], 9)).toEqual([
    { station, lat: expect.closeTo(36), lon: expect.closeTo(-5.67) },
  ])
})

it('leaves out a station that would cover a spot at a low zoom', () => {
  const [spot, station] = NEIGHBOURS
  expect(layOutStations([station], [spot], 5)).toEqual([])
})
