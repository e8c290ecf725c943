import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useNotificationPagesInfiniteQuery } from '../../store/notifications/notificationsApi'
import { IconButton } from '..'

export function NotificationsButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data } = useNotificationPagesInfiniteQuery()
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.title')}
      badgeCount={data?.pages[0].unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}
