import { fireEvent, screen } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { renderApp } from '../../../dev/test/renderApp'
import { createManualTestSession, createTestSession, runSessionMutation } from '../../../dev/test/testSessions'

setUpMockApi()

const createRide = (store, speedMs, fields) =>
  createTestSession(store, { track: buildTrack(buildPointsAtSpeeds(Array(100).fill(speedMs))), ...fields })

async function renderStats(changeSessions) {
  const prepare = async ({ store }) => {
    await createRide(store, 10, { title: 'Slow', spotId: 'lances', spotName: 'Los Lances' })
    const fastestId = await createRide(store, 15, { title: 'Fast', spotId: 'leucate', spotName: 'Leucate' })
    // New Year's Eve in UTC, and already 2025 in the session's time zone.
    await createManualTestSession(store, { sportId: 'running', startT: Date.UTC(2024, 11, 31, 23, 30) })
    await changeSessions?.(store, fastestId)
  }
  await renderApp({ route: 'Stats', prepare })
}

test('a rider without sessions is asked to start one', async () => {
  await renderApp({ route: 'Stats' })
  expect(await screen.findByRole('button', { name: 'Start your first session' })).toBeOnTheScreen()
})

test('the totals include manual sessions', async () => {
  await renderStats()
  expect(await screen.findByLabelText('Distance 12.5 km')).toBeOnTheScreen()
})

test("a year is that of the session's time zone", async () => {
  await renderStats()
  fireEvent.press(await screen.findByText('2025'))
  expect(await screen.findByLabelText('January 2025: 1.0 h')).toBeOnTheScreen()
})

test('a spot has records of its own', async () => {
  await renderStats()
  fireEvent.press((await screen.findAllByText('Los Lances')).at(-1))
  expect(await screen.findByLabelText(/Top speed, 19.4 kn/)).toBeOnTheScreen()
})

test('deleting a session removes its record', async () => {
  await renderStats((store, fastestId) => runSessionMutation(store, 'deleteSession', fastestId))
  fireEvent.press(await screen.findByText('Kitesurf'))
  expect(await screen.findByLabelText(/Top speed, 19.4 kn/)).toBeOnTheScreen()
})

test('a record opens its session, which lists it', async () => {
  await renderStats()
  fireEvent.press(await screen.findByLabelText(/Top speed, 29.2 kn/))
  expect(await screen.findByText('Fast')).toBeOnTheScreen()
  expect(await screen.findByText(/\d+ personal records/)).toBeOnTheScreen()
})
