// For slices that keep one entry per user id. An entry outlasts a sign-out, so that no unsent change is lost.
import { accountDeleted, selectUserId } from './authSlice'

/** Returns a function that turns `changeEntry(entry, payload)` into a reducer for the entry of `payload.userId`. */
export function createUserReducer(defaultEntry) {
  return (changeEntry) =>
    (state, { payload }) => {
      state[payload.userId] ??= JSON.parse(JSON.stringify(defaultEntry))
      changeEntry(state[payload.userId], payload)
    }
}

export function removeDeletedUser(builder) {
  builder.addCase(accountDeleted, (state, { payload: userId }) => void delete state[userId])
}

export function selectUserEntry(state, slice, userId = selectUserId(state)) {
  return slice.selectSlice(state)[userId]
}

export function dispatchForUser(createAction, payload) {
  return (dispatch, getState) => void dispatch(createAction({ userId: selectUserId(getState()), ...payload }))
}
