import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../i18n/describeError'
import { isRetryableError } from '../../store/api/sendApiRequest'
import { Button, Skeleton } from '..'
import { AuthLayout } from './AuthLayout'

/** Calls `redeemLink` on arrival, and shows its progress or the reason for its rejection. */
export function LinkProgress({ title, redeemLink, onClose }) {
  const { t } = useTranslation()
  const [error, setError] = useState(null)
  const runAttempt = () => {
    setError(null)
    redeemLink().catch(setError)
  }
  const runFirstAttempt = useEffectEvent(runAttempt)
  useEffect(() => runFirstAttempt(), [])

  if (!error) {
    return (
      <AuthLayout title={title} message={t('auth.oneMoment')}>
        <Skeleton heights={[54]} />
      </AuthLayout>
    )
  }
  return (
    <AuthLayout title={t('auth.linkFailedTitle')} message={describeError(t, error)}>
      {isRetryableError(error) && <Button label={t('common.retry')} onPress={runAttempt} />}
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </AuthLayout>
  )
}
