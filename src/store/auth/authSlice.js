import { createAction, createSlice } from '@reduxjs/toolkit'

export const authSlice = createSlice({
  name: 'auth',
  // After a 401 the user stays, with `isTokenRevoked` set, so that a ride in progress keeps its owner.
  initialState: { user: null, isTokenRevoked: false },
  reducers: {
    signedIn: (_state, { payload: user }) => ({ user, isTokenRevoked: false }),
    signedOut: () => ({ user: null, isTokenRevoked: false }),
    userUpdated: (state, { payload: changes }) => ({ ...state, user: state.user && { ...state.user, ...changes } }),
    tokenRevoked: (state) => ({ ...state, isTokenRevoked: true }),
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectIsTokenRevoked: (state) => state.isTokenRevoked,
  },
})

export const { signedIn, signedOut, userUpdated, tokenRevoked } = authSlice.actions
export const { selectUser, selectUserId, selectIsTokenRevoked } = authSlice.selectors

/** The payload is the user id. A slice that keeps data by user id removes that user's on this action. */
export const accountDeleted = createAction('auth/accountDeleted')
