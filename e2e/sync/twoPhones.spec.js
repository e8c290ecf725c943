import { expect } from '@playwright/test'

import { createRandom } from '../../dev/fakes/simulateRide'
import { TEST_START_T } from '../../dev/test/testServices'
import { createTestSession } from '../../dev/test/testSessions'
import { HOUR_MS } from '../../src/domain/durations'
import { getDefaultSplitT, splitTrack } from '../../src/domain/track/editTrack'
import { selectToastMessage } from '../../src/store/toast/toastSlice'
import { startPhone } from './headlessPhone'
import { createRider, readServerSessions, test } from './syncServer'

const VISIBILITIES_FROM_STRICTEST = ['private', 'followers', 'public']
const RANDOM_SCENARIO_COUNT = 25

/** Returns two offline phones that hold the same three public sessions, one hour apart, with their tracks. */
async function startOfflinePhones(server, rider) {
  const firstPhone = await startPhone(server, rider)
  const ids = []
  for (const hour of [0, 1, 2]) {
    ids.push(
      await createTestSession(firstPhone.getStore(), { startT: TEST_START_T + hour * HOUR_MS, visibility: 'public' }),
    )
  }
  await firstPhone.sync()
  const secondPhone = await startPhone(server, rider)
  for (const id of ids) await secondPhone.query('getLocalTrack', id)
  const phones = [firstPhone, secondPhone]
  phones.forEach((phone) => phone.setOnline(false))
  return { phones, ids }
}

/** Reconnects the phones in order, checks that both end with the server's sessions, and returns those. */
async function reconnectPhones(rider, phones) {
  for (const phone of [...phones, phones[0]]) {
    phone.setOnline(true)
    expect(await phone.sync()).toBe(true)
  }
  const serverSessions = await readServerSessions(rider)
  const expectedSessions = serverSessions.map(({ id, revision, trackId, title, visibility, distanceM }) => ({
    id,
    revision,
    trackId,
    title,
    visibility,
    distanceM,
    syncState: 'synced',
  }))
  for (const phone of phones) expect(await phone.listSessions()).toMatchObject(expectedSessions)
  return serverSessions
}

test('edits of different fields are combined', async ({ server }) => {
  const rider = await createRider(server)
  const { phones, ids } = await startOfflinePhones(server, rider)
  await phones[0].mutate('updateSession', { id: ids[0], visibility: 'followers' })
  await phones[1].mutate('updateSession', { id: ids[0], title: 'Poniente' })

  const [session] = await reconnectPhones(rider, phones)

  expect(session).toMatchObject({ title: 'Poniente', visibility: 'followers' })
})

test('a merge that conflicts is undone, keeps its sessions and tells the rider', async ({ server }) => {
  const rider = await createRider(server)
  const { phones, ids } = await startOfflinePhones(server, rider)
  await phones[0].mutate('deleteSession', ids[0])
  await phones[1].mutate('mergeSessions', { id: ids[0], otherId: ids[1] })

  const sessions = await reconnectPhones(rider, phones)

  expect(sessions.map(({ id }) => id)).toEqual([ids[1], ids[2]])
  expect(await phones[1].query('getLocalSession', ids[1])).toMatchObject({ hasTrack: true })
  expect(selectToastMessage(phones[1].getState())).toContain('the merge was undone')
})

test('an undone merge keeps a session that had never been uploaded', async ({ server }) => {
  const rider = await createRider(server)
  const { phones, ids } = await startOfflinePhones(server, rider)
  await phones[0].mutate('deleteSession', ids[2])
  const newId = await createTestSession(phones[1].getStore(), { startT: TEST_START_T + 3 * HOUR_MS })
  await phones[1].mutate('mergeSessions', { id: ids[2], otherId: newId })

  const sessions = await reconnectPhones(rider, phones)

  expect(sessions.at(-1)).toMatchObject({ id: newId, pointCount: 121 })
})

/** Makes a random edit, and records in `intent` the points that the rider has deleted or restricted by it. */
async function applyRandomEdit(phone, random, intent) {
  const pickItem = (items) => items[Math.floor(random() * items.length)]
  const sessions = await phone.listSessions()
  if (sessions.length === 0) return
  const session = pickItem(sessions)
  const { id } = session
  const nextSession = sessions[sessions.indexOf(session) + 1]
  const track = await phone.query('getLocalTrack', id)
  // The halves of a split share the cut point, so only the inner points belong to one session alone.
  const innerTimes = track.points.slice(1, -1).map(({ t }) => t)
  const restrictPoints = (visibility) => innerTimes.forEach((t) => intent.restrictions.push({ t, visibility }))

  const edit = pickItem(['rename', 'restrict', 'merge', 'merge', 'split', 'delete'])
  if (edit === 'rename') await phone.mutate('updateSession', { id, title: `Title ${random()}` })
  if (edit === 'merge' && nextSession) await phone.mutate('mergeSessions', { id, otherId: nextSession.id })
  if (edit === 'split') await phone.mutate('splitSession', { id, tracks: splitTrack(track, getDefaultSplitT(track)) })
  if (edit === 'restrict') {
    const visibility = session.visibility === 'public' ? pickItem(['followers', 'private']) : 'private'
    await phone.mutate('updateSession', { id, visibility })
    restrictPoints(visibility)
  }
  if (edit === 'delete') {
    await phone.mutate('deleteSession', id)
    track.points.forEach(({ t }) => intent.deletedTimes.add(t))
    restrictPoints('private')
  }
}

for (let seed = 1; seed <= RANDOM_SCENARIO_COUNT; seed++) {
  test(`random offline edits converge, lose no point and publish none (seed ${seed})`, async ({ server }) => {
    const rider = await createRider(server)
    const { phones } = await startOfflinePhones(server, rider)
    const originalTimes = (await readServerSessions(rider)).flatMap(({ pointTimes }) => pointTimes)
    const random = createRandom(seed)
    const intent = { deletedTimes: new Set(), restrictions: [] }
    for (let count = 0; count < 6; count++) await applyRandomEdit(phones[count % 2], random, intent)

    const sessions = await reconnectPhones(rider, phones)

    const findSessions = (t) => sessions.filter(({ pointTimes }) => pointTimes.includes(t))
    const getOpenness = ({ visibility }) => VISIBILITIES_FROM_STRICTEST.indexOf(visibility)
    const lostTimes = originalTimes.filter((t) => !intent.deletedTimes.has(t) && findSessions(t).length === 0)
    const brokenRestrictions = intent.restrictions.filter((restriction) =>
      findSessions(restriction.t).some((session) => getOpenness(session) > getOpenness(restriction)),
    )
    expect(lostTimes).toHaveLength(0)
    expect(brokenRestrictions).toHaveLength(0)
  })
}
