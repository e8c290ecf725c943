import { signIn, signInDemoRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, restartApp, setAirplaneMode, test } from '../support/fixtures'

const findButton = (phone, name) => phone.getByRole('button', { name }).filter({ visible: true }).first()

test('feed, comments and inbox', async ({ phone }) => {
  await signInDemoRider(phone)
  await expect(findButton(phone, /\d comments?$/)).toBeVisible()
  if (test.info().project.name.startsWith('tablet')) await expect(phone.getByRole('slider')).toBeVisible()
  await expect(phone.getByText('© OpenStreetMap contributors').nth(1)).toBeAttached()
  await captureScreen(phone, 'feed')
  await findButton(phone, /Top speed/).click()
  await expect(phone.getByRole('heading', { name: 'Comments' })).toBeVisible()
  await captureScreen(phone, 'feed-session')
  await findButton(phone, 'Add a comment').click()
  await expect(phone.getByRole('textbox', { name: 'Add a comment' })).toBeVisible()
  await captureScreen(phone, 'comments')
  await openScreen(phone, 'Notifications')
  await expect(phone.getByText(/commented on your session/).first()).toBeVisible()
  await captureScreen(phone, 'notifications')
  await setAirplaneMode(phone, true)
  await restartApp(phone)
  await expect(phone.getByText(/You are offline/)).toBeVisible()
  await captureScreen(phone, 'feed-offline')
})

test('finding riders', async ({ phone }) => {
  await signUpRider(phone)
  await expect(phone.getByText('Riders to follow')).toBeVisible()
  await captureScreen(phone, 'feed-new-rider')
  await findButton(phone, 'Find riders').click()
  await captureScreen(phone, 'rider-search')
  await phone.getByRole('searchbox').fill('noah de')
  await findButton(phone, /Noah de Vries Kitesurf · Kitefoil/).click()
  await expect(phone.getByRole('heading', { name: 'Records' })).toBeVisible()
  await captureScreen(phone, 'rider-profile')
  await findButton(phone, /^Followers/).click()
  await captureScreen(phone, 'rider-followers')
  await openScreen(phone, 'BlockedRiders')
  await expect(phone.getByText(/You have blocked nobody/)).toBeVisible()
  await captureScreen(phone, 'blocked-riders-empty')
})

test('follow requests', async ({ phone }) => {
  await signIn(phone, 'jonas@example.com')
  await openScreen(phone, 'FollowRequests')
  await expect(findButton(phone, 'Approve')).toBeVisible()
  await captureScreen(phone, 'follow-requests')
})

test('moderation queue', async ({ phone }) => {
  await signIn(phone, 'moderator@example.com')
  await openScreen(phone, 'Moderation')
  await expect(findButton(phone, 'Restore')).toBeVisible()
  await captureScreen(phone, 'moderation')
})
