import { signIn, signUpRider } from '../support/accounts'
import { expect, getOutputs, setAirplaneMode, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import {
  advanceTime,
  finishRide,
  getMetric,
  openRecordTab,
  recordRide,
  saveRide,
  setLocationPermission,
  setRideControls,
  simulateJump,
  startRide,
  stopClock,
} from '../support/rides'

async function openMySessions(phone) {
  await phone.getByRole('tab', { name: 'You' }).click()
  await phone.getByRole('button', { name: 'My sessions' }).click()
}

test('acceptance 1: a new account sees the empty My sessions with a Start button', async ({ phone }) => {
  await signUpRider(phone)

  await openMySessions(phone)
  await pressButton(phone, 'Start your first session')

  await expect(phone.getByRole('button', { name: 'Start', exact: true })).toBeVisible()
})

test('acceptance 2: Start with location denied explains, links to settings and offers a manual session', async ({
  phone,
}) => {
  await signUpRider(phone)
  await setLocationPermission(phone, 'denied')
  await openRecordTab(phone)
  const explanation = phone.getByRole('dialog', { name: 'Location is not allowed' })

  await pressButton(phone, 'Start')
  await explanation.getByRole('button', { name: 'Open settings' }).click()
  expect(await getOutputs(phone, 'openedSettings')).toHaveLength(1)
  await expect(explanation).toBeHidden()

  await pressButton(phone, 'Start')
  await explanation.getByRole('button', { name: 'Add a session by hand' }).click()
  await phone.getByRole('textbox', { name: 'Minutes' }).fill('45')
  await phone.getByRole('textbox', { name: 'Distance' }).fill('12,5')
  await saveRide(phone, 'Without GPS')
  await expect(getMetric(phone, 'Distance')).toHaveAccessibleName('Distance 12.5 km')
})

test('acceptance 3: a ride saved offline is local, then syncs to a second device', async ({ phone, openPhone }) => {
  const { user } = await signUpRider(phone)
  await startRide(phone)
  await setAirplaneMode(phone, true)
  await advanceTime(phone, 600)
  await finishRide(phone)
  await saveRide(phone, 'Offline ride')
  const distanceName = await getMetric(phone, 'Distance').getAttribute('aria-label')
  const localBadge = phone.getByRole('img', { name: 'Only on this phone' })
  await expect(localBadge.first()).toBeVisible()

  await setAirplaneMode(phone, false)
  await expect(localBadge).toHaveCount(0)

  const secondPhone = await openPhone()
  await signIn(secondPhone, user.email)
  await openMySessions(secondPhone)
  await secondPhone
    .getByRole('button', { name: /Offline ride/ })
    .last()
    .click()
  await expect(getMetric(secondPhone, 'Distance')).toHaveAccessibleName(distanceName)
})

test('acceptance 4: walking faster than 1.5 m/s for 3 s resumes a paused ride', async ({ phone }) => {
  await signUpRider(phone)
  await stopClock(phone)
  await startRide(phone)
  await advanceTime(phone, 30)
  await pressButton(phone, 'Pause')
  await advanceTime(phone, 60)
  await expect(getMetric(phone, 'Time')).toHaveAccessibleName('Time 0:30')

  await setRideControls(phone, { isWalkingWhilePaused: true })
  await advanceTime(phone, 4)
  await expect(phone.getByRole('button', { name: 'Pause', exact: true })).toBeVisible()

  await advanceTime(phone, 10)
  await expect(getMetric(phone, 'Time')).toHaveAccessibleName('Time 0:40')
})

test('acceptance 5: a 1.0 s freefall is listed as a jump of 1.23 m', async ({ phone }) => {
  await signUpRider(phone)
  await setRideControls(phone, { hasRandomJumps: false })
  await startRide(phone, 'Kitesurf')
  await advanceTime(phone, 60)

  await simulateJump(phone, 1)
  await finishRide(phone)
  await saveRide(phone, 'One jump')

  await expect(phone.getByRole('button', { name: /1\.23 m 1\.0 s/ })).toBeVisible()
})

test('acceptance 6: a wingfoil session shows knots, and a run min/km', async ({ phone }) => {
  await signUpRider(phone, { unitsWater: 'knots', unitsLand: 'pace_km' })

  await recordRide(phone, { sportName: 'Wingfoil', title: 'On the wing' })
  await expect(getMetric(phone, 'Average')).toHaveAccessibleName(/ \d+\.\d kn$/)

  await recordRide(phone, { sportName: 'Running', title: 'On foot' })
  await expect(getMetric(phone, 'Average pace')).toHaveAccessibleName(/ \d+:\d\d min\/km$/)
})
