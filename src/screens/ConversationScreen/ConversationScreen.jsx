import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useOpenDirectConversationMutation } from '../../store/api/generated/api'
import { refreshConversations } from '../../store/messages/conversationSync'
import {
  conversationOpened,
  selectConversation,
  selectDirectConversation,
} from '../../store/messages/conversationsSlice'
import { EmptyState, ErrorState, IconButton, Screen, Skeleton } from '../../ui'
import { getConversationTitle } from '../../ui/messages/messageText'
import { useIsOnline } from '../../ui/useIsOnline'
import { MessageComposer } from './components/MessageComposer'
import { MessageList } from './components/MessageList'
import { useThread } from './useThread'

/** Takes `conversationId`, or `riderId` for the direct conversation with that rider. */
export function ConversationScreen({ route: { params }, navigation }) {
  if (!params.conversationId) return <DirectConversationLookup riderId={params.riderId} navigation={navigation} />
  return <Conversation key={params.conversationId} id={params.conversationId} navigation={navigation} />
}

function DirectConversationLookup({ riderId, navigation }) {
  const conversationId = useSelector((state) => selectDirectConversation(state, riderId)?.id)
  const [openConversation, { error }] = useOpenDirectConversationMutation()
  useEffect(() => {
    if (conversationId) navigation.setParams({ conversationId })
    else openConversation({ directConversationRequest: { riderId } })
  }, [conversationId, navigation, openConversation, riderId])
  return (
    <PendingConversation error={error} onRetry={() => openConversation({ directConversationRequest: { riderId } })} />
  )
}

function Conversation({ id, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPhoneOnline = useIsOnline()
  const conversation = useSelector((state) => selectConversation(state, id))
  const thread = useThread(id)
  useEffect(() => {
    dispatch(refreshConversations(id))
    dispatch(conversationOpened(id))
    return () => void dispatch(conversationOpened(null))
  }, [dispatch, id])

  if (!conversation) {
    const reloadConversation = () => Promise.all([dispatch(refreshConversations(id)), thread.refetch()])
    return <PendingConversation error={thread.error} onRetry={reloadConversation} />
  }
  const isGroup = conversation.kind === 'group'
  const presence = conversation.isOnline && isPhoneOnline ? t('messages.online') : null
  return (
    <Screen
      isScrollable={false}
      title={getConversationTitle(conversation)}
      subtitle={isGroup ? t('messages.riderCount', { count: conversation.otherMembers.length + 1 }) : presence}
      actions={
        <IconButton
          icon={isGroup ? 'account-multiple-outline' : 'account-outline'}
          label={t('messages.details')}
          onPress={() => navigation.navigate('ConversationInfo', { conversationId: id })}
        />
      }
    >
      <MessageList thread={thread} isGroup={isGroup} />
      <MessageComposer conversationId={id} />
    </Screen>
  )
}

function PendingConversation({ error, onRetry }) {
  const { t } = useTranslation()
  return (
    <Screen title={t('tabs.messages')}>
      {error?.status === 404 && <EmptyState icon="message-off-outline" message={t(`errors.${error.code}`)} />}
      {error && error.status !== 404 && <ErrorState error={error} onRetry={onRetry} />}
      {!error && <Skeleton heights={[56, 40, 56]} style={styles.skeleton} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ skeleton: { flex: 1, justifyContent: 'flex-end' } })
