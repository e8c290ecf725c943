import { createFormatters } from '../../i18n/createFormatters'
import { describeFixQuality, formatCoordinates } from '../../i18n/describePosition'
import { selectUser } from '../auth/authSlice'
import { getTrackingUrl, selectIsLinkOn } from '../live/liveSharing'
import { selectRecording, selectRecordingSession } from '../recording/recordingSlice'
import { selectSmsContacts } from './contactsSlice'
import { selectLatestSos, sosActions } from './sosSlice'

/** Returns the newest fix of the ride in progress, or else the position of the latest SOS, or null. */
export function selectSosPosition(state) {
  return selectRecording(state).lastFix ?? selectLatestSos(state)?.position ?? null
}

/** Opens the composer for the latest SOS. `contacts` defaults to all that have a number, and may be empty. */
export function openSosSms(contacts) {
  return async (dispatch, getState, { services: { linking } }) => {
    const state = getState()
    const phoneNumbers = (contacts ?? selectSmsContacts(state)).map(({ phoneNumber }) => phoneNumber)
    const { id } = selectLatestSos(state)
    const setStatus = (smsStatus) =>
      dispatch(sosActions.smsStatusChanged({ userId: selectUser(state).id, id, smsStatus }))
    setStatus(phoneNumbers.length > 0 ? 'opened' : 'noRecipients')
    try {
      await linking.openSmsComposer({ phoneNumbers: [...new Set(phoneNumbers)], body: dispatch(buildSmsBody()) })
    } catch {
      setStatus('failed')
    }
  }
}

/** The position comes first and the link last, since a long SMS can arrive cut short. */
function buildSmsBody() {
  return (dispatch, getState, { i18n: { t, language } }) => {
    const state = getState()
    const user = selectUser(state)
    const sos = selectLatestSos(state)
    if (sos.phase === 'safe') return t('sos.sms.safe', { name: user.displayName })

    const formatters = createFormatters({ user, t, language })
    const position = selectSosPosition(state)
    const hasLink = selectRecordingSession(state) !== null && selectIsLinkOn(state)
    return [
      position ? t('sos.sms.position', { coordinates: formatCoordinates(position) }) : t('sos.sms.noPosition'),
      position && describeFixQuality(t, formatters, position),
      t('sos.sms.request', { name: user.displayName, time: formatters.formatTime(sos.startT) }),
      hasLink && t('sos.sms.link', { url: dispatch(getTrackingUrl()) }),
    ]
      .filter(Boolean)
      .join('\n')
  }
}
