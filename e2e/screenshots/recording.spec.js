import { revokeTokens, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, restartApp, test } from '../support/fixtures'
import {
  advanceTime,
  finishRide,
  openRecordTab,
  pressButton,
  setLocationPermission,
  setRideControls,
  startRide,
  stopClock,
} from '../support/rides'

const openPage = (phone, name) => phone.getByRole('tab', { name, exact: true }).last().click()

test('Record and Manual session', async ({ phone }) => {
  await signUpRider(phone)
  await openRecordTab(phone)
  await expect(phone.getByText('Valdevaqueros', { exact: true })).toBeVisible()
  await expect(phone.getByText('Forecast', { exact: true })).toBeVisible()
  await captureScreen(phone, 'record')
  await pressButton(phone, 'All sports')
  await captureScreen(phone, 'record-sport-picker')
  await pressButton(phone, 'Close')

  await setLocationPermission(phone, 'undetermined')
  await pressButton(phone, 'Start')
  await captureScreen(phone, 'record-disclosure')
  await setLocationPermission(phone, 'denied')
  await pressButton(phone, 'Continue')
  await captureScreen(phone, 'record-denied')

  await phone.getByRole('dialog').getByRole('button', { name: 'Add a session by hand' }).click()
  await captureScreen(phone, 'manual-session')
  await phone.getByRole('textbox', { name: 'Distance' }).fill('1200')
  await pressButton(phone, 'Save session')
  await captureScreen(phone, 'manual-session-errors')
})

test('a kitesurf ride', async ({ phone }) => {
  await signUpRider(phone)
  await stopClock(phone)
  await startRide(phone)
  await advanceTime(phone, 1560)
  await captureScreen(phone, 'counter-numbers')
  await openPage(phone, 'Jumps')
  await captureScreen(phone, 'counter-jumps')
  await openPage(phone, 'Map')
  await setRideControls(phone, { hasSignal: false })
  await advanceTime(phone, 15)
  await captureScreen(phone, 'counter-map-gps-lost')

  await restartApp(phone)
  await captureScreen(phone, 'counter-recovery')
  await pressButton(phone, 'Continue ride')
  await finishRide(phone)
  await expect(phone.getByRole('button', { name: /Spot Valdevaqueros/ })).toBeVisible()
  await captureScreen(phone, 'session-save')
  await pressButton(phone, 'Back')
  await openRecordTab(phone)
  await captureScreen(phone, 'record-draft')
})

test('a long run, and a small phone', async ({ phone }) => {
  await signUpRider(phone, { unitsLand: 'pace_km' })
  await stopClock(phone)
  await startRide(phone, 'Running')
  await advanceTime(phone, 3700)
  await captureScreen(phone, 'counter-run')
  await openPage(phone, 'Laps')
  await captureScreen(phone, 'counter-laps')
  await pressButton(phone, 'Hide the counter and keep recording')
  await captureScreen(phone, 'record-in-progress')

  await phone.setViewportSize({ width: 320, height: 640 })
  await pressButton(phone, 'Back to the counter')
  await captureScreen(phone, 'counter-small')
  await revokeTokens(phone)
  await pressButton(phone, 'Lock the screen')
  await captureScreen(phone, 'counter-small-locked-signed-out')
})
