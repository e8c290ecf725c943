import { addListener } from '@reduxjs/toolkit'

import { selectIsTokenRevoked, selectUserId, signedIn } from '../auth/authSlice'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 120_000

/**
 * Returns a thunk that starts a loop and returns `{ wake }`. The loop calls `runAttempt(userId)`, one call at a time,
 * while a user is signed in: at once, after `wake`, a reconnection or a sign-in, and every `idleIntervalMs`.
 *
 * An attempt that rejects or resolves `false` is repeated with exponential backoff, on the clock's ticks.
 * `wake` resolves, once an attempt that began after the call has ended, with whether that attempt succeeded.
 */
export function createRetryLoop({ runAttempt, idleIntervalMs = Infinity, maxRetryDelayMs = MAX_RETRY_DELAY_MS }) {
  return (dispatch, getState, { services: { clock, networkStatus } }) => {
    let failureCount = 0
    let lastAttemptT = clock.now()
    let delayMs = 0
    let lastAttempt = Promise.resolve()
    let queuedAttempt = null

    async function tryAttempt(userId) {
      try {
        return (await runAttempt(userId)) !== false
      } catch (error) {
        // An ApiError has a status and is expected offline; anything else is a defect or a storage failure.
        if (error?.status === undefined) console.warn('background attempt failed:', error)
        return false
      }
    }

    async function runQueuedAttempt() {
      queuedAttempt = null
      delayMs = Infinity
      const userId = selectUserId(getState())
      if (!userId || selectIsTokenRevoked(getState())) return false
      const isSuccess = await tryAttempt(userId)
      failureCount = isSuccess ? 0 : failureCount + 1
      lastAttemptT = clock.now()
      delayMs = isSuccess ? idleIntervalMs : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxRetryDelayMs)
      return isSuccess
    }

    function wake() {
      queuedAttempt ??= lastAttempt.then(runQueuedAttempt)
      lastAttempt = queuedAttempt
      return queuedAttempt
    }

    function resetBackoff() {
      failureCount = 0
      wake()
    }

    // The absolute value keeps a clock that was set back from delaying the next attempt.
    clock.onTick(() => Math.abs(clock.now() - lastAttemptT) >= delayMs && wake())
    networkStatus.onChange((isOnline) => isOnline && resetBackoff())
    dispatch(addListener({ actionCreator: signedIn, effect: resetBackoff }))
    wake()
    return { wake }
  }
}
