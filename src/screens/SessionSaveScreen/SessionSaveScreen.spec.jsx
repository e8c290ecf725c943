import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPickedPhoto } from '../../../dev/test/testMedia'
import { startRideOn } from '../../../dev/test/testRide'
import { TEST_USER } from '../../../dev/test/testRuntime'
import { navigationRef } from '../../navigation/RootNavigator'
import { finishRecording } from '../../store/recording/recordingThunks'
import { readSession } from '../../store/sessions/sessionQueries'

/** `ride` moves the test rider before Finish. */
async function renderSaveScreen({ sportId, user, ride = (rider) => rider.move(20, 5) } = {}) {
  let phone
  let sessionId
  async function prepare(runtime) {
    phone = await startRideOn(runtime, sportId)
    await ride(phone.rider)
    sessionId = await phone.store.dispatch(finishRecording())
  }
  await renderApp({ prepare, user })
  await act(async () => navigationRef.navigate('SessionSave', { sessionId }))
  await screen.findByRole('button', { name: 'Save session' })
  const context = { database: phone.services.database, userId: TEST_USER.id }
  return { ...phone, readStoredSession: () => readSession(context, sessionId) }
}

test("a session is saved with its title and the rider's default visibility", async () => {
  const { readStoredSession } = await renderSaveScreen({ user: { defaultVisibility: 'public' } })

  fireEvent.changeText(screen.getByLabelText('Title'), ' Levante at last ')
  await pressButton('Save session')

  expect(await readStoredSession()).toMatchObject({ state: 'saved', title: 'Levante at last', visibility: 'public' })
})

test("the summary shows the ride's distance, time and top speed", async () => {
  await renderSaveScreen()

  expect(screen.getByLabelText('Distance 0.10 km')).toBeOnTheScreen()
  expect(screen.getByLabelText('Moving time 0:20')).toBeOnTheScreen()
  expect(screen.getByLabelText('Top speed 9.7 kn')).toBeOnTheScreen()
})

test('a picked photo is saved with the session', async () => {
  const { services, readStoredSession } = await renderSaveScreen()
  services.mediaPicker.pickMedia = async () => [buildPickedPhoto()]

  await pressButton('Add photos')
  await pressButton('Choose from library')
  await screen.findByRole('button', { name: 'Remove photo 1' })
  await pressButton('Save session')

  expect(await readStoredSession()).toMatchObject({ state: 'saved', photoIds: [expect.any(String)] })
})

test('a typed title stays with the draft when the rider leaves', async () => {
  const { readStoredSession } = await renderSaveScreen()

  fireEvent.changeText(screen.getByLabelText('Title'), 'Half a thought')
  await pressButton('Back')

  expect(await readStoredSession()).toMatchObject({ state: 'finished', title: 'Half a thought' })
})

function setAppState(state) {
  AppState.currentState = state
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
}

afterEach(() => void (AppState.currentState = 'active'))

test('the form is stored when the app enters the background', async () => {
  const { readStoredSession } = await renderSaveScreen()
  fireEvent.changeText(screen.getByLabelText('Title'), 'Half a thought')

  await setAppState('background')

  expect(await readStoredSession()).toMatchObject({ state: 'finished', title: 'Half a thought' })
})

test('leaving on a full disk tells that the form was not stored', async () => {
  const { services } = await renderSaveScreen()
  fireEvent.changeText(screen.getByLabelText('Title'), 'Half a thought')
  services.database.setDiskFull(true)

  await pressButton('Back')

  expect(await screen.findByText(/could not save/)).toBeOnTheScreen()
})

test('a failed save is shown and keeps the form', async () => {
  const { services, persistor } = await renderSaveScreen()
  await persistor.flush()
  services.database.setDiskFull(true)

  await pressButton('Save session')

  expect(await screen.findByText(/could not save/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toBeOnTheScreen()
})

test('accepting the trim proposal leaves out the drive home', async () => {
  async function runThenDrive(rider) {
    await rider.move(100, 3)
    for (let speedMs = 4; speedMs < 20; speedMs += 1) await rider.move(1, speedMs)
    await rider.move(90, 20)
  }
  const { readStoredSession } = await renderSaveScreen({ sportId: 'running', ride: runThenDrive })

  fireEvent.press(screen.getByRole('switch', { name: /End the session at/ }))
  await pressButton('Save session')

  expect((await readStoredSession()).distanceM).toBeCloseTo(300, -1)
})

test('Continue recording returns to the counter', async () => {
  const { getRecording } = await renderSaveScreen()

  await pressButton('Continue recording')

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  expect(getRecording().totals.pointCount).toBe(21)
})

test('Discard deletes the draft after a confirmation', async () => {
  const { readStoredSession } = await renderSaveScreen()

  await pressButton('Discard')
  await pressButton('Discard session')

  expect(await readStoredSession()).toBeNull()
})
