import { getField, submitSignInForm } from '../support/accountForms'
import { createEmailAddress, revokeTokens, signInDemoRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'

const NAMES_BY_SCREEN = {
  EditProfile: 'profile',
  SportSettings: 'sports',
  HomeRegion: 'home-region',
  UnitSettings: 'units',
  NotificationSettings: 'notifications',
  Password: 'password',
  About: 'about',
  CoastlineLicense: 'coastline-license',
  BugReport: 'bug-report',
  DeleteAccount: 'delete-account',
}

test('signed out', async ({ phone }) => {
  await captureScreen(phone, 'account-sign-in')
  await submitSignInForm(phone, createEmailAddress())
  await expect(phone.getByRole('alert')).toBeVisible()
  await captureScreen(phone, 'account-sign-in-refused')
  await pressButton(phone, 'Email me a sign-in link')
  await expect(phone.getByText('Check your email')).toBeVisible()
  await captureScreen(phone, 'account-link-sent')
  await openScreen(phone, 'MagicLink', { code: 'expired' })
  await expect(phone.getByText('That link did not work')).toBeVisible()
  await captureScreen(phone, 'account-link-expired')
  await openScreen(phone, 'SignUp')
  await captureScreen(phone, 'account-sign-up')
})

test('onboarding', async ({ phone }) => {
  await pressButton(phone, 'Create an account')
  await getField(phone, 'Name').fill('Ana')
  await getField(phone, 'Email').fill(createEmailAddress())
  await getField(phone, 'Password').fill('twelve metre kite')
  await pressButton(phone, 'Create account')
  await expect(phone.getByText('Welcome, Ana')).toBeVisible()
  await captureScreen(phone, 'onboarding-language')
  await pressButton(phone, 'Continue')
  await phone.getByRole('checkbox', { name: 'Kitesurf' }).click()
  await captureScreen(phone, 'onboarding-sports')
  await pressButton(phone, 'Continue')
  await captureScreen(phone, 'onboarding-units')
  await pressButton(phone, 'Continue')
  await phone.getByRole('searchbox').fill('tarifa')
  await pressButton(phone, /Valdevaqueros/)
  await captureScreen(phone, 'onboarding-home')
})

test('settings', async ({ phone }) => {
  await signInDemoRider(phone)
  await phone.getByRole('tab', { name: 'You' }).click()
  await captureScreen(phone, 'you')
  await openScreen(phone, 'Settings')
  await captureScreen(phone, 'settings')
  for (const [screen, name] of Object.entries(NAMES_BY_SCREEN)) {
    await openScreen(phone, screen)
    await captureScreen(phone, `settings-${name}`)
    await phone.evaluate(() => window.gustline.navigationRef.goBack())
  }
  await pressButton(phone, /Sign out/)
  await captureScreen(phone, 'settings-sign-out')
})

test('a narrow phone with a long name, signed out by the server', async ({ phone }) => {
  await resizeToSmallPhone(phone, 568)
  await signUpRider(phone, { displayName: 'Maximiliane Schwarzenberger-Fernández de la Vega' })
  await openScreen(phone, 'Settings')
  await captureScreen(phone, 'settings-narrow')
  await phone.getByRole('button', { name: 'Back' }).first().click()
  await phone.getByRole('tab', { name: 'You' }).click()
  await revokeTokens(phone)
  await captureScreen(phone, 'you-signed-out')
  await pressButton(phone, /You are signed out/)
  await captureScreen(phone, 'account-reauthenticate')
})

test('bug reports', async ({ phone }) => {
  await signUpRider(phone, { role: 'moderator' })
  const text = 'After I merged two sessions, the speed chart stayed empty until I opened the session again.'
  await openScreen(phone, 'BugReport')
  await phone.getByRole('textbox', { name: 'What went wrong?' }).fill(text)
  await pressButton(phone, 'Back')
  await captureScreen(phone, 'discard-prompt')
  await pressButton(phone, 'Keep editing')
  const uploadResponse = phone.waitForResponse((response) => response.url().includes('/api/bug-reports/'))
  await pressButton(phone, 'Send report')
  await uploadResponse
  await captureScreen(phone, 'bug-report-sent')
  await pressButton(phone, 'Done')
  await openScreen(phone, 'BugReports')
  await expect(phone.getByText(text).first()).toBeVisible()
  await captureScreen(phone, 'bug-reports')
})
