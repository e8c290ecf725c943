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
 * Returns `parseElements(xml)`, which calls `visitElement` with each GpxElement of the document `xml`, in order, and may
 * throw a GpxError. The elements come from the parser's callbacks, which costs less than building its tree.
 */
export function createElementParser(visitElement) {
  const containerNames = []
  let openChild = null

  function closeChild() {
    if (openChild) visitElement(openChild)
    openChild = null
  }

  function addElement(qualifiedName, path, attributes) {
    const ancestorCount = path.getDepth() - 1
    if (ancestorCount > containerNames.length) return
    closeChild()
    containerNames.length = ancestorCount
    const name = getLocalName(qualifiedName)
    const element = { name, parentName: containerNames[ancestorCount - 1], attributes, texts: new Map() }
    if (CONTAINER_NAMES.has(name)) {
      containerNames.push(name)
      visitElement(element)
    } else {
      openChild = element
    }
  }

  function addText(qualifiedName, text) {
    const name = getLocalName(qualifiedName).toLowerCase()
    if (openChild && !openChild.texts.has(name)) openChild.texts.set(name, text)
  }

  const createParser = (hasEntities) =>
    new XMLParser({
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
  const plainParser = createParser(false)
  const entityParser = createParser(true)

  return function parseElements(xml) {
    const parser = xml.includes('&') ? entityParser : plainParser
    try {
      parser.parse(xml)
    } catch (error) {
      throw new GpxError('gpx_malformed', error.message)
    }
    closeChild()
  }
}
