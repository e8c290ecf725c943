import { randomUUID } from 'node:crypto'

import { uploadSession } from '../../dev/seed/uploadSession'
import { createApiRider, signUpRider } from '../support/accounts'
import { expect, openScreen, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import { recordRide, stopClock } from '../support/rides'

test('acceptance 9: a session saved with the public default appears in a follower’s feed', async ({
  phone,
  openPhone,
}) => {
  const rider = await signUpRider(phone, { defaultVisibility: 'public' })
  const followerPhone = await openPhone()
  await signUpRider(followerPhone)
  await openScreen(followerPhone, 'RiderProfile', { riderId: rider.user.id })
  await pressButton(followerPhone, 'Follow')
  await expect(followerPhone.getByRole('button', { name: 'Following', exact: true })).toBeVisible()

  await stopClock(phone)
  await recordRide(phone, { title: 'Straight to the feed' })
  await expect(phone.getByRole('heading', { name: 'Comments' })).toBeVisible()

  await followerPhone.reload()
  await expect(followerPhone.getByRole('radio', { name: 'Following' })).toBeChecked()
  await expect(followerPhone.getByText('Straight to the feed')).toBeVisible()
})

test('acceptance 10: a comment reported by 3 riders is hidden and reaches the moderation queue', async ({
  phone,
  openPhone,
}) => {
  const [owner, author, ...earlierReporters] = await Promise.all([1, 2, 3, 4].map(() => createApiRider(phone)))
  const { id: sessionId } = await uploadSession(owner)
  const comment = { id: randomUUID(), text: `Cheap kites ${randomUUID().slice(0, 8)}` }
  await author.request('POST', `/api/sessions/${sessionId}/comments`, comment)
  for (const reporter of earlierReporters) {
    await reporter.request('POST', '/api/reports', { itemType: 'comment', itemId: comment.id, reason: 'spam' })
  }

  await signUpRider(phone)
  await openScreen(phone, 'Comments', { sessionId })
  await expect(phone.getByText(comment.text)).toBeVisible()
  await pressButton(phone, 'Comment options')
  await pressButton(phone, 'Report')
  await pressButton(phone, 'Spam')
  await expect(phone.getByText('No comments yet')).toBeVisible()

  const moderatorPhone = await openPhone()
  await signUpRider(moderatorPhone, { role: 'moderator' })
  await moderatorPhone.getByRole('tab', { name: 'You' }).click()
  await pressButton(moderatorPhone, 'Moderation queue')
  await expect(moderatorPhone.getByText(comment.text)).toBeVisible()
})
