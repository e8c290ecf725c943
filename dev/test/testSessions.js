import { buildManualTrack } from '../../src/domain/track/buildManualTrack'
import { sessionsApi } from '../../src/store/sessions/sessionsApi'
import { simulateRide } from '../fakes/simulateRide'
import { TEST_START_T } from './testServices'

/** Runs a mutation of `sessionsApi` by name, such as `updateSession`, and rejects with its error. */
export function runSessionMutation(store, name, argument) {
  return store.dispatch(sessionsApi.endpoints[name].initiate(argument)).unwrap()
}

/** Runs a query of `sessionsApi` by name, such as `getLocalSession`, without the cache. */
export function runSessionQuery(store, name, argument) {
  return store
    .dispatch(sessionsApi.endpoints[name].initiate(argument, { subscribe: false, forceRefetch: true }))
    .unwrap()
}

/** Saves a simulated ride, or `fields.track`, on the phone and resolves to the session's id. */
export function createTestSession(
  store,
  { sportId = 'kitesurf', startT = TEST_START_T, durationSec = 120, ...fields } = {},
) {
  return runSessionMutation(store, 'createSession', {
    sportId,
    source: 'gps',
    title: 'Levante',
    visibility: 'followers',
    timeZone: 'Europe/Madrid',
    track: fields.track ?? simulateRide({ sportId, startT, durationSec, spotSlug: 'valdevaqueros', seed: 1 }),
    ...fields,
  })
}

export function createManualTestSession(
  store,
  { startT = TEST_START_T, durationSec = 3600, distanceM = 10_000, ...fields } = {},
) {
  const track = buildManualTrack({ startT, durationMs: durationSec * 1000, distanceM })
  return createTestSession(store, { ...fields, source: 'manual', track })
}
