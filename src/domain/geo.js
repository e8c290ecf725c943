export const EARTH_RADIUS_M = 6371008.8
export const RADIANS_PER_DEGREE = Math.PI / 180
/** Along a meridian. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

/** Returns the haversine distance between two `{ lat, lon }` positions. */
export function computeDistanceM(from, to) {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2)
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2)
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE)
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)))
}

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. It may lie outside ±180°. */
export function unwrapLongitude(lon, referenceLon) {
  return lon - 360 * Math.round((lon - referenceLon) / 360)
}

/**
 * Returns the bounds of `{ lat, lon }` positions, or null for none. `west <= east` always holds: across the
 * antimeridian, `east` exceeds 180.
 *
 * @returns {{ west: number, south: number, east: number, north: number } | null}
 */
export function computeBounds(positions) {
  if (positions.length === 0) return null
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity }
  for (const position of positions) {
    const lon = unwrapLongitude(position.lon, positions[0].lon)
    bounds.west = Math.min(bounds.west, lon)
    bounds.east = Math.max(bounds.east, lon)
    bounds.south = Math.min(bounds.south, position.lat)
    bounds.north = Math.max(bounds.north, position.lat)
  }
  return bounds.west < -180 ? { ...bounds, west: bounds.west + 360, east: bounds.east + 360 } : bounds
}

/** Returns the bounds of a session's preview, or null if it has no vertex. */
export function computePreviewBounds(preview) {
  return computeBounds(preview.flat().map(([lon, lat]) => ({ lon, lat })))
}

/** Rounds a `{ lat, lon }` position. One digit is about 10 km, two 1 km, and four 10 m. */
export function roundPosition({ lat, lon }, fractionDigitCount) {
  return { lat: Number(lat.toFixed(fractionDigitCount)), lon: Number(lon.toFixed(fractionDigitCount)) }
}

/** Rounds to about 1 km, which is enough to search around `position` and does not reveal the rider's address. */
export function roundToKilometer(position) {
  return roundPosition(position, 2)
}
