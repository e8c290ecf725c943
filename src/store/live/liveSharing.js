// What screens and SOS use of live sharing. Every change applies on the phone at once, offline too.
import { selectIsTokenRevoked } from '../auth/authSlice'
import { dispatchForUser } from '../auth/userEntries'
import { selectRecordingSession } from '../recording/recordingSlice'
import { createTrackingToken } from './createTrackingToken'
import { selectDeliveryError } from './liveDeliverySlice'
import { hasUndeliveredChange, liveSharingActions, selectLiveSharing } from './liveSharingSlice'

/** Switching off also withdraws the links of finished rides. */
export function setLiveSharing(isOn) {
  return dispatchForUser(liveSharingActions.sharingSwitched, { isOn })
}

export function setShowsInFeed(isOn) {
  return dispatchForUser(liveSharingActions.feedSwitched, { isOn })
}

/** Turns on the link of the ride in progress, and changes neither the feed nor later rides. */
export function enableTrackingLink() {
  return dispatchForUser(liveSharingActions.linkEnabled)
}

/** Withdraws every earlier link, those of finished rides included. */
export function replaceTrackingLink() {
  return dispatchForUser(liveSharingActions.linkReplaced, { token: createTrackingToken() })
}

/** Returns the link of the ride in progress, or else of the next ride. */
export function getTrackingUrl() {
  return (_dispatch, getState, { services }) => `${services.config.apiUrl}/live/${selectTrackingToken(getState())}`
}

export function selectTrackingToken(state) {
  return selectLiveSharing(state).token
}

export function selectIsLinkOn(state) {
  return selectCurrentRide(state)?.isLinkOn ?? selectLiveSharing(state).isSharing
}

/**
 * `live` means that the server has confirmed the last report. `ready` is sharing with no ride in progress.
 *
 * @returns {'off' | 'ready' | 'connecting' | 'live' | 'unreachable'}
 */
export function selectSharingStatus(state) {
  const ride = selectCurrentRide(state)
  if (!selectIsLinkOn(state)) return 'off'
  if (!ride) return 'ready'
  if (selectIsServerUnreachable(state)) return 'unreachable'
  return hasUndeliveredChange(ride) ? 'connecting' : 'live'
}

/** Returns whether viewers may still see something that the rider has switched off, replaced or finished. */
export function selectHasDelayedChange(state) {
  return selectIsServerUnreachable(state) && Object.values(selectLiveSharing(state).rides).some(hasUndeliveredChange)
}

function selectIsServerUnreachable(state) {
  return selectDeliveryError(state) !== null || selectIsTokenRevoked(state)
}

function selectCurrentRide(state) {
  return selectLiveSharing(state).rides[selectRecordingSession(state)?.id]
}
