import { parseNumber, parseTime } from './parseValues'

const MIN_SATELLITE_COUNT = 5
const MAX_HDOP = 5

function readPosition({ lat, lon }) {
  return { lat: parseNumber(lat, -90, 90), lon: parseNumber(lon, -180, 180) }
}

/** Returns the Point of a `trkpt` element, or null if it has no valid position. */
export function readPoint({ attributes, texts }) {
  const { lat, lon } = readPosition(attributes)
  if (lat === null || lon === null) return null
  const satelliteCount = parseNumber(texts.get('sat'), 0, Infinity) ?? Infinity
  return {
    segmentIndex: 0,
    t: parseTime(texts.get('time')),
    lat,
    lon,
    altM: parseNumber(texts.get('ele'), -1000, 20_000),
    baroHpa: parseNumber(texts.get('barohpa'), 100, 2000),
    speedMs: parseNumber(texts.get('speed'), 0, 500),
    accuracyM: parseNumber(texts.get('accuracy') ?? texts.get('hacc'), 0, 10_000),
    isLowQuality:
      satelliteCount < MIN_SATELLITE_COUNT ||
      parseNumber(texts.get('hdop'), 0, Infinity) > MAX_HDOP ||
      texts.get('lowquality') === 'true',
  }
}

/** Returns the Jump, without an id, of a `wpt` element that Gustline exported, or null for any other waypoint. */
export function readJump({ attributes, texts }) {
  const jump = {
    takeoffT: parseTime(texts.get('time')),
    heightM: parseNumber(texts.get('jumpheightm'), 0, 50),
    airtimeSec: parseNumber(texts.get('jumpairtimesec'), 0, 6),
    distanceM: parseNumber(texts.get('jumpdistancem'), 0, 1000),
  }
  return Object.values(jump).includes(null) ? null : { ...jump, ...readPosition(attributes) }
}

/** Returns the Segment in the `extensions` element of a `trkseg` that Gustline exported, or null. */
export function readDeclaredSegment({ texts }) {
  const startT = parseTime(texts.get('segmentstart'))
  const endT = parseTime(texts.get('segmentend'))
  if (startT === null || endT === null) return null
  return { startT, endT, manualDistanceM: parseNumber(texts.get('manualdistancem'), 0, 1_000_000) }
}
