import { randomUUID } from 'node:crypto'

import { uploadSession } from '../../dev/seed/uploadSession'
import { createApiRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, test } from '../support/fixtures'

// Every test adds to these lists, so the server cannot be relied on to have empty ones.
const SHARED_LIST_URL = /\/api\/(moderation\/cases|bug-reports|spots\/[^/]+\/reviews)(\?|$)/

test('empty lists and unavailable items', async ({ phone }) => {
  const rider = await signUpRider(phone, { role: 'moderator' })
  const newRider = await createApiRider(phone, { displayName: 'Ana Costa' })
  const { id: sessionId } = await uploadSession(rider, {}, { visibility: 'private' })
  await phone.route(SHARED_LIST_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }))
  const states = [
    ['notifications-empty', 'Notifications', undefined, 'All quiet'],
    ['comments-empty', 'Comments', { sessionId }, 'No comments yet'],
    ['rider-profile-empty', 'RiderProfile', { riderId: newRider.user.id }, 'No sessions that you can see'],
    ['rider-followers-empty', 'RiderConnections', { riderId: rider.user.id, relation: 'followers' }, 'Nobody here'],
    ['follow-requests-empty', 'FollowRequests', undefined, 'Nobody is waiting'],
    ['blocked-riders-empty', 'BlockedRiders', undefined, 'You have blocked nobody'],
    ['moderation-empty', 'Moderation', undefined, 'Nothing is waiting for review'],
    ['bug-reports-empty', 'BugReports', undefined, 'No bug reports'],
    ['reviews-empty', 'SpotReviews', { spotId: 'bolonia', spotName: 'Bolonia' }, 'No reviews yet'],
    ['conversation-empty', 'Conversation', { riderId: newRider.user.id }, 'Say hello'],
    ['conversation-unavailable', 'Conversation', { conversationId: randomUUID() }, 'no longer available'],
    ['session-merge-empty', 'MergeSession', { sessionId }, 'You have no other session'],
    ['session-unavailable', 'SessionDetail', { sessionId: randomUUID() }, 'This session was deleted'],
    ['account-verification-expired', 'VerifyEmail', { code: 'expired' }, 'That link did not work'],
  ]
  for (const [name, screenName, params, expectedText] of states) {
    await openScreen(phone, screenName, params)
    await expect(phone.getByText(expectedText)).toBeVisible()
    await captureScreen(phone, name)
    await phone.evaluate(() => window.gustline.navigationRef.goBack())
  }
})
