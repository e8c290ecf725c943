import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { Button } from '../../ui'
import { AuthLayout } from '../../ui/accounts/AuthLayout'
import { SignInForm } from '../../ui/accounts/SignInForm'
import { SignOutSheet } from '../../ui/accounts/SignOutSheet'

/** Opens over the rider's screens after a 401, so a ride in progress stays where it is. */
export function ReauthenticateScreen() {
  const { t } = useTranslation()
  const { email } = useSelector(selectUser)
  const [isSignOutVisible, setIsSignOutVisible] = useState(false)
  const footer = (
    <Button variant="text" size="small" label={t('auth.useAnotherAccount')} onPress={() => setIsSignOutVisible(true)} />
  )
  return (
    <>
      <AuthLayout title={t('auth.reauthenticateTitle')} message={t('auth.reauthenticateMessage')} footer={footer}>
        <SignInForm fixedEmail={email} />
      </AuthLayout>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </>
  )
}
