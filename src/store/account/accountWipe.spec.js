import { waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { createTestSession } from '../../../dev/test/testSessions'
import { accountDeleted, selectUser, signedIn } from '../auth/authSlice'

const api = setUpMockApi()
const TABLES_WITHOUT_USER_DATA = ['key_values', 'migrations', 'sqlite_sequence']

async function listFilledTables({ database }) {
  const tables = await database.query("SELECT name FROM sqlite_master WHERE type = 'table'")
  const names = tables.map(({ name }) => name).filter((name) => !TABLES_WITHOUT_USER_DATA.includes(name))
  const firstRows = await Promise.all(names.map((name) => database.query(`SELECT 1 FROM ${name} LIMIT 1`)))
  return names.filter((_name, index) => firstRows[index].length > 0)
}

const waitUntilWiped = (store) => waitFor(() => expect(store.getState().accountWipes.userIds).toEqual([]))

it("leaves no row of the account's sessions", async () => {
  const { store, services } = await startTestRuntime()
  await createTestSession(store)

  store.dispatch(accountDeleted(TEST_USER.id))

  await waitUntilWiped(store)
  expect(await listFilledTables(services)).toEqual([])
})

it('can reach every table through its user_id, except the points, which follow their track', async () => {
  const { services } = await startTestRuntime()

  const tables = await services.database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND sql NOT LIKE '%user_id%'",
  )

  expect(tables.map(({ name }) => name).filter((name) => !TABLES_WITHOUT_USER_DATA.includes(name))).toEqual(['points'])
})

it("deletes the account's stored files", async () => {
  const { store, services } = await startTestRuntime()
  await services.fileSystem.storeFile('data:,photo', 'photo.jpg')
  await services.database.executeBatch([
    ['CREATE TABLE attachments (user_id TEXT, file_name TEXT)'],
    ['INSERT INTO attachments VALUES (?, ?)', [TEST_USER.id, 'photo.jpg']],
  ])

  store.dispatch(accountDeleted(TEST_USER.id))

  await waitUntilWiped(store)
  expect(services.fileSystem.getStoredFileUri('photo.jpg')).toBeUndefined()
})

it("keeps another account's sessions", async () => {
  const { store, services } = await startTestRuntime({ user: { id: 'other' } })
  await createTestSession(store)
  store.dispatch(signedIn(TEST_USER))

  store.dispatch(accountDeleted(TEST_USER.id))

  await waitUntilWiped(store)
  expect(await listFilledTables(services)).toEqual(expect.arrayContaining(['sessions', 'points']))
})

it('signs out when the account was deleted on another device', async () => {
  api.respond('get', '/api/me', { code: 'signed_out' }, 401)
  api.respond('post', '/api/auth/refresh', { code: 'account_deleted' }, 401)

  const { store } = await startTestRuntime()

  await waitFor(() => expect(selectUser(store.getState())).toBeNull())
})
