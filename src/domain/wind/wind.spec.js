import { HOUR_MS } from '../durations'
import { findOutlook, groupRemainingDays } from './forecast'
import { findReportingStation, getCompassPoint } from './wind'

const toT = (hour) => Date.UTC(2026, 6, 15) + hour * HOUR_MS

function buildHours(goodHourIndexes) {
  return Array.from({ length: 48 }, (_, index) => {
    const at = new Date(toT(index)).toISOString()
    return { at, localDate: at.slice(0, 10), localHour: index % 24, isGood: goodHourIndexes.includes(index) }
  })
}

test.each([
  [0, 'n'],
  [338, 'n'],
  [337, 'nw'],
  [95, 'e'],
  [360, 'n'],
])('%d° is the compass point %s', (dirDeg, compassPoint) => {
  expect(getCompassPoint(dirDeg)).toBe(compassPoint)
})

test.each([
  ['ends with the first hour that is not good', [12, 13, 15], { kind: 'goodUntil', t: toT(14) }],
  ['names a later start today', [9, 15], { kind: 'goodToday', t: toT(15) }],
  ['names a start on another day', [9, 34], { kind: 'goodLater', t: toT(34) }],
  ['ignores good hours that have passed', [9], { kind: 'notGood' }],
])('the outlook at 12:30 %s', (_name, goodHourIndexes, outlook) => {
  expect(findOutlook(buildHours(goodHourIndexes), toT(12.5))).toEqual(outlook)
})

test('a stored forecast that has run out has no outlook', () => {
  expect(findOutlook(buildHours([12]), toT(48))).toBeNull()
})

test('days that have ended are left out', () => {
  expect(groupRemainingDays(buildHours([]), toT(30)).map((day) => day.date)).toEqual(['2026-07-16'])
})

test('a last day that stops before noon is left out', () => {
  expect(groupRemainingDays(buildHours([]).slice(0, 30), toT(1)).map((day) => day.date)).toEqual(['2026-07-15'])
})

test('a fresh station is preferred to a nearer one that is over 30 minutes old', () => {
  const buildStation = (id, hour) => ({ id, latest: { measuredAt: new Date(toT(hour)).toISOString() } })
  const stations = [{ id: 'silent', latest: null }, buildStation('stale', 11.4), buildStation('fresh', 11.5)]

  expect(findReportingStation(stations, toT(12)).id).toBe('fresh')
})
