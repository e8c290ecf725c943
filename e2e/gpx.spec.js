import { writeSimulatedGpx } from '../dev/fakes/gpxFiles'
import { signIn, signUpRider } from './support/accounts'
import { expect, getOutputs, openScreen, setAirplaneMode, test } from './support/fixtures'
import { chooseGpxFiles } from './support/gpx'
import { addSession, chooseSessionAction } from './support/logbook'

test('a file imported offline reaches a second device', async ({ phone, openPhone }) => {
  const { user } = await signUpRider(phone)
  await setAirplaneMode(phone, true)
  await openScreen(phone, 'MySessions')
  await phone.getByRole('button', { name: 'Import GPX files' }).last().click()
  await chooseGpxFiles(phone, { 'ride.gpx': writeSimulatedGpx({ title: 'Côte & vent' }), 'notes.gpx': 'not XML' })
  await phone.getByRole('button', { name: 'Import 2 files' }).click()
  await expect(phone.getByText('1 of 2 files imported')).toBeVisible()

  await setAirplaneMode(phone, false)
  const secondPhone = await openPhone()
  await signIn(secondPhone, user.email)
  await openScreen(secondPhone, 'MySessions')
  await expect(secondPhone.getByText('Côte & vent').last()).toBeVisible()
})

test('an exported session is recognised as a duplicate', async ({ phone }) => {
  await signUpRider(phone)
  const sessionId = await addSession(phone, {
    startT: Date.UTC(2026, 6, 1, 12),
    durationSec: 600,
    spotSlug: 'valdevaqueros',
    seed: 1,
  })
  await openScreen(phone, 'SessionDetail', { sessionId })
  await chooseSessionAction(phone, 'Export GPX')
  await expect.poll(() => getOutputs(phone, 'sharedFile')).toHaveLength(1)
  const [{ uri }] = await getOutputs(phone, 'sharedFile')

  await openScreen(phone, 'GpxImport')
  await chooseGpxFiles(phone, { 'export.gpx': await (await fetch(uri)).text() })
  await phone.getByRole('button', { name: 'Import 1 file' }).click()
  await expect(phone.getByText('Already in your sessions')).toBeVisible()
})
