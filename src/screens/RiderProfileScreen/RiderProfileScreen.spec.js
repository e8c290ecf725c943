import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildFeedItem, buildPage, TOMAS } from '../../../dev/test/testCommunity'
import { TEST_USER } from '../../../dev/test/testRuntime'

const api = setUpMockApi()
const RECORDS = [
  { sportId: 'kitesurf', sessionCount: 4, maxSpeedMs: 14, bestJumpHeightM: 6.9, maxDistanceM: 38_200 },
  { sportId: 'cycling', sessionCount: 1, maxSpeedMs: 10, bestJumpHeightM: null, maxDistanceM: 61_000 },
]
const PROFILE = { ...TOMAS, followsViewer: false, followerCount: 11, followingCount: 3, records: RECORDS }

const respondWithProfile = (fields) => api.respond('get', '/api/riders/:riderId', { ...PROFILE, ...fields })
const renderProfile = (riderId = 'tomas') => renderApp({ route: 'RiderProfile', params: { riderId } })

async function openProfile(fields) {
  respondWithProfile(fields)
  api.respond('get', '/api/riders/:riderId/sessions', buildPage([]))
  await renderProfile(fields?.id)
  await screen.findByText('Records')
}

it("shows a sport's records in the units of its surface", async () => {
  await openProfile()

  fireEvent.press(screen.getByRole('checkbox', { name: 'Cycling' }))

  expect(screen.getByLabelText('Top speed 36.0 km/h')).toBeOnTheScreen()
})

it('counts the new follower after Follow', async () => {
  recordRequestBodies(api, 'put', '/api/follows/tomas')
  await openProfile()
  respondWithProfile({ followStatus: 'following', followerCount: 12 })

  await pressButton('Follow')

  expect(await screen.findByLabelText('Followers 12')).toBeOnTheScreen()
})

it('shows a follow as requested if the rider requires approval', async () => {
  recordRequestBodies(api, 'put', '/api/follows/tomas')
  await openProfile()
  respondWithProfile({ followStatus: 'requested' })

  await pressButton('Follow')

  expect(await screen.findByRole('button', { name: 'Requested' })).toBeOnTheScreen()
})

describe('unfollowing', () => {
  async function pressFollowButton(name, fields) {
    const requests = recordRequestBodies(api, 'delete', '/api/follows/tomas')
    await openProfile({ followStatus: 'following', requiresFollowApproval: true, ...fields })
    // The count of followees, which comes first, also reads "Following".
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)))
    return requests
  }

  it('asks first if the rider requires approval', async () => {
    const requests = await pressFollowButton('Following')

    expect(await screen.findByText('Unfollow Tomás Kessler?')).toBeOnTheScreen()
    expect(requests).toEqual([])
  })

  it('takes effect once it is confirmed', async () => {
    const requests = await pressFollowButton('Following')

    await pressButton('Unfollow')

    await waitFor(() => expect(requests).toHaveLength(1))
  })

  it.each([
    ['a rider whom anyone may follow', 'Following', { requiresFollowApproval: false }],
    ['a pending request', 'Requested', { followStatus: 'requested' }],
  ])('takes effect at once for %s', async (_description, name, fields) => {
    const requests = await pressFollowButton(name, fields)

    await waitFor(() => expect(requests).toHaveLength(1))
  })
})

it("removes a blocked rider's sessions from the feed", async () => {
  recordRequestBodies(api, 'put', '/api/blocks/tomas')
  api.respond('get', '/api/feed', buildPage([buildFeedItem()]))
  await openProfile()
  api.respond('get', '/api/feed', buildPage([]))

  await pressButton('Block this rider')
  await pressButton('Block')

  await screen.findByText('Tomás Kessler is blocked.')
  await waitFor(() => expect(screen.queryByText('Levante at last')).not.toBeOnTheScreen())
})

it("offers neither Follow nor Block on the rider's own profile", async () => {
  await openProfile({ id: TEST_USER.id })

  expect(screen.queryByRole('button', { name: /^(Follow|Block this rider)$/ })).not.toBeOnTheScreen()
})

it('loads when the network returns', async () => {
  const { services } = await renderProfile()
  await screen.findByRole('button', { name: 'Try again' })
  respondWithProfile()

  await act(async () => services.networkStatus.setOnline(true))

  expect(await screen.findByText('Records')).toBeOnTheScreen()
})
