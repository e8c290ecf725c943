import { createApiRider, signIn, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, getApiUrl, openScreen, setAirplaneMode, test } from '../support/fixtures'
import { addSilence, followEachOther, openBrowser, shareSimulatedRide } from '../support/live'
import { pressButton } from '../support/pressButton'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'
import { advanceTime, openRecordTab, startRide } from '../support/rides'
import { saveShareCard } from '../support/saveShareCard'

test('Tracking page', async ({ phone, browser }) => {
  const rider = await createApiRider(phone, { displayName: 'Tomás Kessler' })
  const { sessionId, token, report } = await shareSimulatedRide(rider)
  const page = await openBrowser(browser, `${await getApiUrl(phone)}/live/${token}`, { locale: 'en-GB' })
  async function capturePage(name) {
    await page.reload({ waitUntil: 'networkidle' })
    await captureScreen(page, name)
  }

  await capturePage('tracking-live')
  await addSilence(rider, 420)
  await capturePage('tracking-signal-lost')
  await report({ endT: Date.now() })
  await capturePage('tracking-finished')
  await rider.request('PUT', `/api/sos/${sessionId}`, { occurredT: Date.now(), sessionId })
  await capturePage('tracking-sos')
  await expect(page.getByText('SOS: Tomás Kessler needs help')).toBeVisible()
  await rider.request('PUT', `/api/sos/${sessionId}`, { occurredT: Date.now(), isSafe: true })
  await saveShareCard(page, 'tracking')
  await report({ token: null })
  await capturePage('tracking-none')
  await report({ fix: null })
  await capturePage('tracking-waiting')
  await resizeToSmallPhone(page, 640)
  await report({ fix: { t: Date.now(), lat: 47.1, lon: 19.4, ageSec: 0, accuracyM: 300, batteryLevel: 0.08 } })
  await capturePage('tracking-narrow-inland')
  for (let count = 0; count < 9; count++) await pressButton(page, 'Zoom out')
  await page.mouse.move(100, 150)
  await page.mouse.down()
  await page.mouse.move(160, 90)
  await page.mouse.up()
  await expect(page.getByRole('img', { name: /^Map/ })).toHaveAttribute('aria-busy', 'false')
  await captureScreen(page, 'tracking-zoomed-out')
  await page.context().close()
})

test('Sharing controls', async ({ phone }) => {
  await signUpRider(phone)
  await openRecordTab(phone)
  await phone.getByRole('switch', { name: /Share my live position/ }).click()
  await captureScreen(phone, 'live-record')
  await startRide(phone)
  await advanceTime(phone, 60)
  await captureScreen(phone, 'live-counter')
  await pressButton(phone, 'Live sharing: LIVE')
  await captureScreen(phone, 'live-sheet')
  await setAirplaneMode(phone, true)
  await pressButton(phone, 'Replace link')
  await captureScreen(phone, 'live-replace')
  await pressButton(phone, 'Replace')
  await captureScreen(phone, 'live-sheet-offline')
})

test('Live rides of others', async ({ phone }) => {
  const viewer = await createApiRider(phone)
  const friend = await createApiRider(phone, { displayName: 'Tomás Kessler' })
  const acquaintance = await createApiRider(phone, { displayName: 'Valentina Rossi-Montgomery' })
  await followEachOther(viewer, friend)
  await viewer.request('PUT', `/api/follows/${acquaintance.user.id}`)
  const exactRide = await shareSimulatedRide(friend)
  const roundedRide = await shareSimulatedRide(acquaintance, { sportId: 'wingfoil', seed: 2 })
  await addSilence(acquaintance, 420)
  await signIn(phone, viewer.user.email)

  await phone.getByText('Within about 1 km').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'live-feed')
  await pressButton(phone, 'Watch Tomás Kessler live')
  await captureScreen(phone, 'live-ride')
  await exactRide.report({ endT: Date.now() })
  await expect(phone.getByText('Not live any more')).toBeVisible()
  await captureScreen(phone, 'live-ride-ended')
  await exactRide.report()
  await openScreen(phone, 'LiveRide', { sessionId: roundedRide.sessionId })
  await expect(phone.getByText(/rounded to about 1 km/)).toBeVisible()
  await captureScreen(phone, 'live-ride-rounded')
  await openScreen(phone, 'SpotDetail', { spotId: 'valdevaqueros' })
  await expect(phone.getByText('2 riding now')).toBeVisible()
  await captureScreen(phone, 'live-spot')
  await phone.evaluate(() => window.gustline.navigationRef.navigate('Tabs', { screen: 'Map' }, { pop: true }))
  await phone
    .getByRole('button', { name: /Valdevaqueros/ })
    .first()
    .click()
  await captureScreen(phone, 'live-map')
})
