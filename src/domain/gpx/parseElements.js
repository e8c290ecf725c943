import { XMLParser } from 'fast-xml-parser'

import { GpxError } from './GpxError'
import { getLocalName } from './sliceXml'

const CONTAINER_NAMES = new Set(['gpx', 'metadata', 'trk', 'trkseg'])
const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  jPath: false,
}

/**
 * A container, or a direct child of one.
 *
 * @typedef {object} GpxElement
 * @property {string} name Without a namespace prefix, like `parentName`.
 * @property {string | undefined} parentName
 * @property {Record<string, string>} attributes
 * @property {Map<string, string>} texts The first text of the element and of each descendant, by lowercase local name,
 *   so that the namespace and nesting of an extension do not matter. Empty for a container.
 */

/**
 * Returns the GpxElements of the document `xml`, in order. They are collected in the parser's callbacks, which is
 * faster than building its tree.
 *
 * @throws {GpxError}
 */
export function parseElements(xml) {
  const elements = []
  const containerNames = []
  let openChild = null

  function addElement(qualifiedName, path, attributes) {
    const ancestorCount = path.getDepth() - 1
    if (ancestorCount > containerNames.length) return
    containerNames.length = ancestorCount
    const name = getLocalName(qualifiedName)
    const element = { name, parentName: containerNames[ancestorCount - 1], attributes, texts: new Map() }
    elements.push(element)
    openChild = CONTAINER_NAMES.has(name) ? null : element
    if (!openChild) containerNames.push(name)
  }

  function addText(qualifiedName, text) {
    const name = getLocalName(qualifiedName).toLowerCase()
    if (openChild && !openChild.texts.has(name)) openChild.texts.set(name, text)
  }

  const hasEntities = xml.includes('&')
  const parser = new XMLParser({
    ...PARSER_OPTIONS,
    processEntities: hasEntities,
    // Turns on numeric character references.
    htmlEntities: hasEntities,
    tagValueProcessor: addText,
    updateTag(qualifiedName, path, attributes) {
      addElement(qualifiedName, path, attributes)
      // Leaves the element out of the tree.
      return false
    },
  })
  try {
    parser.parse(xml)
  } catch (error) {
    throw new GpxError('gpx_malformed', error.message)
  }
  return elements
}
