import { clamp } from '../clamp'
import { RADIANS_PER_DEGREE, unwrapLongitude } from '../geo'
import { forEachPoint } from './forEachPoint'
import { getShadeIndex } from './speedSeries'

const MAX_VERTEX_COUNT = 600
const MAX_LINE_COUNT = 100
// A span is searched at this many evenly spaced points, so that the cost does not grow with the track.
const PROBES_PER_SPAN = 64
const MIN_DEVIATION_DEG = 1e-5

const roundCoordinate = (degrees) => Math.round(degrees * 1e5) / 1e5

function* findLineRanges(points) {
  const ranges = []
  yield* forEachPoint(points, (point, index, previous) => {
    if (previous?.segmentIndex === point.segmentIndex) ranges[ranges.length - 1].end = index
    else ranges.push({ start: index, end: index })
  })
  return ranges
    .filter(({ start, end }) => end > start)
    .sort((first, second) => second.end - second.start - (first.end - first.start))
    .slice(0, MAX_LINE_COUNT)
}

// Finds the point between `start` and `end` that is farthest from the chord.
function measureSpan(points, start, end) {
  const origin = points.at(start)
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE)
  const getX = (point) => (unwrapLongitude(point.lon, origin.lon) - origin.lon) * longitudeScale
  const chordEnd = points.at(end)
  const chordX = getX(chordEnd)
  const chordY = chordEnd.lat - origin.lat
  const span = { start, end, farthest: null, deviationDeg: MIN_DEVIATION_DEG }
  const stride = Math.ceil((end - start) / PROBES_PER_SPAN)
  for (let index = start + stride; index < end; index += stride) {
    const point = points.at(index)
    const x = getX(point)
    const y = point.lat - origin.lat
    const fraction = clamp((x * chordX + y * chordY) / (chordX ** 2 + chordY ** 2) || 0, 0, 1)
    const deviationDeg = Math.hypot(x - fraction * chordX, y - fraction * chordY)
    if (deviationDeg > span.deviationDeg) Object.assign(span, { farthest: index, deviationDeg })
  }
  return span
}

/**
 * A Task that returns the Preview: Douglas-Peucker simplification, largest deviation first, up to the vertex limit.
 * A vertex has the shade of the middle of the span that ends at it.
 */
export function* buildPreview(points, speedSeries) {
  const spans = (yield* findLineRanges(points)).map(({ start, end }) => measureSpan(points, start, end))
  const lineCount = spans.length
  while (lineCount > 0 && spans.length + lineCount < MAX_VERTEX_COUNT) {
    const worst = spans.reduce((first, second) => (second.deviationDeg > first.deviationDeg ? second : first))
    const { start, end, farthest } = worst
    if (farthest === null) break
    Object.assign(worst, measureSpan(points, start, farthest))
    spans.push(measureSpan(points, farthest, end))
    yield
  }

  const createVertex = (index, shadePointIndex) => [
    roundCoordinate(points.at(index).lon),
    roundCoordinate(points.at(index).lat),
    getShadeIndex(speedSeries.speedsMs[shadePointIndex], speedSeries),
  ]
  const lines = []
  spans.sort((first, second) => first.start - second.start)
  spans.forEach(({ start, end }, spanIndex) => {
    if (spans[spanIndex - 1]?.end !== start) lines.push([createVertex(start, start)])
    lines[lines.length - 1].push(createVertex(end, Math.ceil((start + end) / 2)))
  })
  return lines
}
