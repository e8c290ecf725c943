const READING_NAMES = ['altM', 'baroHpa', 'speedMs', 'accuracyM']
// The server's ranges. One meaningless value in a file must not keep the whole track from uploading.
const MAX_READING = 1e6
const MIN_T = Date.UTC(1900, 0)
const MAX_T = Date.UTC(2200, 0)

export const POINTS_PER_BATCH = 1000

const keepInRange = (value, minimum, maximum) => (value !== null && value >= minimum && value <= maximum ? value : null)

/** Returns the API's form of `points`: one list for each field. */
export function convertPointsToColumns(points) {
  const readingColumns = READING_NAMES.map((name) => [
    name,
    points.map((point) => keepInRange(point[name], -MAX_READING, MAX_READING)),
  ])
  return {
    segmentIndex: points.map((point) => point.segmentIndex),
    t: points.map((point) => keepInRange(point.t, MIN_T, MAX_T)),
    lat: points.map((point) => point.lat),
    lon: points.map((point) => point.lon),
    ...Object.fromEntries(readingColumns),
    isLowQuality: points.map((point) => point.isLowQuality),
  }
}

/** @returns {import('../../domain/track/types').Point[]} */
export function convertColumnsToPoints(columns) {
  return columns.lat.map((lat, index) => ({
    segmentIndex: columns.segmentIndex[index],
    t: columns.t[index],
    lat,
    lon: columns.lon[index],
    altM: columns.altM[index],
    baroHpa: columns.baroHpa[index],
    speedMs: columns.speedMs[index],
    accuracyM: columns.accuracyM[index],
    isLowQuality: columns.isLowQuality[index],
  }))
}
