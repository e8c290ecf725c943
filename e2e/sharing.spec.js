import { signUpRider } from './support/accounts'
import { expect, getApiUrl, getOutputs, openScreen, test } from './support/fixtures'
import { addSession, chooseSessionAction } from './support/logbook'
import { pressButton } from './support/pressButton'

const RIDE = { startT: Date.UTC(2026, 6, 15, 12), durationSec: 600 }

test('"Make public and share" gives a link that opens without an account', async ({ phone, page }) => {
  await signUpRider(phone)
  const sessionId = await addSession(phone, { ...RIDE, title: 'Wind & waves <3', visibility: 'private' })
  await openScreen(phone, 'SessionDetail', { sessionId })

  await pressButton(phone, 'Share')
  await pressButton(phone, 'Share a link')
  await pressButton(phone, 'Make public and share')

  await expect.poll(() => getOutputs(phone, 'sharedLink')).toHaveLength(1)
  await page.goto((await getOutputs(phone, 'sharedLink'))[0].url)
  await expect(page.getByRole('heading', { name: 'Wind & waves <3' })).toBeVisible()
})

test('a rider connects a fitness platform and sends a session to it', async ({ phone, request }) => {
  await signUpRider(phone)
  const sessionId = await addSession(phone, { ...RIDE, title: 'For the platform' })
  await openScreen(phone, 'LinkedServices')
  const browserTab = phone.waitForEvent('popup')
  await phone.getByRole('button', { name: 'Connect', exact: true }).first().click()
  await (await browserTab).getByRole('link', { name: 'Allow' }).click()
  await (await browserTab).getByRole('link', { name: 'Open in Gustline' }).click({ noWaitAfter: true })
  await expect(phone.getByText('Connected', { exact: true })).toBeVisible()

  await openScreen(phone, 'SessionDetail', { sessionId })
  await chooseSessionAction(phone, 'Send to Demo Stride')

  await expect(phone.getByText('Sent to Demo Stride.')).toBeVisible()
  const uploads = await (await request.get(`${await getApiUrl(phone)}/dev/fitness/uploads`)).json()
  expect(uploads).toContainEqual({ name: 'For the platform', start: expect.stringContaining('<gpx') })
})
