import { screen, waitFor } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequests } from '../../../dev/test/recordRequests'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { createTestSession } from '../../../dev/test/testSessions'
import { TEST_SPOT } from '../../../dev/test/testSpots'

const api = setUpMockApi()
const START = { lat: 36.06412, lon: -5.68377 }

async function openSpotPicker() {
  const requests = recordRequests(api, '/api/spots', { items: [{ ...TEST_SPOT, distanceM: 0 }] })
  const points = buildPointsAtSpeeds([0, 8, 8]).map((point, index) => ({
    ...point,
    ...START,
    lat: START.lat + index / 1e4,
  }))
  await renderSession((store) => createTestSession(store, { track: buildTrack(points) }))
  await chooseSessionAction('Edit')
  await pressButton(/^Spot/)
  return requests
}

test("the search sends the session's start only to about 1 km", async () => {
  const requests = await openSpotPicker()

  await waitFor(() => expect(requests.at(-1)).toMatchObject({ lat: '36.06', lon: '-5.68' }))
})

test('a distance is measured from the exact start', async () => {
  await openSpotPicker()

  expect(await screen.findByText('0.6 km')).toBeOnTheScreen()
})
