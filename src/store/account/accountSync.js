import { addListener, isAnyOf } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { MINUTE_MS } from '../../domain/durations'
import { describeError } from '../../i18n/describeError'
import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { selectUser, userUpdated } from '../auth/authSlice'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'
import { createRetryLoop } from '../sync/createRetryLoop'
import { toastShown } from '../toast/toastSlice'
import {
  accountChangesQueued,
  accountChangesSettled,
  mergeAccountChanges,
  selectAccountChanges,
} from './accountChangesSlice'

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS

const isSyncTrigger = isAnyOf(accountChangesQueued, realtimeConnected, matchRealtimeEvent('account.update'))

/** Applies `changes`, fields of PATCH /api/me, on this phone at once, and on the server when it can be reached. */
export function changeAccount(changes) {
  return (dispatch, getState) => {
    const user = selectUser(getState())
    dispatch(userUpdated(mergeAccountChanges(user, changes)))
    dispatch(accountChangesQueued({ userId: user.id, changes }))
  }
}

/** Sends the queued changes, fetches those of other devices, and reports the phone's time zone. */
export function startAccountSync() {
  return (dispatch, getState, { services: { locale } }) => {
    // Each time zone is reported once, so that two phones in different zones do not overwrite each other in turn.
    const reportedTimeZonesByUserId = new Map()

    async function runAttempt(userId) {
      if (!(await dispatch(exchangeAccountChanges(userId)))) return false
      const timeZone = locale.getTimeZone()
      const user = selectUser(getState())
      if (user?.id !== userId || reportedTimeZonesByUserId.get(userId) === timeZone) return true
      reportedTimeZonesByUserId.set(userId, timeZone)
      if (user.timeZone !== timeZone) dispatch(changeAccount({ timeZone }))
      return true
    }

    const { wake } = dispatch(createRetryLoop({ runAttempt, idleIntervalMs: REFRESH_INTERVAL_MS }))
    dispatch(addListener({ matcher: isSyncTrigger, effect: () => void wake() }))
  }
}

/** Resolves to whether the phone and the server now agree. */
function exchangeAccountChanges(userId) {
  return async (dispatch, getState) => {
    const changes = selectAccountChanges(getState(), userId)
    const request = { url: '/api/me', userId, ...(changes && { method: 'PATCH', body: changes }) }
    const { data: serverUser, error } = await dispatch(requestApi(request))
    if (error) {
      if (changes && !isRetryableError(error)) dispatch(discardRefusedChanges({ userId, changes, error }))
      return false
    }
    if (changes) dispatch(accountChangesSettled({ userId, changes }))
    dispatch(storeServerUser(serverUser))
    return true
  }
}

/** Discards the fields that the refusal names, or all of `changes` if it names none. */
function discardRefusedChanges({ userId, changes, error }) {
  return (dispatch, _getState, { i18n }) => {
    const refusedFields = Object.keys(error.fields).map((path) => path.split('.')[0])
    const refusedEntries = Object.entries(changes).filter(([field]) => refusedFields.includes(field))
    const refusedChanges = refusedEntries.length > 0 ? Object.fromEntries(refusedEntries) : changes
    dispatch(accountChangesSettled({ userId, changes: refusedChanges }))
    // The rider did not choose the time zone, so its refusal would mean nothing to them.
    if (!shallowEqual(refusedFields, ['timeZone'])) dispatch(toastShown(describeError(i18n.t, error)))
  }
}

function storeServerUser(serverUser) {
  return (dispatch, getState) => {
    const user = selectUser(getState())
    if (user?.id !== serverUser.id) return
    const mergedUser = { ...user, ...mergeAccountChanges(serverUser, selectAccountChanges(getState(), user.id)) }
    // Most screens select the user, so an equal one would only render them again.
    if (JSON.stringify(mergedUser) !== JSON.stringify(user)) dispatch(userUpdated(mergedUser))
  }
}
