import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useOpenDirectConversationMutation } from '../../store/api/generated/api'
import { queueMessage } from '../../store/messages/messageOutbox'
import { Card, ListRow, Screen, useToast } from '../../ui'
import { RiderPicker } from '../../ui/messages/RiderPicker'

/** With the parameter `sessionId`, that session is sent to the chosen rider. */
export function NewMessageScreen({ route, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showError } = useToast()
  const [openConversation, { isLoading }] = useOpenDirectConversationMutation()
  const sessionId = route.params?.sessionId

  const pickRider = async ({ id: riderId }) => {
    if (isLoading) return
    const { data: conversation, error } = await openConversation({ directConversationRequest: { riderId } })
    if (error) return showError(error)
    if (sessionId) await dispatch(queueMessage({ conversationId: conversation.id, sessionId }))
    navigation.replace('Conversation', { conversationId: conversation.id })
  }

  return (
    <Screen title={sessionId ? t('messages.sendSession') : t('messages.new')}>
      <RiderPicker onPick={pickRider}>
        {!sessionId && (
          <Card isFlush>
            <ListRow
              icon="account-multiple-plus-outline"
              title={t('messages.newGroup')}
              onPress={() => navigation.replace('NewGroup')}
            />
          </Card>
        )}
      </RiderPicker>
    </Screen>
  )
}
