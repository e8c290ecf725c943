import { writeSimulatedGpx } from '../../dev/fakes/gpxFiles'
import { signInDemoRider, signUpRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, openScreen, test } from '../support/fixtures'
import { chooseGpxFiles } from '../support/gpx'

test('stats', async ({ phone }) => {
  await signInDemoRider(phone)
  await openScreen(phone, 'Stats')
  await phone.getByRole('heading', { name: 'By sport' }).waitFor()
  await captureScreen(phone, 'stats')
  await phone.getByRole('heading', { name: 'By year' }).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'stats-breakdowns')
  await phone.getByRole('button', { name: /^Kitesurf [\d,]+ km/ }).click()
  await phone.getByRole('button', { name: /Show all \d+ records/ }).click()
  await captureScreen(phone, 'stats-records')
  await phone.getByRole('button', { name: /^Top speed/ }).click()
  await phone.getByText('your all-time best').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'session-record')
})

test('GPX import', async ({ phone }) => {
  await signUpRider(phone)
  await openScreen(phone, 'Stats')
  await captureScreen(phone, 'stats-empty')
  await openScreen(phone, 'GpxImport')
  await captureScreen(phone, 'import-start')
  const ride = writeSimulatedGpx({ durationSec: 3600 })
  await chooseGpxFiles(phone, {
    'Valdevaqueros_2024-07-14.gpx': ride,
    'Valdevaqueros_2024-07-14 (copy from the old phone).gpx': ride,
    'coast-path.gpx': writeSimulatedGpx({ sportId: 'hiking', hasTimes: false }),
    'activity_8841.gpx': ride.slice(0, 9000),
  })
  await expect(phone.getByRole('button', { name: 'Import 4 files' })).toBeVisible()
  await captureScreen(phone, 'import-options')
  await phone.getByRole('button', { name: 'Import 4 files' }).click()
  await expect(phone.getByText('1 of 4 files imported')).toBeVisible()
  await captureScreen(phone, 'import-results')
  await phone.getByRole('button', { name: 'Add start and duration' }).click()
  await captureScreen(phone, 'import-missing-times')

  await phone.evaluate(() => (window.gustline.services.fileSystem.readBytes = () => new Promise(() => {})))
  await phone.getByLabel('Hours').fill('2')
  await phone.getByRole('button', { name: 'Import session' }).click()
  await captureScreen(phone, 'import-progress')
})
