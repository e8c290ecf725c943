import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { buildMessage, serveConversation } from '../../../dev/test/testMessages'
import { listOutputs } from '../../../dev/test/testSafety'
import { TEST_START_T } from '../../../dev/test/testServices'

const mockApi = setUpMockApi()
const ALERT = {
  alertId: 'alert-1',
  occurredAt: '2026-07-15T12:00:00Z',
  receivedAt: '2026-07-15T12:00:05Z',
  resolvedAt: null,
  position: { t: TEST_START_T, lat: 36.0412, lon: -5.6931, accuracyM: 5 },
  trackingUrl: null,
}

function renderCard(changes, kind = 'sos') {
  serveConversation(mockApi, { messages: [buildMessage(1, { kind, text: null, details: { ...ALERT, ...changes } })] })
  return renderApp({ route: 'Conversation', params: { conversationId: 'direct' } })
}

test('an SOS without a ride opens its position in the map app', async () => {
  const phone = await renderCard()

  await pressButton('Open in Maps')

  expect(listOutputs(phone, 'openedUrl')[0].url).toContain('36.0412,-5.6931')
  expect(screen.queryByText('See live position')).toBeNull()
})

test('a late SOS gives both times', async () => {
  await renderCard({ receivedAt: '2026-07-15T12:40:00Z' })

  expect(await screen.findByText(/SOS sent .*:00.*It reached Gustline late, .*:40/)).toBeOnTheScreen()
})

test('a missed check-in does not claim that the rider needs help', async () => {
  await renderCard({}, 'overdue')

  expect(await screen.findByText('Tomás Kessler has not checked in')).toBeOnTheScreen()
})

test('an SOS that has ended no longer asks for help', async () => {
  mockApi.respond('get', '/api/safety-alerts/alert-1', { ...ALERT, resolvedAt: '2026-07-15T12:20:00Z' })
  await renderCard()

  expect(await screen.findByText('SOS from Tomás Kessler')).toBeOnTheScreen()
})
