import { getSport } from '../sports'
import { filterRecordsHeldBy, findRecords } from './records'
import { buildMonthSeries } from './totals'

function findHolderIds(sportId, ...summaries) {
  const sessions = summaries.map((summary, index) => ({ id: index, ...summary }))
  return Object.fromEntries(findRecords(sessions, getSport(sportId)).map(({ id, session }) => [id, session.id]))
}

test('each record goes to its own best session', () => {
  expect(findHolderIds('kitesurf', { maxSpeedMs: 15, distanceM: 10 }, { maxSpeedMs: 12, distanceM: 20 })).toEqual({
    topSpeed: 0,
    longestDistance: 1,
  })
})

test('the shortest time is the best effort, and a missing one is not', () => {
  const summaries = [300, 250, null].map((best1km) => ({ bestEffortsSec: { best1km } }))
  expect(findHolderIds('running', ...summaries)).toEqual({ best1km: 1 })
})

test('a tie stays with the earlier session', () => {
  expect(findHolderIds('kitesurf', { maxSpeedMs: 15 }, { maxSpeedMs: 15 })).toEqual({ topSpeed: 0 })
})

test('a water sport has no climbing record', () => {
  expect(findHolderIds('kitesurf', { elevGainM: 80 })).toEqual({})
})

test('the only session of a sport has beaten no record', () => {
  expect(filterRecordsHeldBy(findRecords([{ id: 'first', maxSpeedMs: 15 }], getSport('kitesurf')), 'first')).toEqual([])
})

test('the latest twelve months run across the new year', () => {
  const months = buildMonthSeries([{ year: 2027, month: 2, sessionCount: 3, distanceM: 1, movingSec: 1 }], null)
  expect([months[0], months[11]]).toMatchObject([
    { year: 2026, month: 3, sessionCount: 0 },
    { year: 2027, month: 2, sessionCount: 3 },
  ])
})
