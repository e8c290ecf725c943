import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../../store/auth/authSlice'
import { selectConversationsState } from '../../../store/messages/conversationsSlice'
import { AppText, CountBadge, Icon, Touchable, useStyles } from '../../../ui'
import { ConversationAvatar } from '../../../ui/messages/ConversationAvatar'
import { describeMessage, getConversationTitle } from '../../../ui/messages/messageText'
import { useFormatters } from '../../../ui/useFormatters'

export function ConversationRow({ conversation }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatAge } = useFormatters()
  const { id, lastMessage, unreadCount, isMuted } = conversation
  const userId = useSelector(selectUserId)
  const isOpen = useSelector((state) => selectConversationsState(state).openId === id)
  const isUnread = unreadCount > 0
  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={[styles.row, isOpen && styles.openRow]}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {getConversationTitle(conversation)}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" color={isUnread ? 'primary' : 'textSecondary'}>
              {formatAge(lastMessage.sentAt)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText color={isUnread ? 'text' : 'textSecondary'} numberOfLines={1} style={[styles.text, styles.preview]}>
            {buildPreview(t, conversation, userId)}
          </AppText>
          {isMuted && (
            <View role="img" aria-label={t('messages.muted')}>
              <Icon name="bell-off-outline" size={17} color="textSecondary" />
            </View>
          )}
          {isUnread && (
            <View role="img" aria-label={t('messages.unread', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  )
}

function buildPreview(t, { kind, lastMessage }, userId) {
  if (!lastMessage) return t('messages.noMessages')
  const text = describeMessage(t, lastMessage, userId)
  if (lastMessage.kind === 'event') return text
  if (lastMessage.sender.id === userId) return t('messages.ownPreview', { text })
  return kind === 'group' ? t('messages.preview', { name: lastMessage.sender.displayName, text }) : text
}

const createStyles = ({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  openRow: { backgroundColor: colors.primaryContainer },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  preview: { fontSize: 14, lineHeight: 20 },
})
