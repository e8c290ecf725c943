import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsTokenRevoked } from '../../../store/auth/authSlice'
import { selectHasStorageError, selectIsGpsLost, selectIsPaused } from '../../../store/recording/recordingSlice'
import { Banner } from '../../../ui'
import { RideCheckIn } from '../../../ui/safety/RideCheckIn'
import { SafetyBanners } from '../../../ui/safety/SafetyBanners'

export function CounterBanners() {
  const navigation = useNavigation()
  const hasStorageError = useSelector(selectHasStorageError)
  const isGpsLost = useSelector(selectIsGpsLost)
  const isSignedOut = useSelector(selectIsTokenRevoked)
  const isPaused = useSelector(selectIsPaused)
  return (
    <>
      <SafetyBanners style={styles.banner} />
      {hasStorageError && <AlertBanner id="storageError" icon="database-alert-outline" tone="error" />}
      {isGpsLost && <AlertBanner id="gpsLost" icon="crosshairs-off" />}
      {isSignedOut && (
        <AlertBanner
          id="signedOut"
          icon="account-alert-outline"
          onPress={() => navigation.navigate('Reauthenticate')}
        />
      )}
      {isPaused && <AlertBanner id="paused" icon="pause-circle-outline" tone="info" />}
      <RideCheckIn style={styles.banner} />
    </>
  )
}

function AlertBanner({ id, ...props }) {
  const { t } = useTranslation()
  return (
    <Banner
      title={t(`counter.alerts.${id}.title`)}
      message={t(`counter.alerts.${id}.message`)}
      style={styles.banner}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 16, marginBottom: 8 } })
