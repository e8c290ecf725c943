import { addListener } from '@reduxjs/toolkit'

import { mergeAccountChanges, selectAccountChanges } from '../account/accountChangesSlice'
import { baseApi } from '../api/baseApi'
import { addTagTypes, api } from '../api/generated/api'
import { localApi } from '../db/localApi'
import { selectIsTokenRevoked, selectUser, selectUserId, signedIn } from './authSlice'

/** Takes the server's response to a sign-in, a sign-up or a magic link. */
export function completeSignIn({ user, tokens }) {
  return async (dispatch, getState, { tokenStore }) => {
    await tokenStore.saveTokens(user.id, tokens)
    dispatch(signedIn(mergeAccountChanges(user, selectAccountChanges(getState(), user.id))))
  }
}

/** Resolves to the server's response, and rejects with an ApiError. A link never switches to another account. */
export function signInWithMagicLink(code) {
  return async (dispatch, getState) => {
    const magicLinkRedemption = { code, expectedEmail: selectUser(getState())?.email }
    const response = await dispatch(
      api.endpoints.redeemMagicLink.initiate({ magicLinkRedemption }, { track: false }),
    ).unwrap()
    await dispatch(completeSignIn(response))
    return response
  }
}

/** Keeps one account's cached data from reaching the next, and reloads what a revoked token made fail. */
export function startCacheReset() {
  return addListener({
    predicate: (_action, state, previousState) =>
      selectUserId(state) !== selectUserId(previousState) ||
      (selectIsTokenRevoked(previousState) && !selectIsTokenRevoked(state)),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      if (selectUserId(getState()) === selectUserId(getOriginalState())) {
        dispatch(baseApi.util.invalidateTags(addTagTypes))
      } else {
        dispatch(baseApi.util.resetApiState())
        dispatch(localApi.util.resetApiState())
      }
    },
  })
}
