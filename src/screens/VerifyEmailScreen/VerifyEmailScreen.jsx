import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useRedeemVerificationLinkMutation } from '../../store/api/generated/api'
import { userUpdated } from '../../store/auth/authSlice'
import { useToast } from '../../ui'
import { LinkProgress } from '../../ui/accounts/LinkProgress'

export function VerifyEmailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showMessage } = useToast()
  const [redeemVerificationLink] = useRedeemVerificationLinkMutation()

  async function redeemLink() {
    await redeemVerificationLink({ mailCodeRequest: { code: route.params.code } }).unwrap()
    dispatch(userUpdated({ isEmailVerified: true }))
    showMessage(t('auth.emailVerified'))
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <LinkProgress
      key={route.params.code}
      title={t('auth.verifying')}
      redeemLink={redeemLink}
      onClose={navigation.goBack}
    />
  )
}
