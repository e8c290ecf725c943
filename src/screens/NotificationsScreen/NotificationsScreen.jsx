import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { resolveAppLink } from '../../domain/appLinks'
import { useMarkNotificationsReadMutation } from '../../store/api/generated/api'
import { useNotificationPagesInfiniteQuery } from '../../store/notifications/notificationsApi'
import { AppText, Button, Card, EmptyState, Icon, PagedList, Screen, useStyles } from '../../ui'
import { useFormatters } from '../../ui/useFormatters'

const ICONS_BY_KIND = {
  follow: 'account-plus-outline',
  comment: 'comment-outline',
  like: 'heart-outline',
  message: 'message-outline',
  spotAlert: 'windsock',
  eveningSummary: 'weather-sunset',
  safety: 'lifebuoy',
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useNotificationPagesInfiniteQuery()
  const [markRead] = useMarkNotificationsReadMutation()
  // Opening the inbox marks everything read; what was unread keeps its dot until the screen closes.
  const [newIds, setNewIds] = useState([])
  const firstPage = query.data?.pages[0]

  useEffect(() => {
    if (!firstPage?.unreadCount || firstPage.storedT) return
    setNewIds((ids) => [...ids, ...firstPage.items.filter((item) => !item.isRead).map((item) => item.id)])
    markRead({ notificationReadRequest: { newestId: firstPage.items[0].id } })
  }, [firstPage, markRead])

  const openSubject = (notification) => {
    const target = resolveAppLink(notification.link)
    if (target) navigation.navigate(target.name, target.params)
  }

  return (
    <Screen title={t('notifications.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(item) => (
          <NotificationRow notification={item} isNew={newIds.includes(item.id)} onPress={() => openSubject(item)} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button
              icon="account-search-outline"
              label={t('riders.find')}
              onPress={() => navigation.navigate('RiderSearch')}
            />
          </EmptyState>
        }
      />
    </Screen>
  )
}

function NotificationRow({ notification: { kind, title, body, createdAt }, isNew, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatAge } = useFormatters()
  const isSafety = kind === 'safety'
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={[styles.icon, isSafety && styles.safetyIcon]}>
        <Icon name={ICONS_BY_KIND[kind]} color={isSafety ? 'onLive' : 'primary'} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {body ? (
          <AppText numberOfLines={4} style={styles.body}>
            {body}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {formatAge(createdAt)}
        </AppText>
      </View>
      {isNew && <View role="img" aria-label={t('notifications.new')} style={styles.dot} />}
    </Card>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.primaryContainer,
  },
  safetyIcon: { backgroundColor: colors.live },
  text: { flex: 1 },
  body: { fontSize: 14, lineHeight: 20 },
  dot: { width: 10, height: 10, borderRadius: radius.chip, backgroundColor: colors.primary },
})
