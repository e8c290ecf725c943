import { screen } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { chooseFilter, pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { createManualTestSession, createTestSession } from '../../../dev/test/testSessions'

setUpMockApi()

const SESSIONS = [
  { title: 'Levante', sportId: 'kitesurf', startT: Date.UTC(2026, 5, 20), distanceM: 20_000 },
  { title: 'Ridge loop', sportId: 'running', startT: Date.UTC(2026, 5, 10), distanceM: 10_000 },
  { title: 'Winter ride', sportId: 'kitesurf', startT: Date.UTC(2025, 11, 10), distanceM: 5000 },
]

function renderList(sessions = SESSIONS) {
  const prepare = async ({ store }) => {
    for (const session of sessions) await createManualTestSession(store, session)
  }
  return renderApp({ route: 'MySessions', prepare })
}

test('a rider without sessions is invited to start one', async () => {
  await renderList([])

  expect(await screen.findByRole('button', { name: 'Start your first session' })).toBeOnTheScreen()
})

test('a month shows the totals of its sessions', async () => {
  await renderList()

  expect(await screen.findByText('2 sessions · 30.0 km · 2.0 h')).toBeOnTheScreen()
})

test('the year filter hides other years', async () => {
  await renderList()

  await chooseFilter('All years', '2025')

  expect(await screen.findByText('Winter ride')).toBeOnTheScreen()
  expect(screen.queryByText('Levante')).toBeNull()
})

test('the sport filter applies to the totals', async () => {
  await renderList()

  await chooseFilter('All sports', 'Running')

  expect(await screen.findByText('1 session · 10.0 km · 1.0 h')).toBeOnTheScreen()
})

test('filters that match nothing can be cleared', async () => {
  await renderList()
  await chooseFilter('All sports', 'Running')
  await chooseFilter('All years', '2025')

  await pressButton('Show all sessions')

  expect(await screen.findByText('Levante')).toBeOnTheScreen()
})

test("a run's row shows its average speed, not its top speed", async () => {
  const track = buildTrack(buildPointsAtSpeeds([...Array(50).fill(2), ...Array(50).fill(4)]))
  const prepare = ({ store }) => createTestSession(store, { sportId: 'running', track })

  await renderApp({ route: 'MySessions', user: { unitsLand: 'kmh' }, prepare })

  expect(await screen.findByLabelText(/10\.8 km\/h/)).toBeOnTheScreen()
})
