import { getSport } from '../domain/sports'
import { createFormatters } from './createFormatters'
import { createI18n } from './i18n'

const NOW_T = Date.UTC(2026, 6, 15, 12)
const { t } = createI18n()

function buildFormatters({ sportId = 'running', language = 'en', ...settings } = {}) {
  const user = { unitsWater: 'knots', unitsLand: 'pace_km', timeZone: 'UTC', ...settings }
  return createFormatters({ user, sport: getSport(sportId), t, language, getNow: () => NOW_T })
}

test('a water sport uses the water units', () => {
  expect(buildFormatters({ sportId: 'wingfoil' }).formatSpeedOrPace(10).text).toBe('19.4 kn')
})

test('a land sport uses the land units', () => {
  expect(buildFormatters().formatSpeedOrPace(4)).toEqual({ value: '4:10', unit: 'min/km', text: '4:10 min/km' })
})

test('pace per mile comes with miles, feet and mph', () => {
  const { formatDistance, formatElevation, formatSpeed } = buildFormatters({ unitsLand: 'pace_mi' })
  const texts = [formatDistance(16093.44), formatElevation(304.8), formatSpeed(4.4704)].map(({ text }) => text)
  expect(texts).toEqual(['10.0 mi', '1,000 ft', '10.0 mph'])
})

test('pace rounds up into the next minute', () => {
  expect(buildFormatters().formatPace(1000 / 299.7).value).toBe('5:00')
})

test('pace at a standstill is a dash', () => {
  expect(buildFormatters().formatPace(0).text).toBe('–')
})

test('only wheel and snow sports show speed beneath a pace', () => {
  const flags = ['cycling', 'skiing', 'running'].map((sportId) => buildFormatters({ sportId }).showsSpeedBeneathPace)
  expect(flags).toEqual([true, true, false])
})

test('wind follows the water units in a land sport', () => {
  expect(buildFormatters({ unitsWater: 'kmh' }).formatWind(20).text).toBe('37 km/h')
})

test('a duration does not wrap at 24 hours', () => {
  expect(buildFormatters().formatDuration(40 * 3600 + 725).text).toBe('40:12:05')
})

test.each(['formatDistance', 'formatSpeed', 'formatPace', 'formatHeight', 'formatDuration', 'formatWind'])(
  '%s shows a dash for a missing value',
  (name) => {
    expect(buildFormatters()[name](null).text).toBe('–')
  },
)

test('a temperature just below zero has no minus sign', () => {
  expect(buildFormatters().formatTemperature(-0.2).text).toBe('0 °C')
})

test('German uses a decimal comma', () => {
  expect(buildFormatters({ language: 'de' }).formatDistance(27_040).value).toBe('27,0')
})

test.each([
  ['en', '1234.5'],
  ['fr', '1234,5'],
  ['es', '1234,5'],
  ['de', '1234,5'],
])('a number field in %s is filled with "%s"', (language, expectedText) => {
  expect(buildFormatters({ language }).formatDecimalInput(1234.499)).toBe(expectedText)
})

test("an evening session keeps its day in the session's time zone", () => {
  const text = buildFormatters().formatDateTime('2022-03-27T20:32:01.137Z', 'Europe/Paris')
  expect(text).toBe('27 Mar 2022, 22:32')
})

test("a UTC time is shown in the rider's time zone", () => {
  expect(buildFormatters({ timeZone: 'Europe/Berlin' }).formatTime('2022-06-25T14:58:37Z')).toBe('16:58')
})

test.each([
  [30, 'just now'],
  [300, '5 min ago'],
  [7200, '2 h ago'],
  [86_400, '1 day ago'],
  [864_000, '5 Jul 2026'],
])('an age of %i s reads "%s"', (ageSec, expectedText) => {
  expect(buildFormatters().formatAge(NOW_T - ageSec * 1000)).toBe(expectedText)
})

test.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['', null],
  ['1e3', null],
  ['1,200.5', null],
])('parseDecimal(%j) is %p', (text, expectedNumber) => {
  expect(buildFormatters().parseDecimal(text)).toBe(expectedNumber)
})
