import { expect } from '@playwright/test'

import { createRandom } from '../../dev/fakes/simulateRide'
import { signInDemoRider } from '../../dev/seed/apiClient'
import { flushPromises } from '../../dev/test/flushPromises'
import { selectUserId } from '../../src/store/auth/authSlice'
import { selectHasStorageError, selectRecordingSession } from '../../src/store/recording/recordingSlice'
import { finishRecording, startRecording } from '../../src/store/recording/recordingThunks'
import { startPhone } from './headlessPhone'
import { createRider, readServerSessions, test } from './syncServer'

const SEED = Number(process.env.FAULT_SEED ?? 1)
const MIN_FAULT_COUNT = 1000
const SERVER_RESTART_STEPS = [40, 160]
const REQUEST_FAULT_PROBABILITY = 0.45
const POINT_COLUMN_COUNT = 11
const T_COLUMN_INDEX = 3

/** The faults of one request. Each takes `{ phone, request, send }` and replaces the transport. */
const REQUEST_FAULTS = {
  requestDropped: () => Promise.reject(new Error('request dropped')),
  responseDropped: ({ request, send }) => send(request).then(() => Promise.reject(new Error('response dropped'))),
  requestDuplicated: ({ request, send }) => Promise.all([send(request), send(request)]).then(([response]) => response),
  gatewayTimeout: ({ request, send }) => send(request).then(() => ({ status: 504, body: '<h1>Gateway Timeout</h1>' })),
  tokenExpired: ({ request, send }) => send({ ...request, headers: { ...request.headers, Authorization: 'Bearer x' } }),
  killedDuringRequest: ({ phone, request, send }) => send(request).finally(phone.kill),
}

/** The faults between two intervals of a ride, each with its probability per step. */
const STEP_FAULTS = {
  appKilled: [0.2, ({ phone }) => phone.kill()],
  killedDuringCommit: [0.15, (run) => void (run.killsAtNextCommit = true)],
  diskFull: [0.1, (run) => recordWithFullDisk(run)],
  accountSwitched: [0.04, (run) => run.phone.signIn(run.riders.find(({ user }) => user.id !== getUserId(run)))],
  tokenRevoked: [0.02, (run) => revokeToken(run)],
}

const getUserId = ({ phone }) => selectUserId(phone.getState())

async function recordFixes(run, fixCount) {
  const { phone } = run
  const { clock, location } = phone.getServices()
  for (let count = 0; count < fixCount && phone.isAlive(); count++) {
    clock.advance(1000)
    const lat = 36 + 0.01 * Math.sin(clock.now() / 200_000)
    location.emitFix({ t: clock.now(), lat, lon: -5.7, accuracyM: 4, altM: 0, speedMs: 5, batteryLevel: 1 })
    await flushPromises()
  }
}

async function recordWithFullDisk(run) {
  const { phone } = run
  phone.database.setDiskFull(true)
  await recordFixes(run, 6)
  if (phone.isAlive() && selectRecordingSession(phone.getState()))
    expect(selectHasStorageError(phone.getState())).toBe(true)
  phone.database.setDiskFull(false)
}

/** The ride goes on through the 401, and then the rider signs in again. */
async function revokeToken(run) {
  const { phone, riders, server } = run
  const riderIndex = riders.findIndex(({ user }) => user.id === getUserId(run))
  await riders[riderIndex].request('DELETE', '/dev/logins')
  await phone.sync()
  await recordFixes(run, 20)
  riders[riderIndex] = await signInDemoRider(server.url, riders[riderIndex].user.email)
  if (!phone.isAlive()) await phone.launch()
  await phone.signIn(riders[riderIndex])
}

async function saveAllRides({ phone }) {
  await phone.dispatch(finishRecording())
  for (const { id, state } of await phone.listSessions()) {
    if (state !== 'saved') await phone.mutate('saveSession', { id, title: 'Ride' })
  }
}

