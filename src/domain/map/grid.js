import { projectPosition, unprojectPosition } from './mercator'

// With 512 dp tiles, a cell is 32 to 64 dp wide.
const CELLS_PER_TILE = 16
const RADIUS_IN_TILES = 4

/** Returns the tile under `center`. A grid needs rebuilding only when this changes. */
export function findCenterTile({ center, zoom }) {
  const tileZoom = Math.floor(zoom)
  const [x, y] = projectPosition(center).map((value) => Math.floor(value * 2 ** tileZoom))
  return { zoom: tileZoom, x, y }
}

/** Returns a GeoJSON grid of square cells around the tile `zoom/x/y`. */
export function buildGrid({ zoom, x, y }) {
  const getPosition = (offsetX, offsetY) => unprojectPosition([(x + offsetX) / 2 ** zoom, (y + offsetY) / 2 ** zoom])
  const [start, end] = [-RADIUS_IN_TILES, RADIUS_IN_TILES + 1]
  const coordinates = []
  for (let offset = start; offset <= end; offset += 1 / CELLS_PER_TILE) {
    coordinates.push([getPosition(offset, start), getPosition(offset, end)])
    coordinates.push([getPosition(start, offset), getPosition(end, offset)])
  }
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } }
}
