import { addListener } from '@reduxjs/toolkit'

import { api } from '../api/generated/api'
import { requestApi } from '../api/requestApi'
import { selectIsTokenRevoked } from '../auth/authSlice'
import { dispatchForUser } from '../auth/userEntries'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'
import { selectRecording } from '../recording/recordingSlice'
import { createRetryLoop } from '../sync/createRetryLoop'
import { checkInActions, listCheckIns } from './checkInsSlice'
import { isUndelivered, pickPosition, selectLatestSos, selectSosItems, sosActions } from './sosSlice'

const TIMEOUT_MS = 15_000
const MAX_RETRY_DELAY_MS = 10_000

/** Sends each change of an SOS or a check-in until the server confirms it. No refusal drops one. */
export function startSafetyDelivery() {
  return (dispatch, getState, { services: { clock } }) => {
    const sendRequest = (userId, url, body) =>
      dispatch(requestApi({ url, method: 'PUT', body: { ...body, sentT: clock.now() }, userId, timeoutMs: TIMEOUT_MS }))

    async function sendSos(userId, sos) {
      const { id, revision, phase, startT, sessionId, trackingToken } = sos
      const position = selectNewestPosition(getState(), sos)
      const body = { occurredT: startT, position, sessionId, trackingToken, isSafe: phase === 'safe' }
      const { data, error } = await sendRequest(userId, `/api/sos/${id}`, body)
      if (error) dispatch(sosActions.deliveryFailed({ userId, id }))
      else dispatch(sosActions.sosDelivered({ userId, id, revision, receipt: data }))
      return !error
    }

    async function sendCheckIn(userId, { sessionId, revision, dueT }) {
      const { error } = await sendRequest(userId, `/api/check-ins/${sessionId}`, { revision, dueT })
      if (error) dispatch(checkInActions.deliveryFailed({ userId, sessionId }))
      else dispatch(checkInActions.checkInDelivered({ userId, sessionId, revision, dueT }))
      return !error
    }

    /** Each kind has a loop of its own, so that a slow check-in request never delays an SOS. */
    function startDeliveryLoop(listItems, sendItem) {
      async function runAttempt(userId) {
        const items = listItems(getState(), userId).filter(isUndelivered)
        return (await Promise.all(items.map((item) => sendItem(userId, item)))).every(Boolean)
      }
      const { wake } = dispatch(createRetryLoop({ runAttempt, maxRetryDelayMs: MAX_RETRY_DELAY_MS }))
      const sumRevisions = (state) => listItems(state).reduce((sum, item) => sum + item.revision, 0)
      const predicate = (_action, state, previousState) => sumRevisions(state) !== sumRevisions(previousState)
      dispatch(addListener({ predicate, effect: () => void wake() }))
    }

    let releaseWakeLock = null
    function updateWakeLock() {
      if (selectNeedsWakeLock(getState())) {
        releaseWakeLock ??= clock.keepTicking()
      } else {
        releaseWakeLock?.()
        releaseWakeLock = null
      }
    }

    startDeliveryLoop(selectSosItems, sendSos)
    startDeliveryLoop(listCheckIns, sendCheckIn)
    updateWakeLock()
    dispatch(addListener({ predicate: hasWakeLockNeedChanged, effect: updateWakeLock }))

    function reloadAlerts() {
      dispatch(api.util.invalidateTags(['Safety']))
      dispatch(dispatchForUser(sosActions.resendRequested))
    }
    dispatch(addListener({ matcher: matchRealtimeEvent('alert.update'), effect: reloadAlerts }))
    dispatch(addListener({ actionCreator: realtimeConnected, effect: reloadAlerts }))
  }
}

export function selectHasUndeliveredSafetyChange(state) {
  return [...selectSosItems(state), ...listCheckIns(state)].some(isUndelivered)
}

/** A rider may drift for a long time before the phone reconnects. */
function selectNewestPosition(state, sos) {
  const { session, lastFix } = selectRecording(state)
  return lastFix && session.id === sos.sessionId ? pickPosition(lastFix) : sos.position
}

function selectNeedsWakeLock(state) {
  if (selectLatestSos(state)?.phase === 'countdown') return true
  return !selectIsTokenRevoked(state) && selectHasUndeliveredSafetyChange(state)
}

function hasWakeLockNeedChanged(_action, state, previousState) {
  return selectNeedsWakeLock(state) !== selectNeedsWakeLock(previousState)
}
