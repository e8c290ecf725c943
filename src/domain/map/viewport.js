import { unwrapLongitude } from '../geo'
import { projectPosition, unprojectPosition } from './mercator'

const WORLD_SIZE_AT_ZOOM_0_DP = 512
const CELLS_PER_TILE_SIDE = 4

export const getWorldSizeDp = (zoom) => WORLD_SIZE_AT_ZOOM_0_DP * 2 ** zoom

/** Returns the viewport that a camera with `center` and `zoom` shows in a view of `width` by `height` dp. */
export function computeViewport({ center, zoom }, { width, height }) {
  const [x, y] = projectPosition(center)
  const [halfWidth, halfHeight] = [width, height].map((lengthDp) => lengthDp / getWorldSizeDp(zoom) / 2)
  const southWest = unprojectPosition([x - halfWidth, y + halfHeight])
  return { center, zoom, bounds: [...southWest, ...unprojectPosition([x + halfWidth, y - halfHeight])] }
}

/**
 * Returns the area to request for a viewport: its bounds, padded and snapped to a grid so that a small pan repeats
 * the same request. `west` is within ±180, and `east` exceeds 180 across the antimeridian.
 */
export function computeQueryArea({ bounds, zoom }) {
  const cellCount = CELLS_PER_TILE_SIDE * 2 ** Math.max(0, Math.round(zoom))
  const snapDown = (value) => Math.floor(value * cellCount - 0.5) / cellCount
  const snapUp = (value) => Math.ceil(value * cellCount + 0.5) / cellCount
  const [left, bottom] = projectPosition(bounds.slice(0, 2))
  const [right, top] = projectPosition(bounds.slice(2))
  const [west, south] = unprojectPosition([snapDown(left), Math.min(1, snapUp(bottom))])
  const [east, north] = unprojectPosition([snapUp(right), Math.max(0, snapDown(top))])
  if (east - west >= 360) return { west: -180, south, east: 180, north }
  const normalizedWest = unwrapLongitude(west, 0)
  return { west: normalizedWest, south, east: normalizedWest + east - west, north }
}

export function isInArea({ lat, lon }, { west, south, east, north }) {
  const unwrappedLon = unwrapLongitude(lon, (west + east) / 2)
  return lat >= south && lat <= north && unwrappedLon >= west && unwrappedLon <= east
}
