import { expect } from './fixtures'
import { pressButton } from './pressButton'

/** Changes the simulated rider; see the controls in dev/preview/startRidePlayer.js. */
export function setRideControls(phone, changes) {
  return phone.evaluate((values) => void Object.assign(window.gustline.controls.ride, values), changes)
}

export function setLocationPermission(phone, permission) {
  return phone.evaluate((value) => window.gustline.controls.ride.setPermission(value), permission)
}

/** Stops the phone's clock, so that only `advanceTime` moves it. */
export function stopClock(phone) {
  return phone.evaluate(() => void (window.gustline.controls.clock.speedUp = 0))
}

/** Runs the phone's clock forward at once, with one fix for each second. */
export function advanceTime(phone, durationSec) {
  return phone.evaluate((durationMs) => window.gustline.services.clock.advance(durationMs), durationSec * 1000)
}

export function simulateJump(phone, airtimeSec) {
  return phone.evaluate((value) => window.gustline.controls.ride.jump(value), airtimeSec)
}

/** Finds a visible figure by its label, such as `Distance`. Its accessible name is "label value unit". */
export function getMetric(phone, label) {
  return phone
    .getByRole('group', { name: new RegExp(`^${label} [\\d–]`) })
    .filter({ visible: true })
    .first()
}

export async function openRecordTab(phone) {
  await phone.evaluate(() => window.gustline.navigationRef.navigate('Tabs', { screen: 'Record' }, { pop: true }))
  await expect(phone.getByRole('heading', { name: 'Record', exact: true })).toBeVisible()
}

/** `sportName` must be one of the six on the Record tab. */
export async function startRide(phone, sportName = 'Kitesurf') {
  await openRecordTab(phone)
  await phone.getByRole('radio', { name: sportName, exact: true }).click()
  await pressButton(phone, 'Start')
  await expect(phone.getByRole('button', { name: 'Pause', exact: true })).toBeVisible()
}

/** Ends on Session save. */
export async function finishRide(phone) {
  await pressButton(phone, 'Finish')
  await pressButton(phone, 'Finish session')
  await expect(phone.getByRole('button', { name: 'Save session' })).toBeVisible()
}

/** Ends on the session's page, and returns its id. */
export async function saveRide(phone, title) {
  await phone.getByRole('textbox', { name: 'Title' }).fill(title)
  await pressButton(phone, 'Save session')
  await expect(phone.getByRole('heading', { name: title })).toBeVisible()
  return phone.evaluate(() => window.gustline.navigationRef.getCurrentRoute().params.sessionId)
}

/** Records and saves a whole ride through the screens, and returns its id. */
export async function recordRide(phone, { title, sportName, durationSec = 120 }) {
  await startRide(phone, sportName)
  await advanceTime(phone, durationSec)
  await finishRide(phone)
  return saveRide(phone, title)
}