/** Injects request faults, and notes the time of every point that reaches the disk. */
function observePhone(run) {
  const { phone, random, countFault } = run
  const faultNames = Object.keys(REQUEST_FAULTS)
  phone.interceptRequest = (request, send) => {
    if (!request.url.includes('/api/session') || random() > REQUEST_FAULT_PROBABILITY) return send(request)
    const name = faultNames[Math.floor(random() * faultNames.length)]
    countFault(name)
    return REQUEST_FAULTS[name]({ phone, request, send })
  }
  phone.onCommit = (statements) => {
    for (const [, values] of statements.filter(([sql]) => sql.includes('INTO points'))) {
      const times = values.filter((_, index) => index % POINT_COLUMN_COUNT === T_COLUMN_INDEX)
      times.forEach((t) => run.committedTimes.add(t))
    }
    if (run.killsAtNextCommit) phone.kill()
    run.killsAtNextCommit = false
  }
}

/** Launches the app if it is not running, and then runs `action` until it ends or the app is killed. */
async function runInApp(run, action) {
  while (!run.phone.isAlive()) await run.phone.launch()
  await run.phone.waitUnlessKilled(action(run))
}

async function runStep(run, stepIndex) {
  const { phone, random, countFault } = run
  await runInApp(run, () => phone.dispatch(startRecording('kitesurf')))
  // A few long stretches make rides that upload batches while they are in progress.
  await recordFixes(run, random() < 0.03 ? 1100 : Math.ceil(random() * 40))
  for (const [name, [probability, injectFault]] of Object.entries(STEP_FAULTS)) {
    if (random() >= probability) continue
    countFault(name)
    while (!phone.isAlive()) await phone.launch()
    await injectFault(run)
  }
  if (random() < 0.3) await runInApp(run, saveAllRides)
  const syncing = runInApp(run, phone.sync)
  if (SERVER_RESTART_STEPS.includes(stepIndex)) {
    countFault('serverRestarted')
    await run.server.restart()
  }
  await syncing
}

// The app reports each write that the injected full disk refuses.
const { warn, error } = console
const ignoreFullDisk =
  (log) =>
  (...values) =>
    values.some((value) => value?.message?.includes('disk is full')) || log(...values)
test.beforeAll(() => void Object.assign(console, { warn: ignoreFullDisk(warn), error: ignoreFullDisk(error) }))
test.afterAll(() => void Object.assign(console, { warn, error }))

test('after 1,000 faults, every committed point is on the server exactly once', async ({ server }) => {
  test.slow()
  const riders = [await createRider(server), await createRider(server)]
  const phone = await startPhone(server, riders[0])
  const faultNames = []
  const countFault = (name) => faultNames.push(name)
  const run = { server, riders, phone, countFault, random: createRandom(SEED), committedTimes: new Set() }
  observePhone(run)

  for (let stepIndex = 0; faultNames.length < MIN_FAULT_COUNT; stepIndex++) await runStep(run, stepIndex)

  run.killsAtNextCommit = false
  phone.interceptRequest = (request, send) => send(request)
  await phone.launch()
  const serverTimes = []
  for (const rider of riders) {
    await phone.signIn(rider)
    await flushPromises()
    await saveAllRides(run)
    expect(await phone.sync()).toBe(true)
    const sessions = await readServerSessions(rider)
    expect(await phone.listSessions()).toMatchObject(sessions.map(({ id }) => ({ id, syncState: 'synced' })))
    serverTimes.push(...sessions.flatMap(({ pointTimes }) => pointTimes))
  }
  expect(new Set(faultNames)).toEqual(
    new Set([...Object.keys({ ...REQUEST_FAULTS, ...STEP_FAULTS }), 'serverRestarted']),
  )
  expect(serverTimes.length).toBeGreaterThan(5000)
  expect(serverTimes.sort((first, second) => first - second)).toEqual([...run.committedTimes])
})
