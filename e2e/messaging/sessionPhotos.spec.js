import { uploadPhoto } from '../../dev/seed/messagingRequests'
import { HOUR_MS } from '../../src/domain/durations'
import { signIn, signUpRider } from '../support/accounts'
import { expect, openScreen, restartApp, setAirplaneMode, test } from '../support/fixtures'
import { addSession } from '../support/logbook'
import { createPhotoFile, getImageWidth } from '../support/messages'
import { pickFromLibrary } from '../support/pickFiles'

test('a photo added to a session offline reaches a second device', async ({ phone, openPhone }) => {
  const rider = await signUpRider(phone)
  await setAirplaneMode(phone, true)
  const sessionId = await addSession(phone, { startT: Date.now() - HOUR_MS, durationSec: 300, visibility: 'private' })
  await openScreen(phone, 'SessionDetail', { sessionId })
  await openScreen(phone, 'EditSession', { sessionId })
  await pickFromLibrary(phone, 'Add photos', [createPhotoFile()])
  await expect(phone.getByRole('button', { name: 'Remove photo 1' })).toBeVisible()
  await phone.getByRole('button', { name: /^Save/ }).click()
  const getPhoto = (device) => device.getByRole('button', { name: 'Open photo 1 of 1' })
  await expect(getPhoto(phone).getByLabel('Waiting to upload')).toBeVisible()

  await restartApp(phone)
  await setAirplaneMode(phone, false)
  const readPhotoIds = () =>
    rider.request('GET', `/api/sessions/${sessionId}`).then(
      ({ photoIds }) => photoIds,
      () => [],
    )
  await expect.poll(readPhotoIds).toHaveLength(1)

  const secondDevice = await openPhone()
  await signIn(secondDevice, rider.user.email)
  await openScreen(secondDevice, 'SessionDetail', { sessionId })
  await expect.poll(() => getImageWidth(getPhoto(secondDevice))).toBe(720)
})

test.describe('the viewer', () => {
  const getPhoto = (phone) => phone.getByRole('img', { name: 'Photo' })

  test.beforeEach(async ({ phone }) => {
    const rider = await signUpRider(phone)
    await openScreen(phone, 'MediaViewer', { mediaIds: [await uploadPhoto(rider), await uploadPhoto(rider)] })
  })

  test('moves to the next photo on a swipe', async ({ phone }) => {
    await getPhoto(phone).hover()
    await phone.mouse.down()
    await phone.mouse.move(20, 420, { steps: 10 })
    await phone.mouse.up()

    await expect(phone.getByText('2 / 2')).toBeVisible()
  })

  test('zooms on a double tap', async ({ phone }) => {
    await getPhoto(phone).dblclick({ delay: 30 })

    await expect.poll(async () => (await getPhoto(phone).boundingBox()).width).toBe(390 * 2.5)
  })
})
