import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { LANGUAGE_NAMES } from '../domain/languages'
import { createI18n } from './i18n'

const ROOT_DIRECTORY = path.join(__dirname, '../..')
// A `_zero` text is optional in i18next, so it counts as a key of its own.
const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/

const i18n = createI18n()
const english = readTextsByKey('en')
const englishKeys = [...new Set(Object.keys(english).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))]
const appSource = readSource('src', /(?<!\.spec)\.jsx?$/)

/** Returns the catalogue of `language` as a flat object with dotted keys. */
function readTextsByKey(language) {
  const listEntries = (node, prefix) =>
    Object.entries(node).flatMap(([name, value]) =>
      typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
    )
  return Object.fromEntries(listEntries(i18n.getResourceBundle(language, 'translation'), ''))
}

function readSource(directory, fileNamePattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileNamePattern.test(fileName))
    .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8'))
    .join('\n')
}

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1])
const findPlaceholders = (text) => findMatches(text, /{{(.*?)}}/g).sort()

/** Returns a pattern for each computed key, such as `sports.${sportId}`, with a group for each computed part. */
function findComputedKeyPatterns() {
  return findMatches(appSource, /\bt\(\s*`(\w+\.[^`]*)`/g).map(
    (template) => new RegExp(`^${template.replaceAll('.', '\\.').replace(/\${.*?}/g, '(\\w+)')}$`),
  )
}

describe.each(Object.keys(LANGUAGE_NAMES))('the %s catalogue', (language) => {
  const texts = readTextsByKey(language)

  test('has the English keys, with each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const expectedKeys = englishKeys.flatMap((key) =>
      key in english ? key : pluralCategories.map((category) => `${key}_${category}`),
    )

    expect(Object.keys(texts).sort()).toEqual(expectedKeys.sort())
  })

  test('keeps the English placeholders', () => {
    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const englishText = english[key] ?? english[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? ''
      return findPlaceholders(texts[key]).join() !== findPlaceholders(englishText).join()
    })

    expect(mismatchedKeys).toEqual([])
  })

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([])
  })

  test('has the word that confirms an account deletion in upper case', () => {
    expect(texts['deleteAccount.word']).toMatch(/^\p{Lu}+$/u)
  })
})

test('every literal key in the code is in the catalogue', () => {
  const literalKeys = findMatches(appSource, /\bt\([^()`,']*'(\w+\.[\w.]+)'/g)

  expect(literalKeys.filter((key) => !i18n.exists(key, { count: 1 }))).toEqual([])
})

test('every key in the catalogue is used', () => {
  const literals = new Set(findMatches(appSource, /'(\w+\.[\w.]+)'/g))
  const words = new Set(findMatches(appSource + readSource('server/gustline', /\.py$/), /(\w+)/g))
  const computedKeyPatterns = findComputedKeyPatterns()
  // A key is also used through its group, which `returnObjects` reads whole.
  const isLiteral = (key) => literals.has(key.replace(/_zero$/, '')) || literals.has(key.replace(/\.\w+$/, ''))
  // The app or the server names each computed part somewhere, whole or as in `${kind}_too_large`.
  const isNamed = (part) => words.has(part) || words.has(part.replace(/^[a-z]+_/, '_'))
  const isComputed = (key) => computedKeyPatterns.some((pattern) => pattern.exec(key)?.slice(1).every(isNamed))

  expect(englishKeys.filter((key) => !isLiteral(key) && !isComputed(key))).toEqual([])
})
