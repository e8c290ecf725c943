import { DEMO_PASSWORD } from '../../dev/seed/apiClient'
import { expect, getApiUrl } from './fixtures'
import { pressButton } from './pressButton'

/** Screens beneath the top one stay in the page, so each lookup takes the visible match. */
export function getField(phone, label) {
  return phone.getByLabel(label, { exact: true }).filter({ visible: true })
}

export async function submitSignInForm(phone, email, password = DEMO_PASSWORD) {
  await getField(phone, 'Email').fill(email)
  await getField(phone, 'Password').fill(password)
  await pressButton(phone, 'Sign in')
}

export async function completeOnboarding(phone) {
  await pressButton(phone, 'Continue')
  await phone.getByRole('checkbox', { name: 'Wingfoil' }).click()
  await pressButton(phone, 'Continue')
  await phone.getByRole('radio', { name: 'min/km' }).click()
  await pressButton(phone, 'Continue')
  await phone.getByRole('searchbox').fill('valdevaqueros')
  await pressButton(phone, /Valdevaqueros/)
  await pressButton(phone, 'Start riding')
}

/** Waits for a mail to `email` whose subject matches `subjectPattern`, and returns its text. */
export async function waitForMail(phone, email, subjectPattern) {
  const mailUrl = `${await getApiUrl(phone)}/dev/mail`
  const findMail = async () =>
    (await (await fetch(mailUrl)).json()).findLast(({ to, subject }) => to === email && subjectPattern.test(subject))
  await expect.poll(findMail).toBeDefined()
  return (await findMail()).text
}

/** Loads the landing page that `mailText` links to, and hands the link of its button to the phone. */
export async function followMailedLink(phone, mailText) {
  const landingPage = await (await fetch(mailText.match(/http\S+/)[0])).text()
  const appUrl = landingPage.match(/gustline:[^"]+/)[0]
  await phone.evaluate((url) => window.gustline.services.linking.emitUrl(url), appUrl)
}
