import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useLeaveGroupMutation, useUpdateMembershipMutation } from '../../store/api/generated/api'
import { selectUser } from '../../store/auth/authSlice'
import { conversationRemoved, selectConversation } from '../../store/messages/conversationsSlice'
import { Card, ConfirmSheet, EmptyState, ListRow, Screen, SwitchRow, useToast } from '../../ui'
import { RiderAvatar } from '../../ui/media/RiderAvatar'
import { getConversationTitle } from '../../ui/messages/messageText'
import { RenameGroupSheet } from './components/RenameGroupSheet'

export function ConversationInfoScreen({ route, navigation }) {
  const { t } = useTranslation()
  const conversation = useSelector((state) => selectConversation(state, route.params.conversationId))
  return (
    <Screen title={conversation ? getConversationTitle(conversation) : t('messages.details')}>
      {conversation ? (
        <ConversationDetails conversation={conversation} navigation={navigation} />
      ) : (
        <EmptyState icon="message-off-outline" message={t('errors.conversation_unavailable')} />
      )}
    </Screen>
  )
}

function ConversationDetails({ conversation, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showError } = useToast()
  const user = useSelector(selectUser)
  const [updateMembership] = useUpdateMembershipMutation()
  const [leaveGroup] = useLeaveGroupMutation()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const { id: conversationId, otherMembers } = conversation
  const isGroup = conversation.kind === 'group'

  const setMuted = (isMuted) =>
    updateMembership({ conversationId, membershipUpdate: { isMuted } }).unwrap().catch(showError)
  const leaveAndClose = async () => {
    const { error } = await leaveGroup({ conversationId })
    if (error) return showError(error)
    navigation.popToTop()
    dispatch(conversationRemoved(conversationId))
  }
  const memberRows = otherMembers.map((rider) => (
    <ListRow
      key={rider.id}
      leading={<RiderAvatar rider={rider} />}
      title={rider.displayName}
      subtitle={isGroup ? null : t('messages.profileHint')}
      onPress={() => navigation.navigate('RiderProfile', { riderId: rider.id })}
    />
  ))

  return (
    <>
      {!isGroup && <Card isFlush>{memberRows}</Card>}
      <Card isFlush>
        <SwitchRow
          icon="bell-off-outline"
          title={t('messages.mute')}
          subtitle={t('messages.muteHint')}
          isOn={conversation.isMuted}
          onChange={setMuted}
        />
        {isGroup && (
          <ListRow icon="pencil-outline" title={t('messages.rename')} onPress={() => setOpenSheet('rename')} />
        )}
        {isGroup && (
          <ListRow
            icon="account-plus-outline"
            title={t('messages.addRiders')}
            onPress={() => navigation.navigate('AddMembers', { conversationId })}
          />
        )}
      </Card>
      {isGroup && (
        <>
          <Card isFlush title={t('messages.riderCount', { count: otherMembers.length + 1 })}>
            <ListRow leading={<RiderAvatar rider={user} />} title={user.displayName} value={t('messages.you')} />
            {memberRows}
          </Card>
          <Card isFlush>
            <ListRow
              isDestructive
              icon="exit-to-app"
              title={t('messages.leave')}
              trailing={null}
              onPress={() => setOpenSheet('leave')}
            />
          </Card>
          <RenameGroupSheet group={conversation} isVisible={openSheet === 'rename'} onClose={closeSheet} />
          <ConfirmSheet
            isDestructive
            title={t('messages.leaveTitle')}
            message={t('messages.leaveMessage')}
            confirmLabel={t('messages.leave')}
            isVisible={openSheet === 'leave'}
            onConfirm={leaveAndClose}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  )
}
