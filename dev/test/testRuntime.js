import { signedIn } from '../../src/store/auth/authSlice'
import { startRuntime } from '../../src/store/runtime'
import { createTestServices } from './testServices'

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'rider@example.com',
  isEmailVerified: true,
  hasPassword: true,
  displayName: 'Test Rider',
  avatarMediaId: null,
  role: 'rider',
  premiumUntil: null,
  language: 'en',
  timeZone: 'Europe/Madrid',
  unitsWater: 'knots',
  unitsLand: 'kmh',
  appearance: 'system',
  defaultVisibility: 'followers',
  requiresFollowApproval: false,
  sportIds: ['kitesurf', 'running'],
  homeName: 'Tarifa',
  homeLat: 36.03,
  homeLon: -5.62,
  notifyPrefs: {},
  isOnboarded: true,
}

/** Starts the app without its screens. `user` holds changes to TEST_USER, or is null for a signed-out phone. */
export async function startTestRuntime({ user = {}, services: overrides } = {}) {
  const services = await createTestServices(overrides)
  const runtime = await startRuntime(services)
  if (user) runtime.store.dispatch(signedIn({ ...TEST_USER, ...user }))
  return { ...runtime, services }
}
