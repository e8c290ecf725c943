import { isRetryableError, sendApiRequest } from '../api/sendApiRequest'
import { selectUserId, signedOut } from './authSlice'

const REVOCATIONS_KEY = 'pendingRevocations'

/** Signs out at once, offline too. The account's sessions and queued uploads stay on the phone. */
export function signOut() {
  return async (dispatch, getState, { services, tokenStore }) => {
    const userId = selectUserId(getState())
    const tokens = await tokenStore.readTokens(userId)
    if (tokens) await editRevocations(services, (refreshTokens) => [...refreshTokens, tokens.refreshToken])
    dispatch(signedOut())
    await tokenStore.removeTokens(userId)
    sendRevocations(services)
  }
}

/** Revokes the logins that were signed out offline, which would otherwise go on receiving push messages. */
export function startRevocationRetry() {
  return (_dispatch, _getState, { services }) => {
    services.networkStatus.onChange((isOnline) => isOnline && sendRevocations(services))
    sendRevocations(services)
  }
}

async function sendRevocations(services) {
  try {
    for (const refreshToken of await readRevocations(services)) {
      const { error } = await sendApiRequest(services, {
        url: '/api/auth/sign-out',
        method: 'POST',
        body: { refreshToken },
      })
      if (error && error.status !== 401 && isRetryableError(error)) return
      await editRevocations(services, (refreshTokens) => refreshTokens.filter((token) => token !== refreshToken))
    }
  } catch (error) {
    console.warn('the keychain refused access to the pending revocations:', error)
  }
}

async function readRevocations({ secureStorage }) {
  return JSON.parse(await secureStorage.getItem(REVOCATIONS_KEY)) ?? []
}

async function editRevocations(services, edit) {
  await services.secureStorage.setItem(REVOCATIONS_KEY, JSON.stringify(edit(await readRevocations(services))))
}
