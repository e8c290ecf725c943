import { GpxError } from './GpxError'

const SLICE_LENGTH = 5000
const DOCTYPE_PREFIX_LENGTH = 100
const MAX_DEPTH = 50
// The longest tag, comment or CDATA section. An unclosed one is scanned again with each chunk.
const MAX_MARKUP_LENGTH = 1_000_000
const MAX_POINT_COUNT = 500_000
const MAX_SEGMENT_COUNT = 10_000
// A slice ends only directly inside these elements, so that it never divides a point.
const CONTAINER_NAMES = new Set(['gpx', 'trk', 'trkseg', 'rte'])
const UNPARSED_SECTIONS = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
]
const [SPACE, DOUBLE_QUOTE, SINGLE_QUOTE, SLASH, GREATER_THAN] = [...' "\'/>'].map((text) => text.charCodeAt(0))

/** The attribute that marks an element which an earlier slice opened. */
export const CONTINUED_ATTRIBUTE = 'continuedFromPreviousSlice'

export const getLocalName = (name) => name.slice(name.indexOf(':') + 1)

function findNameEnd(text, startIndex) {
  let index = startIndex
  let code = text.charCodeAt(index)
  while (code > SPACE && code !== SLASH && code !== GREATER_THAN) code = text.charCodeAt((index += 1))
  return index
}

// Returns the index after the tag's `>`, or 0 if the text ends first.
function findTagEnd(text, startIndex) {
  for (let index = startIndex; index < text.length; index += 1) {
    const code = text.charCodeAt(index)
    if (code === GREATER_THAN) return index + 1
    if (code === DOUBLE_QUOTE || code === SINGLE_QUOTE) index = text.indexOf(text[index], index + 1)
    if (index === -1) break
  }
  return 0
}

// Returns the index after the comment, CDATA section or processing instruction, or 0 if the text ends first.
function findSectionEnd(text, startIndex) {
  const section = UNPARSED_SECTIONS.find(({ opening }) => text.startsWith(opening, startIndex))
  if (section) {
    const closingIndex = text.indexOf(section.closing, startIndex + section.opening.length)
    return closingIndex === -1 ? 0 : closingIndex + section.closing.length
  }
  if (!text.includes('>', startIndex)) return 0
  const isGpxDoctype = /^<!DOCTYPE\s+(\w+:)?gpx/i.test(text.slice(startIndex, startIndex + DOCTYPE_PREFIX_LENGTH))
  throw new GpxError(isGpxDoctype ? 'gpx_doctype' : 'gpx_not_gpx', 'A declaration is not allowed')
}

/**
 * Checks the nesting of tags, and records the slices. Their indexes count from the start of the document, and
 * `startNames` and `endNames` list the elements that are open at those indexes.
 */
function createScanner() {
  const openNames = []
  const slices = []
  let slice = null
  let pointCount = 0
  let segmentCount = 0

  function openElement(name, startIndex) {
    const localName = getLocalName(name)
    if (!slice && localName !== 'gpx') throw new GpxError('gpx_not_gpx', 'The root element is not gpx')
    slice ??= { startIndex, startNames: [] }
    if (localName === 'trkpt') pointCount += 1
    if (localName === 'trkseg') segmentCount += 1
    if (segmentCount > MAX_SEGMENT_COUNT)
      throw new GpxError('gpx_too_many_segments', `More than ${MAX_SEGMENT_COUNT} segments`)
    if (pointCount > MAX_POINT_COUNT) throw new GpxError('gpx_too_many_points', `More than ${MAX_POINT_COUNT} points`)
    if (openNames.push(name) > MAX_DEPTH) throw new GpxError('gpx_malformed', `Nesting is deeper than ${MAX_DEPTH}`)
  }

  function closeElement(name, endIndex) {
    if (openNames.pop() !== name) throw new GpxError('gpx_malformed', `Unexpected closing tag before index ${endIndex}`)
    if (openNames.length > 0 && endIndex - slice.startIndex < SLICE_LENGTH) return
    const localNames = openNames.map(getLocalName)
    if (!localNames.every((localName) => CONTAINER_NAMES.has(localName))) return
    slices.push({ startIndex: slice.startIndex, startNames: slice.startNames, endIndex, endNames: localNames })
    // A further document in the same file starts at its own root element.
    slice = openNames.length > 0 ? { startIndex: endIndex, startNames: localNames } : null
  }

  // Returns the index after the markup at `startIndex`, or 0 if `text` ends inside it.
  function readMarkup(text, offset, startIndex) {
    const marker = text[startIndex + 1]
    if (marker === '!' || marker === '?') return findSectionEnd(text, startIndex)
    const nameStart = startIndex + (marker === '/' ? 2 : 1)
    const nameEnd = findNameEnd(text, nameStart)
    const endIndex = findTagEnd(text, nameEnd)
    if (endIndex === 0) return 0
    const name = text.slice(nameStart, nameEnd)
    if (marker !== '/') openElement(name, offset + startIndex)
    if (marker === '/' || text[endIndex - 2] === '/') closeElement(name, offset + endIndex)
    return endIndex
  }

  /** Reads the complete markup in `text`, which starts at index `offset` of the document. Returns the length read. */
  function readText(text, offset) {
    let index = text.indexOf('<')
    while (index !== -1) {
      const endIndex = readMarkup(text, offset, index)
      if (endIndex === 0) return index
      index = text.indexOf('<', endIndex)
    }
    return text.length
  }

  return { readText, slices, getPointCount: () => pointCount, isComplete: () => openNames.length === 0 }
}

/**
 * A Task that checks the GPX document in the text `chunks`, and returns its `pointCount` and `slices` of it that are
 * short enough to parse without blocking the UI.
 *
 * @throws {GpxError}
 */
export function* findSlices(chunks) {
  const scanner = createScanner()
  let text = ''
  let offset = 0
  for (const chunk of chunks) {
    text += chunk
    const readLength = scanner.readText(text, offset)
    text = text.slice(readLength)
    offset += readLength
    if (text.length > MAX_MARKUP_LENGTH) throw new GpxError('gpx_malformed', `Markup at index ${offset} is too long`)
    yield
  }
  const endsInRootTag = /^<(\w+:)?gpx/.test(text)
  if (!scanner.isComplete() || endsInRootTag) throw new GpxError('gpx_truncated', 'The text ends inside an element')
  if (scanner.slices.length === 0) throw new GpxError('gpx_not_gpx', 'The text has no gpx element')
  return { slices: scanner.slices, pointCount: scanner.getPointCount() }
}

/** Yields each of `slices` as a document of its own. `chunks` is a new iterator over the text given to `findSlices`. */
export function* readSlices(chunks, slices) {
  let text = ''
  let offset = 0
  for (const { startIndex, startNames, endIndex, endNames } of slices) {
    const prefix = startNames.map((name) => `<${name} ${CONTINUED_ATTRIBUTE}="1">`).join('')
    const suffix = endNames.reduce((tags, name) => `</${name}>${tags}`, '')
    while (offset + text.length < endIndex) text += chunks.next().value
    yield prefix + text.slice(startIndex - offset, endIndex - offset) + suffix
    text = text.slice(endIndex - offset)
    offset = endIndex
  }
}
