import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { createTestSession, runSessionMutation, runSessionQuery } from '../../../dev/test/testSessions'

setUpMockApi()

async function openEditScreen(fields) {
  const track = buildTrack(buildPointsAtSpeeds(Array(60).fill(8)))
  track.jumps = [9, 2].map((heightM) => ({
    heightM,
    airtimeSec: 1,
    distanceM: 8,
    lat: 0,
    lon: 0,
    id: `00000000-0000-4000-8000-00000000000${heightM}`,
    takeoffT: track.points[heightM].t,
  }))
  const runtime = await renderSession((store) => createTestSession(store, { track, ...fields }))
  await chooseSessionAction('Edit')
  return runtime
}

test('a new title shows on the session page', async () => {
  await openEditScreen()

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Poniente')
  await pressButton('Save')

  expect(await screen.findByRole('heading', { name: 'Poniente' })).toBeOnTheScreen()
})

test('deleting the highest jump recomputes the best jump', async () => {
  await openEditScreen()

  await pressButton('Delete the jump of 9.00 m')
  await pressButton('Save')

  expect(await screen.findByLabelText('Best jump 2.0 m')).toBeOnTheScreen()
})

test('saving keeps a visibility that changed while the form was open', async () => {
  const { store, sessionId } = await openEditScreen()
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Poniente')
  await act(() => runSessionMutation(store, 'updateSession', { id: sessionId, visibility: 'private' }))

  await pressButton('Save')

  await screen.findByText('Session updated')
  expect(await act(() => runSessionQuery(store, 'getLocalSession', sessionId))).toMatchObject({ visibility: 'private' })
})

test('removing a photo keeps one that was added while the form was open', async () => {
  const [firstId, secondId] = ['a1', 'a2'].map((suffix) => `00000000-0000-4000-8000-0000000000${suffix}`)
  const { store, sessionId } = await openEditScreen({ photoIds: [firstId] })
  await pressButton('Remove photo 1')
  await act(() => runSessionMutation(store, 'updateSession', { id: sessionId, photoIds: [firstId, secondId] }))

  await pressButton('Save')

  await screen.findByText('Session updated')
  expect(await act(() => runSessionQuery(store, 'getLocalSession', sessionId))).toMatchObject({ photoIds: [secondId] })
})
