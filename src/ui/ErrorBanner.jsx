import { useTranslation } from 'react-i18next'

import { describeError } from '../i18n/describeError'
import { Banner } from './Banner'

/** Says why an action failed. Renders nothing without an `error`. */
export function ErrorBanner({ error }) {
  const { t } = useTranslation()
  return error ? <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} /> : null
}
