// Runs on Hermes, and prints one line for each library call with a wrong result.
import './hermesGlobals.js'
import 'intl-pluralrules'

import { fromBase64 } from '@exodus/bytes/base64.js'
import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import { createTidePredictor } from '@neaps/tide-predictor'
import dayjs from 'dayjs'
import { getEncoding } from 'encoding-sniffer/sniffer'
import { XMLParser } from 'fast-xml-parser'
import { createInstance } from 'i18next'
import { v4 as generateUuid, validate as isUuid } from 'uuid'

function decodeBase64File(base64) {
  const bytes = fromBase64(base64)
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }))
}

function translateFrenchPlural(count) {
  const resources = { fr: { translation: { jump_one: 'saut', jump_other: 'sauts' } } }
  const i18n = createInstance()
  i18n.init({ lng: 'fr', resources, initAsync: false })
  return i18n.t('jump', { count })
}

function countDailyTideExtremes() {
  const predictor = createTidePredictor([{ name: 'M2', amplitude: 1, phase: 0 }])
  return predictor.getExtremesPrediction({ start: new Date(0), end: new Date(24.84 * 3_600_000) }).length
}

const PROBES = [
  ['UTF-8 decoding', () => decodeBase64File('w6nwn4yK'), 'é🌊'],
  ['UTF-16 decoding', () => decodeBase64File('//7pAA=='), 'é'],
  ['Windows-1252 decoding', () => legacyHookDecode(Uint8Array.of(0xe9, 0x80), 'windows-1252'), 'é€'],
  ['fast-xml-parser', () => new XMLParser().parse('<name>a &amp; b</name>').name, 'a & b'],
  ['i18next', () => translateFrenchPlural(0), 'saut'],
  ['tide-predictor', countDailyTideExtremes, 4],
  ['dayjs', () => dayjs('2026-07-15T12:00:00Z').add(1, 'hour').toISOString(), '2026-07-15T13:00:00.000Z'],
  ['uuid', () => isUuid(generateUuid()), true],
]

for (const [name, getResult, expected] of PROBES) {
  try {
    const result = getResult()
    if (result !== expected) print(`${name}: expected ${expected}, got ${result}`)
  } catch (error) {
    print(`${name}: ${error}`)
  }
}
