import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPage, TOMAS } from '../../../dev/test/testCommunity'

const api = setUpMockApi()
const CASE = {
  id: 'spam',
  itemType: 'comment',
  status: 'open',
  createdAt: '2026-07-14T12:00:00Z',
  author: TOMAS,
  text: 'Kites at half price',
  mediaIds: [],
  reportCount: 3,
  reasons: ['spam'],
}

it.each([
  ['Hide', false, 'hidden'],
  ['Keep visible', false, 'restored'],
  ['Keep hidden', true, 'hidden'],
  ['Restore', true, 'restored'],
])('%s decides the case and removes it from the queue', async (label, isHidden, status) => {
  const decisions = recordRequestBodies(api, 'put', '/api/moderation/cases/spam')
  api.respond('get', '/api/moderation/cases', buildPage([{ ...CASE, isHidden }]))
  await renderApp({ route: 'Moderation', user: { role: 'moderator' } })
  await screen.findByText(CASE.text)
  api.respond('get', '/api/moderation/cases', buildPage([]))

  await pressButton(label)

  expect(await screen.findByText('Nothing is waiting for review.')).toBeOnTheScreen()
  expect(decisions).toEqual([{ status }])
})
