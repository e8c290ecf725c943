// Directions are where the wind comes from, in degrees clockwise from north.

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']

/** Returns the nearest of the eight compass points, as a key of the `wind.compass` translations. */
export function getCompassPoint(dirDeg) {
  return COMPASS_POINTS[Math.round(dirDeg / 45) % COMPASS_POINTS.length]
}

/** Returns the colour of the band of `windScale` that holds `windKn`, rounded as it is displayed. */
export function getWindColor(windScale, windKn) {
  return windScale.findLast((band) => Math.round(windKn) >= band.minKn).color
}
