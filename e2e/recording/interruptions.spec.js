import { revokeTokens, signIn, signUpRider } from '../support/accounts'
import { expect, restartApp, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import { advanceTime, finishRide, getMetric, saveRide, setRideControls, startRide, stopClock } from '../support/rides'

function readPointCount(phone) {
  return phone.evaluate(() => window.gustline.store.getState().recording.totals.pointCount)
}

async function waitUntilUploaded(rider, sessionId) {
  await expect(() => rider.request('GET', `/api/sessions/${sessionId}`)).toPass()
  return rider.request('GET', `/api/sessions/${sessionId}`)
}

test('a reload in mid-ride loses at most 5 s, and the ride goes on', async ({ phone }) => {
  await signUpRider(phone)
  await stopClock(phone)
  await startRide(phone)
  await advanceTime(phone, 300)
  await advanceTime(phone, 3)

  await restartApp(phone)
  await stopClock(phone)
  const recoveredCount = await readPointCount(phone)
  expect(recoveredCount).toBeGreaterThanOrEqual(298)

  await pressButton(phone, 'Continue ride')
  await advanceTime(phone, 60)
  expect(await readPointCount(phone)).toBe(recoveredCount + 60)
  await finishRide(phone)
  await expect(getMetric(phone, 'Moving time')).toHaveAccessibleName(/^Moving time 6:/)
})

test('a ride goes on through a revoked token, and uploads when its rider signs in again', async ({ phone }) => {
  const { user } = await signUpRider(phone)
  await stopClock(phone)
  await startRide(phone)

  await revokeTokens(phone)
  await advanceTime(phone, 120)
  await expect(phone.getByRole('button', { name: /Still recording/ })).toBeVisible()
  await finishRide(phone)
  const sessionId = await saveRide(phone, 'Signed out')
  const rider = await signIn(phone, user.email)

  expect(await waitUntilUploaded(rider, sessionId)).toMatchObject({ pointCount: 120, movingSec: 120 })
})

test('a ride that never had GPS is saved with its time', async ({ phone }) => {
  const rider = await signUpRider(phone)
  await stopClock(phone)
  await setRideControls(phone, { hasSignal: false, hasRandomJumps: false })
  await startRide(phone)
  await advanceTime(phone, 60)

  await finishRide(phone)
  await expect(phone.getByText('No GPS points')).toBeVisible()
  const sessionId = await saveRide(phone, 'Indoors')

  expect(await waitUntilUploaded(rider, sessionId)).toMatchObject({ pointCount: 0, movingSec: 60 })
})
