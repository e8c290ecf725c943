import { useTranslation } from 'react-i18next'

import { Banner } from '../../../ui'

/** Offers to retry those of `queries` that have failed without data to show. */
export function LoadFailureBanner({ queries }) {
  const { t } = useTranslation()
  const failedQueries = queries.filter((query) => query.error && !query.data)
  if (failedQueries.length === 0) return null
  return (
    <Banner
      icon="refresh"
      title={t('spots.partlyLoaded')}
      message={t('common.retry')}
      onPress={() => failedQueries.forEach((query) => query.refetch())}
    />
  )
}
