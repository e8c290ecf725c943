import { fireEvent, screen } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { createManualTestSession, createTestSession } from '../../../dev/test/testSessions'

setUpMockApi()

async function openSplitScreen(fields) {
  await renderSession((store) => createManualTestSession(store, { distanceM: 6000, ...fields }))
  await chooseSessionAction('Split')
}

test('a step button moves the cut, and both halves show their distance', async () => {
  await openSplitScreen()

  await pressButton('Split at: 1 minute later')

  expect(screen.getByLabelText('First session 3.10 km')).toBeOnTheScreen()
  expect(screen.getByLabelText('Second session 2.90 km')).toBeOnTheScreen()
})

test('a tap on the trace moves the cut there', async () => {
  const track = buildTrack(buildPointsAtSpeeds(Array(300).fill(5)))
  await renderSession((store) => createTestSession(store, { track }))
  await chooseSessionAction('Split')

  fireEvent(await screen.findByTestId('map'), 'press', { position: [0, track.points[100].lat] })

  expect(screen.getByLabelText('First session 0.50 km')).toBeOnTheScreen()
})

test('splitting returns to the first half', async () => {
  await openSplitScreen()

  await pressButton('Split here')

  expect(await screen.findByLabelText('Distance 3.00 km')).toBeOnTheScreen()
})

test('a cut at the very end is refused', async () => {
  await openSplitScreen({ durationSec: 60 })

  await pressButton('Split at: 1 minute later')
  await pressButton('Split here')

  expect(await screen.findByText(/both sessions have some time/)).toBeOnTheScreen()
})
