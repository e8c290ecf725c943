// Runs on Hermes, and prints one line for each library call with a wrong result.
import './hermesGlobals.js'
import 'intl-pluralrules'

import { fromBase64 } from '@exodus/bytes/base64.js'
import { createTidePredictor } from '@neaps/tide-predictor'
import dayjs from 'dayjs'
import { createInstance } from 'i18next'
import { v4 as generateUuid, validate as isUuid } from 'uuid'

import { readGpx } from '../../src/domain/gpx/readGpx'
import { runTask } from '../../src/domain/tasks'

const writeGpxText = (title) => `<gpx><trk><name>${title}</name><trkpt lat="1" lon="2"/></trk></gpx>`
const readGpxTitle = (binaryText) => runTask(readGpx(Uint8Array.from(binaryText, (byte) => byte.charCodeAt(0)))).title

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
  ['base64', () => fromBase64('w6k=').join(), '195,169'],
  ['UTF-8 GPX', () => readGpxTitle(writeGpxText('\xc3\xa9 &amp; \xf0\x9f\x8c\x8a')), 'é & 🌊'],
  ['UTF-16 GPX', () => readGpxTitle(`\xff\xfe${[...writeGpxText('é')].join('\0')}\0`), 'é'],
  [
    'Windows-1252 GPX',
    () => readGpxTitle(`<?xml version="1.0" encoding="ISO-8859-1"?>${writeGpxText('\xe9\x80')}`),
    'é€',
  ],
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
