import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPage, TOMAS } from '../../../dev/test/testCommunity'

const api = setUpMockApi()

it.each([
  ['Approve', 'put'],
  ['Decline', 'delete'],
])('%s answers the request and removes it from the list', async (label, method) => {
  const answers = recordRequestBodies(api, method, '/api/followers/tomas')
  api.respond('get', '/api/follow-requests', buildPage([TOMAS]))
  await renderApp({ route: 'FollowRequests' })
  await screen.findByText(TOMAS.displayName)
  api.respond('get', '/api/follow-requests', buildPage([]))

  await pressButton(label)

  expect(await screen.findByText('Nobody is waiting for your approval.')).toBeOnTheScreen()
  expect(answers).toHaveLength(1)
})
