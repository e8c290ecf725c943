import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { signOut } from '../../store/auth/signOut'
import { selectRecordingSession } from '../../store/recording/recordingSlice'
import { selectHasUndeliveredSafetyChange } from '../../store/safety/safetyDelivery'
import { useCountUnsyncedSessionsQuery } from '../../store/sessions/sessionsApi'
import { ConfirmSheet, useToast } from '..'

export function SignOutSheet({ isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showError } = useToast()
  const { data: unsyncedCount = 0 } = useCountUnsyncedSessionsQuery()
  const navigation = useNavigation()
  const isRecording = useSelector(selectRecordingSession) !== null
  const hasUnsentSafetyChange = useSelector(selectHasUndeliveredSafetyChange)
  const sessionsMessage = unsyncedCount > 0 ? t('signOut.unsynced', { count: unsyncedCount }) : t('signOut.message')
  if (isRecording) {
    return (
      <ConfirmSheet
        isVisible={isVisible}
        title={t('signOut.rideTitle')}
        message={t('signOut.rideMessage')}
        confirmLabel={t('signOut.openRide')}
        onConfirm={() => navigation.navigate('LiveCounter', undefined, { pop: true })}
        onClose={onClose}
      />
    )
  }
  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive={unsyncedCount > 0 || hasUnsentSafetyChange}
      title={t('signOut.title')}
      message={hasUnsentSafetyChange ? `${t('safety.signOutWarning')}\n\n${sessionsMessage}` : sessionsMessage}
      confirmLabel={t('signOut.action')}
      onConfirm={() => dispatch(signOut()).catch(showError)}
      onClose={onClose}
    />
  )
}
