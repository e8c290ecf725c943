import { addListener } from '@reduxjs/toolkit'

import { selectIsTokenRevoked, selectUserId, signedIn } from '../auth/authSlice'
import { enableTrackingLink } from '../live/liveSharing'
import { recordingEnded, selectRecordingSession } from '../recording/recordingSlice'
import { listUnsavedSessions } from '../sessions/sessionQueries'
import {
  checkInActions,
  listCheckIns,
  selectCurrentCheckIn,
  selectDueTimeAtFinish,
  selectUnconfirmedCancellation,
} from './checkInsSlice'

const ALERT_VIBRATION_MS = 800

/** Sets, extends or, with a null `dueT`, cancels the check-in of the ride in progress. */
export function setCheckIn(dueT) {
  return (dispatch, getState) => {
    const session = selectRecordingSession(getState())
    if (!session) return
    // The link is what gives the server a last position to send.
    if (dueT !== null) dispatch(enableTrackingLink())
    dispatch(checkInActions.checkInChanged({ userId: session.userId, sessionId: session.id, dueT }))
  }
}

/** Cancels a check-in when its ride ends, and alerts the rider when it is due or its cancellation is unconfirmed. */
export function startCheckInMonitor() {
  return async (dispatch, getState, { services: { clock, database, liveStatus, vibration }, i18n }) => {
    function cancelCheckIns(userId, isEnded) {
      for (const { sessionId, dueT } of listCheckIns(getState(), userId)) {
        if (dueT !== null && isEnded(sessionId))
          dispatch(checkInActions.checkInChanged({ userId, sessionId, dueT: null }))
      }
    }

    function handleRideEnd(_action, { getOriginalState }) {
      const session = selectRecordingSession(getOriginalState())
      if (!session) return
      const { id: sessionId, userId } = session
      const dueT = listCheckIns(getState(), userId).find((checkIn) => checkIn.sessionId === sessionId)?.dueT ?? null
      dispatch(checkInActions.rideFinished({ userId, sessionId, dueT }))
      cancelCheckIns(userId, (id) => id === sessionId)
    }

    // A finish can be a stray touch on a wet screen. A return time that has passed would alert contacts at once.
    function restoreCheckIn() {
      const dueT = selectDueTimeAtFinish(getState(), selectRecordingSession(getState()).id)
      if (dueT !== null && dueT > clock.now()) dispatch(setCheckIn(dueT))
    }

    // The app can end between storing a finished ride and storing its cancellation.
    async function cancelFinishedRides() {
      const userId = selectUserId(getState())
      if (listCheckIns(getState()).length === 0) return
      try {
        const sessions = await listUnsavedSessions({ database, userId })
        cancelCheckIns(
          userId,
          (sessionId) => !sessions.some(({ id, state }) => id === sessionId && state !== 'finished'),
        )
      } catch (error) {
        console.warn('the unsaved sessions could not be read, so every check-in keeps running', error)
      }
    }

    let shownAlertId = null
    function updateAlert() {
      const id = findAlertId(getState(), clock.now())
      if (id === shownAlertId) return
      if (shownAlertId) liveStatus.dismissAlert(shownAlertId)
      shownAlertId = id
      if (!id) return
      vibration.vibrate(ALERT_VIBRATION_MS)
      liveStatus.showAlert({
        id,
        title: i18n.t(`checkIn.alerts.${id}.title`),
        body: i18n.t(`checkIn.alerts.${id}.message`),
        link: 'safety',
      })
    }

    dispatch(addListener({ actionCreator: recordingEnded, effect: handleRideEnd }))
    dispatch(addListener({ predicate: hasRideStarted, effect: restoreCheckIn }))
    dispatch(addListener({ actionCreator: signedIn, effect: cancelFinishedRides }))
    clock.onTick(updateAlert)
    await cancelFinishedRides()
  }
}

function hasRideStarted(_action, state, previousState) {
  return selectRecordingSession(state) !== null && selectRecordingSession(previousState) === null
}

function findAlertId(state, nowT) {
  const checkIn = selectCurrentCheckIn(state)
  if (checkIn && nowT >= checkIn.dueT) return 'checkInDue'
  const cancellation = selectUnconfirmedCancellation(state)
  return cancellation && (cancellation.hasFailed || selectIsTokenRevoked(state)) ? 'cancellationUnconfirmed' : null
}
