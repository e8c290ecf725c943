import { DEMO_PASSWORD } from '../../dev/seed/apiClient'
import { completeOnboarding, followMailedLink, getField, submitSignInForm, waitForMail } from '../support/accountForms'
import { createApiRider, createEmailAddress, revokeTokens, signIn, signUpRider } from '../support/accounts'
import { expect, openScreen, setAirplaneMode, test } from '../support/fixtures'
import { pickFiles } from '../support/pickFiles'
import { pressButton } from '../support/pressButton'

const getFeedTab = (phone) => phone.getByRole('tab', { name: 'Feed', selected: true })

test('a new rider signs up, and reaches the feed with their home region set', async ({ phone }) => {
  await pressButton(phone, 'Create an account')
  await getField(phone, 'Name').fill('Ana Costa')
  await getField(phone, 'Email').fill(createEmailAddress())
  await getField(phone, 'Password').fill('twelve metre kite')
  await pressButton(phone, 'Create account')

  await completeOnboarding(phone)

  await expect(getFeedTab(phone)).toBeVisible()
  await openScreen(phone, 'Settings')
  await expect(phone.getByRole('button', { name: /Home region.*Valdevaqueros/ })).toBeVisible()
})

test('the mailed link confirms the address', async ({ phone }) => {
  const { user } = await signUpRider(phone)

  await followMailedLink(phone, await waitForMail(phone, user.email, /Confirm your email/))

  await expect(phone.getByText('Your email address is confirmed.')).toBeVisible()
})

test('a rider resets a forgotten password', async ({ phone, openPhone }) => {
  const { user } = await createApiRider(phone)
  await getField(phone, 'Email').fill(user.email)
  await pressButton(phone, 'Forgot your password?')
  await followMailedLink(phone, await waitForMail(phone, user.email, /Reset your/))
  await getField(phone, 'New password').fill('seven metre kite')
  await pressButton(phone, 'Save password')
  await expect(phone.getByText('Your password is saved.')).toBeVisible()

  const secondPhone = await openPhone()
  await submitSignInForm(secondPhone, user.email, 'seven metre kite')

  await expect(getFeedTab(secondPhone)).toBeVisible()
})

test('a setting changed offline reaches a second device', async ({ phone, openPhone }) => {
  const { user } = await signUpRider(phone)
  const secondPhone = await openPhone()
  await signIn(secondPhone, user.email)
  await openScreen(secondPhone, 'UnitSettings')
  await setAirplaneMode(phone, true)
  await openScreen(phone, 'UnitSettings')
  await phone.getByRole('radio', { name: 'm/s' }).click()

  await setAirplaneMode(phone, false)

  await expect(secondPhone.getByRole('radio', { name: 'm/s' })).toBeChecked()
})

test('a rider whose token was revoked signs in again from the banner', async ({ phone }) => {
  await signUpRider(phone)
  await revokeTokens(phone)

  await pressButton(phone, /You are signed out/)
  await getField(phone, 'Password').fill(DEMO_PASSWORD)
  await pressButton(phone, 'Sign in')

  await expect(getFeedTab(phone)).toBeVisible()
  await expect(phone.getByText('You are signed out')).toHaveCount(0)
})

test('a rider whose token was revoked signs in again with a link, and is back on the screen they left', async ({
  phone,
}) => {
  const { user } = await signUpRider(phone)
  await followMailedLink(phone, await waitForMail(phone, user.email, /Confirm your email/))
  await expect(phone.getByText('Your email address is confirmed.')).toBeVisible()
  await openScreen(phone, 'About')
  await revokeTokens(phone)
  await openScreen(phone, 'Reauthenticate')

  await pressButton(phone, 'Email me a sign-in link')
  await followMailedLink(phone, await waitForMail(phone, user.email, /sign-in link/))

  await expect(phone.getByRole('heading', { name: 'About' })).toBeVisible()
})

test('deleting an account signs its other phone out', async ({ phone }) => {
  const rider = await signUpRider(phone)

  await rider.request('DELETE', '/api/me')

  await expect(phone.getByRole('button', { name: 'Create an account' })).toBeVisible()
})

test("a moderator sees a rider's bug report with its screenshot", async ({ phone, openPhone }) => {
  const text = `The map is blank for ${createEmailAddress()}`
  await signUpRider(phone)
  await openScreen(phone, 'BugReport')
  await getField(phone, 'What went wrong?').fill(text)
  const buffer = await phone.screenshot()
  await pickFiles(phone, 'Add screenshots', [{ name: 'screenshot.png', mimeType: 'image/png', buffer }])
  await expect(phone.getByRole('button', { name: /Remove photo/ })).toBeEnabled()
  await pressButton(phone, 'Send report')
  await expect(phone.getByText('Your report is on its way to the team.')).toBeVisible()

  const moderatorPhone = await openPhone()
  await signIn(moderatorPhone, 'moderator@example.com')
  await openScreen(moderatorPhone, 'BugReports')

  await expect(moderatorPhone.getByText(text).locator('..').locator('img[src*="/api/media/"]')).toBeAttached()
})
