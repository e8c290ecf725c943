import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { TEST_START_T } from '../../../dev/test/testServices'
import { createManualTestSession } from '../../../dev/test/testSessions'
import { HOUR_MS } from '../../domain/durations'

setUpMockApi()

/** Both sessions last an hour. The open one starts at TEST_START_T. */
async function openMergeScreen(otherFields) {
  await renderSession(async (store) => {
    await createManualTestSession(store, { distanceM: 4000, ...otherFields })
    return createManualTestSession(store, { distanceM: 5000 })
  })
  await chooseSessionAction('Merge')
}

test('merging with the session before opens the merged session', async () => {
  await openMergeScreen({ startT: TEST_START_T - 2 * HOUR_MS })

  await pressButton('Merge into one session')

  expect(await screen.findByLabelText('Distance 9.00 km')).toBeOnTheScreen()
})

test.each([
  ['6 h later', 7 * HOUR_MS, 'Only sessions less than 6 hours apart can be merged.'],
  ['that overlaps', HOUR_MS / 2, 'Sessions that overlap in time cannot be merged.'],
])('a session %s is refused with the reason', async (_name, offsetMs, reason) => {
  await openMergeScreen({ startT: TEST_START_T + offsetMs })

  expect(await screen.findByText(reason)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Merge into one session' })).toBeDisabled()
})

test('a session of another sport is not offered', async () => {
  await openMergeScreen({ sportId: 'running', startT: TEST_START_T + 2 * HOUR_MS })

  expect(await screen.findByText(/no other session of this sport/)).toBeOnTheScreen()
})
