import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import fieldLimits from '../store/api/generated/fieldLimits.json'
import { TextField } from './TextField'

/**
 * A TextField bound to a react-hook-form `control`. `schema` names the server's request schema, whose length limits
 * for the field `name` then apply here too; `rules` adds to them. `isRequired` also rejects blank text.
 */
export function FormTextField({ control, name, schema, rules, isRequired, ...props }) {
  const { t } = useTranslation()
  const { minLength, maxLength } = fieldLimits[schema]?.[name] ?? {}
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      ...(minLength && {
        required: t('validation.required'),
        minLength: { value: minLength, message: t('validation.minLength', { limit: minLength }) },
      }),
      ...(maxLength && { maxLength: { value: maxLength, message: t('validation.maxLength', { limit: maxLength }) } }),
      ...(isRequired && { validate: (text) => text.trim() !== '' || t('validation.required') }),
      ...rules,
    },
  })
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}
