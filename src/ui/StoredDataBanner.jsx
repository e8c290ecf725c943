import { useTranslation } from 'react-i18next'

import { Banner } from './Banner'
import { useFormatters } from './useFormatters'

/** Says how old a page from `requestOrReadStored` is. Renders nothing for a fresh one. */
export function StoredDataBanner({ storedT, style }) {
  const { t } = useTranslation()
  const { formatAge } = useFormatters()
  if (!storedT) return null
  return (
    <Banner
      tone="info"
      icon="cloud-off-outline"
      message={t('common.storedData', { age: formatAge(storedT) })}
      style={style}
    />
  )
}
