import { useTranslation } from 'react-i18next'

import { AppText } from '..'
import { useFormatters } from '../useFormatters'

/** Credits the `sources` of a forecast, with the age of the main one. */
export function SourceNote({ sources, style }) {
  const { t } = useTranslation()
  const { formatAge } = useFormatters()
  if (sources.length === 0) return null
  const [{ runAt, isStale }] = sources
  const values = { source: sources.map(({ name }) => name).join(', '), age: formatAge(runAt) }
  return (
    <AppText variant="footnote" color={isStale ? 'warning' : 'textSecondary'} style={style}>
      {isStale ? t('wind.staleSource', values) : t('wind.source', values)}
    </AppText>
  )
}
