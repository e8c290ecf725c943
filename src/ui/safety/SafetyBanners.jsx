import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Banner } from '..'
import { selectIsTokenRevoked } from '../../store/auth/authSlice'
import { GRACE_PERIOD_MS, selectUnconfirmedCancellation } from '../../store/safety/checkInsSlice'
import { isSosOpen, isUndelivered, selectLatestSos } from '../../store/safety/sosSlice'
import { useFormatters } from '../useFormatters'

/** An SOS that is still open, and a check-in whose cancellation the server has not confirmed. */
export function SafetyBanners({ style }) {
  return (
    <>
      <SosBanner style={style} />
      <CancellationBanner style={style} />
    </>
  )
}

function SosBanner({ style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sos = useSelector(selectLatestSos)
  if (!sos || !(isSosOpen(sos) || isUndelivered(sos))) return null
  return (
    <Banner
      tone="error"
      icon="lifebuoy"
      title={isSosOpen(sos) ? t('sos.banner.active') : t('sos.banner.safeUnconfirmed')}
      message={t('sos.banner.message')}
      onPress={() => navigation.navigate('Sos', undefined, { pop: true })}
      style={style}
    />
  )
}

function CancellationBanner({ style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTime } = useFormatters()
  const cancellation = useSelector(selectUnconfirmedCancellation)
  const isSignedOut = useSelector(selectIsTokenRevoked)
  if (!cancellation) return null
  const message = cancellation.deliveredDueT
    ? t('checkIn.cancellation.deadline', { time: formatTime(cancellation.deliveredDueT + GRACE_PERIOD_MS) })
    : t('checkIn.cancellation.unknown')
  return (
    <Banner
      icon="timer-alert-outline"
      title={isSignedOut ? t('checkIn.cancellation.signedOutTitle') : t('checkIn.alerts.cancellationUnconfirmed.title')}
      message={message}
      onPress={isSignedOut ? () => navigation.navigate('Reauthenticate') : undefined}
      style={style}
    />
  )
}
