import { useTranslation } from 'react-i18next'

import { FormTextField } from '..'

export function DisplayNameField(props) {
  const { t } = useTranslation()
  return (
    <FormTextField
      name="displayName"
      schema="SignUpRequest"
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      isRequired
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  )
}
