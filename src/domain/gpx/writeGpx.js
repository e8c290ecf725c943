import { XMLBuilder } from 'fast-xml-parser'

const POINTS_PER_CHUNK = 100
const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Gustline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2" xmlns:gustline="urn:gustline:gpx:1">
`
// XML 1.0 cannot hold control characters or unpaired surrogates, even as references.
const INVALID_XML_CHARACTERS = /[^\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu

const BUILDER_OPTIONS = { ignoreAttributes: false, attributeNamePrefix: '@' }
const builder = new XMLBuilder(BUILDER_OPTIONS)
// A point holds only numbers and times, and escaping them takes a quarter of an export's time.
const pointBuilder = new XMLBuilder({ ...BUILDER_OPTIONS, processEntities: false })

// The builder omits undefined values. `toFixed` ignores the locale and writes no exponent.
const formatNumber = (number, digitCount = 3) => number?.toFixed(digitCount).replace(/\.?0+$/, '')
const formatTime = (t) => (t === null ? undefined : new Date(t).toISOString())
const buildPosition = ({ lat, lon }) => ({ '@lat': formatNumber(lat, 9), '@lon': formatNumber(lon, 9) })

function buildPointElement(point) {
  const extensions = {
    'gpxtpx:TrackPointExtension': point.speedMs === null ? undefined : { 'gpxtpx:speed': formatNumber(point.speedMs) },
    'gustline:baroHpa': formatNumber(point.baroHpa, 4),
    'gustline:accuracy': formatNumber(point.accuracyM),
    'gustline:lowQuality': point.isLowQuality ? 'true' : undefined,
  }
  return {
    ...buildPosition(point),
    ele: formatNumber(point.altM),
    time: formatTime(point.t),
    extensions: Object.values(extensions).some(Boolean) ? extensions : undefined,
  }
}

function buildJumpElement(jump, points) {
  // A waypoint requires a position, which a jump during a loss of GPS lacks.
  const position = jump.lat === null ? (points.findLast(({ t }) => t <= jump.takeoffT) ?? points[0]) : jump
  return {
    ...buildPosition(position),
    time: formatTime(jump.takeoffT),
    type: 'jump',
    extensions: {
      'gustline:jumpHeightM': formatNumber(jump.heightM),
      'gustline:jumpAirtimeSec': formatNumber(jump.airtimeSec),
      'gustline:jumpDistanceM': formatNumber(jump.distanceM),
    },
  }
}

function buildSegmentExtensions({ startT, endT, manualDistanceM }) {
  return {
    'gustline:segmentStart': formatTime(startT),
    'gustline:segmentEnd': formatTime(endT),
    'gustline:manualDistanceM': formatNumber(manualDistanceM),
  }
}

/** Yields the text of a GPX 1.1 file in chunks. `track` has at least one point. */
export function* writeGpx({ title, sportId }, { points, segments, jumps }) {
  const name = title.replace(INVALID_XML_CHARACTERS, ' ')
  yield HEADER + builder.build({ metadata: { name, time: formatTime(segments[0].startT) } })
  for (let index = 0; index < jumps.length; index += POINTS_PER_CHUNK) {
    const chunkJumps = jumps.slice(index, index + POINTS_PER_CHUNK)
    yield pointBuilder.build({ wpt: chunkJumps.map((jump) => buildJumpElement(jump, points)) })
  }
  yield `\n<trk>${builder.build({ name, type: sportId })}\n`
  let pointIndex = 0
  for (const [segmentIndex, segment] of segments.entries()) {
    let chunk = '<trkseg>\n'
    while (points[pointIndex]?.segmentIndex === segmentIndex) {
      chunk += `${pointBuilder.build({ trkpt: buildPointElement(points[pointIndex]) })}\n`
      pointIndex += 1
      if (pointIndex % POINTS_PER_CHUNK === 0) {
        yield chunk
        chunk = ''
      }
    }
    yield `${chunk}${builder.build({ extensions: buildSegmentExtensions(segment) })}</trkseg>\n`
  }
  yield '</trk>\n</gpx>\n'
}
