import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'
import { ScrollView } from 'react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import {
  buildFeedItem,
  buildNotification,
  buildPage,
  pullToRefresh,
  receiveNotification,
  TOMAS,
} from '../../../dev/test/testCommunity'
import { createManualTestSession, runSessionMutation } from '../../../dev/test/testSessions'
import { realtimeConnected } from '../../store/realtime/realtimeActions'
import { syncNow } from '../../store/sync/syncThunks'

const api = setUpMockApi()
const SESSION = buildFeedItem()
const NEW_SESSION = buildFeedItem({ id: 'poniente', title: 'Poniente' })

const respondWithFeed = (items, followingCount = 5) =>
  api.respond('get', '/api/feed', buildPage(items, { followingCount }))
const pressLike = () => act(async () => fireEvent.press(screen.getByRole('checkbox', { name: /likes?$/ })))

async function openFeed(followingCount) {
  respondWithFeed([SESSION], followingCount)
  const runtime = await renderApp()
  await screen.findByText(SESSION.title)
  return runtime
}

it('shows the public sessions under Everyone', async () => {
  await openFeed()
  api.respond('get', '/api/feed', ({ request }) =>
    HttpResponse.json(buildPage(request.url.includes('scope=everyone') ? [NEW_SESSION] : [SESSION])),
  )

  fireEvent.press(screen.getByText('Everyone'))

  expect(await screen.findByText('Poniente')).toBeOnTheScreen()
})

it('reloads after a suggested rider is followed', async () => {
  api.respond('get', '/api/rider-suggestions', buildPage([TOMAS]))
  recordRequestBodies(api, 'put', '/api/follows/tomas')
  await openFeed(0)
  respondWithFeed([NEW_SESSION], 1)

  await pressButton('Follow')

  expect(await screen.findByText('Poniente')).toBeOnTheScreen()
})

it('reloads when a follow request is approved', async () => {
  const { store } = await openFeed()
  respondWithFeed([NEW_SESSION])

  await receiveNotification(api, store, buildNotification({ kind: 'follow', link: 'riders/tomas' }))

  expect(await screen.findByText('Poniente')).toBeOnTheScreen()
})

it('reloads when the socket reconnects', async () => {
  const { store } = await openFeed()
  respondWithFeed([NEW_SESSION])

  await act(async () => store.dispatch(realtimeConnected()))

  expect(await screen.findByText('Poniente')).toBeOnTheScreen()
})

it('leads with an own session that has not uploaded', async () => {
  respondWithFeed([])

  await renderApp({ prepare: ({ store }) => createManualTestSession(store, { title: 'Still on the phone' }) })

  expect(await screen.findByText('Still on the phone')).toBeOnTheScreen()
})

it('drops an own session once its deletion has uploaded', async () => {
  const { store } = await openFeed()
  const id = await act(() => createManualTestSession(store))
  await act(() => runSessionMutation(store, 'deleteSession', id))
  api.respond('post', '/api/sessions/:sessionId/:operation', { sessions: [], deletedIds: [id] })
  respondWithFeed([])

  await act(() => store.dispatch(syncNow()))

  await waitFor(() => expect(screen.queryByText(SESSION.title)).not.toBeOnTheScreen())
})

it('scrolls to the top when its tab is pressed again', async () => {
  await openFeed()
  ScrollView.prototype.scrollTo.mockClear()

  fireEvent.press(screen.getByRole('tab', { name: 'Feed' }))

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })))
})

describe('offline', () => {
  async function openStoredFeed() {
    const { services } = await openFeed()
    await act(async () => services.networkStatus.setOnline(false))
    await pullToRefresh()
    await screen.findByText(/^You are offline. Last updated/)
    return services
  }

  it('shows the stored page', async () => {
    await openStoredFeed()

    expect(screen.getByText(SESSION.title)).toBeOnTheScreen()
  })

  it('replaces the stored page when the network returns', async () => {
    const services = await openStoredFeed()

    await act(async () => services.networkStatus.setOnline(true))

    await waitFor(() => expect(screen.queryByText(/^You are offline/)).not.toBeOnTheScreen())
  })
})

describe('counts', () => {
  it('include a like at once', async () => {
    recordRequestBodies(api, 'put', '/api/sessions/levante/like')
    await openFeed()

    await pressLike()

    expect(screen.getByRole('checkbox', { name: '3 likes', checked: true })).toBeOnTheScreen()
  })

  it('drop a like that the server refuses', async () => {
    api.respond('put', '/api/sessions/levante/like', { code: 'not_found' }, 404)
    await openFeed()

    await pressLike()

    expect(await screen.findByRole('checkbox', { name: '2 likes', checked: false })).toBeOnTheScreen()
  })

  it("include another rider's like once its notification arrives", async () => {
    const { store } = await openFeed()
    api.respond('get', '/api/sessions/levante/reactions', { ...SESSION.reactions, likeCount: 9 })

    await receiveNotification(api, store, buildNotification())

    expect(await screen.findByRole('checkbox', { name: '9 likes' })).toBeOnTheScreen()
  })

  it('include a new comment after going back', async () => {
    api.respond('get', '/api/sessions/levante/comments', buildPage([]))
    api.respond('post', '/api/sessions/levante/comments', { ...SESSION.reactions, commentCount: 2 })
    await openFeed()
    await pressButton('1 comment')
    fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Nice one')

    await pressButton('Send')
    await screen.findByDisplayValue('')
    await pressButton('Back')

    expect(await screen.findByRole('button', { name: '2 comments' })).toBeOnTheScreen()
  })
})
