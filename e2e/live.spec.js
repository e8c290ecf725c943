import { MINUTE_MS } from '../src/domain/durations'
import { createApiRider, signIn, signUpRider } from './support/accounts'
import { expect, getApiUrl, setAirplaneMode, test } from './support/fixtures'
import { copyTrackingLink, followEachOther, openBrowser, POLL_TIMEOUT, shareSimulatedRide } from './support/live'
import { pressButton } from './support/pressButton'
import { finishRide, getMetric, openRecordTab, startRide } from './support/rides'

async function openSimulatedRidePage(phone, browser, contextOptions) {
  const { token } = await shareSimulatedRide(await createApiRider(phone))
  const page = await openBrowser(browser, `${await getApiUrl(phone)}/live/${token}`, contextOptions)
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible()
  return page
}

test('a ride that is finished in airplane mode reads as finished once the phone reconnects', async ({
  phone,
  browser,
}) => {
  await signUpRider(phone)
  await openRecordTab(phone)
  await setAirplaneMode(phone, true)
  const link = await copyTrackingLink(phone)
  await startRide(phone)
  await expect(phone.getByRole('button', { name: 'Live sharing: Offline' })).toBeVisible()
  await finishRide(phone)

  await setAirplaneMode(phone, false)

  await expect((await openBrowser(browser, link)).getByText(/^Finished at \d/)).toBeVisible(POLL_TIMEOUT)
})

test('switching off during a ride takes the position off an open page', async ({ phone, browser }) => {
  await signUpRider(phone)
  await openRecordTab(phone)
  const link = await copyTrackingLink(phone)
  await startRide(phone)
  await pressButton(phone, 'Live sharing: LIVE')
  const page = await openBrowser(browser, link)
  await expect(page.getByRole('img', { name: /^Map/ })).toBeVisible(POLL_TIMEOUT)

  await phone
    .getByRole('dialog')
    .getByRole('switch', { name: /Share my live position/ })
    .click()

  await expect(page.getByRole('heading', { name: 'No live ride right now' })).toBeVisible(POLL_TIMEOUT)
  await expect(page.getByRole('img', { name: /^Map/ })).toBeHidden()
})

test('a page that is offline stops claiming that the rider is live', async ({ phone, browser }) => {
  const page = await openSimulatedRidePage(phone, browser)

  await page.context().setOffline(true)
  await page.clock.setFixedTime(Date.now() + MINUTE_MS)

  await expect(page.getByText('Not updating')).toBeVisible()
  await expect(page.getByText(/cannot reach Gustline/)).toBeVisible(POLL_TIMEOUT)
})

test('the page copies the coordinates', async ({ phone, browser }) => {
  const page = await openSimulatedRidePage(phone, browser, { permissions: ['clipboard-read', 'clipboard-write'] })

  await pressButton(page, 'Copy')

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^36\.\d{5}, -5\.\d{5}$/)
})

test("a follower's feed updates a live ride and drops it at the finish", async ({ phone }) => {
  const [rider, viewer] = [await createApiRider(phone), await createApiRider(phone)]
  await followEachOther(rider, viewer)
  const { report } = await shareSimulatedRide(rider)
  await signIn(phone, viewer.user.email)
  await expect(phone.getByText('LIVE', { exact: true })).toBeVisible()

  await report({ totals: { distanceM: 42_000 } })
  await expect(getMetric(phone, 'Distance')).toHaveAccessibleName('Distance 42.0 km', POLL_TIMEOUT)

  await report({ endT: Date.now() })
  await expect(phone.getByText('LIVE', { exact: true })).toBeHidden()
})
