import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useAddGroupMembersMutation } from '../../store/api/generated/api'
import { selectConversation } from '../../store/messages/conversationsSlice'
import { Button, Screen, useToast } from '../../ui'
import { RiderPicker } from '../../ui/messages/RiderPicker'

export function AddMembersScreen({ route, navigation }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const { conversationId } = route.params
  const group = useSelector((state) => selectConversation(state, conversationId))
  const [addMembers, { isLoading }] = useAddGroupMembersMutation()
  const [riders, setRiders] = useState([])

  const saveMembers = async () => {
    const { error } = await addMembers({
      conversationId,
      groupMembersRequest: { riderIds: riders.map(({ id }) => id) },
    })
    if (error) showError(error)
    else navigation.goBack()
  }

  const footer = (
    <Button
      label={t('messages.addToGroup')}
      disabled={riders.length === 0}
      isLoading={isLoading}
      onPress={saveMembers}
    />
  )
  return (
    <Screen title={t('messages.addRiders')} subtitle={t('messages.addHint')} footer={footer}>
      <RiderPicker selectedRiders={riders} onChange={setRiders} excludedIds={group?.otherMembers.map(({ id }) => id)} />
    </Screen>
  )
}
