import { simulateRide } from '../../../dev/fakes/simulateRide'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { TEST_START_T } from '../../../dev/test/testServices'
import { createTestSession, runSessionMutation, runSessionQuery } from '../../../dev/test/testSessions'
import { HOUR_MS } from '../../domain/durations'
import { getDefaultSplitT, splitTrack } from '../../domain/track/editTrack'
import { signedIn } from '../auth/authSlice'
import { appendToSession, openSession } from './draftSessions'
import { listSessions } from './sessionQueries'

setUpMockApi()

let store, context

beforeEach(async () => {
  const runtime = await startTestRuntime()
  store = runtime.store
  context = { database: runtime.services.database, userId: TEST_USER.id }
})

const simulateKiteRide = (durationSec) =>
  simulateRide({ sportId: 'kitesurf', startT: TEST_START_T, durationSec, spotSlug: 'valdevaqueros', seed: 1 })
const buildManualTrack = (startT) => ({
  points: [],
  segments: [{ startT, endT: startT + HOUR_MS / 2, manualDistanceM: 5000 }],
  jumps: [],
})
const createManualSession = (startT, fields) =>
  createTestSession(store, { source: 'manual', track: buildManualTrack(startT), ...fields })
const countPoints = async () => (await context.database.query('SELECT count(*) AS total FROM points'))[0].total

test('a stored track reads back unchanged', async () => {
  const track = simulateKiteRide(200)

  const id = await createTestSession(store, { track })

  const { trackId } = await runSessionQuery(store, 'getLocalSession', id)
  expect(await runSessionQuery(store, 'getLocalTrack', id)).toEqual({ ...JSON.parse(JSON.stringify(track)), trackId })
})

test('a session is local until the server has it', async () => {
  const id = await createTestSession(store)

  expect(await runSessionQuery(store, 'getLocalSession', id)).toMatchObject({ state: 'saved', syncState: 'local' })
})

test('saving a recorded session computes its statistics', async () => {
  const { points, segments, jumps } = simulateKiteRide(100)
  const fields = { sportId: 'kitesurf', visibility: 'private', timeZone: 'UTC', startT: TEST_START_T }
  const draft = await openSession(context, fields)
  await appendToSession(context, draft, { firstPointIndex: 0, points, segments, jumps, state: 'finished' })

  await runSessionMutation(store, 'saveSession', { id: draft.id, title: 'Poniente' })

  const { items } = await listSessions(context)
  expect(items).toMatchObject([{ title: 'Poniente', visibility: 'private', movingSec: 100, hasTrack: true }])
})

test('a full disk rejects a write with a storage error', async () => {
  context.database.setDiskFull(true)

  await expect(createTestSession(store)).rejects.toMatchObject({ code: 'storage' })
})

test('an import that fails half way leaves no session', async () => {
  const onProgress = () => context.database.setDiskFull(true)

  await expect(createTestSession(store, { durationSec: 10_000, onProgress })).rejects.toBeDefined()

  expect((await listSessions(context)).items).toEqual([])
})

test('the year filter uses the time zone of the session', async () => {
  const id = await createManualSession(Date.UTC(2025, 11, 31, 23, 30), { timeZone: 'Europe/Madrid' })

  expect((await listSessions(context, { year: 2026 })).items).toMatchObject([{ id, month: 1 }])
  expect((await listSessions(context, { year: 2025 })).items).toEqual([])
})

test('pages list each session once, even with equal start times', async () => {
  const ids = []
  for (let count = 0; count < 35; count++) ids.push(await createManualSession(TEST_START_T))

  const firstPage = await listSessions(context)
  const secondPage = await listSessions(context, { cursor: firstPage.nextCursor })

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort())
  expect(secondPage.nextCursor).toBeNull()
})

test('another account does not see a session', async () => {
  const id = await createTestSession(store)

  store.dispatch(signedIn({ ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' }))

  expect(await runSessionQuery(store, 'getLocalSession', id)).toBeNull()
})

test('a merge sums the distances under the earlier id and the stricter visibility', async () => {
  const id = await createManualSession(TEST_START_T, { visibility: 'public' })
  const laterId = await createManualSession(TEST_START_T + HOUR_MS, { visibility: 'private' })

  await runSessionMutation(store, 'mergeSessions', { id: laterId, otherId: id })

  expect((await listSessions(context)).items).toMatchObject([{ id, distanceM: 10_000, visibility: 'private' }])
})

test('a merge takes the title and spot that only the later session has', async () => {
  const details = { title: 'Poniente', spotId: 'bolonia', spotName: 'Bolonia' }
  const id = await createManualSession(TEST_START_T, { title: '' })
  const otherId = await createManualSession(TEST_START_T + HOUR_MS, details)

  await runSessionMutation(store, 'mergeSessions', { id, otherId })

  expect((await listSessions(context)).items).toMatchObject([details])
})

test('a merge across six hours is refused', async () => {
  const id = await createManualSession(TEST_START_T)
  const otherId = await createManualSession(TEST_START_T + 6.5 * HOUR_MS)

  await expect(runSessionMutation(store, 'mergeSessions', { id, otherId })).rejects.toMatchObject({
    code: 'merge_gap_too_long',
  })
})

test('a split gives two recomputed sessions', async () => {
  const track = buildManualTrack(TEST_START_T)
  const id = await createManualSession(TEST_START_T)

  await runSessionMutation(store, 'splitSession', { id, tracks: splitTrack(track, getDefaultSplitT(track)) })

  expect((await listSessions(context)).items).toMatchObject([{ distanceM: 2500 }, { id, distanceM: 2500 }])
})

test('deleting a session that was never uploaded frees its points', async () => {
  const id = await createTestSession(store)

  await runSessionMutation(store, 'deleteSession', id)

  expect(await countPoints()).toBe(0)
})

test('a title that is too long for the server is shortened', async () => {
  const id = await createTestSession(store, { title: '🪁'.repeat(200) })

  expect((await runSessionQuery(store, 'getLocalSession', id)).title).toBe('🪁'.repeat(120))
})

test.each([
  ['updateSession', (track) => ({ track })],
  ['splitSession', (track) => ({ tracks: splitTrack(track, getDefaultSplitT(track)) })],
])('%s from a track that a merge has since replaced is refused', async (name, buildEdit) => {
  const id = await createManualSession(TEST_START_T)
  const track = await runSessionQuery(store, 'getLocalTrack', id)
  await runSessionMutation(store, 'mergeSessions', { id, otherId: await createManualSession(TEST_START_T + HOUR_MS) })

  const edit = runSessionMutation(store, name, { id, baseTrackId: track.trackId, ...buildEdit(track) })

  await expect(edit).rejects.toMatchObject({ code: 'track_changed' })
})
