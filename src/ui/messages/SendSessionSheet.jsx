import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectListedConversations } from '../../store/messages/conversationsSlice'
import { queueMessage } from '../../store/messages/messageOutbox'
import { ActionSheet, Banner, Icon } from '..'
import { ConversationAvatar } from './ConversationAvatar'
import { getConversationTitle } from './messageText'

const AVATAR_SIZE = 40
const MAX_CONVERSATION_COUNT = 20

/** Sends `session` to a recent conversation, or to any rider, and opens that conversation. */
export function SendSessionSheet({ session, isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const conversations = useSelector(selectListedConversations)
  const sendSession = async (conversationId) => {
    if (await dispatch(queueMessage({ conversationId, sessionId: session.id })))
      navigation.navigate('Conversation', { conversationId })
  }
  const notice = session.visibility !== 'public' && (
    <Banner
      tone="info"
      icon="lock-outline"
      message={t(`messages.shareNotice.${session.visibility}`)}
      style={styles.notice}
    />
  )
  const actions = [
    ...conversations.slice(0, MAX_CONVERSATION_COUNT).map((conversation) => ({
      id: conversation.id,
      leading: <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />,
      title: getConversationTitle(conversation),
      onPress: () => sendSession(conversation.id),
    })),
    {
      leading: <Icon name="account-search-outline" color="primary" style={styles.searchIcon} />,
      title: t('messages.chooseRider'),
      onPress: () => navigation.navigate('NewMessage', { sessionId: session.id }),
    },
  ]
  return (
    <ActionSheet
      title={t('messages.sendSession')}
      header={notice}
      actions={actions}
      isVisible={isVisible}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 16, marginBottom: 8 },
  searchIcon: { width: AVATAR_SIZE, textAlign: 'center' },
})
