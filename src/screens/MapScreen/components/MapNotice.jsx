import { useTranslation } from 'react-i18next'

import { Pill, Touchable, useStyles } from '../../../ui'

/** Says when one of the layers' `queries` has failed, and retries it on a press. */
export function MapNotice({ queries }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const retryQueries = () => queries.filter((query) => query.isError).forEach((query) => query.refetch())
  const failedQuery = queries.find((query) => query.isError)
  if (!failedQuery) return null
  const isOffline = failedQuery.error.code === 'offline'
  return (
    <Touchable aria-live="polite" onPress={retryQueries} style={styles.notice}>
      <Pill
        tone="warning"
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        trailingIcon="refresh"
        label={isOffline ? t('explore.offline') : t('explore.loadFailed')}
      />
    </Touchable>
  )
}

const createStyles = ({ spacing, minTouchSize }) => ({
  notice: { alignSelf: 'flex-start', minHeight: minTouchSize, marginHorizontal: spacing.md },
})
