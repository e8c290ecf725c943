import { METERS_PER_DEGREE } from '../../src/domain/geo'
import { signIn, signUpRider } from '../support/accounts'
import { expect, openScreen, restartApp, setAirplaneMode, test } from '../support/fixtures'
import { addManualSession, addSession, chooseSessionAction } from '../support/logbook'

const START_T = Date.UTC(2026, 5, 1, 8)
const DURATION_SEC = 600
const SECOND_START_T = START_T + (DURATION_SEC + 3600) * 1000

/** Returns a track that heads south from Tarifa at a constant speed. */
function buildStraightTrack(startT, distanceM) {
  const points = Array.from({ length: DURATION_SEC + 1 }, (_, second) => ({
    segmentIndex: 0,
    altM: null,
    baroHpa: null,
    accuracyM: 4,
    isLowQuality: false,
    t: startT + second * 1000,
    lat: 36.06 - (distanceM * second) / DURATION_SEC / METERS_PER_DEGREE,
    lon: -5.7,
    speedMs: distanceM / DURATION_SEC,
  }))
  return { points, segments: [{ startT, endT: points.at(-1).t, manualDistanceM: null }], jumps: [] }
}

const SESSION_FACTORIES = {
  recorded: (phone, { title, startT, distanceM }) =>
    addSession(phone, { title, track: buildStraightTrack(startT, distanceM) }),
  manual: (phone, fields) => addManualSession(phone, { ...fields, durationSec: DURATION_SEC }),
}

const getSessionRows = (phone) => phone.getByRole('button', { name: /Mon,? 1 Jun/ })

async function expectSyncedRows(phone, distances) {
  await expect(getSessionRows(phone)).toHaveCount(distances.length)
  for (const distance of distances) await expect(getSessionRows(phone).filter({ hasText: distance })).toBeVisible()
  await expect(phone.getByRole('img', { name: 'Only on this phone' })).toHaveCount(0)
}

for (const [kind, addSessionOfKind] of Object.entries(SESSION_FACTORIES)) {
  test(`acceptance 7: two ${kind} sessions 1 h apart merge into one, and split into two again`, async ({
    phone,
    openPhone,
  }) => {
    const { user } = await signUpRider(phone, { unitsWater: 'kmh' })
    await addSessionOfKind(phone, { title: 'Morning', startT: START_T, distanceM: 4000 })
    await addSessionOfKind(phone, { title: 'Noon', startT: SECOND_START_T, distanceM: 5000 })
    await openScreen(phone, 'MySessions')
    await expectSyncedRows(phone, ['4.00 km', '5.00 km'])

    await setAirplaneMode(phone, true)
    await getSessionRows(phone).filter({ hasText: 'Noon' }).click()
    await chooseSessionAction(phone, 'Merge')
    await phone.getByRole('button', { name: 'Merge into one session' }).click()
    await expect(phone.getByRole('group', { name: 'Distance 9.00 km' })).toBeVisible()
    await setAirplaneMode(phone, false)
    await phone.getByRole('button', { name: 'Back' }).click()
    await expectSyncedRows(phone, ['9.00 km'])

    const secondPhone = await openPhone()
    await signIn(secondPhone, user.email)
    await openScreen(secondPhone, 'MySessions')
    await expectSyncedRows(secondPhone, ['9.00 km'])

    await getSessionRows(secondPhone).click()
    await chooseSessionAction(secondPhone, 'Split')
    await secondPhone.getByRole('button', { name: 'Split here' }).click()
    await expect(secondPhone.getByRole('button', { name: 'Session options' })).toBeVisible()
    await secondPhone.getByRole('button', { name: 'Back' }).click()
    await expectSyncedRows(secondPhone, ['4.00 km', '5.00 km'])

    await restartApp(phone)
    await openScreen(phone, 'MySessions')
    await expectSyncedRows(phone, ['4.00 km', '5.00 km'])
  })
}
