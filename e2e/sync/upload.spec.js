import { expect } from '@playwright/test'

import { simulateRide } from '../../dev/fakes/simulateRide'
import { TEST_START_T } from '../../dev/test/testServices'
import { createTestSession } from '../../dev/test/testSessions'
import { selectIsTokenRevoked } from '../../src/store/auth/authSlice'
import { appendToSession, openSession } from '../../src/store/sessions/draftSessions'
import { startPhone } from './headlessPhone'
import { createRider, readServerSessions, test } from './syncServer'

const TRACK = simulateRide({ sportId: 'kitesurf', startT: TEST_START_T, durationSec: 2500 })
const POINT_TIMES = TRACK.points.map(({ t }) => t)
const UPLOAD_STEPS = ['/batches/0', '/batches/1', '/batches/2', '/create']

let rider, phone

test.beforeEach(async ({ server }) => {
  rider = await createRider(server)
  phone = await startPhone(server, rider)
})

const saveRide = (fields) => createTestSession(phone.getStore(), { track: TRACK, ...fields })

/** Runs `handleRequest(send)` in place of the first request whose URL ends with `urlSuffix`. */
function interceptOnce(urlSuffix, handleRequest) {
  return new Promise((resolve) => {
    phone.interceptRequest = (request, send) => {
      if (!request.url.endsWith(urlSuffix)) return send(request)
      phone.interceptRequest = (laterRequest) => send(laterRequest)
      return handleRequest(() => send(request)).finally(resolve)
    }
  })
}

for (const step of UPLOAD_STEPS) {
  test(`a lost response to ${step} duplicates nothing and loses nothing`, async () => {
    const interception = interceptOnce(step, (send) => send().then(() => Promise.reject(new Error('response lost'))))
    const id = await saveRide()
    await interception

    await phone.sync()

    expect(await readServerSessions(rider)).toMatchObject([{ id, pointTimes: POINT_TIMES }])
    expect(await phone.listSessions()).toMatchObject([{ id, syncState: 'synced' }])
  })

  test(`an app that is killed during ${step} finishes the upload at the next launch`, async () => {
    const interception = interceptOnce(step, (send) => send().finally(phone.kill))
    const id = await saveRide()
    await interception

    await phone.launch()
    await phone.sync()

    expect(await readServerSessions(rider)).toMatchObject([{ id, pointTimes: POINT_TIMES }])
  })
}

test('a second phone downloads the same track on demand', async ({ server }) => {
  const id = await saveRide()
  await phone.sync()
  const secondPhone = await startPhone(server, rider)
  expect(await secondPhone.listSessions()).toMatchObject([{ id, hasTrack: false }])

  await secondPhone.query('getLocalTrack', id)

  secondPhone.setOnline(false)
  expect(await secondPhone.query('getLocalTrack', id)).toMatchObject(JSON.parse(JSON.stringify(TRACK)))
})

test('an edit made while its upload is in flight is kept', async () => {
  const interception = interceptOnce('/create', async (send) => {
    const [{ id }] = await phone.listSessions()
    await phone.mutate('updateSession', { id, title: 'Edited in flight', visibility: 'public' })
    return send()
  })
  await saveRide()
  await interception

  await phone.sync()

  expect(await readServerSessions(rider)).toMatchObject([{ title: 'Edited in flight', visibility: 'public' }])
})

test('a session that was made private offline is never public on the server', async () => {
  phone.setOnline(false)
  const id = await saveRide({ visibility: 'public' })
  await phone.mutate('updateSession', { id, visibility: 'private' })
  const interception = interceptOnce('/update', async () => phone.kill())

  phone.setOnline(true)
  await interception

  expect(await readServerSessions(rider)).toMatchObject([{ visibility: 'private' }])
})

test('a rejected upload keeps its data and blocks no other', async () => {
  const rejectedId = await saveRide({ spotId: 'tarifa', spotName: 'x'.repeat(201) })
  const id = await saveRide()

  await phone.sync()

  expect(await readServerSessions(rider)).toMatchObject([{ id }])
  expect(await phone.query('getLocalSession', rejectedId)).toMatchObject({
    syncState: 'local',
    syncError: { code: 'invalid_input' },
    hasTrack: true,
  })
})

test('an edit that removes the cause of a rejection uploads the session', async () => {
  const id = await saveRide({ spotId: 'tarifa', spotName: 'x'.repeat(201) })
  await phone.mutate('updateSession', { id, title: 'Poniente' })
  await phone.sync()

  await phone.mutate('updateSession', { id, spotId: null })
  await phone.sync()

  expect(await readServerSessions(rider)).toMatchObject([{ id, title: 'Poniente', pointTimes: POINT_TIMES }])
})

test('the full batches of a ride in progress upload before it is saved', async () => {
  const context = { database: phone.database, userId: rider.user.id }
  const draft = await openSession(context, {
    sportId: 'kitesurf',
    visibility: 'public',
    timeZone: 'UTC',
    startT: TEST_START_T,
  })
  await appendToSession(context, draft, { ...TRACK, firstPointIndex: 0 })
  await phone.sync()
  const uploadedBatches = []
  phone.interceptRequest = (request, send) => {
    uploadedBatches.push(...(request.url.match(/batches\/\d+/) ?? []))
    return send(request)
  }

  await appendToSession(context, draft, { firstPointIndex: TRACK.points.length, points: [], state: 'finished' })
  await phone.mutate('saveSession', { id: draft.id })
  await phone.sync()

  expect(uploadedBatches).toEqual(['batches/2'])
  expect(await readServerSessions(rider)).toMatchObject([{ pointTimes: POINT_TIMES }])
})

test('an account switch during an upload gives the other account nothing', async ({ server }) => {
  const otherRider = await createRider(server)
  const interception = interceptOnce('/batches/1', (send) => phone.signIn(otherRider).then(send))
  const id = await saveRide()
  await interception
  await phone.sync()

  await phone.signIn(rider)
  await phone.sync()

  expect(await readServerSessions(otherRider)).toEqual([])
  expect(await readServerSessions(rider)).toMatchObject([{ id, pointTimes: POINT_TIMES }])
})

test('a revoked token leaves a session local and without an error', async () => {
  await rider.request('DELETE', '/dev/logins')

  await saveRide()
  await phone.sync()

  expect(selectIsTokenRevoked(phone.getState())).toBe(true)
  expect(await phone.listSessions()).toMatchObject([{ syncState: 'local', syncError: null }])
})
