import { expect } from '@playwright/test'
import { writeFile } from 'node:fs/promises'

import { createFaultLog } from './faultLog'
import { FAULT_NAMES, runStep, saveAllRides, startFaultRun, syncPhone } from './faultRun'
import { readServerSessions, test } from './syncServer'

const SEED = Number(process.env.FAULT_SEED ?? 1)
const MIN_FAULT_COUNT = 1000
const log = createFaultLog()

// The app reports each write that the injected full disk refuses.
const { warn, error } = console
const ignoreFullDisk =
  (print) =>
  (...values) =>
    values.some((value) => value?.message?.includes('disk is full')) || print(...values)
test.beforeAll(() => void Object.assign(console, { warn: ignoreFullDisk(warn), error: ignoreFullDisk(error) }))
test.afterAll(() => void Object.assign(console, { warn, error }))

test.afterEach(async () => {
  const path = test.info().outputPath('events.log')
  await writeFile(path, log.getText())
  process.stdout.write(`FAULT_SEED=${SEED}: event digest ${log.getDigest()}, log in ${path}\n`)
})

/** Ends the faults, saves and uploads every ride of both riders, and returns their sessions on the server. */
async function uploadAllRides(run) {
  const { phone, riders } = run
  run.hasFaults = false
  const serverSessions = []
  for (const rider of riders) {
    await phone.launch()
    await phone.signIn(rider)
    await saveAllRides(run)
    expect(await syncPhone(run)).toBe(true)
    const sessions = await readServerSessions(rider)
    expect(await phone.listSessions()).toMatchObject(sessions.map(({ id }) => ({ id, syncState: 'synced' })))
    serverSessions.push(...sessions)
  }
  return serverSessions
}

function expectEachPointOnce(serverTimes) {
  const committedTimes = log.getPointTimes()
  const countsByT = new Map(committedTimes.map((t) => [t, 0]))
  serverTimes.forEach((t) => countsByT.set(t, countsByT.get(t) + 1))
  const lostTimes = committedTimes.filter((t) => countsByT.get(t) === 0)
  const duplicatedTimes = committedTimes.filter((t) => countsByT.get(t) > 1)

  expect(lostTimes.length, `Lost points. ${log.describePoint(lostTimes[0])}`).toBe(0)
  expect(duplicatedTimes.length, `Duplicated points. ${log.describePoint(duplicatedTimes[0])}`).toBe(0)
  expect(serverTimes).toHaveLength(committedTimes.length)
}

test('after 1,000 faults, every committed point and jump is on the server exactly once', async ({ server }) => {
  test.slow()
  const run = await startFaultRun({ server, seed: SEED, log })

  for (let stepIndex = 0; run.faultNames.length < MIN_FAULT_COUNT; stepIndex++) await runStep(run, stepIndex)
  const sessions = await uploadAllRides(run)

  expectEachPointOnce(sessions.flatMap(({ pointTimes }) => pointTimes))
  expect(sessions.flatMap(({ jumps }) => jumps.map(({ id }) => id)).sort()).toEqual(log.getJumpIds().sort())
  expect(new Set(run.faultNames)).toEqual(new Set(FAULT_NAMES))
  expect(log.getPointTimes().length).toBeGreaterThan(3000)
})
