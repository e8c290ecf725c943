import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton, pressByRole } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { createTestSession } from '../../../dev/test/testSessions'
import { selectUser } from '../../store/auth/authSlice'

const api = setUpMockApi()

it('changes the default visibility without a connection', async () => {
  const { store } = await renderApp({ route: 'Settings' })

  await pressButton(/Default visibility/)
  await pressByRole('radio', /Only me/)

  expect(selectUser(store.getState()).defaultVisibility).toBe('private')
})

it('shows the example in the chosen units', async () => {
  await renderApp({ route: 'UnitSettings' })

  await pressByRole('radio', 'min/km')

  expect(screen.getByLabelText(/^Pace 5:00/)).toBeOnTheScreen()
})

it('warns about unsynced sessions before signing out', async () => {
  await renderApp({ route: 'Settings', prepare: ({ store }) => createTestSession(store) })

  await pressButton(/Sign out/)

  expect(await screen.findByText(/^1 session is not backed up yet/)).toBeOnTheScreen()
})

it('keeps the delete button disabled until the word is typed', async () => {
  await renderApp({ route: 'DeleteAccount' })

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELET')

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled()
})

it('stays signed in when the deletion does not reach the server', async () => {
  const { store } = await renderApp({ route: 'DeleteAccount' })

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete')
  await pressButton('Delete my account')

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen()
  expect(selectUser(store.getState())).not.toBeNull()
})

it('sends a bug report written offline once the phone is online', async () => {
  const reports = []
  api.respond('put', '/api/bug-reports/:id', async ({ request }) => {
    reports.push(await request.json())
    return new HttpResponse(null, { status: 204 })
  })
  const { services } = await renderApp({
    route: 'BugReport',
    prepare: (runtime) => runtime.services.networkStatus.setOnline(false),
  })
  fireEvent.changeText(screen.getByLabelText('What went wrong?'), 'The map is blank')
  await pressButton('Send report')
  await screen.findByText(/when you are back online/)

  await act(async () => services.networkStatus.setOnline(true))

  await waitFor(() =>
    expect(reports).toEqual([
      { text: 'The map is blank', screenshotIds: [], appVersion: '1.0.0', deviceDescription: 'Fake device' },
    ]),
  )
})

it("stores the phone's position as the home region to two decimals, after the disclosure", async () => {
  const { store, services } = await renderApp({ route: 'HomeRegion' })
  services.location.emitFix({ t: services.clock.now(), lat: 52.37403, lon: 4.88969, accuracyM: 5 })

  await pressButton('Use my location')
  await pressButton('Continue')

  expect(selectUser(store.getState())).toMatchObject({ homeName: null, homeLat: 52.37, homeLon: 4.89 })
})
