import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AppText, Button, Sheet, useToast } from '..'
import { recoveryAcknowledged, selectIsRecovered } from '../../store/recording/recordingSlice'
import { finishRecording, resumeRecording } from '../../store/recording/recordingThunks'
import { LiveMetricRow } from './LiveMetric'

/** Offers Continue or Finish for a ride that outlived the app. */
export function RecoverySheet({ sport }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const toast = useToast()
  const isRecovered = useSelector(selectIsRecovered)

  const continueRide = () => {
    dispatch(resumeRecording())
    navigation.navigate('LiveCounter')
  }
  const finishRide = async () => {
    const sessionId = await dispatch(finishRecording())
    if (sessionId) navigation.navigate('SessionSave', { sessionId })
    else toast.showError({ code: 'storage' })
  }

  return (
    <Sheet isVisible={isRecovered} title={t('counter.recovery.title')} onClose={() => dispatch(recoveryAcknowledged())}>
      <AppText color="textSecondary">{t('counter.recovery.message')}</AppText>
      <LiveMetricRow sport={sport} names={['time', 'distance', 'topSpeed']} />
      <Button icon="play" label={t('counter.recovery.continue')} onPress={continueRide} />
      <Button variant="secondary" icon="flag-checkered" label={t('counter.recovery.finish')} onPress={finishRide} />
    </Sheet>
  )
}
