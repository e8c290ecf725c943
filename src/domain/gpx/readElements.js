import { parseNumber, parseTime } from './parseValues'
import { getLocalName } from './sliceXml'

const MIN_SATELLITE_COUNT = 5
const MAX_HDOP = 5

// With `preserveOrder`, fast-xml-parser gives `{ [name]: children, ':@': attributes }` or `{ '#text': text }`.
export function getNodeName(node) {
  for (const key in node) if (key !== ':@') return key
}

export function getChildren(node) {
  return node[getNodeName(node)]
}

export function getNodeText(node) {
  return getChildren(node)
    .map((child) => child['#text'] ?? '')
    .join(' ')
}

// Collects the text of the descendants by lowercase local name, so that any extension's namespace and nesting works.
function collectTexts(children, texts) {
  for (const node of children) {
    const name = getNodeName(node)
    if (name === '#text') continue
    const text = node[name][0]?.['#text']
    if (text === undefined) collectTexts(node[name], texts)
    else texts[getLocalName(name).toLowerCase()] ??= text
  }
  return texts
}

function readPosition({ lat, lon } = {}) {
  return { lat: parseNumber(lat, -90, 90), lon: parseNumber(lon, -180, 180) }
}

/** Returns the Point of a `trkpt` node, or null if it has no valid position. */
export function readPoint(node) {
  const { lat, lon } = readPosition(node[':@'])
  if (lat === null || lon === null) return null
  const texts = collectTexts(getChildren(node), {})
  const satelliteCount = parseNumber(texts.sat, 0, Infinity) ?? Infinity
  return {
    segmentIndex: 0,
    t: parseTime(texts.time),
    lat,
    lon,
    altM: parseNumber(texts.ele, -1000, 20_000),
    baroHpa: parseNumber(texts.barohpa, 100, 2000),
    speedMs: parseNumber(texts.speed, 0, 500),
    accuracyM: parseNumber(texts.accuracy ?? texts.hacc, 0, 10_000),
    isLowQuality:
      satelliteCount < MIN_SATELLITE_COUNT ||
      parseNumber(texts.hdop, 0, Infinity) > MAX_HDOP ||
      texts.lowquality === 'true',
  }
}

/** Returns the Jump, without an id, of a `wpt` node that Gustline exported, or null for any other waypoint. */
export function readJump(node) {
  const texts = collectTexts(getChildren(node), {})
  const jump = {
    takeoffT: parseTime(texts.time),
    heightM: parseNumber(texts.jumpheightm, 0, 50),
    airtimeSec: parseNumber(texts.jumpairtimesec, 0, 6),
    distanceM: parseNumber(texts.jumpdistancem, 0, 1000),
  }
  return Object.values(jump).includes(null) ? null : { ...jump, ...readPosition(node[':@']) }
}

/** Returns the Segment in the `extensions` node of a `trkseg` that Gustline exported, or null. */
export function readDeclaredSegment(node) {
  const texts = collectTexts(getChildren(node), {})
  const startT = parseTime(texts.segmentstart)
  const endT = parseTime(texts.segmentend)
  if (startT === null || endT === null) return null
  return { startT, endT, manualDistanceM: parseNumber(texts.manualdistancem, 0, 1_000_000) }
}
