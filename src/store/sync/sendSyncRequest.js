import { requestApi } from '../api/requestApi'

// Long enough for a page of sessions on a slow connection.
const TIMEOUT_MS = 60_000

/** Sends `request` as `userId` only, whoever is signed in by then. Resolves to its data, or rejects with an ApiError. */
export async function sendSyncRequest({ dispatch, userId }, request) {
  const { data, error } = await dispatch(requestApi({ ...request, userId, timeoutMs: TIMEOUT_MS }))
  if (error) throw error
  return data
}
