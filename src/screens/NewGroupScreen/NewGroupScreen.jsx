import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { v4 as generateUuid } from 'uuid'

import { useCreateGroupMutation } from '../../store/api/generated/api'
import { Button, Screen, useToast } from '../../ui'
import { GroupTitleField } from '../../ui/messages/GroupTitleField'
import { RiderPicker } from '../../ui/messages/RiderPicker'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'

export function NewGroupScreen({ navigation }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const [createGroup, { isLoading }] = useCreateGroupMutation()
  // One id for every attempt, so that a retry after a lost response makes no second group.
  const [id] = useState(() => generateUuid())
  const [riders, setRiders] = useState([])
  const { control, handleSubmit, formState } = useForm({ defaultValues: { title: '' } })
  const { discardSheet, allowLeaving } = useDiscardPrompt(formState.isDirty || riders.length > 0)

  const saveGroup = handleSubmit(async ({ title }) => {
    const { error } = await createGroup({ groupCreate: { id, title, riderIds: riders.map((rider) => rider.id) } })
    if (error) return showError(error)
    allowLeaving()
    navigation.replace('Conversation', { conversationId: id })
  })

  const footer = (
    <Button
      label={t('messages.createGroup')}
      disabled={riders.length === 0}
      isLoading={isLoading}
      onPress={saveGroup}
    />
  )
  return (
    <Screen title={t('messages.newGroup')} footer={footer}>
      <GroupTitleField control={control} />
      <RiderPicker selectedRiders={riders} onChange={setRiders} />
      {discardSheet}
    </Screen>
  )
}
