import { TextDecoder } from '@exodus/bytes/encoding.js'
import { getEncoding } from 'encoding-sniffer/sniffer'
import { XMLParser } from 'fast-xml-parser'

import { GpxError } from './GpxError'
import { getChildren, getNodeName, getNodeText, readDeclaredSegment, readJump, readPoint } from './readElements'
import { CONTINUED_ATTRIBUTE, getLocalName, sliceXml } from './sliceXml'

const DECODED_BYTES_PER_YIELD = 32_768
const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  jPath: false,
}

function* decodeText(bytes) {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' })
  if (encoding === 'replacement') throw new GpxError('gpx_malformed', 'The declared encoding is not supported')
  const decoder = new TextDecoder(encoding)
  const chunks = []
  for (let index = 0; index < bytes.length; index += DECODED_BYTES_PER_YIELD) {
    chunks.push(decoder.decode(bytes.subarray(index, index + DECODED_BYTES_PER_YIELD), { stream: true }))
    yield
  }
  return chunks.join('')
}

function parseSlice(xml) {
  // `htmlEntities` turns on numeric character references.
  const hasEntities = xml.includes('&')
  try {
    return new XMLParser({ ...PARSER_OPTIONS, processEntities: hasEntities, htmlEntities: hasEntities }).parse(xml)
  } catch (error) {
    throw new GpxError('gpx_malformed', error.message)
  }
}

function startSegment(contents) {
  contents.segments.push({ points: [], declared: null })
}

function addPoint(contents, node) {
  const point = readPoint(node)
  if (contents.segments.length === 0) startSegment(contents)
  if (point) contents.segments[contents.segments.length - 1].points.push(point)
  else contents.skippedPointCount += 1
}

function addNodes(contents, nodes, parentName) {
  for (const node of nodes) {
    const name = getLocalName(getNodeName(node))
    if (name === 'trkpt') addPoint(contents, node)
    else if (name === 'wpt') contents.waypointJumps.push(readJump(node))
    else if (name === 'rte') contents.hasRoute = true
    else if (name === 'name') contents.namesByParent[parentName] ||= getNodeText(node)
    else if (name === 'type' && parentName === 'trk') contents.activityType ||= getNodeText(node)
    else if (name === 'extensions' && parentName === 'trkseg') {
      contents.segments[contents.segments.length - 1].declared = readDeclaredSegment(node)
    } else if (['gpx', 'metadata', 'trk', 'trkseg'].includes(name)) {
      // Some files put points directly in `trk`, so it starts a segment too. Empty segments are dropped later.
      if (name.startsWith('trk') && !node[':@']?.[CONTINUED_ATTRIBUTE]) startSegment(contents)
      addNodes(contents, getChildren(node), name)
    }
  }
}

/**
 * A Task that returns what the GPX file in `bytes` holds, in file order. It yields its progress.
 *
 * @throws {GpxError}
 */
export function* parseGpx(bytes) {
  const text = yield* decodeText(bytes)
  const contents = {
    segments: [],
    waypointJumps: [],
    hasRoute: false,
    namesByParent: {},
    activityType: '',
    skippedPointCount: 0,
  }
  for (const { prefix, startIndex, endIndex, suffix } of yield* sliceXml(text)) {
    addNodes(contents, parseSlice(prefix + text.slice(startIndex, endIndex) + suffix), null)
    yield endIndex / text.length
  }
  return contents
}
