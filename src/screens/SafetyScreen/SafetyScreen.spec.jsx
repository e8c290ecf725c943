import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { startRideOn } from '../../../dev/test/testRide'
import {
  APP_CONTACT,
  buildSosReceipt,
  listOutputs,
  PHONE_CONTACT,
  recordPutRequests,
  storeContacts,
} from '../../../dev/test/testSafety'
import { navigationRef } from '../../navigation/RootNavigator'
import { HOUR_MS } from '../../domain/durations'
import { setLiveSharing } from '../../store/live/liveSharing'
import { setCheckIn } from '../../store/safety/checkInThunks'
import { saveContact } from '../../store/safety/contactSync'
import { declareSafe, startSosCountdown } from '../../store/safety/sosThunks'

const mockApi = setUpMockApi()

async function renderSos(options) {
  const phone = await renderApp({ route: 'Safety', prepare: storeContacts, ...options })
  await pressButton('SOS')
  await act(async () => phone.services.clock.advance(5000))
  return phone
}

test('a contact that is added offline is sent after the reconnection', async () => {
  const requests = recordPutRequests(mockApi, '/api/emergency-contacts')
  const { services } = await renderApp({
    route: 'Safety',
    prepare: (phone) => phone.services.networkStatus.setOnline(false),
  })
  await pressButton(/Add a phone number/)
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mum')
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '+44 7700 900123')
  await pressButton('Save contact')
  expect(await screen.findByText(/not synced yet/)).toBeOnTheScreen()

  act(() => services.networkStatus.setOnline(true))

  await waitFor(() => expect(requests).toMatchObject([{ name: 'Mum', phoneNumber: '+447700900123' }]))
})

test('a rider can decline to be a contact', async () => {
  const rider = { id: 'rider-2', displayName: 'Tomás', avatarMediaId: null }
  mockApi.respond('get', '/api/emergency-contacts', { contacts: [], roles: [{ rider, isDeclined: false }] })
  const requests = recordPutRequests(mockApi, '/api/contact-roles')
  await renderApp({ route: 'Safety' })

  await pressButton('Decline')

  await waitFor(() => expect(requests).toEqual([{ id: 'rider-2', isDeclined: true }]))
})

test('an SOS claims no push that the server did not queue', async () => {
  const recipients = [{ riderId: APP_CONTACT.riderId, hasPush: false, mailStatus: 'queued' }]
  recordPutRequests(mockApi, '/api/sos', buildSosReceipt({ recipients }))
  await renderSos()

  expect(await screen.findByText('Gustline message sent')).toBeOnTheScreen()
  expect(screen.getByText('No push notification')).toBeOnTheScreen()
  expect(screen.getByText('SMS opened: press Send')).toBeOnTheScreen()
})

test('"I am safe" names the recipients of an earlier SOS', async () => {
  let firstId
  mockApi.respond('put', '/api/sos/:id', ({ params }) => {
    firstId ??= params.id
    return HttpResponse.json(
      buildSosReceipt(params.id === firstId ? { allClearRiderIds: [APP_CONTACT.riderId] } : { recipients: [] }),
    )
  })
  const { store, services } = await renderSos()
  await screen.findByText('Gustline message sent')

  await act(async () => {
    store.dispatch(startSosCountdown())
    services.clock.advance(5000)
    store.dispatch(declareSafe())
  })

  expect(await screen.findByText('“I am safe” sent on Gustline')).toBeOnTheScreen()
})

test('an SOS claims no link of a ride that started after it', async () => {
  const phone = await renderSos()

  await act(async () => {
    phone.store.dispatch(setLiveSharing(true))
    await startRideOn(phone)
  })

  expect(screen.getByText('No live tracking')).toBeOnTheScreen()
})

test('a check-in names no contact that the server does not have', async () => {
  recordPutRequests(mockApi, '/api/check-ins')
  const phone = await renderApp({ route: 'Safety' })

  await act(async () => {
    await startRideOn(phone)
    phone.store.dispatch(saveContact(APP_CONTACT))
    phone.store.dispatch(setCheckIn(phone.services.clock.now() + HOUR_MS))
  })

  expect(await screen.findByText(/no contact that it can alert/)).toBeOnTheScreen()
})

test('a check-in warns that switching sharing off removes its position', async () => {
  const phone = await renderApp({ route: 'Safety', prepare: storeContacts })

  await act(async () => {
    await startRideOn(phone)
    phone.store.dispatch(setCheckIn(phone.services.clock.now() + HOUR_MS))
    phone.store.dispatch(setLiveSharing(false))
  })

  expect(screen.getByText(/the alert has no position/)).toBeOnTheScreen()
})

test('a replaced link is confirmed without a toast over Copy and Share', async () => {
  const phone = await renderApp({ route: 'Safety' })
  await act(async () => phone.store.dispatch(setLiveSharing(true)))

  await pressButton('Replace link')
  await pressButton('Replace')

  expect(await screen.findByText(/New link ready/)).toBeOnTheScreen()
  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen()
})

test('if the composer does not open, the rider is told and can text one contact', async () => {
  const prepare = (phone) => {
    storeContacts(phone)
    jest.spyOn(phone.services.linking, 'openSmsComposer').mockRejectedValueOnce(new Error('no SMS app'))
  }
  const phone = await renderSos({ prepare })
  expect(await screen.findByText('The SMS app did not open')).toBeOnTheScreen()

  await pressButton('Text Mum')

  expect(listOutputs(phone, 'sms')).toMatchObject([{ phoneNumbers: [PHONE_CONTACT.phoneNumber] }])
})

test('signing out warns of an SOS that the server does not have', async () => {
  await renderSos()
  await act(async () => navigationRef.navigate('Settings'))

  await pressButton(/Sign out/)

  expect(await screen.findByText(/cannot be sent while you are signed out/)).toBeOnTheScreen()
})

test('the call button dials 112', async () => {
  const phone = await renderSos()

  await pressButton(/Call emergency services/)

  expect(listOutputs(phone, 'openedUrl')).toMatchObject([{ url: 'tel:112' }])
})
