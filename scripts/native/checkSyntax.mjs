import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { XMLValidator } from 'fast-xml-parser'

import { listNativeFiles, readText } from './support.mjs'

/** Parses the Kotlin, Swift, manifest, resource and property list files. It checks no types. */
export function checkSyntax() {
  registerDynamicLanguage({ kotlin, swift })
  return [
    ...listNativeFiles(/\.kt$/).flatMap((path) => findSourceErrors(path, 'kotlin')),
    ...listNativeFiles(/\.swift$/).flatMap((path) => findSourceErrors(path, 'swift')),
    ...listNativeFiles(/\.(xml|plist|xcprivacy|xcscheme)$/).flatMap(findXmlErrors),
  ]
}

function findSourceErrors(path, language) {
  return findInvalidNodes(parse(language, readText(path)).root()).map(
    (node) => `${path}:${node.range().start.line + 1}: invalid ${language} syntax`,
  )
}

// The parser represents a missing token, such as a closing brace, as an empty leaf.
function findInvalidNodes(node) {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes)
}

function findXmlErrors(path) {
  const { err: error } = XMLValidator.validate(readText(path))
  return error ? [`${path}:${error.line}: ${error.msg}`] : []
}
