import { simulateRide } from '../../dev/fakes/simulateRide'
import { uploadSession } from '../../dev/seed/uploadSession'
import { HOUR_MS } from '../../src/domain/durations'
import { createApiRider, signIn, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, setAirplaneMode, test } from '../support/fixtures'
import { addManualSession, addSession, chooseSessionAction } from '../support/logbook'
import { createPhotoFile } from '../support/messages'
import { pickFromLibrary } from '../support/pickFiles'
import { pressButton } from '../support/pressButton'
import { resizeToSmallPhone } from '../support/resizeToSmallPhone'

const START_T = Date.UTC(2026, 7, 8, 11, 5)
const KITE_RIDE = {
  title: 'Levante at last',
  spotName: 'Valdevaqueros',
  spotId: 'valdevaqueros',
  startT: START_T,
  durationSec: 3000,
}

const goBack = (phone) => phone.evaluate(() => window.gustline.navigationRef.goBack())

async function openSession(phone, sessionId) {
  await openScreen(phone, 'SessionDetail', { sessionId })
  await expect(phone.getByRole('button', { name: 'Share', exact: true })).toBeVisible()
}

async function dragAlongChart(phone, fromRatio, toRatio) {
  const chart = phone.getByTestId('track-chart').filter({ visible: true })
  await chart.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await chart.boundingBox()
  await phone.mouse.move(x + width * fromRatio, y + height / 2)
  await phone.mouse.down()
  await phone.mouse.move(x + width * toRatio, y + height / 2, { steps: 4 })
  await phone.mouse.up()
}

test('session lists', async ({ phone }) => {
  await signUpRider(phone, { displayName: 'Léa Martin' })
  await openScreen(phone, 'MySessions')
  await captureScreen(phone, 'my-sessions-empty')
  await addSession(phone, { title: 'Sunset wing', sportId: 'wingfoil', startT: START_T - 50 * HOUR_MS, seed: 2 })
  await addSession(phone, {
    title: 'Up to the ridge and back down by the old road',
    sportId: 'trail_running',
    startT: START_T - 300 * HOUR_MS,
  })
  await addManualSession(phone, { sportId: 'sup', startT: START_T - 400 * HOUR_MS, durationSec: 5400, distanceM: 7200 })
  await addSession(phone, KITE_RIDE)
  await captureScreen(phone, 'my-sessions')
  await phone.getByRole('button', { name: 'All sports' }).click()
  await captureScreen(phone, 'my-sessions-filter')
})

test('session page', async ({ phone }) => {
  await signUpRider(phone)
  await openSession(phone, await addSession(phone, KITE_RIDE))
  await dragAlongChart(phone, 0.3, 0.62)
  await captureScreen(phone, 'session-detail')
  await phone.getByRole('checkbox', { name: /^500 m/ }).click()
  await phone.getByText(/measured in freefall/).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'session-detail-record')
  await phone.getByRole('button', { name: 'Enlarge the map' }).click()
  await captureScreen(phone, 'session-detail-large-map')
  await phone.getByRole('button', { name: 'Session options' }).click()
  await captureScreen(phone, 'session-menu')
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click()
  await captureScreen(phone, 'session-delete')
})

test('session page of other kinds', async ({ phone }) => {
  await signUpRider(phone, { unitsLand: 'pace_km' })
  await openSession(
    phone,
    await addManualSession(phone, { sportId: 'sup', startT: START_T, durationSec: 5400, distanceM: 7200 }),
  )
  await captureScreen(phone, 'session-detail-manual')
  await goBack(phone)

  await setAirplaneMode(phone, true)
  await phone.route('**/api/tiles/**', (route) => route.abort())
  const track = simulateRide({ sportId: 'trail_running', startT: START_T - 30 * HOUR_MS })
  track.points.splice(900, 300)
  await openSession(phone, await addSession(phone, { title: 'Ridge loop', sportId: 'trail_running', track }))
  await dragAlongChart(phone, 0.3, 0.62)
  await phone.getByRole('heading', { name: /^Laps/ }).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'session-detail-run-offline')
})

test('a manual session with photos', async ({ phone }) => {
  await signUpRider(phone)
  const session = { sportId: 'sup', startT: START_T, durationSec: 5400, distanceM: 7200 }
  await openSession(phone, await addManualSession(phone, session))
  await chooseSessionAction(phone, 'Edit distance and times')
  await phone.getByRole('textbox', { name: 'Distance' }).fill('12,5')
  await pickFromLibrary(phone, 'Add photos', [createPhotoFile(), createPhotoFile()])
  await expect(phone.getByRole('button', { name: 'Remove photo 2' })).toBeVisible()
  await captureScreen(phone, 'session-edit-distance')
  await phone.getByRole('button', { name: 'Save session' }).click()
  await expect(phone.getByRole('group', { name: 'Distance 12.5 km' }).last()).toBeVisible()
  await captureScreen(phone, 'session-detail-photos')
  await pressButton(phone, 'Share')
  await captureScreen(phone, 'session-share')
})

