import { useTranslation } from 'react-i18next'

import fieldLimits from '../../store/api/generated/fieldLimits.json'
import { FormTextField } from '..'

/** With `isNew`, the field states the minimum length and a password manager offers to make one. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation()
  return (
    <FormTextField
      isPassword
      name="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { limit: fieldLimits.SignUpRequest.password.minLength }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  )
}
