import { createSlice } from '@reduxjs/toolkit'

import { MINUTE_MS } from '../../domain/durations'
import { createUserReducer, removeDeletedUser, selectUserEntry } from '../auth/userEntries'
import { selectRecordingSession } from '../recording/recordingSlice'

export const GRACE_PERIOD_MS = 15 * MINUTE_MS

/**
 * @typedef {object} CheckIn
 * @property {string} sessionId
 * @property {number | null} dueT Null is a cancellation that the server has not confirmed.
 * @property {number | null} deliveredDueT The time that the server last confirmed.
 * @property {number} revision
 * @property {number} deliveredRevision
 * @property {boolean} hasFailed The last request got no confirmation.
 */

/**
 * `lastRevision` outlasts the check-ins, since the server ignores a revision that it has seen for a ride.
 * `lastFinish` is the `{ sessionId, dueT }` that the last finish cancelled, for a ride that is then continued.
 */
const DEFAULT_ENTRY = { lastRevision: 0, bySessionId: {}, lastFinish: null }
const reduceUserEntry = createUserReducer(DEFAULT_ENTRY)

export const checkInsSlice = createSlice({
  name: 'checkIns',
  initialState: {},
  reducers: {
    checkInChanged: reduceUserEntry((entry, { sessionId, dueT }) => {
      entry.lastRevision += 1
      entry.bySessionId[sessionId] ??= { sessionId, deliveredDueT: null, deliveredRevision: 0 }
      Object.assign(entry.bySessionId[sessionId], { dueT, revision: entry.lastRevision, hasFailed: false })
    }),
    rideFinished: reduceUserEntry((entry, { sessionId, dueT }) => (entry.lastFinish = { sessionId, dueT })),
    checkInDelivered: reduceCheckIn((checkIn, { revision, dueT }, entry) => {
      Object.assign(checkIn, { deliveredRevision: revision, deliveredDueT: dueT, hasFailed: false })
      if (dueT === null && checkIn.revision === revision) delete entry.bySessionId[checkIn.sessionId]
    }),
    deliveryFailed: reduceCheckIn((checkIn) => (checkIn.hasFailed = true)),
  },
  extraReducers: removeDeletedUser,
})

export const checkInActions = checkInsSlice.actions

/** @returns {CheckIn[]} */
export function listCheckIns(state, userId) {
  return Object.values((selectUserEntry(state, checkInsSlice, userId) ?? DEFAULT_ENTRY).bySessionId)
}

/** Returns the running check-in of the ride in progress, or null. */
export function selectCurrentCheckIn(state) {
  const currentSessionId = selectRecordingSession(state)?.id
  return listCheckIns(state).find(({ sessionId, dueT }) => sessionId === currentSessionId && dueT !== null) ?? null
}

/** Returns the `dueT` that finishing `sessionId` cancelled, or null. */
export function selectDueTimeAtFinish(state, sessionId) {
  const lastFinish = selectUserEntry(state, checkInsSlice)?.lastFinish
  return lastFinish?.sessionId === sessionId ? lastFinish.dueT : null
}

export function selectUnconfirmedCancellation(state) {
  return listCheckIns(state).find(({ dueT }) => dueT === null) ?? null
}

function reduceCheckIn(changeCheckIn) {
  return reduceUserEntry((entry, payload) => {
    const checkIn = entry.bySessionId[payload.sessionId]
    if (checkIn) changeCheckIn(checkIn, payload, entry)
  })
}
