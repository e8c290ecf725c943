import { getWorldSizeDp } from '../domain/map/viewport'

/**
 * Converts `camera` to a MapLibre camera stop for a map of `mapWidth` dp. The native camera has no `maxZoom`
 * for bounds, so bounds narrower than what the map shows at that zoom are widened to it.
 *
 * @param {import('../services/interfaces/components').Camera} camera
 */
export function buildCameraStop(camera, mapWidth) {
  if (!camera.bounds) return camera
  const { bounds, padding, maxZoom } = camera
  const [west, south, east, north] = bounds
  const minSpanDeg = (360 * (mapWidth - padding.left - padding.right)) / getWorldSizeDp(maxZoom)
  const marginDeg = Math.max(0, minSpanDeg - (east - west)) / 2
  return { bounds: [west - marginDeg, south, east + marginDeg, north], padding }
}
