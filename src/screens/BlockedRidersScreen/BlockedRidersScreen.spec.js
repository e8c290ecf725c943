import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPage, TOMAS } from '../../../dev/test/testCommunity'

const api = setUpMockApi()

it('removes an unblocked rider from the list', async () => {
  const requests = recordRequestBodies(api, 'delete', '/api/blocks/tomas')
  api.respond('get', '/api/blocks', buildPage([TOMAS]))
  await renderApp({ route: 'BlockedRiders' })
  await screen.findByText(TOMAS.displayName)
  api.respond('get', '/api/blocks', buildPage([]))

  await pressButton('Unblock')

  expect(await screen.findByText(/^You have blocked nobody/)).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})
