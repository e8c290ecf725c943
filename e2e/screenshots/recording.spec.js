import { simulateRide } from '../../dev/fakes/simulateRide'
import { revokeTokens, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, restartApp, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'
import {
  advanceTime,
  finishRide,
  openRecordTab,
  setLocationPermission,
  setRideControls,
  startRide,
  stopClock,
} from '../support/rides'

const openPage = (phone, name) => phone.getByRole('tab', { name, exact: true }).last().click()

/** Returns the points of a 15 min run, and of a drive to the north at 60 km/h. */
function buildRunAndDrive() {
  const { points } = simulateRide({ sportId: 'running', startT: 0, durationSec: 900 })
  const end = points.at(-1)
  const buildDrivePoint = (sec) => ({ ...end, t: end.t + sec * 1000, lat: end.lat + sec * 0.00015, speedMs: 16.7 })
  return [...points, ...Array.from({ length: 120 }, (_, index) => buildDrivePoint(index + 1))]
}

/** Makes the recorder's writes fail, or succeed again. */
function setStorageFull(phone, isFull) {
  return phone.evaluate((rejectsPoints) => {
    const { database } = window.gustline.services
    database.originalExecuteBatch ??= database.executeBatch
    database.executeBatch = async (statements) => {
      if (rejectsPoints && statements.some(([sql]) => sql.includes('INTO points'))) throw new Error('disk full')
      return database.originalExecuteBatch(statements)
    }
  }, isFull)
}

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

  await openPage(phone, 'Numbers')
  await captureScreen(phone, 'counter-gps-lost')
  await pressButton(phone, 'Pause')
  await captureScreen(phone, 'counter-paused')
  await pressButton(phone, 'Finish')
  await captureScreen(phone, 'counter-finish')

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

  await resizeToSmallPhone(phone, 640)
  await pressButton(phone, 'Back to the counter')
  await captureScreen(phone, 'counter-small')
  await revokeTokens(phone)
  await pressButton(phone, 'Lock the screen')
  await captureScreen(phone, 'counter-small-locked-signed-out')
})

test('a full disk, and a trim proposal', async ({ phone }) => {
  await signUpRider(phone)
  await stopClock(phone)
  await setRideControls(phone, { replayPoints: buildRunAndDrive() })
  await startRide(phone, 'Running')
  await advanceTime(phone, 890)
  await setStorageFull(phone, true)
  await advanceTime(phone, 5)
  await expect(phone.getByRole('alert')).toBeVisible()
  await captureScreen(phone, 'counter-storage-full')

  await setStorageFull(phone, false)
  await advanceTime(phone, 95)
  await finishRide(phone)
  await expect(phone.getByRole('switch')).toBeVisible()
  await captureScreen(phone, 'session-save-trim')
})
