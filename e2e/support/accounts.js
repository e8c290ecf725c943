// Each function that signs in or creates a rider returns an API client: `{ user, request(method, path, body) }`.
import { randomUUID } from 'node:crypto'

import { createApiClient, DEMO_PASSWORD, sendRequest, signInDemoRider as signInToApi } from '../../dev/seed/apiClient'
import { getApiUrl } from './fixtures'

const DEFAULT_PROFILE = {
  timeZone: 'Europe/Madrid',
  sportIds: ['kitesurf', 'wingfoil', 'running'],
  homeName: 'Tarifa',
  homeLat: 36.03,
  homeLon: -5.62,
  isOnboarded: true,
}

export function createEmailAddress() {
  return `rider-${randomUUID().slice(0, 8)}@example.com`
}

/** Creates a rider on the server only. `profileFields` are those of PATCH /api/me, `email`, `role` and `premiumUntil`. */
export async function createApiRider(phone, profileFields = {}) {
  const { email = createEmailAddress(), displayName = 'Alex Rivera', role, premiumUntil, ...changes } = profileFields
  const apiUrl = await getApiUrl(phone)
  const body = { email, displayName, password: DEMO_PASSWORD }
  const client = createApiClient(apiUrl, await sendRequest(apiUrl, { method: 'POST', path: '/api/auth/sign-up', body }))
  if (role || premiumUntil) await client.request('PUT', '/dev/entitlements', { role, premiumUntil })
  return { ...client, user: await client.request('PATCH', '/api/me', { ...DEFAULT_PROFILE, ...changes }) }
}

export async function signUpRider(phone, profileFields) {
  return signInPhone(phone, await createApiRider(phone, profileFields))
}

export async function signIn(phone, email) {
  return signInPhone(phone, await signInToApi(await getApiUrl(phone), email))
}

/** Every test shares this rider, so use `signUpRider` in a test that changes data. */
export function signInDemoRider(phone) {
  return signIn(phone, 'lea@example.com')
}

/** Revokes the rider's tokens on the server, and makes the phone receive the 401. */
export function revokeTokens(phone) {
  return phone.evaluate(() => window.gustline.accounts.revokeTokens())
}

async function signInPhone(phone, client) {
  const { user, tokens } = client
  await phone.evaluate((response) => window.gustline.accounts.completeSignIn(response), { user, tokens })
  await phone.waitForFunction(() => window.gustline.navigationRef.getRootState()?.routeNames.includes('Tabs'))
  return client
}
