import initSqlJs from 'sql.js'

import { TOKENS_KEY_PREFIX } from '../../src/store/auth/tokenStore'
import { createFakeServices } from '../fakes/createFakeServices'
import { createFakeDatabase } from '../fakes/fakeDatabase'
import { createFakeSecureStorage } from '../fakes/fakeStorage'

export const TEST_API_URL = 'http://localhost:9'
export const TEST_START_T = Date.UTC(2026, 6, 15, 12)

export async function createTestDatabase() {
  const { Database } = await initSqlJs()
  return createFakeDatabase(new Database())
}

/** A keychain that holds tokens for every user id, so that any user whom a test signs in can send requests. */
function createTestSecureStorage() {
  const storage = createFakeSecureStorage()
  const tokens = {
    accessToken: 'test-access-token',
    accessTokenExpiresT: Number.MAX_SAFE_INTEGER,
    refreshToken: 'test-refresh-token',
  }
  const getDefaultItem = (key) => (key.startsWith(TOKENS_KEY_PREFIX) ? JSON.stringify(tokens) : null)
  return { ...storage, getItem: async (key) => (await storage.getItem(key)) ?? getDefaultItem(key) }
}

/** To simulate a restart, pass the `database` and `secureStorage` of earlier services as `overrides`. */
export async function createTestServices(overrides = {}) {
  const database = overrides.database ?? (await createTestDatabase())
  return createFakeServices({
    apiUrl: TEST_API_URL,
    startT: TEST_START_T,
    secureStorage: createTestSecureStorage(),
    ...overrides,
    database,
  })
}
