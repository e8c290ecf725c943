import { act, fireEvent, screen } from '@testing-library/react-native'

import { flushPromises } from '../../../dev/test/flushPromises'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPickedPhoto } from '../../../dev/test/testMedia'
import { TEST_USER } from '../../../dev/test/testRuntime'
import { TEST_START_T } from '../../../dev/test/testServices'
import { createTestSession, runSessionMutation } from '../../../dev/test/testSessions'
import { DAY_MS } from '../../domain/durations'
import { buildManualTrack } from '../../domain/track/buildManualTrack'
import { navigationRef } from '../../navigation/RootNavigator'
import { listSessions } from '../../store/sessions/sessionQueries'

const renderForm = (options) => renderApp({ route: 'ManualSession', params: { sportId: 'running' }, ...options })
const readSessions = async ({ database }) => (await listSessions({ database, userId: TEST_USER.id })).items

async function fillAndPress(buttonName, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), text)
  await act(flushPromises)
  fireEvent.press(screen.getByRole('button', { name: buttonName }))
  await act(flushPromises)
}

const fillAndSave = (textsByLabel) => fillAndPress('Save session', textsByLabel)

test('a distance with a decimal comma is saved', async () => {
  const { services } = await renderForm()

  await fillAndSave({ Hours: '1', Minutes: '30', Distance: '12,5' })

  expect(await readSessions(services)).toMatchObject([{ source: 'manual', movingSec: 5400, distanceM: 12_500 }])
})

test('the distance is in miles for a rider who uses them', async () => {
  const { services } = await renderForm({ user: { unitsLand: 'mph' } })

  await fillAndSave({ Minutes: '10', Distance: '1' })

  expect(await readSessions(services)).toMatchObject([{ distanceM: expect.closeTo(1609.3, 0) }])
})

test.each(['0', '1000'])('a distance of %s km is allowed', async (distance) => {
  const { services } = await renderForm()

  await fillAndSave({ Hours: '30', Distance: distance })

  expect(await readSessions(services)).toHaveLength(1)
})

test.each([
  [{ Minutes: '0' }, 'Enter how long it lasted.'],
  [{ Hours: '241' }, 'Use at most 240 hours.'],
  [{ Hours: '1', Minutes: 'ten' }, 'Enter a number.'],
  [{ Hours: '1', Distance: '1000.1' }, 'Enter a distance from 0 to 1,000 km.'],
  [{ Hours: '1', Distance: '-1' }, 'Enter a distance from 0 to 1,000 km.'],
])('%j is refused with a message', async (textsByLabel, expectedMessage) => {
  const { services } = await renderForm()

  await fillAndSave(textsByLabel)

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(await readSessions(services)).toEqual([])
})

test('a picked photo is saved with the session', async () => {
  const { services } = await renderForm({ services: { mediaPicker: { pickMedia: async () => [buildPickedPhoto()] } } })

  await fillAndPress('Add photos', { Hours: '1' })
  await pressButton('Choose from library')
  await screen.findByRole('button', { name: 'Remove photo 1' })
  await fillAndSave({})

  expect(await readSessions(services)).toMatchObject([{ photoIds: [expect.any(String)] }])
})

test('a start in the future is refused', async () => {
  await renderForm()
  fireEvent.press(screen.getByRole('button', { name: /Date/ }))
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(TEST_START_T + DAY_MS))

  await fillAndSave({ Hours: '1' })

  expect(screen.getByText('The session cannot start in the future.')).toBeOnTheScreen()
})

test('leaving with typed text asks first', async () => {
  await renderForm()

  await fillAndPress('Back', { Hours: '2' })

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('editing the duration keeps the exact stored distance', async () => {
  const { store, services } = await renderApp()
  const track = buildManualTrack({ startT: TEST_START_T - DAY_MS, durationMs: 600_000, distanceM: 1234.5 })
  const sessionId = await act(() => createTestSession(store, { source: 'manual', track }))
  await act(async () => navigationRef.navigate('ManualSession', { sessionId }))

  await fillAndSave({ Minutes: '20' })

  expect(await readSessions(services)).toMatchObject([{ id: sessionId, movingSec: 1200, distanceM: 1234.5 }])
})

test('saving keeps a visibility that was restricted while the form was open', async () => {
  const { store, services } = await renderApp()
  const track = buildManualTrack({ startT: TEST_START_T - DAY_MS, durationMs: 600_000, distanceM: 1000 })
  const sessionId = await act(() => createTestSession(store, { source: 'manual', track, visibility: 'public' }))
  await act(async () => navigationRef.navigate('ManualSession', { sessionId }))
  await screen.findByLabelText('Minutes')
  await act(() => runSessionMutation(store, 'updateSession', { id: sessionId, visibility: 'private' }))

  await fillAndSave({ Minutes: '20' })

  expect(await readSessions(services)).toMatchObject([{ movingSec: 1200, visibility: 'private' }])
})

test('entering the distance of a ride without GPS keeps its jumps', async () => {
  const { store, services } = await renderApp()
  const startT = TEST_START_T - DAY_MS
  const jump = { id: 'a', takeoffT: startT + 5000, heightM: 1.2, airtimeSec: 1, distanceM: 0, lat: null, lon: null }
  const track = buildManualTrack({ startT, durationMs: 600_000, distanceM: null, jumps: [jump] })
  const sessionId = await act(() => createTestSession(store, { track }))
  await act(async () => navigationRef.navigate('ManualSession', { sessionId }))

  await fillAndSave({ Distance: '3' })

  expect(await readSessions(services)).toMatchObject([{ distanceM: 3000, jumps: [jump] }])
})
