import { act, screen, waitFor } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { createTestSession, runSessionMutation } from '../../../dev/test/testSessions'
import { HOUR_MS } from '../../domain/durations'

setUpMockApi()

const RUN_SPEEDS_MS = Array(300).fill(4)

async function openTrimScreen(speedsMs = RUN_SPEEDS_MS) {
  const track = buildTrack(buildPointsAtSpeeds(speedsMs))
  const runtime = await renderSession((store) => createTestSession(store, { sportId: 'running', track }))
  await chooseSessionAction('Trim')
  return { ...runtime, track }
}

test('there is nothing to trim until a handle moves', async () => {
  await openTrimScreen()

  expect(await screen.findByRole('button', { name: 'Trim session' })).toBeDisabled()
})

test('trimming keeps the part between the handles', async () => {
  await openTrimScreen()

  await pressButton('Start: 1 minute later')
  await pressButton('End: 5 seconds earlier')
  await pressButton('Trim session')
  await pressButton('Trim')

  expect(await screen.findByLabelText('Distance 0.94 km')).toBeOnTheScreen()
})

test('the end handle starts where the drive home begins', async () => {
  await openTrimScreen([...RUN_SPEEDS_MS, 7, 10, 13, 16, 19, ...Array(120).fill(22)])

  expect(await screen.findByLabelText('After 1.20 km')).toBeOnTheScreen()
})

test('a ride that is merged in meanwhile does not end up outside the handles', async () => {
  const { store, sessionId, track } = await openTrimScreen()
  await pressButton('End: 5 seconds earlier')

  await act(async () => {
    const otherId = await createTestSession(store, { sportId: 'running', startT: track.points[0].t + HOUR_MS })
    await runSessionMutation(store, 'mergeSessions', { id: sessionId, otherId })
  })

  await waitFor(() => expect(screen.getByRole('button', { name: 'Trim session' })).toBeDisabled())
})
