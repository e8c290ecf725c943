import { PackedPoints } from '../track/PackedPoints'
import { decodeChunks } from './decodeChunks'
import { GpxError } from './GpxError'
import { createElementParser } from './parseElements'
import { readDeclaredSegment, readJump, readPoint } from './readElements'
import { CONTINUED_ATTRIBUTE, findSlices, readSlices } from './sliceXml'

function startSegment(contents) {
  contents.segments.push({ startIndex: contents.points.length, pointCount: 0, declared: null })
}

function getLastSegment(contents) {
  if (contents.segments.length === 0) startSegment(contents)
  return contents.segments[contents.segments.length - 1]
}

function addPoint(contents, element) {
  const point = readPoint(element)
  // In a damaged file, the parser can find a point that the first pass did not count.
  if (point && contents.points.isFull()) throw new GpxError('gpx_malformed', 'A trkpt tag is not well-formed')
  if (point) {
    getLastSegment(contents).pointCount += 1
    contents.points.push(point)
  } else {
    contents.skippedPointCount += 1
  }
}

function addElement(contents, element) {
  const { name, parentName, attributes, texts } = element
  if (name === 'trkpt') addPoint(contents, element)
  // Some files put points directly in `trk`, so it starts a segment too. Empty segments are dropped later.
  else if ((name === 'trk' || name === 'trkseg') && !attributes[CONTINUED_ATTRIBUTE]) startSegment(contents)
  else if (name === 'wpt') contents.waypointJumps.push(readJump(element))
  else if (name === 'rte') contents.hasRoute = true
  else if (name === 'name') contents.namesByParent[parentName] ||= texts.get('name')
  else if (name === 'type' && parentName === 'trk') contents.activityType ||= texts.get('type')
  else if (name === 'extensions' && parentName === 'trkseg') {
    getLastSegment(contents).declared = readDeclaredSegment(element)
  }
}

/**
 * A Task that returns what the GPX file in `bytes` holds, in file order. It yields its progress.
 *
 * @throws {GpxError}
 */
export function* parseGpx(bytes) {
  // The first pass refuses a bad file before the slow parsing starts.
  const { slices, pointCount } = yield* findSlices(decodeChunks(bytes))
  const contents = {
    points: new PackedPoints(pointCount),
    segments: [],
    waypointJumps: [],
    hasRoute: false,
    namesByParent: {},
    activityType: '',
    skippedPointCount: 0,
  }
  const parseElements = createElementParser((element) => addElement(contents, element))
  let parsedCount = 0
  for (const xml of readSlices(decodeChunks(bytes), slices)) {
    parseElements(xml)
    parsedCount += 1
    yield parsedCount / slices.length
  }
  return contents
}
