import { accountDeleted, selectIsTokenRevoked, selectUserId, tokenRevoked } from '../auth/authSlice'
import { sendApiRequest } from './sendApiRequest'

const ANONYMOUS_URL_PREFIX = '/api/auth/'
const SIGNED_OUT_RESULT = { error: { status: 401, code: 'signed_out', fields: {} } }
const KEYCHAIN_FAILURE_RESULT = { error: { status: 0, code: 'storage', fields: {} } }

/**
 * Sends `request` with the signed-in account's token, and once more with a new token after a 401. It resolves to
 * `{ data }` or `{ error }` and never rejects. A request belongs to one account, `request.userId` or else the one that
 * is signed in at the call: once that account is no longer signed in, the result is a 401.
 */
export function requestApi(request) {
  return async (dispatch, getState, extra) => {
    if (request.url.startsWith(ANONYMOUS_URL_PREFIX)) return sendApiRequest(extra.services, request)
    const account = { ...extra, dispatch, getState, userId: request.userId ?? selectUserId(getState()) }

    const token = await obtainAccessToken(account)
    if (token.error) return token
    const result = await sendAsAccount(account, request, token.data)
    if (result.error?.status !== 401) return result

    const newToken = await obtainAccessToken(account, token.data)
    return newToken.error ? newToken : sendAsAccount(account, request, newToken.data)
  }
}

/**
 * Resolves to a current access token for a socket or an image, or to null if none is available.
 * Pass a token that the server has refused as `refusedToken` to get another.
 */
export function getAccessToken({ refusedToken } = {}) {
  return async (dispatch, getState, extra) => {
    const account = { ...extra, dispatch, getState, userId: selectUserId(getState()) }
    const { data } = await obtainAccessToken(account, refusedToken)
    return data && isSignedIn(account) ? data : null
  }
}

function isSignedIn({ getState, userId }) {
  return userId !== null && selectUserId(getState()) === userId && !selectIsTokenRevoked(getState())
}

async function sendAsAccount(account, request, accessToken) {
  if (!isSignedIn(account)) return SIGNED_OUT_RESULT
  const result = await sendApiRequest(account.services, request, accessToken)
  return selectUserId(account.getState()) === account.userId ? result : SIGNED_OUT_RESULT
}

async function obtainAccessToken(account, refusedToken) {
  const { services, tokenStore, userId } = account
  if (!isSignedIn(account)) return SIGNED_OUT_RESULT
  let tokens
  try {
    tokens = await tokenStore.readTokens(userId)
  } catch {
    return KEYCHAIN_FAILURE_RESULT
  }
  // The keychain is empty after a backup has been restored on another phone.
  if (!tokens) return markTokenRevoked(account)
  if (tokens.accessToken !== refusedToken && services.clock.now() < tokens.accessTokenExpiresT)
    return { data: tokens.accessToken }

  const { refreshesByUserId } = tokenStore
  if (!refreshesByUserId.has(userId)) {
    refreshesByUserId.set(
      userId,
      refreshTokens(account, tokens).finally(() => refreshesByUserId.delete(userId)),
    )
  }
  return refreshesByUserId.get(userId)
}

async function refreshTokens(account, tokens) {
  const { services, tokenStore, userId } = account
  const body = { refreshToken: tokens.refreshToken }
  const { data, error } = await sendApiRequest(services, { url: '/api/auth/refresh', method: 'POST', body })

  // A sign-in or sign-out during the refresh makes its result obsolete.
  const currentTokens = await tokenStore.readTokens(userId)
  if (currentTokens !== tokens) return currentTokens ? { data: currentTokens.accessToken } : SIGNED_OUT_RESULT

  if (error?.code === 'account_deleted') account.dispatch(accountDeleted(userId))
  if (error?.status === 401) return markTokenRevoked(account)
  // Callers drop a request that is refused with a 4xx, and this refusal was not of their request.
  if (error) return { error: error.status >= 500 ? error : { ...error, status: 0 } }
  // If the keychain refuses the write, the refresh token that it holds remains valid.
  await tokenStore.saveTokens(userId, data).catch(() => {})
  return { data: data.accessToken }
}

function markTokenRevoked(account) {
  if (isSignedIn(account)) account.dispatch(tokenRevoked())
  return SIGNED_OUT_RESULT
}
