import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '..'

/** The cloud-off icon of a session that the server does not have yet. */
export function SyncBadge({ session }) {
  const { t } = useTranslation()
  if (session.syncState !== 'local') return null
  return (
    <View accessible role="img" aria-label={t('session.notSynced')}>
      <Icon name="cloud-off-outline" size={20} color={session.syncError ? 'error' : 'textSecondary'} />
    </View>
  )
}
