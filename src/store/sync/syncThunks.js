import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { api } from '../api/generated/api'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'
import { buildChangeTags, sessionsApi } from '../sessions/sessionsApi'
import { deleteIncompleteTracks } from '../sessions/trackRows'
import { toastShown } from '../toast/toastSlice'
import { createRetryLoop } from './createRetryLoop'
import { pullChanges } from './pullChanges'
import { countConfirmedSessions, queueLostSessions } from './queueLostSessions'
import { uploadOperations } from './uploadOperations'
import { uploadUnsavedPoints } from './uploadPoints'

const SYNC_INTERVAL_MS = 60_000
const MUTATION_NAMES = [
  'createSession',
  'saveSession',
  'updateSession',
  'deleteSession',
  'splitSession',
  'mergeSessions',
]

/** The startup task that synchronizes the signed-in rider's sessions with the server. */
export function startSync() {
  return async (dispatch, _getState, extra) => {
    const { services, i18n } = extra
    // A full disk must not keep the app from starting.
    await deleteIncompleteTracks(services.database).catch((error) => console.warn('track cleanup failed:', error))

    const createContext = (userId) => ({
      database: services.database,
      userId,
      dispatch,
      onChange: (sessionIds) => dispatch(sessionsApi.util.invalidateTags(buildChangeTags(sessionIds))),
      onUpload: () => dispatch(api.util.invalidateTags(['Feed'])),
      onUndo: ({ kind }) => dispatch(toastShown(i18n.t(`sync.undone.${kind}`))),
    })

    // Once for each launch, since the counts keep differing while a lost session's points are on another phone.
    const reconciledUserIds = new Set()
    async function reconcileSessions(context, serverSessionCount) {
      if (reconciledUserIds.has(context.userId)) return
      if (serverSessionCount === (await countConfirmedSessions(context))) return
      await queueLostSessions(context)
      reconciledUserIds.add(context.userId)
      wake()
    }

    // Rejected operations are tried again once after a launch, and whenever the rider asks.
    let retriesRejected = true
    async function runAttempt(userId) {
      const context = createContext(userId)
      const options = { retriesRejected }
      retriesRejected = false
      const isUploaded = await uploadOperations(context, options)
      const { serverSessionCount } = await pullChanges(context)
      await reconcileSessions(context, serverSessionCount)
      await uploadUnsavedPoints(context)
      return isUploaded
    }

    const { wake } = dispatch(createRetryLoop({ runAttempt, idleIntervalMs: SYNC_INTERVAL_MS }))
    const matcher = isAnyOf(
      realtimeConnected,
      matchRealtimeEvent('sessions.changed'),
      ...MUTATION_NAMES.map((name) => sessionsApi.endpoints[name].matchFulfilled),
    )
    dispatch(addListener({ matcher, effect: wake }))
    extra.syncSessions = () => {
      retriesRejected = true
      return wake()
    }
  }
}

/** Syncs at once, for pull-to-refresh or a Retry button. Resolves to whether it succeeded, and never rejects. */
export function syncNow() {
  return (_dispatch, _getState, { syncSessions }) => syncSessions()
}
