import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useRequestMagicLinkMutation } from '../../store/api/generated/api'
import { setFormError } from '../FormError'

/** `requestLink(purpose)` validates `fieldNames` of `form`, has the link mailed, and opens the LinkSent screen. */
export function useMagicLinkRequest(form, fieldNames) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const [requestMagicLink, { isLoading }] = useRequestMagicLinkMutation()

  async function requestLink(purpose) {
    form.clearErrors()
    if (!(await form.trigger(fieldNames, { shouldFocus: true }))) return
    const fields = Object.fromEntries(fieldNames.map((name) => [name, form.getValues(name).trim()]))
    const magicLinkRequest = { ...fields, purpose, language: i18n.language }
    const { error } = await requestMagicLink({ magicLinkRequest })
    if (error) setFormError(t, form, error)
    else navigation.navigate('LinkSent', { magicLinkRequest })
  }

  return { requestLink, isRequestingLink: isLoading }
}
