import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'

const api = setUpMockApi()
const acceptPurchases = () => api.respond('post', '/api/purchases', { premiumUntil: '2027-07-15T12:00:00Z' })

async function openPaywall(outcome = 'purchased') {
  await renderApp({ route: 'Paywall', prepare: ({ services }) => void (services.billing.outcome = outcome) })
  await screen.findByText('€29.99')
}

it('shows premium as active after a purchase', async () => {
  acceptPurchases()
  await openPaywall()

  await pressButton('Subscribe')

  expect(await screen.findByText('Active until 15 Jul 2027')).toBeOnTheScreen()
})

it.each([
  ['cancelled', 'Purchase cancelled. You were not charged.'],
  ['failed', 'The store could not complete that. Try again.'],
])('explains a %s purchase', async (outcome, message) => {
  await openPaywall(outcome)

  await pressButton('Subscribe')

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

it('restores a purchase that the server was unreachable for', async () => {
  await openPaywall()
  await pressButton('Subscribe')
  await screen.findByText(/^We could not confirm your purchase yet/)

  acceptPurchases()
  await pressButton('Restore purchase')

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen()
})

it('says when there is nothing to restore', async () => {
  await openPaywall()

  await pressButton('Restore purchase')

  expect(await screen.findByText('This store account has no purchase to restore.')).toBeOnTheScreen()
})

it('offers no purchase in a build without a vendor', async () => {
  await renderApp({ route: 'Paywall', services: { billing: null } })

  expect(await screen.findByText('Purchases are not available in this version')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull()
})
