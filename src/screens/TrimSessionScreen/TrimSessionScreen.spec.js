import { screen } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { createTestSession } from '../../../dev/test/testSessions'

setUpMockApi()

const RUN_SPEEDS_MS = Array(300).fill(4)

async function openTrimScreen(speedsMs = RUN_SPEEDS_MS) {
  const track = buildTrack(buildPointsAtSpeeds(speedsMs))
  await renderSession((store) => createTestSession(store, { sportId: 'running', track }))
  await chooseSessionAction('Trim')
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
