import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { describeError } from '../i18n/describeError'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation()
  const icon = error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'
  return (
    <EmptyState
      icon={icon}
      title={t('common.loadFailed')}
      message={describeError(t, error)}
      messageStyle={styles.message}
    >
      <Button variant="filled" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  )
}

// At full width, the usual messages wrap only their last word.
const styles = StyleSheet.create({ message: { alignSelf: 'center', maxWidth: 280 } })
