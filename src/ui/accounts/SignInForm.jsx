import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useSignInMutation } from '../../store/api/generated/api'
import { completeSignIn } from '../../store/auth/authThunks'
import { Button } from '..'
import { FormError, setFormError } from '../FormError'
import { EmailField } from './EmailField'
import { PasswordField } from './PasswordField'
import { useMagicLinkRequest } from './useMagicLinkRequest'

/** With `fixedEmail`, only that account can sign in. */
export function SignInForm({ fixedEmail }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useForm({ defaultValues: { email: fixedEmail ?? '', password: '' } })
  const { control, formState } = form
  const [signIn] = useSignInMutation()
  const { requestLink, isRequestingLink } = useMagicLinkRequest(form, ['email'])

  const submitForm = form.handleSubmit(async (signInRequest) => {
    try {
      await dispatch(completeSignIn(await signIn({ signInRequest }).unwrap()))
    } catch (error) {
      setFormError(t, form, error)
    }
  })

  return (
    <>
      <EmailField control={control} readOnly={Boolean(fixedEmail)} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={control} schema="SignInRequest" onSubmitEditing={submitForm} />
      <FormError control={control} />
      <Button label={t('auth.signIn')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="secondary"
        icon="email-fast-outline"
        label={t('auth.requestSignInLink')}
        isLoading={isRequestingLink}
        onPress={() => requestLink('signIn')}
      />
      <Button
        variant="text"
        size="small"
        label={t('auth.forgotPassword')}
        disabled={isRequestingLink}
        onPress={() => requestLink('resetPassword')}
      />
    </>
  )
}
