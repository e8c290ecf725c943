import { signInDemoRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, restartApp, setAirplaneMode, test } from '../support/fixtures'
import { addSession } from '../support/logbook'
import { pressButton } from '../support/pressButton'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'

const getHeading = (phone, name) => phone.getByRole('heading', { name, exact: true })
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView())

async function openSpot(phone, spotId) {
  await openScreen(phone, 'SpotDetail', { spotId })
  await expect(getHeading(phone, 'Reviews')).toBeVisible()
  await expect(getHeading(phone, 'Forecast')).toBeVisible()
}

async function openHarbourStation(phone, rider) {
  const { items } = await rider.request('GET', '/api/stations/nearby?lat=36.008&lon=-5.603')
  await openScreen(phone, 'StationDetail', { stationId: items[0].id })
  await expect(getHeading(phone, 'Spots nearby')).toBeVisible()
}

test('spot page and reviews', async ({ phone }) => {
  const rider = await signUpRider(phone)
  const ride = { spotId: 'valdevaqueros', spotName: 'Valdevaqueros', startT: Date.now() - 7_200_000, durationSec: 900 }
  await openScreen(phone, 'SessionDetail', {
    sessionId: await addSession(phone, { title: 'Levante at last', ...ride }),
  })
  await expect(phone.getByRole('img', { name: /kn, East.*gusts/ })).toBeVisible()
  await captureScreen(phone, 'session-wind')
  await phone.getByRole('link', { name: 'Valdevaqueros' }).click()
  await expect(getHeading(phone, 'Forecast')).toBeVisible()
  await captureScreen(phone, 'spot')
  await pressButton(phone, 'Alert me')
  await scrollToTop(getHeading(phone, 'Tide'))
  await captureScreen(phone, 'spot-guide')
  await scrollToTop(getHeading(phone, 'Reviews'))
  await captureScreen(phone, 'spot-reviews')

  await pressButton(phone, 'Add review')
  await pressButton(phone, 'Post review')
  await captureScreen(phone, 'review-invalid')
  await phone.getByRole('radio', { name: '4 stars' }).click()
  await phone.getByRole('textbox').fill('Park by the dune and launch left of the schools.')
  await pressButton(phone, 'Post review')
  await phone.getByRole('button', { name: /^Read all/ }).click()
  await captureScreen(phone, 'reviews')
  await rider.request('DELETE', '/api/spots/valdevaqueros/reviews/mine')

  await openScreen(phone, 'Tabs', { screen: 'You' })
  await restartApp(phone)
  await setAirplaneMode(phone, true)
  await openSpot(phone, 'valdevaqueros')
  await captureScreen(phone, 'spot-stored')
  await openScreen(phone, 'SpotDetail', { spotId: 'bolonia' })
  await expect(getHeading(phone, 'That did not load')).toBeVisible()
  await captureScreen(phone, 'spot-not-stored')
})

test('station', async ({ phone }) => {
  await openHarbourStation(phone, await signInDemoRider(phone))
  await phone.getByRole('slider').click({ position: { x: 130, y: 60 } })
  await captureScreen(phone, 'station')
})

test('free rider: station, alerts and paywall', async ({ phone }) => {
  const rider = await signUpRider(phone)
  await openHarbourStation(phone, rider)
  await captureScreen(phone, 'station-free')

  await openScreen(phone, 'SpotAlerts')
  await expect(getHeading(phone, 'Know when it blows')).toBeVisible()
  await captureScreen(phone, 'spot-alerts-empty')
  for (const spotId of ['los-lances', 'balneario']) await rider.request('PUT', `/api/spot-alerts/${spotId}`, {})
  await pressButton(phone, 'Add an alert')
  await captureScreen(phone, 'spot-picker')
  await phone.getByRole('radio', { name: /^Bolonia/ }).click()
  await expect(phone.getByText('3 of 3 free alerts in use')).toBeVisible()
  await captureScreen(phone, 'spot-alerts')
  await phone
    .getByRole('button', { name: /^Alert from/ })
    .first()
    .click()
  await captureScreen(phone, 'spot-alert-threshold')
  await pressButton(phone, 'Save')

  await phone.getByText('3 of 3 free alerts in use').click()
  await captureScreen(phone, 'paywall')
  for (const outcome of ['failed', 'purchased']) {
    await phone.evaluate((value) => (window.gustline.services.billing.outcome = value), outcome)
    await pressButton(phone, 'Subscribe')
    await captureScreen(phone, `paywall-${outcome}`)
  }
})

test('narrow phone', { tag: '@phone-only' }, async ({ phone }) => {
  await resizeToSmallPhone(phone, 640)
  const rider = await signUpRider(phone, { unitsWater: 'kmh' })
  await openSpot(phone, 'hood-river-event-site')
  await captureScreen(phone, 'spot-narrow')
  await openHarbourStation(phone, rider)
  await captureScreen(phone, 'station-narrow')
})
