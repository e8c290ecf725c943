import { RADIANS_PER_DEGREE } from '../geo'
import { projectPosition, unprojectPosition } from './mercator'
import { getWorldSizeDp } from './viewport'

const MIN_LENGTH_DP = 10
const MAX_LENGTH_DP = 24
const LENGTH_DP_PER_KNOT = 0.45
const HEAD_SIZE_DP = 3.5

/** Returns GeoJSON lines that draw each of `arrows` downwind, longer in more wind, at their size for `zoom`. */
export function buildWindArrows(arrows, zoom) {
  const coordinates = arrows.flatMap((arrow) => buildArrowLines(arrow, getWorldSizeDp(zoom)))
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } }
}

function buildArrowLines({ lat, lon, windKn, dirDeg }, worldSizeDp) {
  const [x, y] = projectPosition([lon, lat])
  const downwindRad = (dirDeg + 180) * RADIANS_PER_DEGREE
  const [sine, cosine] = [Math.sin(downwindRad) / worldSizeDp, Math.cos(downwindRad) / worldSizeDp]
  const getPosition = (alongDp, acrossDp) =>
    unprojectPosition([x + alongDp * sine + acrossDp * cosine, y - alongDp * cosine + acrossDp * sine])
  const tipDp = Math.min(MAX_LENGTH_DP, MIN_LENGTH_DP + windKn * LENGTH_DP_PER_KNOT) / 2
  const tip = getPosition(tipDp, 0)
  return [
    [getPosition(-tipDp, 0), tip],
    [getPosition(tipDp - HEAD_SIZE_DP, -HEAD_SIZE_DP), tip, getPosition(tipDp - HEAD_SIZE_DP, HEAD_SIZE_DP)],
  ]
}
