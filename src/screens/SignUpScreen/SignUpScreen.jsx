import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useSignUpMutation } from '../../store/api/generated/api'
import { completeSignIn } from '../../store/auth/authThunks'
import { Button } from '../../ui'
import { AuthLayout } from '../../ui/accounts/AuthLayout'
import { DisplayNameField } from '../../ui/accounts/DisplayNameField'
import { EmailField } from '../../ui/accounts/EmailField'
import { LegalLinks } from '../../ui/accounts/LegalLinks'
import { PasswordField } from '../../ui/accounts/PasswordField'
import { useMagicLinkRequest } from '../../ui/accounts/useMagicLinkRequest'
import { FormError, setFormError } from '../../ui/FormError'

export function SignUpScreen() {
  const { t, i18n } = useTranslation()
  const dispatch = useDispatch()
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } })
  const { control, formState } = form
  const [signUp] = useSignUpMutation()
  const { requestLink, isRequestingLink } = useMagicLinkRequest(form, ['displayName', 'email'])

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await dispatch(completeSignIn(await signUp({ signUpRequest: { ...values, language: i18n.language } }).unwrap()))
    } catch (error) {
      setFormError(t, form, error)
    }
  })

  return (
    <AuthLayout
      title={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      footer={<LegalLinks introduction={t('auth.legalIntroduction')} />}
    >
      <DisplayNameField
        control={control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField isNew control={control} schema="SignUpRequest" onSubmitEditing={submitForm} />
      <FormError control={control} />
      <Button label={t('auth.createAccount')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="secondary"
        icon="email-fast-outline"
        label={t('auth.requestSignUpLink')}
        isLoading={isRequestingLink}
        onPress={() => requestLink('signUp')}
      />
    </AuthLayout>
  )
}
