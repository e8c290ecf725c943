import { addListener } from '@reduxjs/toolkit'

import { baseApi } from '../api/baseApi'
import { addTagTypes } from '../api/generated/api'
import { localApi } from '../db/localApi'
import { selectIsTokenRevoked, selectUserId, signedIn } from './authSlice'

/** Takes the server's response to a sign-in, a sign-up or a magic link. */
export function completeSignIn({ user, tokens }) {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.saveTokens(user.id, tokens)
    dispatch(signedIn(user))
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
