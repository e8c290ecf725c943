import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useRequestVerificationLinkMutation } from '../../../store/api/generated/api'
import { selectUser } from '../../../store/auth/authSlice'
import { Banner, useToast } from '../../../ui'

export function VerificationBanner() {
  const { t } = useTranslation()
  const { showMessage, showError } = useToast()
  const { email, isEmailVerified } = useSelector(selectUser)
  const [requestVerificationLink] = useRequestVerificationLinkMutation()
  if (isEmailVerified) return null

  const requestLink = async () => {
    const { error } = await requestVerificationLink()
    if (error) showError(error)
    else showMessage(t('auth.linkSentTo', { email }))
  }
  return (
    <Banner
      tone="info"
      icon="email-check-outline"
      title={t('settings.verifyTitle')}
      message={t('settings.verifyMessage')}
      onPress={requestLink}
    />
  )
}
