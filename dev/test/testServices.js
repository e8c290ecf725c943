import initSqlJs from 'sql.js'

import { createFakeServices } from '../fakes/createFakeServices'
import { createFakeDatabase } from '../fakes/fakeDatabase'

export const TEST_API_URL = 'http://localhost:9'
export const TEST_START_T = Date.UTC(2026, 6, 15, 12)

export async function createTestDatabase() {
  const { Database } = await initSqlJs()
  return createFakeDatabase(new Database())
}

/** To simulate a restart, pass the `database` and `secureStorage` of earlier services as `overrides`. */
export async function createTestServices(overrides = {}) {
  const database = overrides.database ?? (await createTestDatabase())
  return createFakeServices({ apiUrl: TEST_API_URL, startT: TEST_START_T, ...overrides, database })
}
