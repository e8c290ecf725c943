import { selectRecording } from '../../src/store/recording/recordingSlice'
import { startRecording } from '../../src/store/recording/recordingThunks'
import { listUnsavedSessions } from '../../src/store/sessions/sessionQueries'
import { flushPromises } from './flushPromises'
import { createTestRider } from './testRider'
import { startTestRuntime, TEST_USER } from './testRuntime'

/** Adds a test rider and two readers to a runtime from `startTestRuntime` or `renderApp`. */
export function addRideHelpers(runtime) {
  const { store, services } = runtime
  return {
    ...runtime,
    rider: createTestRider(services),
    getRecording: () => selectRecording(store.getState()),
    readUnsavedSessions: () => listUnsavedSessions({ database: services.database, userId: TEST_USER.id }),
  }
}

/** Starts a ride on `runtime`, with a first fix at the launch. */
export async function startRideOn(runtime, sportId = 'kitesurf') {
  const phone = addRideHelpers(runtime)
  phone.services.location.state.permission = 'granted'
  await phone.store.dispatch(startRecording(sportId))
  phone.rider.emitFix()
  await flushPromises()
  return phone
}

/** Starts the app without screens, and a ride. `options` are those of `startTestRuntime`. */
export async function startTestRide({ sportId, ...options } = {}) {
  return startRideOn(await startTestRuntime(options), sportId)
}
