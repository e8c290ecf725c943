import { computeBounds } from '../geo'
import { computeSpeedSamples } from '../track/speedSamples'
import { buildSpeedSeries, getShadeIndex } from '../track/speedSeries'
import { buildTraceGeoJson } from './traceGeoJson'

/**
 * Points, ready to be drawn on a map.
 *
 * @typedef {object} Trace
 * @property {import('../track/types').Point[]} points
 * @property {import('../track/speedSamples').SpeedSamples} speedSamples
 * @property {import('../track/speedSeries').SpeedSeries} series
 * @property {ReturnType<typeof computeBounds>} bounds
 * @property {object} geoJson
 */

export const getCenterLon = (bounds) => (bounds ? (bounds.west + bounds.east) / 2 : 0)

/** A Task that returns the Trace of `points`. */
export function* buildTrace(points) {
  const speedSamples = yield* computeSpeedSamples(points)
  const series = yield* buildSpeedSeries(points.length, speedSamples)
  const bounds = computeBounds(points)
  const getPointShade = (index) => getShadeIndex(series.speedsMs[index], series)
  const geoJson = yield* buildTraceGeoJson(points, getPointShade, getCenterLon(bounds))
  return { points, speedSamples, series, bounds, geoJson }
}

/** A Task that returns the GeoJSON of the parts of a Trace in `ranges`, each an inclusive `{ startIndex, endIndex }`. */
export function* buildRangesGeoJson(ranges, { points, series, bounds }) {
  const features = []
  for (const { startIndex, endIndex } of ranges) {
    const getPointShade = (index) => getShadeIndex(series.speedsMs[startIndex + index], series)
    const geoJson = yield* buildTraceGeoJson(
      points.slice(startIndex, endIndex + 1),
      getPointShade,
      getCenterLon(bounds),
    )
    features.push(...geoJson.features)
  }
  return { type: 'FeatureCollection', features }
}

/** A Task that returns the GeoJSON of `tailPoints`, which continue a Trace, in its shades. */
export function* buildTailGeoJson(tailPoints, { series, bounds }) {
  const { speedsMs } = yield* buildSpeedSeries(tailPoints.length, yield* computeSpeedSamples(tailPoints))
  return yield* buildTraceGeoJson(tailPoints, (index) => getShadeIndex(speedsMs[index], series), getCenterLon(bounds))
}
