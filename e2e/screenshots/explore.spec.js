import { signInDemoRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { openScreen, setAirplaneMode, test } from '../support/fixtures'
import { chooseFilter, openMapTab } from '../support/map'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'
import { setLocationPermission } from '../support/rides'

const pressFirstByRole = (phone, role, name) => phone.getByRole(role, { name }).first().click()

async function showWindMap(phone) {
  await pressFirstByRole(phone, 'checkbox', 'Wind map')
  await phone
    .getByText(/issued/)
    .first()
    .waitFor()
}

test('map', async ({ phone }) => {
  await signInDemoRider(phone)
  await openMapTab(phone)
  await pressFirstByRole(phone, 'button', /^Valdevaqueros$/)
  await phone.getByText(/ · Demo$/).waitFor()
  await captureScreen(phone, 'map-spot')
  await showWindMap(phone)
  await pressFirstByRole(phone, 'button', 'Tomorrow')
  await phone.waitForResponse(/wind-map/)
  await captureScreen(phone, 'map-wind')
  await pressFirstByRole(phone, 'checkbox', 'Wind map')
  await pressFirstByRole(phone, 'button', 'Map style')
  await pressFirstByRole(phone, 'radio', 'Pointer')
  await pressFirstByRole(phone, 'switch', /Light background/)
  await captureScreen(phone, 'map-style')
  await pressFirstByRole(phone, 'button', 'Close')
  await phone
    .getByRole('button', { name: /station/ })
    .first()
    .dispatchEvent('click')
  await captureScreen(phone, 'map-station')
})

test('finder', async ({ phone }) => {
  await signInDemoRider(phone)
  await openMapTab(phone)
  await pressFirstByRole(phone, 'button', 'Find a spot')
  await phone.getByRole('button', { name: /^Valdevaqueros.*Tarifa/ }).waitFor()
  await captureScreen(phone, 'finder')
  await chooseFilter(phone, 'Anywhere', 'Within 25 km')
  await phone.getByRole('searchbox').fill('leucate')
  await phone.getByText('No spots nearby').waitFor()
  await captureScreen(phone, 'finder-widen')
  await pressFirstByRole(phone, 'radio', 'Best wind')
  await phone
    .getByLabel(/good hour/)
    .first()
    .waitFor()
  await captureScreen(phone, 'finder-best-wind')
  await pressFirstByRole(phone, 'radio', 'Forecast')
  await phone.getByRole('heading', { name: 'Forecast' }).waitFor()
  await captureScreen(phone, 'finder-forecast')
  await setAirplaneMode(phone, true)
  await pressFirstByRole(phone, 'radio', 'Search')
  await phone.getByRole('searchbox').fill('tarifa')
  await phone.getByText('Only spots saved on this phone').waitFor()
  await captureScreen(phone, 'finder-offline')
})

test('a new rider without a home region', async ({ phone }) => {
  await signUpRider(phone, { homeLat: null, homeLon: null })
  await setLocationPermission(phone, 'denied')
  await openMapTab(phone)
  await phone
    .getByRole('button', { name: /spots, zoom in/ })
    .first()
    .waitFor()
  await captureScreen(phone, 'map-world')
  await pressFirstByRole(phone, 'button', 'Best wind')
  await phone.getByText('Where do you ride?').waitFor()
  await captureScreen(phone, 'finder-no-origin')
})

test('small phone, and offline', async ({ phone }) => {
  await resizeToSmallPhone(phone, 568)
  await signInDemoRider(phone)
  await openMapTab(phone)
  await pressFirstByRole(phone, 'button', /^Valdevaqueros$/)
  await showWindMap(phone)
  await captureScreen(phone, 'map-small')
  await openScreen(phone, 'SpotFinder', { mode: 'bestWind' })
  await phone
    .getByLabel(/good hour/)
    .first()
    .waitFor()
  await captureScreen(phone, 'finder-best-wind-small')
  await pressFirstByRole(phone, 'button', 'Back')
  await setAirplaneMode(phone, true)
  await phone.locator('canvas:visible').first().press('-')
  await phone.getByText('Offline: showing saved spots').waitFor()
  await captureScreen(phone, 'map-offline-small')
})
