import { expect } from '@playwright/test'

import { emitJump } from '../../dev/fakes/emitJump'
import { createRandom } from '../../dev/fakes/simulateRide'
import { signInDemoRider } from '../../dev/seed/apiClient'
import { flushPromises } from '../../dev/test/flushPromises'
import { selectUserId } from '../../src/store/auth/authSlice'
import { selectHasStorageError, selectRecordingSession } from '../../src/store/recording/recordingSlice'
import { finishRecording, startRecording } from '../../src/store/recording/recordingThunks'
import { startPhone } from './headlessPhone'
import { createRequestQueue } from './requestQueue'
import { createRider } from './syncServer'

const SERVER_RESTART_STEPS = [40, 120]
const REQUEST_FAULT_PROBABILITY = 0.45
const MAX_DATABASE_DELAY_MICROTASKS = 40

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
  diskFull: [0.1, (run) => runWithFullDisk(run, () => {})],
  accountSwitchedOnFullDisk: [0.04, (run) => runWithFullDisk(run, () => switchAccount(run).then(flushPromises))],
  tokenRevoked: [0.03, revokeToken],
  accountSwitched: [0.15, switchAccount],
}

export const FAULT_NAMES = [...Object.keys({ ...REQUEST_FAULTS, ...STEP_FAULTS }), 'serverRestarted']

/** Returns a phone with two riders, whose faults and order of events all follow from `seed`. */
export async function startFaultRun({ server, seed, log }) {
  const riders = [await createRider(server), await createRider(server)]
  const phone = await startPhone(server, riders[0])
  await phone.waitUntilIdle()
  const requests = createRequestQueue()
  const run = { server, riders, phone, log, requests, random: createRandom(seed), faultNames: [], hasFaults: true }

  phone.interceptRequest = async (request, send) => {
    // The other requests of each launch would double the run's duration.
    if (!/\/api\/(session|auth)/.test(request.url)) throw new Error('request dropped')
    return requests.add(() => sendWithFault(run, request, send))
  }
  phone.waitForDatabase = async () => {
    for (let count = run.random() * MAX_DATABASE_DELAY_MICROTASKS; count > 0; count--) await null
  }
  phone.onCommit = (statements) => {
    log.addCommit(statements)
    if (run.killsAtNextCommit && run.hasFaults) phone.kill()
    run.killsAtNextCommit = false
  }
  return run
}

/** Rides for a while, injects faults, perhaps saves, and syncs. */
export async function runStep(run, stepIndex) {
  const { phone, random, log, requests } = run
  log.addEvent(`step ${stepIndex}`)
  await runInApp(run, () => phone.dispatch(startRecording('kitesurf')))
  // A few long stretches make rides that upload batches while they are in progress.
  await recordFixes(run, random() < 0.03 ? 1100 : Math.ceil(random() * 40))
  for (const [name, [probability, injectFault]] of Object.entries(STEP_FAULTS)) {
    if (random() >= probability) continue
    await launchIfKilled(run)
    // The app handles this response while the fault happens.
    await requests.sendNext()
    countFault(run, name)
    await injectFault(run)
  }
  if (random() < 0.3) await runInApp(run, saveAllRides)
  run.restartsServer ||= SERVER_RESTART_STEPS.includes(stepIndex)
  await runInApp(run, syncPhone)
}

export async function saveAllRides({ phone, log }) {
  log.addEvent('finish and save')
  await phone.dispatch(finishRecording())
  for (const { id, state } of await phone.listSessions()) {
    if (state === 'saved') continue
    await phone.mutate('saveSession', { id, title: 'Ride' }).catch(({ code }) => {
      expect([state === 'finished', code]).toEqual([false, 'ride_in_progress'])
    })
  }
}

export function syncPhone({ phone, requests }) {
  return requests.sendUntilSettled(phone.sync())
}

function countFault({ faultNames, log }, name) {
  faultNames.push(name)
  log.addEvent(`fault ${name}`)
}

async function sendWithFault(run, request, send) {
  const { phone, random, log } = run
  const { pathname } = new URL(request.url)
  log.addEvent(`request ${request.method} ${pathname}`)
  if (!run.hasFaults || !pathname.startsWith('/api/session')) return send(request)
  if (run.restartsServer) {
    run.restartsServer = false
    countFault(run, 'serverRestarted')
    return REQUEST_FAULTS.responseDropped({ request, send }).finally(run.server.restart)
  }
  if (random() > REQUEST_FAULT_PROBABILITY) return send(request)
  const names = Object.keys(REQUEST_FAULTS)
  const name = names[Math.floor(random() * names.length)]
  countFault(run, name)
  return REQUEST_FAULTS[name]({ phone, request, send })
}

/** After a kill, the location library goes on storing the fixes. */
async function recordFixes({ phone, random, requests }, fixCount) {
  const { clock, location, sensors } = phone.getServices()
  for (let count = 0; count < fixCount; count++) {
    clock.advance(1000)
    const lat = 36 + 0.01 * Math.sin(clock.now() / 200_000)
    location.emitFix({ t: clock.now(), lat, lon: -5.7, accuracyM: 4, altM: 0, speedMs: 5, batteryLevel: 1 })
    if (random() < 0.02) emitJump(sensors, { endT: clock.now(), airtimeSec: 0.6 })
    await flushPromises()
    if (random() < 0.3) await requests.sendNext()
  }
  await flushPromises()
}

async function runWithFullDisk(run, action) {
  const { phone } = run
  phone.database.setDiskFull(true)
  await recordFixes(run, 10)
  if (phone.isAlive() && selectRecordingSession(phone.getState()))
    expect(selectHasStorageError(phone.getState())).toBe(true)
  await action()
  phone.database.setDiskFull(false)
}

function getRiderIndex({ phone, riders }) {
  return riders.findIndex(({ user }) => user.id === selectUserId(phone.getState()))
}

function switchAccount(run) {
  return run.phone.signIn(run.riders[1 - getRiderIndex(run)])
}

/** The ride goes on through the 401, and then the rider signs in again. */
async function revokeToken(run) {
  const { phone, riders, server } = run
  const riderIndex = getRiderIndex(run)
  await riders[riderIndex].request('DELETE', '/dev/logins')
  await syncPhone(run)
  await recordFixes(run, 20)
  riders[riderIndex] = await signInDemoRider(server.url, riders[riderIndex].user.email)
  await launchIfKilled(run)
  await phone.signIn(riders[riderIndex])
}

async function launchIfKilled({ phone, log }) {
  while (!phone.isAlive()) {
    log.addEvent('launch')
    await phone.launch()
  }
}

/** Runs `action` until it ends or the app is killed. */
async function runInApp(run, action) {
  await launchIfKilled(run)
  await run.phone.waitUnlessKilled(action(run))
}
