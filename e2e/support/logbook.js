import { simulateRide } from '../../dev/fakes/simulateRide'
import { buildManualTrack } from '../../src/domain/track/buildManualTrack'

/** Saves a simulated ride, or `track`, on the phone as if it had been recorded. Resolves to the session's id. */
export function addSession(phone, { sportId = 'kitesurf', startT, durationSec, spotSlug, seed, track, ...details }) {
  return phone.evaluate(
    (session) => window.gustline.createSession(JSON.parse(session)),
    JSON.stringify({
      sportId,
      source: 'gps',
      visibility: 'followers',
      timeZone: 'Europe/Madrid',
      ...details,
      track: track ?? simulateRide({ sportId, startT, durationSec, spotSlug, seed }),
    }),
  )
}

export function addManualSession(phone, { startT, durationSec, distanceM, ...details }) {
  const track = buildManualTrack({ startT, durationMs: durationSec * 1000, distanceM })
  return addSession(phone, { ...details, source: 'manual', track })
}

/** Chooses `name` in the menu of the open session. */
export async function chooseSessionAction(phone, name) {
  await phone.getByRole('button', { name: 'Session options' }).click()
  await phone.getByRole('dialog').getByRole('button', { name, exact: true }).click()
}
