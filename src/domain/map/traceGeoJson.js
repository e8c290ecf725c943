import { unwrapLongitude } from '../geo'
import { forEachIndex } from '../tasks'

const MAX_VERTEX_COUNT = 12_000
const MIN_GAP_MS = 15_000
const GAP_SHADE_INDEX = -1

/**
 * A Task that returns a trace as one MultiLineString feature per `shadeIndex`. GPS gaps have the property
 * `isGap`, and nothing joins two segments. Longitudes stay within 180° of `referenceLon`.
 *
 * @param {import('../track/types').Point[]} points
 * @param {(pointIndex: number) => number} getPointShade
 */
export function* buildTraceGeoJson(points, getPointShade, referenceLon) {
  const stride = Math.ceil(points.length / MAX_VERTEX_COUNT)
  const lines = createLineCollector()
  const getPosition = (index) => [unwrapLongitude(points[index].lon, referenceLon), points[index].lat]
  const isSegmentEnd = (index) => points[index].segmentIndex !== points[index + 1]?.segmentIndex
  const isGapStart = (index) => measureStepMs(points[index], points[index + 1]) > MIN_GAP_MS

  let previousIndex = 0
  let previousPosition = points.length > 0 && getPosition(0)
  yield* forEachIndex(points.length, (index) => {
    if (index === 0) return
    const isBreak = isSegmentEnd(index - 1) || isGapStart(index - 1)
    if (!isBreak && index - previousIndex < stride && !isSegmentEnd(index) && !isGapStart(index)) return
    const position = getPosition(index)
    if (!isSegmentEnd(index - 1)) {
      lines.addStep(previousPosition, position, isBreak ? GAP_SHADE_INDEX : getPointShade(index))
    }
    previousIndex = index
    previousPosition = position
  })
  return lines.toGeoJson()
}

/** Returns the same form as `buildTraceGeoJson` from a session's preview. */
export function buildPreviewGeoJson(preview, referenceLon) {
  const lines = createLineCollector()
  for (const line of preview) {
    const positions = line.map(([lon, lat]) => [unwrapLongitude(lon, referenceLon), lat])
    for (let index = 1; index < line.length; index++)
      lines.addStep(positions[index - 1], positions[index], line[index][2])
  }
  return lines.toGeoJson()
}

function measureStepMs(from, to) {
  return from.t === null || to.t === null ? 0 : to.t - from.t
}

function createLineCollector() {
  const linesByShade = new Map()
  return {
    /** A step extends the last line of its shade if `from` is the very position that ends that line. */
    addStep(from, to, shadeIndex) {
      if (!linesByShade.has(shadeIndex)) linesByShade.set(shadeIndex, [])
      const lines = linesByShade.get(shadeIndex)
      if (lines.at(-1)?.at(-1) === from) lines.at(-1).push(to)
      else lines.push([from, to])
    },
    toGeoJson: () => ({
      type: 'FeatureCollection',
      features: [...linesByShade]
        .sort(([first], [second]) => first - second)
        .map(([shadeIndex, coordinates]) => ({
          type: 'Feature',
          properties: { shadeIndex, isGap: shadeIndex === GAP_SHADE_INDEX },
          geometry: { type: 'MultiLineString', coordinates },
        })),
    }),
  }
}
