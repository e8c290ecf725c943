import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'

const api = setUpMockApi()

const respondWithService = (isConnected) =>
  api.respond('get', '/api/linked-services', { items: [{ provider: 'fitnessA', name: 'Stride', isConnected }] })

async function openLinkedServices({ isConnected }) {
  respondWithService(isConnected)
  const runtime = await renderApp({ route: 'LinkedServices' })
  await screen.findByText('Stride')
  return runtime
}

it("opens the platform's consent page on Connect", async () => {
  const url = 'https://stride.example.com/consent'
  api.respond('post', '/api/linked-services/fitnessA/authorization', { url })
  const { services } = await openLinkedServices({ isConnected: false })

  await pressButton('Connect')

  await waitFor(() => expect(services.outputs).toContainEqual({ type: 'openedUrl', url }))
})

it('redeems the ticket once when the browser returns', async () => {
  const completions = recordRequestBodies(api, 'post', '/api/linked-services')
  const { services } = await openLinkedServices({ isConnected: false })
  respondWithService(true)

  await act(async () => services.linking.emitUrl('gustline://linked-services/ticket-1'))

  expect(await screen.findByText('Connected')).toBeOnTheScreen()
  expect(completions).toEqual([{ ticket: 'ticket-1' }])
})

it('disconnects after a confirmation', async () => {
  const requests = recordRequestBodies(api, 'delete', '/api/linked-services/fitnessA')
  await openLinkedServices({ isConnected: true })
  respondWithService(false)

  await pressButton('Disconnect')
  const sheet = within(screen.getByLabelText('Disconnect Stride?'))
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Disconnect' })))

  expect(await screen.findByText('Not connected')).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})
