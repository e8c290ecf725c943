import { createSlice } from '@reduxjs/toolkit'

import { removeDeletedUser } from '../auth/userEntries'

/** Returns `account` with `changes`, which are merged in the way that PATCH /api/me merges them. */
export function mergeAccountChanges(account, changes = {}) {
  const notifyPrefs = changes.notifyPrefs && { notifyPrefs: { ...account?.notifyPrefs, ...changes.notifyPrefs } }
  return { ...account, ...changes, ...notifyPrefs }
}

/** The changed settings that the server has not confirmed, by user id. They outlast a sign-out. */
export const accountChangesSlice = createSlice({
  name: 'accountChanges',
  initialState: {},
  reducers: {
    accountChangesQueued(state, { payload: { userId, changes } }) {
      state[userId] = mergeAccountChanges(state[userId], changes)
    },
    /** Removes each field of `changes` unless it was changed again while the request was in flight. */
    accountChangesSettled(state, { payload: { userId, changes } }) {
      const isUnsettled = ([field, value]) => JSON.stringify(value) !== JSON.stringify(changes[field])
      const unsettledEntries = Object.entries(state[userId] ?? {}).filter(isUnsettled)
      if (unsettledEntries.length > 0) state[userId] = Object.fromEntries(unsettledEntries)
      else delete state[userId]
    },
  },
  extraReducers: removeDeletedUser,
  selectors: { selectAccountChanges: (state, userId) => state[userId] },
})

export const { accountChangesQueued, accountChangesSettled } = accountChangesSlice.actions
export const { selectAccountChanges } = accountChangesSlice.selectors