test('session page without its track', async ({ phone, openPhone }) => {
  const { user } = await signUpRider(phone)
  await addSession(phone, KITE_RIDE)
  await openScreen(phone, 'MySessions')
  await expect(phone.getByRole('button', { name: /Levante/ })).toBeVisible()
  await expect(phone.getByRole('img', { name: 'Only on this phone' })).toHaveCount(0)
  const secondPhone = await openPhone()
  await signIn(secondPhone, user.email)
  // A tablet opens the latest session with the list, before the phone goes offline.
  await secondPhone.route('**/api/sessions/*/track*', (route) => route.abort())
  await openScreen(secondPhone, 'MySessions')
  await expect(secondPhone.getByText(/^1 session/)).toBeVisible()
  await setAirplaneMode(secondPhone, true)
  await secondPhone
    .getByRole('button', { name: /Levante at last/ })
    .first()
    .click()
  await expect(secondPhone.getByRole('button', { name: /^Trace not downloaded yet/ })).toBeVisible()
  await captureScreen(secondPhone, 'session-detail-no-track')
})

test('a 40 h session on a narrow phone', { tag: '@phone-only' }, async ({ phone }) => {
  await resizeToSmallPhone(phone, 640)
  await signUpRider(phone, { unitsLand: 'pace_km' })
  const title = 'Ultra-trail of the Strait, through the night and the next one'
  await addSession(phone, { title, sportId: 'trail_running', startT: START_T, durationSec: 144_725 })
  await captureScreen(phone, 'feed-narrow')
  await openScreen(phone, 'MySessions')
  await captureScreen(phone, 'my-sessions-narrow')
  await phone.getByRole('button', { name: /Ultra-trail/ }).click()
  await expect(phone.getByRole('slider')).toBeVisible()
  await captureScreen(phone, 'session-detail-narrow')
  await dragAlongChart(phone, 0.3, 0.62)
  await captureScreen(phone, 'session-detail-narrow-chart')
})

test("another rider's run", async ({ phone }) => {
  const owner = await createApiRider(phone, { displayName: 'Tomás Keller' })
  const ride = { sportId: 'running', startT: START_T, durationSec: 2400 }
  const { id } = await uploadSession(owner, ride, { title: 'Morning loop', visibility: 'public' })
  await signUpRider(phone)
  await openSession(phone, id)
  await expect(phone.getByRole('slider')).toBeVisible()
  await captureScreen(phone, 'session-detail-other-rider')
})

test('a crossing of the antimeridian', async ({ phone }) => {
  await signUpRider(phone)
  const track = simulateRide({ sportId: 'sailing', startT: START_T, durationSec: 600 })
  const { lat: centerLat, lon: centerLon } = track.points[30]
  for (const point of track.points) {
    const offsetDeg = point.lon - centerLon
    Object.assign(point, { lat: point.lat - centerLat - 17.5, lon: offsetDeg > 0 ? offsetDeg - 180 : offsetDeg + 180 })
  }
  await openSession(phone, await addSession(phone, { title: 'Koro Sea', sportId: 'sailing', track }))
  await dragAlongChart(phone, 0.3, 0.8)
  await captureScreen(phone, 'session-detail-antimeridian')
})

test('session editing', async ({ phone }) => {
  await signUpRider(phone)
  await addSession(phone, { title: 'Last week', startT: START_T - 170 * HOUR_MS, durationSec: 900, seed: 3 })
  await addSession(phone, { title: 'After lunch', startT: START_T + 2 * HOUR_MS, durationSec: 1500, seed: 2 })
  await openSession(phone, await addSession(phone, KITE_RIDE))
  for (const action of ['Edit', 'Split', 'Merge']) {
    await chooseSessionAction(phone, action)
    await captureScreen(phone, `session-${action.toLowerCase()}`)
    await goBack(phone)
  }
  await chooseSessionAction(phone, 'Trim')
  await captureScreen(phone, 'session-trim-start')
  await dragAlongChart(phone, 0.05, 0.2)
  await dragAlongChart(phone, 0.95, 0.7)
  await captureScreen(phone, 'session-trim')
})
