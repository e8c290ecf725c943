// The countdown runs on the clock's ticks and outside React, so it ends with the screen locked too.
import { v4 as generateUuid } from 'uuid'

import { MINUTE_MS } from '../../domain/durations'
import { selectIsTokenRevoked, selectUserId } from '../auth/authSlice'
import { dispatchForUser } from '../auth/userEntries'
import { enableTrackingLink, selectTrackingToken } from '../live/liveSharing'
import { selectRecording } from '../recording/recordingSlice'
import { selectAppContacts, selectSmsContacts } from './contactsSlice'
import { getRemainingSec, pickPosition, selectLatestSos, sosActions } from './sosSlice'
import { openSosSms } from './sosSms'

const COUNTDOWN_VIBRATION_MS = 300
const ACTIVATION_VIBRATION_MS = 1000
const POSITION_SEARCH_TIMEOUT_MS = 30 * MINUTE_MS
const SMS_ALERT_ID = 'sosSms'

/** Starts a new SOS even if an earlier one is still open: the rider may have forgotten to end that one. */
export function startSosCountdown() {
  return (dispatch, getState, { services: { clock, vibration } }) => {
    if (selectLatestSos(getState())?.phase === 'countdown') return
    dispatch(dispatchForUser(sosActions.countdownStarted, { id: generateUuid(), startT: clock.now() }))
    vibration.vibrate(COUNTDOWN_VIBRATION_MS)
    dispatch(searchPosition())
  }
}

export function cancelSosCountdown() {
  return dispatchForUser(sosActions.countdownCancelled)
}

export function declareSafe() {
  return (dispatch, _getState, { services: { liveStatus } }) => {
    dispatch(dispatchForUser(sosActions.safeDeclared))
    liveStatus.dismissAlert(SMS_ALERT_ID)
  }
}

export function startSosTicker() {
  return (dispatch, getState, { services: { clock, vibration, linking } }) => {
    clock.onTick(() => {
      const sos = selectLatestSos(getState())
      if (!sos || sos.phase === 'safe') return
      if (sos.phase === 'countdown') {
        if (getRemainingSec(sos, clock.now()) > 0) return vibration.vibrate(COUNTDOWN_VIBRATION_MS)
        dispatch(activateSos(sos))
      }
      if (sos.smsStatus === 'pending' && linking.isAppActive()) dispatch(openFirstSms())
      if (clock.now() - sos.startT < POSITION_SEARCH_TIMEOUT_MS) dispatch(searchPosition())
    })
  }
}

function activateSos(sos) {
  return (dispatch, getState, { services: { vibration, liveStatus, linking }, i18n }) => {
    const { session, lastFix } = selectRecording(getState())
    if (session) dispatch(enableTrackingLink())
    const changes = {
      position: lastFix ? pickPosition(lastFix) : sos.position,
      ...(session && { sessionId: session.id, trackingToken: selectTrackingToken(getState()) }),
    }
    dispatch(dispatchForUser(sosActions.sosActivated, { id: sos.id, changes }))
    vibration.vibrate(ACTIVATION_VIBRATION_MS)
    if (!linking.isAppActive()) {
      liveStatus.showAlert({
        id: SMS_ALERT_ID,
        title: i18n.t('sos.locked.title'),
        body: i18n.t('sos.locked.message'),
        link: 'sos',
      })
    }
  }
}

/** Without any number the composer opens unaddressed, unless the server can reach a contact instead. */
function openFirstSms() {
  return (dispatch, getState, { services: { liveStatus, networkStatus } }) => {
    const state = getState()
    liveStatus.dismissAlert(SMS_ALERT_ID)
    const canUseServer = selectAppContacts(state).length > 0 && networkStatus.isOnline() && !selectIsTokenRevoked(state)
    if (selectSmsContacts(state).length > 0 || !canUseServer) return dispatch(openSosSms())
    dispatch(dispatchForUser(sosActions.smsStatusChanged, { id: selectLatestSos(state).id, smsStatus: 'noRecipients' }))
  }
}

/** Finds a position for the latest SOS if it has none, with one request to the receiver at a time. */
function searchPosition() {
  return async (dispatch, getState, extra) => {
    const userId = selectUserId(getState())
    const { id, position } = selectLatestSos(getState())
    if (position || extra.isSearchingPosition) return
    extra.isSearchingPosition = true
    const fix = selectRecording(getState()).lastFix ?? (await extra.services.location.getCurrentFix().catch(() => null))
    extra.isSearchingPosition = false
    if (fix) dispatch(sosActions.positionFound({ userId, id, position: pickPosition(fix) }))
  }
}
