import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPage, TOMAS } from '../../../dev/test/testCommunity'
import { TEST_USER } from '../../../dev/test/testRuntime'

const api = setUpMockApi()
const respondWithFollowers = (riders) => api.respond('get', '/api/riders/:riderId/followers', buildPage(riders))

async function openFollowers(riderId) {
  respondWithFollowers([TOMAS])
  await renderApp({ route: 'RiderConnections', params: { riderId, relation: 'followers' } })
  await screen.findByText(TOMAS.displayName)
}

it('removes a follower after a confirmation', async () => {
  const requests = recordRequestBodies(api, 'delete', '/api/followers/tomas')
  await openFollowers(TEST_USER.id)
  respondWithFollowers([])

  await pressButton('Remove follower')
  await pressButton('Remove')

  expect(await screen.findByText('Nobody here yet.')).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

it("does not offer to remove another rider's followers", async () => {
  await openFollowers('mia')

  expect(screen.queryByRole('button', { name: 'Remove follower' })).not.toBeOnTheScreen()
})
