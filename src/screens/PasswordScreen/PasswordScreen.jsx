import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useChangePasswordMutation, useRequestMagicLinkMutation } from '../../store/api/generated/api'
import { selectUser, userUpdated } from '../../store/auth/authSlice'
import { AppText, Button, Screen, useToast } from '../../ui'
import { PasswordField } from '../../ui/accounts/PasswordField'
import { FormError, setFormError } from '../../ui/FormError'

/** `route.params.isReset` is set after a magic link, which replaces the current password. */
export function PasswordScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showMessage } = useToast()
  const { hasPassword } = useSelector(selectUser)
  const needsCurrentPassword = hasPassword && !route.params?.isReset
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' }, shouldUnregister: true })
  const { control, formState } = form
  const [changePassword] = useChangePasswordMutation()

  const submitForm = form.handleSubmit(async (passwordChange) => {
    const { error } = await changePassword({ passwordChange })
    if (error) return setFormError(t, form, error)
    dispatch(userUpdated({ hasPassword: true }))
    showMessage(t('password.saved'))
    navigation.goBack()
  })

  return (
    <Screen
      title={needsCurrentPassword ? t('password.changeTitle') : t('password.chooseTitle')}
      footer={<Button label={t('password.save')} isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <AppText color="textSecondary">{hasPassword ? t('password.changeMessage') : t('password.chooseMessage')}</AppText>
      {needsCurrentPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          schema="PasswordChange"
          label={t('password.current')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        schema="PasswordChange"
        label={t('password.new')}
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      {needsCurrentPassword && <ResetLinkButton />}
    </Screen>
  )
}

function ResetLinkButton() {
  const { t } = useTranslation()
  const { showMessage, showError } = useToast()
  const { email, language } = useSelector(selectUser)
  const [requestMagicLink, { isLoading }] = useRequestMagicLinkMutation()
  const requestLink = async () => {
    const { error } = await requestMagicLink({ magicLinkRequest: { email, language, purpose: 'resetPassword' } })
    if (error) showError(error)
    else showMessage(t('auth.linkSentTo', { email }))
  }
  return <Button variant="text" label={t('auth.forgotPassword')} isLoading={isLoading} onPress={requestLink} />
}
