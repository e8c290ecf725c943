import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildNotification, buildPage, receiveNotification } from '../../../dev/test/testCommunity'
import { navigationRef } from '../../navigation/RootNavigator'

const api = setUpMockApi()
const NOTIFICATION = buildNotification({ kind: 'spotAlert', title: "It's windy at Bolonia", link: 'spots/bolonia' })
const SPOT_ROUTE = { name: 'SpotDetail', params: { spotId: 'bolonia' } }

describe('the inbox', () => {
  async function openInbox() {
    api.respond('get', '/api/notifications', buildPage([NOTIFICATION], { unreadCount: 1 }))
    await renderApp({ route: 'Notifications' })
    return screen.findByText(NOTIFICATION.title)
  }

  it('marks everything up to its newest row as read', async () => {
    const requests = recordRequestBodies(api, 'post', '/api/notifications/read')

    await openInbox()

    await waitFor(() => expect(requests).toEqual([{ newestId: NOTIFICATION.id }]))
  })

  it('opens the subject of a row', async () => {
    const row = await openInbox()

    await act(async () => fireEvent.press(row))

    expect(navigationRef.getCurrentRoute()).toMatchObject(SPOT_ROUTE)
  })
})

describe('a push message', () => {
  it('opens its link when the rider opens it', async () => {
    const { services } = await renderApp()

    await act(async () => services.push.emitMessage({ link: 'spots/bolonia', isOpened: true }))

    expect(navigationRef.getCurrentRoute()).toMatchObject(SPOT_ROUTE)
  })

  it('opens its link when it starts the app', async () => {
    await renderApp({ prepare: ({ services }) => services.push.emitMessage({ link: 'spots/bolonia', isOpened: true }) })

    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(SPOT_ROUTE))
  })

  it('opens nothing when it only arrives', async () => {
    const { services } = await renderApp()

    await act(async () => services.push.emitMessage({ link: 'spots/bolonia', isOpened: false }))

    expect(navigationRef.getCurrentRoute().name).toBe('Feed')
  })
})

describe('without a push vendor', () => {
  const listAlertTitles = ({ outputs }) => outputs.filter(({ type }) => type === 'alert').map(({ title }) => title)

  it.each([
    ['a silent notification', buildNotification({ id: 6, isSilent: true })],
    ['a chat message while the app is open', buildNotification({ id: 6, kind: 'message' })],
  ])('a local alert shows a notification, but not %s', async (_description, skippedNotification) => {
    const { services, store } = await renderApp({ services: { push: null } })
    await receiveNotification(api, store, skippedNotification)
    await screen.findByText('1')

    await receiveNotification(api, store, NOTIFICATION)

    await waitFor(() => expect(listAlertTitles(services)).toEqual([NOTIFICATION.title]))
  })

  it('a local alert has the link of its notification', async () => {
    const { services, store } = await renderApp({ services: { push: null } })

    await receiveNotification(api, store, NOTIFICATION)

    await waitFor(() =>
      expect(services.outputs).toContainEqual(expect.objectContaining({ type: 'alert', link: NOTIFICATION.link })),
    )
  })

  it('each of two notifications that arrive together gets a local alert', async () => {
    const { services, store } = await renderApp({ services: { push: null } })
    const sos = buildNotification({ id: 6, kind: 'safety', title: 'SOS from Léa' })

    await receiveNotification(api, store, [NOTIFICATION, sos])

    await waitFor(() => expect(listAlertTitles(services)).toEqual([sos.title, NOTIFICATION.title]))
  })

  it('an SOS that arrives together with a silent notification gets a local alert', async () => {
    const { services, store } = await renderApp({ services: { push: null } })
    const sos = buildNotification({ id: 8, kind: 'safety', title: 'SOS from Léa' })

    await receiveNotification(api, store, [sos, buildNotification({ isSilent: true })])

    await waitFor(() => expect(listAlertTitles(services)).toEqual([sos.title]))
  })

  it('an older unread notification gets no local alert', async () => {
    const { services, store } = await renderApp({ services: { push: null } })
    const olderNotification = buildNotification({ id: 6, createdAt: '2026-07-14T11:00:00Z' })

    await receiveNotification(api, store, [NOTIFICATION, olderNotification])

    await waitFor(() => expect(listAlertTitles(services)).toEqual([NOTIFICATION.title]))
  })
})
