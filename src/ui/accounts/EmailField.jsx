import { useTranslation } from 'react-i18next'

import { FormTextField } from '..'

// This catches typing errors only; the server validates the address.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/

export function EmailField(props) {
  const { t } = useTranslation()
  return (
    <FormTextField
      name="email"
      schema="SignInRequest"
      label={t('auth.email')}
      rules={{ required: t('auth.emailRequired'), pattern: { value: EMAIL_PATTERN, message: t('auth.emailInvalid') } }}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  )
}
