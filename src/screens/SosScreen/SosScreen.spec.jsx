import { act, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { APP_CONTACT, buildSosReceipt, recordPutRequests, storeContacts } from '../../../dev/test/testSafety'
import { realtimeConnected, realtimeEventReceived } from '../../store/realtime/realtimeActions'

const mockApi = setUpMockApi()
const LATER_SOS = { alertId: 'later-sos', occurredAt: '2026-07-15T12:05:00Z' }
const ALL_CLEAR_FIELDS = { isEnded: true, allClearRiderIds: [APP_CONTACT.riderId] }
const ALERT_UPDATE = realtimeEventReceived({ type: 'alert.update', payload: {} })
const SAFE_SENT = '“I am safe” sent on Gustline'
const SAFE_NOT_SENT = '“I am safe” not sent on Gustline'

const respondWithReceipt = (fields) => recordPutRequests(mockApi, '/api/sos', buildSosReceipt(fields))

async function renderSos(receiptFields) {
  respondWithReceipt(receiptFields)
  const phone = await renderApp({ route: 'Safety', prepare: storeContacts })
  await pressButton('SOS')
  await act(async () => phone.services.clock.advance(5000))
  await screen.findByText('Gustline message sent')
  return phone
}

async function renderEndedSos(receiptFields) {
  const phone = await renderSos()
  respondWithReceipt({ isEnded: true, ...receiptFields })
  await pressButton('I am safe')
  await pressButton('Yes, I am safe')
  return phone
}

test.each([
  ['queued', 'Email on its way'],
  ['unverified', 'No email: address not confirmed'],
  ['limited', 'No email: daily limit reached'],
])('the mail status %s has one row', async (mailStatus, expectedTitle) => {
  await renderSos({ recipients: [{ riderId: APP_CONTACT.riderId, hasPush: true, mailStatus }] })

  expect(screen.getByText(/^(Email on|No email)/)).toHaveTextContent(expectedTitle)
})

test('"I am safe" is not claimed for a recipient who has since become unreachable', async () => {
  await renderEndedSos({ allClearRiderIds: [] })

  expect(await screen.findByText(SAFE_NOT_SENT)).toBeOnTheScreen()
})

test.each([ALERT_UPDATE, realtimeConnected()])('an SOS that another phone has ended ends on $type', async (action) => {
  const { store } = await renderSos()
  respondWithReceipt(ALL_CLEAR_FIELDS)

  await act(async () => store.dispatch(action))

  expect(await screen.findByText(SAFE_SENT)).toBeOnTheScreen()
})

describe('while another phone has a later SOS', () => {
  async function renderWithheldAllClear() {
    const phone = await renderEndedSos({ laterSos: LATER_SOS })
    await screen.findByText(/SOS of .* from another phone is still on/)
    return phone
  }

  test('"I am safe" is not claimed', async () => {
    await renderWithheldAllClear()

    expect(screen.getByText(SAFE_NOT_SENT)).toBeOnTheScreen()
  })

  test('the rider can end that SOS too', async () => {
    await renderWithheldAllClear()
    const requests = respondWithReceipt(ALL_CLEAR_FIELDS)

    await pressButton('End that SOS too')
    await pressButton('Yes, I am safe')

    await waitFor(() => expect(requests).toMatchObject([{ id: LATER_SOS.alertId, isSafe: true }]))
    expect(await screen.findByText(SAFE_SENT)).toBeOnTheScreen()
  })

  test('the status follows when that phone ends it', async () => {
    const { store } = await renderWithheldAllClear()
    respondWithReceipt(ALL_CLEAR_FIELDS)

    await act(async () => store.dispatch(ALERT_UPDATE))

    expect(await screen.findByText(SAFE_SENT)).toBeOnTheScreen()
  })

  test('the banner stays', async () => {
    await renderWithheldAllClear()

    await pressButton('Back')

    expect(await screen.findByText('Your SOS is on')).toBeOnTheScreen()
  })
})
