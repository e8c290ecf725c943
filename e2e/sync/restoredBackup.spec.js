import { expect } from '@playwright/test'

import { TEST_START_T } from '../../dev/test/testServices'
import { createTestSession } from '../../dev/test/testSessions'
import { HOUR_MS } from '../../src/domain/durations'
import { startPhone } from './headlessPhone'
import { createRider, readServerSessions, test } from './syncServer'

/** `restoreBackup` makes the server lose the second session. */
async function syncTwoSessions(server, rider) {
  const phone = await startPhone(server, rider)
  await createTestSession(phone.getStore(), { title: 'Kept' })
  const lostId = await createTestSession(phone.getStore(), { title: 'Lost', startT: TEST_START_T + HOUR_MS })
  await phone.sync()
  const syncedSessions = await readServerSessions(rider)
  const restoreBackup = () =>
    server.executeSql(
      `DELETE FROM sessions WHERE id = '${lostId}'; DELETE FROM point_batches WHERE session_id = '${lostId}'`,
    )
  return { phone, syncedSessions, restoreBackup }
}

test('a session that the server has lost is uploaded again with its points', async ({ server }) => {
  const rider = await createRider(server)
  const { phone, syncedSessions, restoreBackup } = await syncTwoSessions(server, rider)

  restoreBackup()
  await phone.sync()
  await phone.sync()

  const expectedSessions = syncedSessions.map(({ id, title, visibility, pointTimes }) => ({
    id,
    title,
    visibility,
    pointTimes,
  }))
  expect(await readServerSessions(rider)).toMatchObject(expectedSessions)
})

test('a phone without the points of a lost session uploads nothing', async ({ server }) => {
  const rider = await createRider(server)
  const { phone, restoreBackup } = await syncTwoSessions(server, rider)
  phone.kill()
  const secondPhone = await startPhone(server, rider)

  restoreBackup()
  await secondPhone.sync()

  expect(await secondPhone.sync()).toBe(true)
  expect(await readServerSessions(rider)).toMatchObject([{ title: 'Kept' }])
})
