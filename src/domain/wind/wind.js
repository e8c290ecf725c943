import { MINUTE_MS } from '../durations'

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

const MAX_FRESH_READING_AGE_MS = 30 * MINUTE_MS

export function isReadingStale(reading, nowT) {
  return nowT - Date.parse(reading.measuredAt) > MAX_FRESH_READING_AGE_MS
}

/** Returns the station's latest reading with its 10-minute average as `windKn`, or null if it has no reading. */
export function getAverageWind({ latest }) {
  return latest && { ...latest, windKn: latest.averageKn }
}

/** Returns the nearest of `stations`, which are sorted by distance, with a fresh reading, else with any reading. */
export function findReportingStation(stations, nowT) {
  const reportingStations = stations.filter((station) => station.latest)
  return reportingStations.find((station) => !isReadingStale(station.latest, nowT)) ?? reportingStations[0] ?? null
}
