import { completeOnboarding, followMailedLink, getField, submitSignInForm, waitForMail } from '../support/accountForms'
import { createApiRider, createEmailAddress } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'

async function deleteAccount(phone) {
  await phone.getByRole('tab', { name: 'You' }).click()
  await pressButton(phone, /Settings/)
  await pressButton(phone, /Delete account/)
  await getField(phone, 'Type DELETE to confirm').fill('DELETE')
  await pressButton(phone, 'Delete my account')
  await expect(phone.getByRole('button', { name: 'Create an account' })).toBeVisible()
}

test('acceptance 12: a deleted account is signed out, and its password no longer signs in', async ({ phone }) => {
  const { user } = await createApiRider(phone)
  await submitSignInForm(phone, user.email)

  await deleteAccount(phone)
  await submitSignInForm(phone, user.email)

  await expect(phone.getByText('That email and password do not match an account.')).toBeVisible()
})

test('acceptance 12: a deleted account is signed out, and gets no magic link', async ({ phone }) => {
  const email = createEmailAddress()
  await pressButton(phone, 'Create an account')
  await getField(phone, 'Name').fill('Ana Costa')
  await getField(phone, 'Email').fill(email)
  await pressButton(phone, 'Skip the password: email me a link')
  await followMailedLink(phone, await waitForMail(phone, email, /Finish creating/))
  await completeOnboarding(phone)

  await deleteAccount(phone)
  await getField(phone, 'Email').fill(email)
  await pressButton(phone, 'Email me a sign-in link')

  expect(await waitForMail(phone, email, /No Gustline account/)).not.toContain('/sign-in/')
})
