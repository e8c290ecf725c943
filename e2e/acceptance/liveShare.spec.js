import { signUpRider } from '../support/accounts'
import { expect, setAirplaneMode, test } from '../support/fixtures'
import { addSilence, copyTrackingLink, openBrowser, POLL_TIMEOUT } from '../support/live'
import { advanceTime, openRecordTab, startRide, stopClock } from '../support/rides'

function readRiderCoordinates(phone) {
  return phone.evaluate(() => {
    const { lat, lon } = window.gustline.store.getState().recording.lastFix
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`
  })
}

/** The map draws the rider in the live red, which nothing else on it has. */
function hasLiveMarker(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  return data.some((red, index) => index % 4 === 0 && red === 0xe1 && data[index + 1] === 0x1d)
}

test('acceptance 11: the copied link shows the position, and "signal lost" after 5 min without updates', async ({
  phone,
  browser,
}) => {
  const rider = await signUpRider(phone, { displayName: 'Alex Rivera' })
  await openRecordTab(phone)
  const page = await openBrowser(browser, await copyTrackingLink(phone))
  await expect(page.getByRole('heading', { name: 'No live ride right now' })).toBeVisible()

  await startRide(phone)
  await stopClock(phone)
  await advanceTime(phone, 60)

  await expect(page.getByText(await readRiderCoordinates(phone))).toBeVisible(POLL_TIMEOUT)
  await expect(page.getByRole('heading', { name: 'Alex Rivera' })).toBeVisible()
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible()
  await expect.poll(() => page.getByRole('img', { name: /^Map/ }).evaluate(hasLiveMarker)).toBe(true)

  await setAirplaneMode(phone, true)
  await addSilence(rider, 4 * 60)
  await expect(page.getByText('4 minutes ago')).toBeVisible(POLL_TIMEOUT)
  await expect(page.getByText('Signal lost')).toBeHidden()

  await addSilence(rider, 60)
  await expect(page.getByText('Signal lost')).toBeVisible(POLL_TIMEOUT)
  await expect(page.getByText('LIVE', { exact: true })).toBeHidden()
})
