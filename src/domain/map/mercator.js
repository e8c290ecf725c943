import { clamp } from '../clamp'
import { RADIANS_PER_DEGREE } from '../geo'

const MAX_LATITUDE = 85.051

/** Returns Web Mercator `[x, y]`, from 0 to 1 across the world, with y growing southwards. */
export function projectPosition([lon, lat]) {
  const latRad = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)]
}

export function unprojectPosition([x, y]) {
  return [(x - 0.5) * 360, Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE]
}
