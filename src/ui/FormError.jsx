import { useFormState } from 'react-hook-form'

import { describeError } from '../i18n/describeError'
import { Banner } from './Banner'

/** Puts a failed request's `error` at the field that it names, or else in the form's `<FormError>`. */
export function setFormError(t, form, error) {
  const field = Object.keys(error.fields ?? {}).find((name) => name in form.getValues())
  const isInvalidEmail = field === 'email' && error.code === 'invalid_input'
  form.setError(field ?? 'root.server', { message: isInvalidEmail ? t('auth.emailInvalid') : describeError(t, error) })
}

export function FormError({ control }) {
  const message = useFormState({ control }).errors.root?.server?.message
  return message ? <Banner tone="error" icon="alert-circle-outline" message={message} /> : null
}
